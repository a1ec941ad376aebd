import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { postMessage, readMessages, test } from '../../../test/chat-fixtures.ts';
import { createPushToken, createTrack } from '../../../test/factories.ts';
import { listQueuedJobs } from '../../../test/test-jobs.ts';

describe('sending', () => {
  test('returns 404 when the sender is not a member', async ({
    thirdUser,
    recipient,
    directConversationId,
  }) => {
    await expect(postMessage(thirdUser, directConversationId)).rejects.toMatchObject({ status: 404 });
    expect(await readMessages(recipient, directConversationId)).toEqual([]);
  });

  test('returns 400 without a body or a track', async ({ sender, directConversationId }) => {
    await expect(postMessage(sender, directConversationId, { body: ' \n' })).rejects.toMatchObject({
      status: 400,
    });
  });

  test('stores concurrent repeats of a message once', async ({ sender, directConversationId }) => {
    const id = randomUUID();

    const results = await Promise.all(range(5).map(() => postMessage(sender, directConversationId, { id })));

    expect(await readMessages(sender, directConversationId)).toEqual([results[0]]);
    expect(results).toEqual(Array(5).fill(results[0]));
  });

  test("neither returns nor changes another user's message with the same id", async ({
    sender,
    recipient,
    directConversationId,
  }) => {
    const message = await postMessage(sender, directConversationId);

    const request = postMessage(recipient, directConversationId, { id: message.id, body: 'Changed' });

    await expect(request).rejects.toMatchObject({ code: 'message_id_taken' });
    expect(await readMessages(sender, directConversationId)).toEqual([message]);
  });

  test('numbers concurrent messages consecutively', async ({ sender, recipient, directConversationId }) => {
    await Promise.all(
      range(12).map((index) => postMessage(index % 2 ? sender : recipient, directConversationId)),
    );

    const messages = await readMessages(sender, directConversationId);

    expect(messages.map((message) => message.sequenceNumber)).toEqual(range(1, 13));
  });

  test('uses no sequence number for a repeat', async ({ sender, directConversationId }) => {
    const { id } = await postMessage(sender, directConversationId);
    await postMessage(sender, directConversationId, { id });

    expect(await postMessage(sender, directConversationId)).toMatchObject({ sequenceNumber: 2 });
  });

  test('returns 429 after 120 messages in a minute', async ({
    dependencies,
    sender,
    directConversationId,
  }) => {
    await Promise.all(range(119).map(() => dependencies.rateLimiter.consumeLimit('messages', sender.id)));
    await postMessage(sender, directConversationId);

    await expect(postMessage(sender, directConversationId)).rejects.toMatchObject({ status: 429 });
  });
});

describe('reading', () => {
  test('returns 404 when the reader is not a member', async ({ thirdUser, directConversationId }) => {
    await expect(readMessages(thirdUser, directConversationId)).rejects.toMatchObject({ status: 404 });
  });

  test('pages backwards down to afterSequenceNumber', async ({ sender, directConversationId }) => {
    for (const body of ['1', '2', '3', '4']) await postMessage(sender, directConversationId, { body });
    const params = { conversationId: directConversationId };
    const query = { limit: 2, afterSequenceNumber: 1 };

    const firstPage = await sender.client.listMessages({ params, query });
    const lastPage = await sender.client.listMessages({
      params,
      query: { ...query, cursor: firstPage.nextCursor },
    });

    expect(firstPage.items).toMatchObject([{ body: '4' }, { body: '3' }]);
    expect(lastPage).toMatchObject({ items: [{ body: '2' }], nextCursor: null });
  });

  test("erases the bodies of a deleted account's messages", async ({
    database,
    sender,
    recipient,
    groupId,
  }) => {
    await postMessage(sender, groupId, { body: 'Erased' });
    await postMessage(recipient, groupId, { body: 'Kept' });

    await sender.client.deleteAccount();

    const rows = await database.selectFrom('messages').select('body').orderBy('sequenceNumber').execute();
    expect(rows).toEqual([{ body: null }, { body: 'Kept' }]);
  });

  test("omits a deleted account's messages", async ({ sender, recipient, groupId }) => {
    await postMessage(sender, groupId);
    const visibleMessage = await postMessage(recipient, groupId);

    await sender.client.deleteAccount();

    expect(await readMessages(recipient, groupId)).toEqual([visibleMessage]);
  });
});

describe('tracks', () => {
  test('returns 404 for a track that the sender cannot see', async ({
    database,
    sender,
    directConversationId,
  }) => {
    const track = await createTrack(database, { state: 'draft' });

    await expect(postMessage(sender, directConversationId, { trackId: track.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('acknowledges a repeat after its track was removed', async ({
    database,
    sender,
    directConversationId,
  }) => {
    const { id: trackId } = await createTrack(database);
    const { id } = await postMessage(sender, directConversationId, { trackId });
    await database.updateTable('tracks').set({ state: 'removed' }).execute();

    expect(await postMessage(sender, directConversationId, { id, trackId })).toMatchObject({
      id,
      trackId,
      track: null,
    });
  });

  test("keeps trackId after the track's row is deleted", async ({
    database,
    sender,
    directConversationId,
  }) => {
    const { id: trackId } = await createTrack(database);
    await postMessage(sender, directConversationId, { body: null, trackId });

    await database.deleteFrom('tracks').execute();

    expect(await readMessages(sender, directConversationId)).toMatchObject([{ trackId, track: null }]);
  });
});

describe('push', () => {
  test('enqueues no job if no recipient has a push token', async ({ database, sender, groupId }) => {
    await createPushToken(database, sender.id);

    await postMessage(sender, groupId);

    expect(await listQueuedJobs(database)).toEqual([]);
  });

  test('enqueues one job for all recipients and repeats', async ({
    database,
    sender,
    recipient,
    thirdUser,
    groupId,
  }) => {
    await createPushToken(database, recipient.id);
    await createPushToken(database, thirdUser.id);

    const { id } = await postMessage(sender, groupId);
    await postMessage(sender, groupId, { id });

    expect(await listQueuedJobs(database)).toHaveLength(1);
  });

  test('excludes a member who muted the conversation', async ({
    database,
    pushSender,
    runJobs,
    sender,
    recipient,
    thirdUser,
    groupId,
  }) => {
    const token = await createPushToken(database, recipient.id);
    await createPushToken(database, thirdUser.id);
    await thirdUser.client.muteConversation({ params: { conversationId: groupId } });

    await postMessage(sender, groupId);
    await runJobs();

    expect(pushSender.sentPushes).toMatchObject([
      { token, payload: { type: 'message.new', targetId: groupId } },
    ]);
  });
});
