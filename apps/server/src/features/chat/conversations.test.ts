import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  insertConnections,
  postMessage,
  readMessages,
  sendRequest,
  test,
} from '../../../test/chat-fixtures.ts';
import { createUser, suspendUser } from '../../../test/factories.ts';

function getConversation(viewer, conversationId) {
  return viewer.client.getConversation({ params: { conversationId } });
}

function addMembers(viewer, conversationId, users) {
  const memberIds = users.map((user) => user.id);
  return viewer.client.addGroupMembers({ params: { conversationId }, body: { memberIds } });
}

function removeMember(viewer, conversationId, user) {
  return viewer.client.removeGroupMember({ params: { conversationId, userId: user.id } });
}

function markRead(viewer, conversationId, sequenceNumber) {
  return viewer.client.markConversationRead({ params: { conversationId }, body: { sequenceNumber } });
}

describe('inbox', () => {
  test('pages by the time of the last message', async ({ clock, sender, directId, groupId }) => {
    await postMessage(sender, directId);
    clock.advanceTime({ minutes: 1 });
    await postMessage(sender, groupId);

    const firstPage = await sender.client.listConversations({ query: { limit: 1 } });
    const lastPage = await sender.client.listConversations({ query: { cursor: firstPage.nextCursor } });

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([{ id: groupId }, { id: directId }]);
  });

  test("counts other members' messages after the read position", async ({ sender, recipient, directId }) => {
    for (const user of [sender, sender, recipient, sender]) await postMessage(user, directId);

    await markRead(recipient, directId, 1);

    expect(await getConversation(recipient, directId)).toMatchObject({ unreadCount: 2 });
  });

  test('never moves the read position back', async ({ sender, recipient, directId }) => {
    await postMessage(sender, directId);

    await markRead(recipient, directId, 1);
    await markRead(recipient, directId, 0);

    expect(await getConversation(recipient, directId)).toMatchObject({ unreadCount: 0 });
  });

  test('does not mark future messages as read', async ({ sender, recipient, directId }) => {
    await markRead(recipient, directId, 1000);

    await postMessage(sender, directId);

    expect(await getConversation(recipient, directId)).toMatchObject({ unreadCount: 1 });
  });

  test('totals requests and the unread messages of unmuted conversations', async ({
    sender,
    recipient,
    thirdUser,
    directId,
    groupId,
  }) => {
    await sendRequest(thirdUser, recipient);
    await postMessage(sender, directId);
    await postMessage(sender, groupId);

    await recipient.client.muteConversation({ params: { conversationId: groupId } });

    expect(await recipient.client.getInboxCounts()).toEqual({
      incomingRequestCount: 1,
      unreadMessageCount: 1,
    });
  });
});

describe('direct conversations', () => {
  test("returns the pair's existing conversation", async ({ sender, recipient, directId }) => {
    const body = { kind: 'direct', memberIds: [recipient.id] };

    expect(await sender.client.createConversation({ body })).toMatchObject({ id: directId });
  });

  test('returns 403 for a user who is not a connection', async ({ sender, recipient }) => {
    const body = { kind: 'direct', memberIds: [recipient.id] };

    await expect(sender.client.createConversation({ body })).rejects.toMatchObject({ status: 403 });
  });

  test('returns 403 for adding a third member', async ({ database, sender, thirdUser, directId }) => {
    await insertConnections(database, sender, [thirdUser]);

    await expect(addMembers(sender, directId, [thirdUser])).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('groups', () => {
  test('requires two distinct other members', async ({ database, sender, recipient }) => {
    await insertConnections(database, sender, [recipient]);
    const body = { kind: 'group', name: 'Duo', memberIds: [recipient.id, recipient.id] };

    await expect(sender.client.createConversation({ body })).rejects.toMatchObject({ status: 400 });
  });

  test("requires every member to be the creator's connection", async ({
    database,
    sender,
    recipient,
    thirdUser,
  }) => {
    await insertConnections(database, sender, [recipient]);
    const body = { kind: 'group', name: 'Trio', memberIds: [recipient.id, thirdUser.id] };

    await expect(sender.client.createConversation({ body })).rejects.toMatchObject({ code: 'not_connected' });
  });

  test('creates one group for concurrent requests with the same id', async ({
    database,
    sender,
    recipient,
    thirdUser,
  }) => {
    await insertConnections(database, sender, [recipient, thirdUser]);
    const body = { kind: 'group', id: randomUUID(), name: 'Trio', memberIds: [recipient.id, thirdUser.id] };

    await Promise.all(range(3).map(() => sender.client.createConversation({ body })));

    expect((await recipient.client.listConversations()).items).toMatchObject([{ id: body.id }]);
  });

  test('returns not_found for a new group whose id belongs to a conversation of other users', async ({
    database,
    sender,
    recipient,
    thirdUser,
    directId,
  }) => {
    await insertConnections(database, thirdUser, [sender, recipient]);
    const body = { kind: 'group', id: directId, name: 'Trio', memberIds: [sender.id, recipient.id] };

    await expect(thirdUser.client.createConversation({ body })).rejects.toMatchObject({ code: 'not_found' });
  });

  test("refuses an addition who is another member's connection only", async ({
    database,
    sender,
    recipient,
    groupId,
  }) => {
    const user = await createUser(database);
    await insertConnections(database, sender, [user]);

    await expect(addMembers(recipient, groupId, [user])).rejects.toMatchObject({ code: 'not_connected' });
  });

  test('shows a new member only later messages', async ({
    createSignedInUser,
    database,
    recipient,
    groupId,
  }) => {
    const newMember = await createSignedInUser();
    await insertConnections(database, recipient, [newMember]);
    await postMessage(recipient, groupId);

    await addMembers(recipient, groupId, [newMember]);
    const laterMessage = await postMessage(recipient, groupId);

    expect(await readMessages(newMember, groupId)).toEqual([laterMessage]);
  });

  test('holds the 32-member limit under concurrent additions', async ({ database, sender, groupId }) => {
    const users = await Promise.all(range(35).map(() => createUser(database)));
    await insertConnections(database, sender, users);
    await addMembers(sender, groupId, users.slice(0, 27));

    const results = await Promise.allSettled(
      users.slice(27).map((user) => addMembers(sender, groupId, [user])),
    );

    expect((await getConversation(sender, groupId)).memberIds).toHaveLength(32);
    expect(results.filter((result) => result.reason?.code === 'group_full')).toHaveLength(6);
  });

  test('lets only the owner rename', async ({ sender, recipient, groupId }) => {
    const input = { params: { conversationId: groupId }, body: { name: 'Sunday Finds' } };

    await expect(recipient.client.renameGroup(input)).rejects.toMatchObject({ status: 403 });
    await sender.client.renameGroup(input);

    expect(await getConversation(recipient, groupId)).toMatchObject({ name: 'Sunday Finds' });
  });

  test('lets only the owner remove another member', async ({ sender, recipient, thirdUser, groupId }) => {
    await expect(removeMember(recipient, groupId, thirdUser)).rejects.toMatchObject({ status: 403 });
    await removeMember(sender, groupId, thirdUser);

    expect(await getConversation(sender, groupId)).toMatchObject({ memberIds: [sender.id, recipient.id] });
  });

  test('passes ownership to the longest-standing member', async ({
    sender,
    recipient,
    thirdUser,
    groupId,
  }) => {
    await removeMember(sender, groupId, sender);

    expect(await getConversation(thirdUser, groupId)).toMatchObject({ ownerId: recipient.id });
  });

  test('passes ownership on while the creator is suspended', async ({
    database,
    sender,
    recipient,
    thirdUser,
    groupId,
  }) => {
    await suspendUser(database, sender.id);

    expect(await getConversation(thirdUser, groupId)).toMatchObject({ ownerId: recipient.id });
  });

  test('removes a deleted account', async ({ sender, recipient, thirdUser, groupId }) => {
    await sender.client.deleteAccount();

    expect(await getConversation(thirdUser, groupId)).toMatchObject({
      memberIds: [recipient.id, thirdUser.id],
    });
  });
});
