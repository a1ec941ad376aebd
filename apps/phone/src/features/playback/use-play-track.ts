import type { Track } from '@music-discovery/contract';
import { queryKeys } from '../../api/query-keys.ts';
import { useDependencies } from '../../dependencies.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { createListQueue } from './list-queue.ts';

/** The list that a track belongs to: the result of `useTrackList`, or `{items: trackIds}`. */
export type QueueList = Pick<PagedList<string>, 'items'> &
  Partial<Pick<PagedList<string>, 'nextCursor' | 'loadPage'>>;

interface PlayTrackOptions {
  list?: QueueList;
  positionMs?: number;
}

/**
 * Returns a function that plays a cached track in full and queues the rest of its list.
 * Offline, it plays the Bursts of that list that are on the phone.
 */
export function usePlayTrack(): (trackId: string, options?: PlayTrackOptions) => void {
  const { deviceStatus } = useDependencies();
  const { playback, queryClient } = useUserServices();
  const showToast = useShowToast();

  function getPublishedTracks(trackIds: string[]): Track[] {
    return trackIds
      .flatMap((trackId) => queryClient.getQueryData<Track>(queryKeys.track(trackId)) ?? [])
      .filter((track) => track.state === 'published');
  }

  return (trackId, { list, positionMs } = {}) => {
    const { isOnline } = deviceStatus.getState();
    const listedTracks = getPublishedTracks(list?.items?.includes(trackId) ? list.items : [trackId]);
    const tracks = listedTracks.filter((track) => isOnline || playback.burstCache.getUri(track) !== null);
    const index = tracks.findIndex((track) => track.id === trackId);

    if (index === -1) {
      showToast({ message: isOnline ? "This song isn't available." : 'This song needs a connection.' });
    } else if (isOnline) {
      const loadPage = list?.loadPage;
      const remainingPages = loadPage && {
        nextCursor: list.nextCursor ?? null,
        loadPage: (cursor: string) =>
          loadPage(cursor).then((page) => ({ ...page, items: getPublishedTracks(page.items) })),
      };
      playback.controller.playQueue(
        createListQueue({ tracks, index, kind: 'full', remainingPages }),
        positionMs,
      );
    } else {
      playback.controller.playQueue(createListQueue({ tracks, index, kind: 'burst' }));
    }
  };
}
