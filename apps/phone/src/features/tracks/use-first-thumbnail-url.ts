import { useCachedTracks } from './use-track.ts';

/** The cover of the first track of a list, for a backdrop. */
export function useFirstThumbnailUrl(trackIds: string[] = []): string | undefined {
  const [firstTrack] = useCachedTracks(trackIds.slice(0, 1));
  return firstTrack?.thumbnailUrl;
}
