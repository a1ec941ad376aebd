import { endpoints, removalReasonSchema, type RemovalReason } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { SelectionMark } from '../../ui/selection-mark.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { spacing } from '../../ui/tokens.ts';
import { reportReasonTexts } from './report-reasons.ts';

type ReportTarget = { trackId: string } | { userId: string } | { messageId: string };

interface ReportSheetProps {
  target: ReportTarget;
  isOpen: boolean;
  onClose: () => void;
}

function getTitle(target: ReportTarget): string {
  if ('trackId' in target) return 'Report this song';
  return 'userId' in target ? 'Report this profile' : 'Report this message';
}

export function ReportSheet({ target, isOpen, onClose }: ReportSheetProps): ReactNode {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={getTitle(target)}>
      <ReportForm target={target} onClose={onClose} />
    </BottomSheet>
  );
}

function ReportForm({ target, onClose }: Omit<ReportSheetProps, 'isOpen'>): ReactNode {
  const { api } = useUserServices();
  const showToast = useShowToast();
  const [selectedReason, setSelectedReason] = useState<RemovalReason>();
  const {
    mutate: sendReport,
    isPending,
    error,
  } = useMutation({
    mutationFn: (reason: RemovalReason) =>
      api.callEndpoint(endpoints.createReport, { body: { ...target, reason } }),
    onSuccess: () => {
      onClose();
      showToast({ message: 'Report sent. A curator will review it.' });
    },
  });

  return (
    <View style={styles.form}>
      <Text color="textSecondary">
        {'messageId' in target
          ? 'A curator sees this message only. Nobody is told who reported it.'
          : 'A curator reviews every report. Nobody is told who sent it.'}
      </Text>
      <View role="radiogroup">
        {removalReasonSchema.options.map((reason) => (
          <MenuRow
            key={reason}
            {...reportReasonTexts[reason]}
            role="radio"
            aria-checked={reason === selectedReason}
            trailingIcon={null}
            trailing={<SelectionMark isSelected={reason === selectedReason} />}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      <InlineError message={error ? describeError(error) : undefined} />
      <Button
        label="Send report"
        size="large"
        disabled={selectedReason === undefined}
        isLoading={isPending}
        onPress={() => selectedReason && sendReport(selectedReason)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
