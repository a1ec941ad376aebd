import { describe, expect } from 'vitest';
import { openSocket, postMessage, readMessages, test } from '../../../test/chat-fixtures.ts';
import { createPushToken } from '../../../test/factories.ts';

function blockUser(blocker, blocked) {
  return blocker.client.blockUser({ params: { userId: blocked.id } });
}

describe.for([
  { blocker: 'the recipient', addBlock: (sender, recipient) => blockUser(recipient, sender) },
  { blocker: 'the sender', addBlock: (sender, recipient) => blockUser(sender, recipient) },
])('a block by $blocker', ({ addBlock }) => {
  test('hides the direct conversation from the list', async ({
    sender,
    recipient,
    directConversationId,
    groupId,
  }) => {
    await postMessage(sender, directConversationId);

    await addBlock(sender, recipient);

    expect((await recipient.client.listConversations()).items).toMatchObject([{ id: groupId }]);
  });

  test('returns 404 for reading the direct conversation', async ({
    sender,
    recipient,
    directConversationId,
  }) => {
    await addBlock(sender, recipient);

    await expect(readMessages(recipient, directConversationId)).rejects.toMatchObject({ status: 404 });
  });

  test('returns 404 for sending to the direct conversation', async ({
    sender,
    recipient,
    directConversationId,
  }) => {
    await addBlock(sender, recipient);

    await expect(postMessage(recipient, directConversationId)).rejects.toMatchObject({ status: 404 });
  });

  test('hides group messages from the history', async ({ sender, recipient, thirdUser, groupId }) => {
    const visibleMessage = await postMessage(thirdUser, groupId);
    await postMessage(sender, groupId);

    await addBlock(sender, recipient);

    expect(await readMessages(recipient, groupId)).toEqual([visibleMessage]);
  });

  test('excludes group messages from lastMessage', async ({ sender, recipient, thirdUser, groupId }) => {
    const visibleMessage = await postMessage(thirdUser, groupId);
    await postMessage(sender, groupId);

    await addBlock(sender, recipient);

    expect((await recipient.client.listConversations()).items).toMatchObject([
      { lastMessage: visibleMessage },
    ]);
  });

  test('excludes group messages from the unread count', async ({ sender, recipient, thirdUser, groupId }) => {
    await postMessage(thirdUser, groupId);
    await postMessage(sender, groupId);

    await addBlock(sender, recipient);

    expect(await recipient.client.getInboxCounts()).toMatchObject({ unreadMessageCount: 1 });
  });

  test('stops pushes', async ({ database, pushSender, runJobs, sender, recipient, thirdUser, groupId }) => {
    await createPushToken(database, recipient.id);
    const token = await createPushToken(database, thirdUser.id);
    await addBlock(sender, recipient);

    await postMessage(sender, groupId);
    await runJobs();

    expect(pushSender.sentPushes).toMatchObject([{ token }]);
  });

  test('takes effect on open sockets in every instance', async ({
    baseUrl,
    otherBaseUrl,
    sender,
    recipient,
    thirdUser,
    groupId,
  }) => {
    const sockets = [await openSocket(baseUrl, recipient), await openSocket(otherBaseUrl, recipient)];
    await addBlock(sender, recipient);

    await postMessage(sender, groupId);
    const visibleMessage = await postMessage(thirdUser, groupId);

    for (const socket of sockets) {
      await socket.waitForMessage(visibleMessage.id);
      expect(socket.messages).toEqual([visibleMessage]);
    }
  });
});
