import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { postMessage, readMessages, test } from '../../../test/chat-fixtures.ts';
import { createPushToken, createTrack } from '../../../test/factories.ts';
import { listQueuedJobs } from '../../../test/test-jobs.ts';

describe('sending', () => {
  test('returns 404 when the sender is not a member', async ({ thirdUser, recipient, directId }) => {
    await expect(postMessage(thirdUser, directId)).rejects.toMatchObject({ status: 404 });
    expect(await readMessages(recipient, directId)).toEqual([]);
  });

  test('returns 400 without a body or a track', async ({ sender, directId }) => {
    await expect(postMessage(sender, directId, { body: ' \n' })).rejects.toMatchObject({ status: 400 });
  });

  test('stores concurrent repeats of a message once', async ({ sender, directId }) => {
    const id = randomUUID();

    const results = await Promise.all(range(5).map(() => postMessage(sender, directId, { id })));

    expect(await readMessages(sender, directId)).toEqual([results[0]]);
    expect(results).toEqual(Array(5).fill(results[0]));
  });

  test("neither returns nor changes another user's message with the same id", async ({
    sender,
    recipient,
    directId,
  }) => {
    const message = await postMessage(sender, directId);

    await expect(postMessage(recipient, directId, { id: message.id, body: 'Changed' })).rejects.toMatchObject(
      {
        code: 'message_id_taken',
      },
    );
    expect(await readMessages(sender, directId)).toEqual([message]);
  });

  test('numbers concurrent messages consecutively', async ({ sender, recipient, directId }) => {
    await Promise.all(range(12).map((index) => postMessage(index % 2 ? sender : recipient, directId)));

    const messages = await readMessages(sender, directId);

    expect(messages.map((message) => message.sequenceNumber)).toEqual(range(1, 13));
  });

  test('uses no sequence number for a repeat', async ({ sender, directId }) => {
    const { id } = await postMessage(sender, directId);
    await postMessage(sender, directId, { id });

    expect(await postMessage(sender, directId)).toMatchObject({ sequenceNumber: 2 });
  });

  test('returns 429 after 120 messages in a minute', async ({ dependencies, sender, directId }) => {
    await Promise.all(range(119).map(() => dependencies.rateLimiter.consumeLimit('messages', sender.id)));
    await postMessage(sender, directId);

    await expect(postMessage(sender, directId)).rejects.toMatchObject({ status: 429 });
  });
});

describe('reading', () => {
  test('returns 404 when the reader is not a member', async ({ thirdUser, directId }) => {
    const params = { conversationId: directId };

    await expect(thirdUser.client.listMessages({ params })).rejects.toMatchObject({ status: 404 });
    await expect(thirdUser.client.getConversation({ params })).rejects.toMatchObject({ status: 404 });
  });

  test('pages backwards down to afterSequenceNumber', async ({ sender, directId }) => {
    for (const body of ['1', '2', '3', '4']) await postMessage(sender, directId, { body });
    const params = { conversationId: directId };
    const query = { limit: 2, afterSequenceNumber: 1 };

    const firstPage = await sender.client.listMessages({ params, query });
    const lastPage = await sender.client.listMessages({
      params,
      query: { ...query, cursor: firstPage.nextCursor },
    });

    expect(firstPage.items).toMatchObject([{ body: '4' }, { body: '3' }]);
    expect(lastPage).toMatchObject({ items: [{ body: '2' }], nextCursor: null });
  });

  test("erases a deleted account's messages", async ({ database, sender, recipient, groupId }) => {
    await postMessage(sender, groupId, { body: 'Erased' });
    const keptMessage = await postMessage(recipient, groupId, { body: 'Kept' });

    await sender.client.deleteAccount();

    const rows = await database.selectFrom('messages').select('body').orderBy('sequenceNumber').execute();
    expect(rows).toEqual([{ body: null }, { body: 'Kept' }]);
    expect(await readMessages(recipient, groupId)).toEqual([keptMessage]);
  });
});

describe('tracks', () => {
  test('returns 404 for a track that the sender cannot see', async ({ database, sender, directId }) => {
    const track = await createTrack(database, { state: 'draft' });

    await expect(postMessage(sender, directId, { trackId: track.id })).rejects.toMatchObject({ status: 404 });
  });

  test('acknowledges a repeat after its track was removed', async ({ database, sender, directId }) => {
    const { id: trackId } = await createTrack(database);
    const { id } = await postMessage(sender, directId, { trackId });
    await database.updateTable('tracks').set({ state: 'removed' }).execute();

    expect(await postMessage(sender, directId, { id, trackId })).toMatchObject({ id, trackId, track: null });
  });

  test("keeps trackId after the track's row is deleted", async ({ database, sender, directId }) => {
    const { id: trackId } = await createTrack(database);
    await postMessage(sender, directId, { body: null, trackId });

    await database.deleteFrom('tracks').execute();

    expect(await readMessages(sender, directId)).toMatchObject([{ trackId, track: null }]);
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

  test('leaves out a member who muted the conversation', async ({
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
