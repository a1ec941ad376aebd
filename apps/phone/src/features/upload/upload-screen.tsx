import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useIsOnlineInForeground } from '../../offline/use-is-online.ts';
import { useUserServices } from '../../session/session-context.tsx';
import type { Draft, DraftFileKind } from '../drafts/draft-store.ts';
import { useDraftCoverUri, useDrafts } from '../drafts/use-drafts.ts';
import { AudioStep } from './audio-step.tsx';
import { BurstStep } from './burst-step.tsx';
import { CoverStep } from './cover-step.tsx';
import { DetailsStep } from './details-step.tsx';
import { usePublishDraft } from './use-publish-draft.ts';

/** Uploads a file when it is picked, and retries when the draft is reopened, on reconnect and on foreground. */
function useAutomaticUpload(draft: Draft | undefined, kind: DraftFileKind): void {
  const { draftUploader } = useUserServices();
  const canUpload = useIsOnlineInForeground();
  const draftId = draft?.id;
  const file = draft?.[kind];

  useEffect(() => {
    if (canUpload && draftId && file) void draftUploader.uploadDraftFile(draftId, kind, file);
  }, [canUpload, draftId, draftUploader, file, kind]);
}

export function UploadScreen(): ReactNode {
  const router = useRouter();
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const draft = useDrafts().find(({ id }) => id === draftId);
  const coverUri = useDraftCoverUri(draft);
  const publishMutation = usePublishDraft();
  useAutomaticUpload(draft, 'audio');
  useAutomaticUpload(draft, 'cover');

  if (!draft) {
    // Publishing deletes the draft just before the Song screen replaces this one.
    return publishMutation.isIdle && <AudioStep onDraftCreated={(id) => router.setParams({ draftId: id })} />;
  }

  switch (draft.step) {
    case 'audio':
      return <AudioStep draft={draft} coverUri={coverUri} />;
    case 'cover':
      return <CoverStep draft={draft} coverUri={coverUri} />;
    case 'details':
      return <DetailsStep draft={draft} coverUri={coverUri} />;
    case 'burst':
      return (
        <BurstStep
          draft={draft}
          coverUri={coverUri}
          isPublishing={publishMutation.isPending}
          publishError={publishMutation.error}
          onPublish={() =>
            publishMutation.mutate(draft, { onSuccess: ({ id }) => router.replace(`/tracks/${id}`) })
          }
        />
      );
  }
}
