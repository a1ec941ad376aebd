import { getDefaultBurstStartMs } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { Skeleton } from '../../ui/skeleton.tsx';
import { radius } from '../../ui/tokens.ts';
import { useReadyAudio } from '../drafts/use-drafts.ts';
import { describeUploadError } from '../files/upload-errors.ts';
import { BurstPicker } from '../track-form/burst-picker.tsx';
import { StepScreen, type StepProps } from './step-screen.tsx';

interface BurstStepProps extends StepProps {
  isPublishing: boolean;
  publishError: Error | null;
  onPublish: () => void;
}

export function BurstStep({
  draft,
  coverUri,
  isPublishing,
  publishError,
  onPublish,
}: BurstStepProps): ReactNode {
  const { draftStore } = useUserServices();
  const audio = useReadyAudio(draft);

  return (
    <StepScreen
      draft={draft}
      coverUri={coverUri}
      title="Pick your Burst"
      description="The 15 seconds new listeners hear first."
      footer={
        <>
          {publishError && (
            <InlineError
              message={`Not published, but your draft is saved. ${describeUploadError(publishError)}`}
            />
          )}
          <Button
            label="Publish"
            size="large"
            disabled={!audio}
            isLoading={isPublishing}
            onPress={onPublish}
          />
        </>
      }
    >
      {audio ? (
        <BurstPicker
          audio={audio}
          title={draft.title}
          coverUrl={coverUri}
          burstStartMs={draft.burstStartMs ?? getDefaultBurstStartMs(audio.durationMs)}
          onChange={(burstStartMs) => void draftStore.updateDraft(draft.id, { burstStartMs })}
        />
      ) : (
        <>
          <Skeleton height={206} borderRadius={radius.card} />
          <Skeleton height={150} borderRadius={radius.card} />
        </>
      )}
    </StepScreen>
  );
}
