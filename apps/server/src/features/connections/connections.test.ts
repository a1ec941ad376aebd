import { expect } from 'vitest';
import {
  connectUsers,
  getConnectionStatus,
  postMessage,
  readMessages,
  sendRequest,
  test,
} from '../../../test/chat-fixtures.ts';
import { suspendUser } from '../../../test/factories.ts';

test('makes the direct conversation read-only after a removal', async ({ sender, recipient, directId }) => {
  await postMessage(sender, directId);

  await recipient.client.deleteConnection({ params: { userId: sender.id } });

  await expect(postMessage(sender, directId)).rejects.toMatchObject({ code: 'not_connected' });
  expect(await readMessages(sender, directId)).toHaveLength(1);
  expect((await sender.client.listConversations()).items).toMatchObject([{ isReadOnly: true }]);
});

test('reuses the conversation when the pair connects again', async ({ sender, recipient, directId }) => {
  await sender.client.deleteConnection({ params: { userId: recipient.id } });

  expect(await connectUsers(recipient, sender)).toBe(directId);
});

test('does not restore a connection after an unblock', async ({ sender, recipient }) => {
  await connectUsers(sender, recipient);

  await recipient.client.blockUser({ params: { userId: sender.id } });
  await recipient.client.unblockUser({ params: { userId: sender.id } });

  expect(await getConnectionStatus(sender, recipient)).toEqual({ state: 'none' });
});

test('cancels a pending request on a block, even after an unblock', async ({ sender, recipient }) => {
  await sendRequest(sender, recipient);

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
  await sendRequest(recipient, sender);

  await sender.client.deleteConnection({ params });

  expect(await getConnectionStatus(sender, recipient)).toMatchObject({ state: 'incoming' });
});
