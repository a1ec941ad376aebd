import type { Report } from '@music-discovery/contract';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatRelativeTime } from '../../ui/format.ts';
import { StatusTag } from '../../ui/status-tag.tsx';
import { Text } from '../../ui/text.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { reportReasonTexts } from '../reports/report-reasons.ts';
import { ReportActions } from './report-actions.tsx';
import { ReportedContent } from './reported-content.tsx';

const kindLabels = { track: 'Song', user: 'Profile', message: 'Message' };

export function ReportCard({ report }: { report: Report }): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <StatusTag label={reportReasonTexts[report.reason].label} icon={Flag} variant="danger" />
        <Text variant="caption" color="textSecondary">
          {kindLabels[report.content.kind]} · {formatRelativeTime(report.createdAt)}
        </Text>
      </View>
      <ReportedContent report={report} />
      <ReportActions report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: spacing.gutter,
    borderRadius: radius.card,
    backgroundColor: color.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
