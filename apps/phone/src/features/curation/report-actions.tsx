import { endpoints, type Report, type Track } from '@music-discovery/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../api/use-error-toast.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { ConfirmationSheet } from '../../ui/confirmation-sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';

const actionTexts = {
  track: {
    uphold: 'Remove song',
    consequence: 'It disappears for everyone, and the artist sees why. You can restore it for 21 days.',
    result: 'Song removed',
    confirm: 'Remove',
  },
  user: {
    uphold: 'Suspend account',
    consequence: 'They are signed out, and their profile, songs and messages are hidden. You can undo this.',
    result: 'Account suspended',
    confirm: 'Suspend',
  },
  message: {
    uphold: 'Erase message',
    consequence: "It is erased for everyone in the chat. This can't be undone.",
    result: 'Message erased',
    confirm: 'Erase',
  },
};

function isRemovedByReport({ content, reportedUser }: Report, track: Track): boolean {
  if (content.kind === 'user') return track.artist.id === reportedUser.id;
  return content.kind === 'track' && track.id === content.track?.id;
}

export function ReportActions({ report }: { report: Report }): ReactNode {
  const { api, playback, queryClient } = useUserServices();
  const showErrorToast = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: resolveReport, isPending } = useMutation({
    mutationFn: (state: 'upheld' | 'dismissed') =>
      api.callEndpoint(endpoints.resolveReport, {
        params: { reportId: report.id },
        body: { state, expectedState: report.state },
      }),
    onSuccess: ({ state }) => {
      if (state === 'upheld') playback.removeTracks((track) => isRemovedByReport(report, track));
    },
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['reports'], refetchType: 'all' }),
  });
  const texts = actionTexts[report.content.kind];

  return (
    <>
      <View style={styles.actions}>
        {report.state === 'open' && (
          <Button
            label="Dismiss"
            variant="secondary"
            disabled={isPending}
            onPress={() => resolveReport('dismissed')}
            style={styles.grow}
          />
        )}
        {report.state === 'upheld' ? (
          <Text variant="label" color="textSecondary" style={styles.grow}>
            {texts.result}
          </Text>
        ) : (
          <Button
            label={texts.uphold}
            variant="inverse"
            disabled={isPending}
            onPress={() => setIsConfirming(true)}
            style={styles.grow}
          />
        )}
        {report.canUndo && (
          <Button
            label="Undo"
            variant="outline"
            disabled={isPending}
            onPress={() => resolveReport('dismissed')}
          />
        )}
      </View>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`${texts.uphold}?`}
        message={texts.consequence}
        confirmLabel={texts.confirm}
        isDestructive
        onConfirm={() => resolveReport('upheld')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  grow: { flexGrow: 1 },
});
