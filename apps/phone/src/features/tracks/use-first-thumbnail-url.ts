import { useQueries } from '@tanstack/react-query';
import { useUserServices } from '../../session/session-context.tsx';
import { createTrackQueryOptions } from './use-track.ts';

/** The cover of the first track of a list, for a backdrop. */
export function useFirstThumbnailUrl(trackIds: string[] = []): string | undefined {
  const { api } = useUserServices();
  const [firstQuery] = useQueries({
    queries: trackIds
      .slice(0, 1)
      .map((trackId) => ({ ...createTrackQueryOptions(api, trackId), enabled: false })),
  });
  return firstQuery?.data?.thumbnailUrl;
}
