import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import {
  insertConnections,
  postMessage,
  readMessages,
  requestConnection,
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

function renameGroup(viewer, conversationId, name) {
  return viewer.client.renameGroup({ params: { conversationId }, body: { name } });
}

function markRead(viewer, conversationId, sequenceNumber) {
  return viewer.client.markConversationRead({ params: { conversationId }, body: { sequenceNumber } });
}

describe('inbox', () => {
  test('pages by the time of the last message', async ({ clock, sender, directConversationId, groupId }) => {
    await postMessage(sender, directConversationId);
    clock.advanceTime({ minutes: 1 });
    await postMessage(sender, groupId);

    const firstPage = await sender.client.listConversations({ query: { limit: 1 } });
    const lastPage = await sender.client.listConversations({ query: { cursor: firstPage.nextCursor } });

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { id: groupId },
      { id: directConversationId },
    ]);
  });

  test("counts other members' messages after the read position", async ({
    sender,
    recipient,
    directConversationId,
  }) => {
    for (const user of [sender, sender, recipient, sender]) await postMessage(user, directConversationId);

    await markRead(recipient, directConversationId, 1);

    expect(await getConversation(recipient, directConversationId)).toMatchObject({ unreadCount: 2 });
  });

  test('never decreases the read position', async ({ sender, recipient, directConversationId }) => {
    await postMessage(sender, directConversationId);

    await markRead(recipient, directConversationId, 1);
    await markRead(recipient, directConversationId, 0);

    expect(await getConversation(recipient, directConversationId)).toMatchObject({ unreadCount: 0 });
  });

  test('does not mark future messages as read', async ({ sender, recipient, directConversationId }) => {
    await markRead(recipient, directConversationId, 1000);

    await postMessage(sender, directConversationId);

    expect(await getConversation(recipient, directConversationId)).toMatchObject({ unreadCount: 1 });
  });

  test('counts incoming requests and not outgoing ones', async ({ sender, recipient, thirdUser }) => {
    await requestConnection(sender, recipient);
    await requestConnection(recipient, thirdUser);

    expect(await recipient.client.getInboxCounts()).toMatchObject({ incomingRequestCount: 1 });
  });

  test('excludes a muted conversation from unreadMessageCount', async ({
    sender,
    recipient,
    directConversationId,
    groupId,
  }) => {
    await postMessage(sender, directConversationId);
    await postMessage(sender, groupId);

    await recipient.client.muteConversation({ params: { conversationId: groupId } });

    expect(await recipient.client.getInboxCounts()).toMatchObject({ unreadMessageCount: 1 });
  });
});

describe('direct conversations', () => {
  test("returns the pair's existing conversation", async ({ sender, recipient, directConversationId }) => {
    const body = { kind: 'direct', memberIds: [recipient.id] };

    expect(await sender.client.createConversation({ body })).toMatchObject({ id: directConversationId });
  });

  test('returns 403 for a user who is not a connection', async ({ sender, recipient }) => {
    const body = { kind: 'direct', memberIds: [recipient.id] };

    await expect(sender.client.createConversation({ body })).rejects.toMatchObject({ status: 403 });
  });

  test('returns 403 for adding a third member', async ({
    database,
    sender,
    thirdUser,
    directConversationId,
  }) => {
    await insertConnections(database, sender, [thirdUser]);

    await expect(addMembers(sender, directConversationId, [thirdUser])).rejects.toMatchObject({
      code: 'forbidden',
    });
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
    directConversationId,
  }) => {
    await insertConnections(database, thirdUser, [sender, recipient]);
    const body = {
      kind: 'group',
      id: directConversationId,
      name: 'Trio',
      memberIds: [sender.id, recipient.id],
    };

    await expect(thirdUser.client.createConversation({ body })).rejects.toMatchObject({ code: 'not_found' });
  });

  test("rejects a new member who is not the caller's connection", async ({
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

  test('enforces the 32-member limit under concurrent additions', async ({ database, sender, groupId }) => {
    const users = await Promise.all(range(35).map(() => createUser(database)));
    await insertConnections(database, sender, users);
    await addMembers(sender, groupId, users.slice(0, 27));

    const results = await Promise.allSettled(
      users.slice(27).map((user) => addMembers(sender, groupId, [user])),
    );

    expect((await getConversation(sender, groupId)).memberIds).toHaveLength(32);
    expect(results.filter((result) => result.reason?.code === 'group_full')).toHaveLength(6);
  });

  test('lets the owner rename the group', async ({ sender, recipient, groupId }) => {
    await renameGroup(sender, groupId, 'Sunday Finds');

    expect(await getConversation(recipient, groupId)).toMatchObject({ name: 'Sunday Finds' });
  });

  test('returns 403 when a non-owner renames the group', async ({ recipient, groupId }) => {
    await expect(renameGroup(recipient, groupId, 'Sunday Finds')).rejects.toMatchObject({ status: 403 });
  });

  test('lets the owner remove another member', async ({ sender, recipient, thirdUser, groupId }) => {
    await removeMember(sender, groupId, thirdUser);

    expect(await getConversation(sender, groupId)).toMatchObject({ memberIds: [sender.id, recipient.id] });
  });

  test('returns 403 when a non-owner removes another member', async ({ recipient, thirdUser, groupId }) => {
    await expect(removeMember(recipient, groupId, thirdUser)).rejects.toMatchObject({ status: 403 });
  });

  test('transfers ownership to the longest-standing member', async ({
    sender,
    recipient,
    thirdUser,
    groupId,
  }) => {
    await removeMember(sender, groupId, sender);

    expect(await getConversation(thirdUser, groupId)).toMatchObject({ ownerId: recipient.id });
  });

  test('transfers ownership while the creator is suspended', async ({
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
