import { z } from 'zod';
import { formatUuid } from '../../database/format-uuid.ts';
import { decodeCursor, encodeCursor } from '../../database/pagination.ts';

const maxRecentTrackCount = 50;

export interface FeedPosition {
  /** The index of the next card, counted across pages. */
  cardIndex: number;
  /** The artist of the last card. */
  previousArtistId: string | null;
  /** The last tracks served, oldest first. Their plays may not have been reported yet. */
  recentTrackIds: string[];
}

export const initialPosition: FeedPosition = { cardIndex: 0, previousArtistId: null, recentTrackIds: [] };

/** A UUID takes 22 characters in base64url instead of 36, which keeps the URL under 2,000 characters. */
function compressId(id: string): string {
  return Buffer.from(id.replaceAll('-', ''), 'hex').toString('base64url');
}

function expandId(compressedId: string): string {
  return formatUuid(Buffer.from(compressedId, 'base64url').toString('hex'));
}

const compressedIdSchema = z.base64url().length(22).transform(expandId);

const positionSchema = z.object({
  cardIndex: z.uint32(),
  previousArtistId: compressedIdSchema.nullable(),
  recentTrackIds: z.array(compressedIdSchema).max(maxRecentTrackCount),
});

export function decodeFeedCursor(cursor: string | undefined): FeedPosition {
  return cursor === undefined ? initialPosition : decodeCursor(positionSchema, cursor);
}

/** Returns the cursor that follows `servedTracks`, or null if there are none. */
export function encodeNextFeedCursor(
  position: FeedPosition,
  servedTracks: { id: string; artistId: string }[],
): string | null {
  const lastTrack = servedTracks.at(-1);
  if (!lastTrack) return null;
  const servedIds = servedTracks.map((track) => track.id);
  const earlierIds = position.recentTrackIds.filter((id) => !servedIds.includes(id));
  return encodeCursor({
    cardIndex: position.cardIndex + servedTracks.length,
    previousArtistId: compressId(lastTrack.artistId),
    recentTrackIds: [...earlierIds, ...servedIds].slice(-maxRecentTrackCount).map(compressId),
  });
}
