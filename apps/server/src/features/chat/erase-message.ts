import type { Database } from '../../database/database.ts';
import { listMemberIds, publishConversationUpdate } from './members.ts';

/** Removes a message's content. Its row stays, so that sequence numbers are never reused. */
export async function eraseMessage(transaction: Database, messageId: string): Promise<void> {
  const { conversationId } = await transaction
    .updateTable('messages')
    .set({ body: null, trackId: null })
    .where('id', '=', messageId)
    .returning('conversationId')
    .executeTakeFirstOrThrow();
  const memberIds = await listMemberIds(transaction, conversationId);
  await publishConversationUpdate(transaction, conversationId, memberIds);
}
