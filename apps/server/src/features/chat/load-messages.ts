import {
  sequenceNumberSchema,
  type Message,
  type Page,
  type PageQuery,
  type Track,
} from '@music-discovery/contract';
import { matchAnyId } from '../../database/id-lists.ts';
import { decodeCursor, encodeCursor } from '../../database/pagination.ts';
import type { MessageRow } from '../../database/tables/chat.ts';
import { buildAvatarUrl } from '../media/media-urls.ts';
import { loadTracks, type TrackDependencies } from '../tracks/load-tracks.ts';
import { selectAvailableTracks } from '../visibility/visibility.ts';
import { requireMembership, selectVisibleMessages, type ViewerAndConversation } from './chat-visibility.ts';

export interface MessageWithSender extends MessageRow {
  displayName: string;
  avatarUploadId: string | null;
}

export const messageWithSenderColumns = [
  'messages.id',
  'messages.conversationId',
  'messages.sequenceNumber',
  'messages.senderId',
  'messages.body',
  'messages.trackId',
  'messages.sentAt',
  'users.displayName',
  'users.avatarUploadId',
] as const;

/** Loads the tracks that `rows` refer to and that `viewerId` may open, keyed by id. */
export async function loadAttachedTracks(
  dependencies: TrackDependencies,
  viewerId: string,
  rows: { trackId: string | null }[],
): Promise<Map<string | null, Track>> {
  const trackIds = rows.flatMap((row) => row.trackId ?? []);
  if (trackIds.length === 0) return new Map();
  const availableRows = await selectAvailableTracks(dependencies.database, viewerId)
    .select('tracks.id')
    .where('tracks.id', '=', matchAnyId(trackIds))
    .execute();
  const availableTrackIds = availableRows.map((row) => row.id);
  const tracks = await loadTracks(dependencies, viewerId, availableTrackIds);
  return new Map(tracks.map((track) => [track.id, track]));
}

export function serializeMessage(
  dependencies: TrackDependencies,
  row: MessageWithSender,
  track: Track | null,
): Message {
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequenceNumber: row.sequenceNumber,
    senderId: row.senderId,
    sender: { displayName: row.displayName, avatarUrl: buildAvatarUrl(dependencies, row.avatarUploadId) },
    body: row.body,
    trackId: row.trackId,
    track,
    sentAt: row.sentAt.toISOString(),
  };
}

async function serializeMessages(
  dependencies: TrackDependencies,
  viewerId: string,
  rows: MessageWithSender[],
): Promise<Message[]> {
  const tracksById = await loadAttachedTracks(dependencies, viewerId, rows);
  return rows.map((row) => serializeMessage(dependencies, row, tracksById.get(row.trackId) ?? null));
}

/** Returns messages in no particular order. The caller has checked that `viewerId` can see them. */
export async function loadMessages(
  dependencies: TrackDependencies,
  viewerId: string,
  messageIds: string[],
): Promise<Message[]> {
  if (messageIds.length === 0) return [];
  const rows = await dependencies.database
    .selectFrom('messages')
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select(messageWithSenderColumns)
    .where('messages.id', '=', matchAnyId(messageIds))
    .execute();
  return serializeMessages(dependencies, viewerId, rows);
}

interface MessagePageQuery extends ViewerAndConversation, PageQuery {
  afterSequenceNumber: number;
}

export async function listMessages(
  dependencies: TrackDependencies,
  { viewerId, conversationId, afterSequenceNumber, limit, cursor }: MessagePageQuery,
): Promise<Page<Message>> {
  const { database } = dependencies;
  const membership = await requireMembership(database, { viewerId, conversationId });
  let query = selectVisibleMessages(database, viewerId, membership)
    .innerJoin('users', 'users.id', 'messages.senderId')
    .select(messageWithSenderColumns)
    .where('sequenceNumber', '>', afterSequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  if (cursor !== undefined) {
    query = query.where('sequenceNumber', '<=', decodeCursor(sequenceNumberSchema, cursor));
  }

  const rows = await query.execute();
  const nextRow = rows[limit];
  return {
    items: await serializeMessages(dependencies, viewerId, rows.slice(0, limit)),
    nextCursor: nextRow ? encodeCursor(nextRow.sequenceNumber) : null,
  };
}
