import { randomUUID } from 'node:crypto';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import type { PageQuery, PlayReport, Track } from '@music-discovery/contract';
import { DiscoverFeed } from '../src/features/playback/discover-feed.ts';
import { BurstCache } from '../src/features/playback/burst-cache.ts';
import { createListQueue } from '../src/features/playback/list-queue.ts';
import { PlaybackController } from '../src/features/playback/playback-controller.ts';
import { FakeAudioPlayer } from './fake-audio-player.ts';
import { InMemoryBurstDirectory } from './in-memory-burst-directory.ts';

/** Lets every pending promise settle. Jest's fake timers do not replace `node:timers`. */
export function flushPromises() {
  return waitForEventLoop();
}

export function buildTrack(trackNumber: number, overrides: Partial<Track> = {}): Track {
  const id = `track-${trackNumber}`;
  const mediaUrl = `https://music.example/media/${id}`;
  return {
    id,
    artist: {
      id: `artist-${trackNumber}`,
      handle: 'artist',
      displayName: `Artist ${trackNumber}`,
      avatarUrl: null,
      roles: [],
      isFollowed: false,
    },
    title: `Title ${trackNumber}`,
    genre: 'pop',
    explicit: false,
    lookingFor: null,
    isShareVideoEnabled: true,
    durationMs: 180_000,
    burstStartMs: 60_000,
    state: 'published',
    removalReason: null,
    playCount: 0,
    likeCount: 0,
    top8Count: 0,
    score: 0,
    publishedAt: '2026-01-01T00:00:00.000Z',
    isLiked: false,
    isFeatured: false,
    waveformPeaks: [],
    burstPeaks: [],
    coverUrl: `${mediaUrl}/full.jpg`,
    thumbnailUrl: `${mediaUrl}/thumbnail.jpg`,
    burstUrl: `${mediaUrl}/bursts/60000.m4a`,
    audioUrl: `${mediaUrl}/audio.m4a`,
    shareUrl: `https://music.example/t/${id}`,
    ...overrides,
  };
}

export function getCachedBurstUri(trackNumber: number) {
  return `file:///bursts/track-${trackNumber}-60000.m4a`;
}

/** Playback without React or a server. The feed returns tracks 1, 2, 3 and so on. */
export function createPlaybackHarness({ catalogueSize = Infinity } = {}) {
  const server = {
    isReachable: true,
    removedTrackIds: new Set<string>(),
    feedQueries: [] as PageQuery[],
    servedCardCount: 0,
  };
  const reports: (PlayReport & { playId: string })[] = [];
  const events: string[] = [];

  function requireNetwork() {
    if (!server.isReachable) throw new TypeError('Network request failed');
  }

  const audioPlayer = new FakeAudioPlayer();
  const burstDirectory = new InMemoryBurstDirectory(async () => {
    requireNetwork();
    return new Uint8Array();
  });
  const controller = new PlaybackController({
    audioPlayer,
    burstCache: new BurstCache(burstDirectory),
    isOnline: () => server.isReachable,
    createUuid: randomUUID,
    reportPlay: (playId, report) => reports.push({ playId, ...report }),
    recordEvent: (name, track) => events.push(`${name} ${track.id}`),
    refreshTrack: async (trackId) => {
      requireNetwork();
      const track = buildTrack(Number(trackId.replace('track-', '')));
      return server.removedTrackIds.has(trackId) ? null : { ...track, audioUrl: `${track.audioUrl}?renewed` };
    },
  });
  const feed = new DiscoverFeed(async (query) => {
    requireNetwork();
    server.feedQueries.push(query);
    const items = Array.from({ length: Math.min(query.limit, catalogueSize) }, () => ({
      track: buildTrack((server.servedCardCount++ % catalogueSize) + 1),
      reason: { kind: 'new_track' as const },
    }));
    return { items, nextCursor: String(server.servedCardCount) };
  });

  async function startDiscover() {
    controller.playQueue(feed.queue);
    await flushPromises();
  }

  /** Plays in steps of one second, between which requests and downloads complete. */
  async function playForSeconds(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      audioPlayer.advanceTime(1000);
      await flushPromises();
    }
  }

  async function skipCards(cardCount: number) {
    for (let skipCount = 0; skipCount < cardCount; skipCount++) {
      controller.skipToNext();
      await flushPromises();
    }
  }

  async function failCurrentSource() {
    audioPlayer.getPlaylist().failSource();
    await flushPromises();
  }

  return {
    audioPlayer,
    burstDirectory,
    controller,
    events,
    feed,
    reports,
    server,
    failCurrentSource,
    playForSeconds,
    skipCards,
    startDiscover,
  };
}

export async function startDiscoverHarness(options?: Parameters<typeof createPlaybackHarness>[0]) {
  const harness = createPlaybackHarness(options);
  await harness.startDiscover();
  return harness;
}

export function startListHarness(options: Partial<Parameters<typeof createListQueue>[0]> = {}) {
  const harness = createPlaybackHarness();
  const tracks = [1, 2, 3, 4, 5].map((trackNumber) => buildTrack(trackNumber));
  harness.controller.playQueue(createListQueue({ tracks, index: 0, kind: 'full', ...options }));
  return harness;
}
