import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { FieldLabel } from '../../ui/field-label.tsx';
import { formatPercentage } from '../../ui/format.ts';
import { InlineError } from '../../ui/inline-error.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { Draft } from '../drafts/draft-store.ts';
import { isFileRejected } from '../drafts/draft-uploader.ts';
import { useUploadStatus } from '../drafts/use-drafts.ts';
import { describeUploadError } from '../files/upload-errors.ts';

/** The status of the draft's audio upload. Renders nothing once it is ready. */
export function UploadProgress({ draft }: { draft: Draft }): ReactNode {
  const { draftStore, draftUploader } = useUserServices();
  const status = useUploadStatus(draft.audio);
  if (!status || status.phase === 'ready') return null;

  if (status.phase === 'failed') {
    const isRejected = isFileRejected(status.error);
    const cause = describeUploadError(status.error);
    return (
      <View style={styles.failure}>
        <View style={styles.message}>
          <InlineError message={isRejected ? cause : `Upload failed. ${cause}`} />
        </View>
        {!isRejected && (
          <Button
            label="Retry"
            variant="inverse"
            icon={RotateCw}
            onPress={() => void draftUploader.uploadDraftFile(draft.id, 'audio', draft.audio)}
          />
        )}
        {isRejected && draft.step !== 'audio' && (
          <Button
            label="Change file"
            variant="inverse"
            onPress={() => void draftStore.updateDraft(draft.id, { step: 'audio' })}
          />
        )}
      </View>
    );
  }

  const fraction = status.phase === 'sending' ? status.fraction : undefined;
  const label = fraction === undefined ? 'Preparing your track…' : 'Uploading your track…';
  return (
    <View style={styles.progress}>
      <FieldLabel label={label} hint={fraction === undefined ? undefined : formatPercentage(fraction)} />
      <ProgressBar accessibilityLabel={label} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
  progress: { gap: spacing.sm, marginBottom: spacing.xs },
});
