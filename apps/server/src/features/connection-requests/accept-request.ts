import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';
import { appendMessage } from '../chat/append-message.ts';
import { enqueuePush } from '../push/enqueue-push.ts';
import { publishEvent } from '../socket/events.ts';

export const requestColumns = ['id', 'fromId', 'toId', 'state', 'note', 'trackId'] as const;

type RequestRow = Pick<Selectable<Tables['connectionRequests']>, (typeof requestColumns)[number]>;

/** A pair keeps its conversation when the connection is removed and made again. */
async function findOrCreateDirectConversationId(
  transaction: Database,
  { fromId, toId }: RequestRow,
  createdAt: Date,
): Promise<string> {
  const membership = await transaction
    .selectFrom('members')
    .select('conversationId')
    .where('userId', '=', fromId)
    .where('peerId', '=', toId)
    .executeTakeFirst();
  if (membership) return membership.conversationId;

  const conversationId = randomUUID();
  await transaction
    .with('conversation', (query) =>
      query.insertInto('conversations').values({ id: conversationId, kind: 'direct', createdAt }),
    )
    .insertInto('members')
    .values([
      { conversationId, userId: fromId, peerId: toId, createdAt },
      { conversationId, userId: toId, peerId: fromId, createdAt },
    ])
    .execute();
  return conversationId;
}

/** Stores a request's note and track, if it has either, as a message from its sender. */
export async function appendRequestMessage(
  transaction: Database,
  { fromId, note, trackId }: Pick<RequestRow, 'fromId' | 'note' | 'trackId'>,
  { conversationId, sentAt }: { conversationId: string; sentAt: Date },
): Promise<void> {
  if (note === null && trackId === null) return;
  const message = { id: randomUUID(), conversationId, senderId: fromId, body: note, trackId, sentAt };
  const appendedMessage = await appendMessage(transaction, message);
  if (!appendedMessage) throw new Error(`User ${fromId} cannot write to conversation ${conversationId}`);
  const { sequenceNumber, memberIds } = appendedMessage;
  await publishEvent(transaction, { type: 'message-stored', conversationId, sequenceNumber, memberIds });
}

/** Connects the pair and returns their conversation's id. The caller holds both users' row locks. */
export async function acceptRequest(
  { clock, jobQueue }: Pick<Dependencies, 'clock' | 'jobQueue'>,
  transaction: Database,
  request: RequestRow,
): Promise<string> {
  const { id, fromId, toId } = request;
  const createdAt = clock.getNow();
  await transaction
    .with('request', (query) =>
      query.updateTable('connectionRequests').set({ state: 'accepted', note: null }).where('id', '=', id),
    )
    .insertInto('connections')
    .values([
      { userId: fromId, peerId: toId, createdAt },
      { userId: toId, peerId: fromId, createdAt },
    ])
    .execute();

  const conversationId = await findOrCreateDirectConversationId(transaction, request, createdAt);
  await appendRequestMessage(transaction, request, { conversationId, sentAt: createdAt });
  await enqueuePush(jobQueue, transaction, {
    type: 'connect.accepted',
    actorId: toId,
    recipientIds: [fromId],
    targetId: toId,
  });
  return conversationId;
}
