import { endpoints, type Track } from '@music-discovery/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/describe-error.ts';
import { cacheTracks } from '../../api/entity-cache.ts';
import { queryKeys } from '../../api/query-keys.ts';
import { useUserServices } from '../../session/session-context.tsx';
import type { UserServices } from '../../session/user-services.ts';
import type { Draft, DraftFile, DraftFileKind } from '../drafts/draft-store.ts';
import { areDetailsComplete } from '../track-form/track-details.ts';
import { publishMutationKey } from '../tracks/use-refetch-after-publishing.ts';

/** Idempotent: the server identifies a track by `audioUploadId`, so a lost response creates no duplicate. */
async function publishDraft({ api, draftStore, draftUploader }: UserServices, draft: Draft): Promise<Track> {
  if (!draft.cover || !areDetailsComplete(draft))
    throw new Error(`Draft ${draft.id} must have a cover, a title and a genre`);

  async function getReadyUploadId(kind: DraftFileKind, file: DraftFile): Promise<string> {
    const status = await draftUploader.uploadDraftFile(draft.id, kind, file);
    if (status.phase === 'failed') throw status.error;
    return status.upload.id;
  }

  const [audioUploadId, coverUploadId] = await Promise.all([
    getReadyUploadId('audio', draft.audio),
    getReadyUploadId('cover', draft.cover),
  ]);
  const { title, genre, explicit, lookingFor, burstStartMs } = draft;
  const fields = { coverUploadId, title, genre, explicit, lookingFor, burstStartMs };
  await draftStore.updateDraft(draft.id, { hasPublishAttempt: true });

  try {
    const track = await api.callEndpoint(endpoints.createTrack, { body: { audioUploadId, ...fields } });
    const params = { trackId: track.id };
    // A repeated createTrack returns the earlier track, without the edits made since.
    if (draft.hasPublishAttempt) await api.callEndpoint(endpoints.updateTrack, { params, body: fields });
    return await api.callEndpoint(endpoints.publishTrack, { params });
  } catch (error) {
    // The artist deleted the track of an earlier attempt, so the next one needs a new audio upload.
    if (hasErrorCode(error, 'track_removed') || hasErrorCode(error, 'not_found')) {
      await draftStore.updateDraft(draft.id, { audio: { ...draft.audio, uploadId: null } });
    }
    throw error;
  }
}

export function usePublishDraft(): UseMutationResult<Track, Error, Draft> {
  const services = useUserServices();
  const { draftStore, queryClient, recordEvent } = services;

  return useMutation({
    mutationKey: publishMutationKey,
    mutationFn: (draft) => publishDraft(services, draft),
    onSuccess: async (track, draft) => {
      cacheTracks(queryClient, [track]);
      recordEvent('upload_published', track);
      void queryClient.invalidateQueries({ queryKey: queryKeys.ownTracks });
      await draftStore.deleteDraft(draft.id);
    },
  });
}
