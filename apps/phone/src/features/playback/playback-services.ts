import { endpoints, type FeedCard, type Page, type PageQuery, type Track } from '@music-discovery/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { PhoneApiClient } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/describe-error.ts';
import { cacheTracks } from '../../api/entity-cache.ts';
import { queryKeys } from '../../api/query-keys.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { QueuedWrite } from '../../offline/queued-writes.ts';
import { createStoredValue, type KeyValueStorage } from '../../offline/stored-value.ts';
import type { WriteQueue } from '../../offline/write-queue.ts';
import { BurstCache } from './burst-cache.ts';
import { DiscoverFeed, type SavedFeed } from './discover-feed.ts';
import { PlaybackController, type PlaybackDependencies } from './playback-controller.ts';
import { isActiveStatus } from './playback-state.ts';

/** A track that was cached longer ago can have been removed, and its `audioUrl` can have expired. */
const maxTrackAgeMs = 60 * 60 * 1000;

interface UserContext {
  viewerId: string;
  api: PhoneApiClient;
  queryClient: QueryClient;
  storage: KeyValueStorage;
  writeQueue: WriteQueue<QueuedWrite>;
  recordEvent: PlaybackDependencies['recordEvent'];
}

export interface PlaybackServices {
  controller: PlaybackController;
  burstCache: BurstCache;
  discoverFeed: DiscoverFeed;
  /** Removes tracks from Discover and the playing queue, after a deletion or a block. */
  removeTracks: (shouldRemove: (track: Track) => boolean) => void;
  restoreStoredData: () => Promise<void>;
  stopPlayback: () => void;
  deleteStoredData: () => Promise<void>;
}

/** Connects playback to one user's API client, caches and write queue. */
export function createPlaybackServices(
  { audioPlayer, createUuid, deviceStatus, openBurstDirectory }: Dependencies,
  { viewerId, api, queryClient, storage, writeQueue, recordEvent }: UserContext,
): PlaybackServices {
  const storedFeed = createStoredValue<SavedFeed>(storage, { key: 'discover-feed', formatVersion: 1 });
  const burstCache = new BurstCache(openBurstDirectory(viewerId));
  const discoverFeed = new DiscoverFeed(loadFeedPage);
  const controller = new PlaybackController({
    audioPlayer,
    burstCache,
    createUuid,
    recordEvent,
    refreshTrack,
    isOnline: () => deviceStatus.getState().isOnline,
    reportPlay: (playId, report) => writeQueue.enqueueWrite({ kind: 'play', playId, report }),
  });
  let stopSavingFeed: (() => void) | undefined;

  controller.store.subscribe(({ nowPlaying, status }, previousState) => {
    api.abortTimedOutRequests();
    const hasStarted = isActiveStatus(status) && !isActiveStatus(previousState.status);
    if (nowPlaying && hasStarted) void revalidateStaleTrack(nowPlaying.track);
  });

  async function loadFeedPage(query: PageQuery): Promise<Page<FeedCard>> {
    // The server ranks with the likes and skips that it has received.
    await writeQueue.flushWrites();
    const requestTimeMs = Date.now();
    const page = await api.callEndpoint(endpoints.getFeed, { query });
    cacheTracks(
      queryClient,
      page.items.map((card) => card.track),
      requestTimeMs,
    );
    return page;
  }

  async function refreshTrack(trackId: string): Promise<Track | null> {
    const requestTimeMs = Date.now();
    try {
      const track = await api.callEndpoint(endpoints.getTrack, { params: { trackId } });
      cacheTracks(queryClient, [track], requestTimeMs);
      return track.state === 'published' ? track : null;
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return null;
      throw error;
    }
  }

  function removeTracks(shouldRemove: (track: Track) => boolean): void {
    discoverFeed.queue.removeTracks(shouldRemove);
    controller.removeTracks(shouldRemove);
  }

  async function revalidateStaleTrack(queuedTrack: Track): Promise<void> {
    const entry = queryClient.getQueryState(queryKeys.track(queuedTrack.id));
    if (entry && !entry.isInvalidated && Date.now() - entry.dataUpdatedAt < maxTrackAgeMs) return;
    const track = await refreshTrack(queuedTrack.id).catch(() => queuedTrack);
    if (!track) removeTracks(({ id }) => id === queuedTrack.id);
  }

  async function restoreStoredData(): Promise<void> {
    const [savedFeed] = await Promise.all([storedFeed.readValue(), burstCache.restore()]);
    if (savedFeed) {
      const tracks = savedFeed.cards.map((card) => card.track);
      // A request time of 0 keeps any entry that the query cache has restored.
      cacheTracks(queryClient, tracks, 0);
      discoverFeed.restoreCards(savedFeed);
    }
    stopSavingFeed = discoverFeed.subscribeToSavedFeed((feed) => void storedFeed.writeValue(feed));
  }

  function stopPlayback(): void {
    controller.stop();
    stopSavingFeed?.();
  }

  async function deleteStoredData(): Promise<void> {
    burstCache.clear();
    await storedFeed.removeValue();
  }

  return {
    controller,
    burstCache,
    discoverFeed,
    removeTracks,
    restoreStoredData,
    stopPlayback,
    deleteStoredData,
  };
}
