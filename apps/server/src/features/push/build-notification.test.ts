import { expect } from 'vitest';
import { postMessage, test as chatTest } from '../../../test/chat-fixtures.ts';
import { createPushToken, createTrack } from '../../../test/factories.ts';
import { eraseMessage } from '../chat/erase-message.ts';

const test = chatTest.extend({
  /** Sends a message, and returns the notification that `recipient` gets for it. */
  getNotification: async ({ database, pushSender, recipient, runJobs, sender }, use) => {
    await createPushToken(database, recipient.id);
    await use(async (conversationId, message) => {
      await postMessage(sender, conversationId, message);
      await runJobs();
      return pushSender.sentPushes.find((push) => push.payload.type === 'message.new');
    });
  },
});

test("shows a direct message under the sender's name", async ({
  directConversationId,
  getNotification,
  sender,
}) => {
  expect(await getNotification(directConversationId, { body: 'Hello' })).toMatchObject({
    title: sender.displayName,
    body: 'Hello',
    payload: { targetId: directConversationId },
  });
});

test("shows a group message under the group's name", async ({ getNotification, groupId, sender }) => {
  expect(await getNotification(groupId, { body: 'Hello' })).toMatchObject({
    title: 'Basement Sessions',
    body: `${sender.displayName}: Hello`,
  });
});

test('describes a song card without text', async ({ database, directConversationId, getNotification }) => {
  const track = await createTrack(database);

  expect(await getNotification(directConversationId, { body: undefined, trackId: track.id })).toMatchObject({
    body: 'Sent a song',
  });
});

test('truncates a 2,000-emoji message to 200 whole emoji', async ({
  directConversationId,
  getNotification,
}) => {
  const { body } = await getNotification(directConversationId, { body: '🎶'.repeat(2000) });

  expect(body).toBe(`${'🎶'.repeat(200)}…`);
});

test('drops the push of a message that was erased meanwhile', async ({
  database,
  directConversationId,
  pushSender,
  recipient,
  runJobs,
  sender,
}) => {
  await createPushToken(database, recipient.id);
  const erasedMessage = await postMessage(sender, directConversationId, { body: 'Erased' });
  await postMessage(sender, directConversationId, { body: 'Kept' });

  await eraseMessage(database, erasedMessage.id);
  await runJobs();

  expect(pushSender.sentPushes).toMatchObject([{ body: 'Kept' }]);
});
