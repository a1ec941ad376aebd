import type { FeedReason } from '@music-discovery/contract';

/** A `FeedReason` whose liked track is not loaded yet. */
export type EntryReason =
  Exclude<FeedReason, { kind: 'liked_track' }> | { kind: 'liked_track'; trackId: string };

/** A `FeedCard` whose track is not loaded yet. */
export interface FeedEntry {
  id: string;
  artistId: string;
  reason: EntryReason;
}
