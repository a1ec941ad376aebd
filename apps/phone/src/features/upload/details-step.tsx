import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { formatDuration, formatFileSize } from '../../ui/format.ts';
import { Text } from '../../ui/text.tsx';
import { useReadyAudio } from '../drafts/use-drafts.ts';
import { CoverField } from '../track-form/cover-field.tsx';
import { TrackDetailsFields } from '../track-form/track-details-fields.tsx';
import { areDetailsComplete } from '../track-form/track-details.ts';
import { OwnershipNote } from './ownership-note.tsx';
import { StepScreen, type StepProps } from './step-screen.tsx';

export function DetailsStep({ draft, coverUri }: StepProps): ReactNode {
  const { draftStore } = useUserServices();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const audio = useReadyAudio(draft);
  const fileSize = formatFileSize(draft.audio.sizeBytes);

  function submitDetails(): void {
    setIsSubmitted(true);
    if (areDetailsComplete(draft)) void draftStore.updateDraft(draft.id, { step: 'burst' });
  }

  return (
    <StepScreen
      draft={draft}
      coverUri={coverUri}
      title="Name your track"
      footer={<Button label="Next: pick your Burst" size="large" onPress={submitDetails} />}
    >
      <CoverField coverUrl={coverUri} onPick={(file) => draftStore.replaceFile(draft.id, 'cover', file)}>
        <View>
          <Text variant="label" numberOfLines={2}>
            {draft.audio.fileName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {audio ? `${formatDuration(audio.durationMs)} · ${fileSize}` : fileSize}
          </Text>
        </View>
      </CoverField>
      <TrackDetailsFields
        details={draft}
        onChange={(changes) => void draftStore.updateDraft(draft.id, changes)}
        isSubmitted={isSubmitted}
      />
      <OwnershipNote />
    </StepScreen>
  );
}
