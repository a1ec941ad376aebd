import { ApiError, limits } from '@music-discovery/contract';
import { difference } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../database/database.ts';
import { lockUsers } from '../../database/row-locks.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireConnections } from '../connections/connections.ts';
import { requireMembership, type ViewerAndConversation } from './chat-visibility.ts';
import {
  deleteGroupMember,
  findGroupOwnerId,
  listMemberIds,
  publishConversationUpdate,
  selectLastSequenceNumber,
} from './members.ts';

type GroupDependencies = Pick<Dependencies, 'clock' | 'database'>;

/** Locks a group that `viewerId` is a member of, and increments its version. */
async function lockGroup(
  transaction: Database,
  { viewerId, conversationId }: ViewerAndConversation,
): Promise<void> {
  await transaction
    .updateTable('conversations')
    .set('groupVersion', (eb) => eb('groupVersion', '+', 1))
    .where('id', '=', conversationId)
    .execute();
  const { peerId } = await requireMembership(transaction, { viewerId, conversationId });
  if (peerId !== null) throw new ApiError('forbidden', `Conversation ${conversationId} is not a group`);
}

async function requireOwner(
  transaction: Database,
  { viewerId, conversationId }: ViewerAndConversation,
): Promise<void> {
  const ownerId = await findGroupOwnerId(transaction, conversationId);
  if (viewerId !== ownerId) {
    throw new ApiError('forbidden', `User ${viewerId} does not own group ${conversationId}`);
  }
}

async function insertGroupMembers(
  transaction: Database,
  { conversationId, userIds, createdAt }: { conversationId: string; userIds: string[]; createdAt: Date },
): Promise<void> {
  const joinedSequenceNumber = selectLastSequenceNumber(conversationId);
  await transaction
    .insertInto('members')
    .values(userIds.map((userId) => ({ conversationId, userId, joinedSequenceNumber, createdAt })))
    .execute();
}

interface GroupInput {
  viewerId: string;
  id?: string;
  name: string;
  memberIds: string[];
}

/** Returns the conversation's id. If `id` exists, nothing changes, and `viewerId` need not be a member of it. */
export function createGroup(
  { clock, database }: GroupDependencies,
  { viewerId, id: conversationId = randomUUID(), name, memberIds }: GroupInput,
): Promise<string> {
  const userIds = [viewerId, ...memberIds];
  const createdAt = clock.getNow();
  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, userIds);
    const newGroup = await transaction
      .insertInto('conversations')
      .values({ id: conversationId, kind: 'group', name, createdAt })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!newGroup) return conversationId;

    await requireConnections(transaction, viewerId, memberIds);
    await insertGroupMembers(transaction, { conversationId, userIds, createdAt });
    await publishConversationUpdate(transaction, conversationId, userIds);
    return conversationId;
  });
}

export function addGroupMembers(
  { clock, database }: GroupDependencies,
  { viewerId, conversationId, memberIds }: ViewerAndConversation & { memberIds: string[] },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, memberIds);
    await lockGroup(transaction, { viewerId, conversationId });
    const currentIds = await listMemberIds(transaction, conversationId);
    const userIds = difference(memberIds, currentIds);
    if (userIds.length === 0) return;

    await requireConnections(transaction, viewerId, userIds);
    const memberCount = currentIds.length + userIds.length;
    if (memberCount > limits.maxGroupMemberCount) {
      throw new ApiError(
        'group_full',
        `memberIds would raise the member count to ${memberCount}, above the limit of ${limits.maxGroupMemberCount}`,
      );
    }
    await insertGroupMembers(transaction, { conversationId, userIds, createdAt: clock.getNow() });
    await publishConversationUpdate(transaction, conversationId, [...currentIds, ...userIds]);
  });
}

export function removeGroupMember(
  database: Database,
  { viewerId, conversationId, userId }: ViewerAndConversation & { userId: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockGroup(transaction, { viewerId, conversationId });
    if (userId !== viewerId) await requireOwner(transaction, { viewerId, conversationId });
    await deleteGroupMember(transaction, { conversationId, userId });
  });
}

export function renameGroup(
  database: Database,
  { viewerId, conversationId, name }: ViewerAndConversation & { name: string },
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockGroup(transaction, { viewerId, conversationId });
    await requireOwner(transaction, { viewerId, conversationId });
    await transaction.updateTable('conversations').set({ name }).where('id', '=', conversationId).execute();
    const memberIds = await listMemberIds(transaction, conversationId);
    await publishConversationUpdate(transaction, conversationId, memberIds);
  });
}
