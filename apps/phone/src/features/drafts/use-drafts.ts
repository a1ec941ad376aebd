import type { UploadAudio } from '@music-discovery/contract';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useDependencies } from '../../dependencies.ts';
import { useUserServices } from '../../session/session-context.tsx';
import type { Draft, DraftFile } from './draft-store.ts';
import type { UploadStatus } from './draft-uploader.ts';

export function useDrafts(): Draft[] {
  return useStore(useUserServices().draftStore.store, (state) => state.drafts);
}

/** Undefined if no upload of `file` was started since the app launched. */
export function useUploadStatus(file: DraftFile): UploadStatus | undefined {
  return useStore(useUserServices().draftUploader.store, (statuses) => statuses[file.relativePath]);
}

export function useDraftCoverUri(draft: Draft | undefined): string | undefined {
  const { fileStorage } = useDependencies();
  const relativePath = draft?.cover?.relativePath;
  const [coverUri, setCoverUri] = useState<string | null>(null);

  useEffect(() => {
    if (relativePath) void fileStorage.getFileUri(relativePath).then(setCoverUri);
  }, [fileStorage, relativePath]);

  return coverUri ?? undefined;
}

/** The server's analysis of the draft's audio, or null until that is ready. */
export function useReadyAudio(draft: Draft): UploadAudio | null {
  return useStore(useUserServices().draftUploader.store, (statuses) => {
    const status = statuses[draft.audio.relativePath];
    return status?.phase === 'ready' ? status.upload.audio : null;
  });
}
