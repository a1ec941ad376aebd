import type { FeedCard, Page, PageQuery, Track } from '@music-discovery/contract';
import { pick, uniq } from 'es-toolkit';
import { loadTracks, type TrackDependencies } from '../tracks/load-tracks.ts';
import { decodeFeedCursor, encodeNextFeedCursor } from './cursor.ts';
import type { FeedEntry } from './feed-entry.ts';
import { listFeedEntries } from './list-feed-entries.ts';

/** Returns undefined if a block or suspension has hidden one of the entry's tracks since it was selected. */
function buildCard({ id, reason }: FeedEntry, tracksById: Map<string, Track>): FeedCard | undefined {
  const track = tracksById.get(id);
  if (!track) return undefined;
  if (reason.kind !== 'liked_track') return { track, reason };

  const likedTrack = tracksById.get(reason.trackId);
  if (!likedTrack) return undefined;
  return { track, reason: { kind: reason.kind, track: pick(likedTrack, ['id', 'title', 'thumbnailUrl']) } };
}

export async function getFeed(
  dependencies: TrackDependencies,
  { viewerId, limit, cursor }: { viewerId: string } & PageQuery,
): Promise<Page<FeedCard>> {
  const { clock, database } = dependencies;
  const position = decodeFeedCursor(cursor);
  const entries = await listFeedEntries(database, { viewerId, now: clock.getNow(), position, limit });

  const trackIds = entries.flatMap(({ id, reason }) =>
    reason.kind === 'liked_track' ? [id, reason.trackId] : [id],
  );
  const tracks = await loadTracks(dependencies, viewerId, uniq(trackIds));
  const tracksById = new Map(tracks.map((track) => [track.id, track]));
  return {
    items: entries.map((entry) => buildCard(entry, tracksById)).filter((card) => card !== undefined),
    nextCursor: encodeNextFeedCursor(position, entries),
  };
}
