import type { Track } from '@music-discovery/contract';
import type { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../../api/query-keys.ts';
import { useDependencies } from '../../dependencies.ts';
import type { PagedList } from '../../lists/use-paged-list.ts';
import { useUserServices } from '../../session/session-context.tsx';
import type { UserServices } from '../../session/user-services.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { createListQueue } from './list-queue.ts';

/** The list that a track belongs to: the result of `useTrackList`, or `{items: trackIds}`. */
export type QueueList = Pick<PagedList<string>, 'items'> &
  Partial<Pick<PagedList<string>, 'nextCursor' | 'loadPage'>>;

interface PlayTrackOptions {
  list?: QueueList;
  positionMs?: number;
}

function getPublishedTracks(queryClient: QueryClient, trackIds: string[]): Track[] {
  return trackIds
    .flatMap((trackId) => queryClient.getQueryData<Track>(queryKeys.track(trackId)) ?? [])
    .filter((track) => track.state === 'published');
}

function getPlayableTracks(
  { playback, queryClient }: UserServices,
  trackIds: string[],
  isOnline: boolean,
): Track[] {
  return getPublishedTracks(queryClient, trackIds).filter(
    (track) => isOnline || playback.burstCache.getUri(track) !== null,
  );
}

/**
 * Returns a function that plays a cached track in full and queues the rest of its list.
 * Offline, it plays the Bursts of that list that are on the phone.
 */
export function usePlayTrack(): (trackId: string, options?: PlayTrackOptions) => void {
  const { deviceStatus } = useDependencies();
  const services = useUserServices();
  const { playback, queryClient } = services;
  const showToast = useShowToast();

  return (trackId, { list, positionMs } = {}) => {
    const { isOnline } = deviceStatus.getState();
    const listedIds = list?.items?.includes(trackId) ? list.items : [trackId];
    const tracks = getPlayableTracks(services, listedIds, isOnline);
    const index = tracks.findIndex((track) => track.id === trackId);

    if (index === -1) {
      showToast({ message: isOnline ? "This song isn't available." : 'This song needs a connection.' });
    } else if (isOnline) {
      const loadPage = list?.loadPage;
      const remainingPages = loadPage && {
        nextCursor: list.nextCursor ?? null,
        loadPage: (cursor: string) =>
          loadPage(cursor).then((page) => ({ ...page, items: getPublishedTracks(queryClient, page.items) })),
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

/** Returns a function that plays a list from the first track that can be played. */
export function usePlayAll(): (list: QueueList) => void {
  const { deviceStatus } = useDependencies();
  const services = useUserServices();
  const playTrack = usePlayTrack();
  const showToast = useShowToast();

  return (list) => {
    const [firstTrack] = getPlayableTracks(services, list.items ?? [], deviceStatus.getState().isOnline);
    if (firstTrack) playTrack(firstTrack.id, { list });
    else showToast({ message: 'These songs need a connection.' });
  };
}
