import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverArt } from '../../ui/cover-art.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';

export interface RowStatus {
  text: string;
  icon?: LucideIcon;
  isError?: boolean;
  /** Shows a progress bar, which is indeterminate without `fraction`. */
  progress?: { fraction?: number };
}

interface StatusRowProps {
  title: string;
  coverUrl: string | undefined;
  status: RowStatus;
  onPress: () => void;
  button: ReactNode;
}

/** The row of a draft or an unpublished track. */
export function StatusRow({ title, coverUrl, status, onPress, button }: StatusRowProps): ReactNode {
  const statusColor = status.isError ? 'danger' : 'textSecondary';

  return (
    <View style={styles.row}>
      <Pressable accessibilityLabel={`${title}, ${status.text}`} onPress={onPress} style={styles.summary}>
        <CoverArt url={coverUrl} size={size.thumbnail} />
        <View style={styles.lines}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <View style={styles.status}>
            {status.icon && <status.icon size={size.iconInline} color={color[statusColor]} />}
            <Text variant="caption" color={statusColor} style={styles.statusText}>
              {status.text}
            </Text>
          </View>
          {status.progress && (
            <ProgressBar accessibilityLabel={status.text} fraction={status.progress.fraction} />
          )}
        </View>
      </Pressable>
      {button}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  statusText: { flexShrink: 1 },
});
