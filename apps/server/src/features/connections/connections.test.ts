import { expect } from 'vitest';
import {
  connectUsers,
  getConnectionStatus,
  postMessage,
  requestConnection,
  test,
} from '../../../test/chat-fixtures.ts';
import { suspendUser } from '../../../test/factories.ts';

test('rejects a direct message after the connection is deleted', async ({
  sender,
  recipient,
  directConversationId,
}) => {
  await recipient.client.deleteConnection({ params: { userId: sender.id } });

  await expect(postMessage(sender, directConversationId)).rejects.toMatchObject({ code: 'not_connected' });
});

test('lists the conversation as read-only after the connection is deleted', async ({
  sender,
  recipient,
  directConversationId,
}) => {
  const lastMessage = await postMessage(sender, directConversationId);

  await recipient.client.deleteConnection({ params: { userId: sender.id } });

  expect((await sender.client.listConversations()).items).toMatchObject([{ isReadOnly: true, lastMessage }]);
});

test('reuses the conversation when the pair connects again', async ({
  sender,
  recipient,
  directConversationId,
}) => {
  await sender.client.deleteConnection({ params: { userId: recipient.id } });

  expect(await connectUsers(recipient, sender)).toBe(directConversationId);
});

test('does not restore a connection after an unblock', async ({ sender, recipient }) => {
  await connectUsers(sender, recipient);

  await recipient.client.blockUser({ params: { userId: sender.id } });
  await recipient.client.unblockUser({ params: { userId: sender.id } });

  expect(await getConnectionStatus(sender, recipient)).toEqual({ state: 'none' });
});

test('cancels a pending request on a block, even after an unblock', async ({ sender, recipient }) => {
  await requestConnection(sender, recipient);

  await recipient.client.blockUser({ params: { userId: sender.id } });
  await recipient.client.unblockUser({ params: { userId: sender.id } });

  expect(await getConnectionStatus(sender, recipient)).toEqual({ state: 'none' });
});

test('removes the connection with a suspended user', async ({ database, sender, recipient }) => {
  await connectUsers(sender, recipient);
  await suspendUser(database, recipient.id);

  await sender.client.deleteConnection({ params: { userId: recipient.id } });

  expect(await database.selectFrom('connections').selectAll().execute()).toEqual([]);
});

test('keeps a newer request when a removal is repeated', async ({ sender, recipient }) => {
  const params = { userId: recipient.id };
  await connectUsers(sender, recipient);
  await sender.client.deleteConnection({ params });
  await requestConnection(recipient, sender);

  await sender.client.deleteConnection({ params });

  expect(await getConnectionStatus(sender, recipient)).toMatchObject({ state: 'incoming' });
});
