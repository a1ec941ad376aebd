import { describe, expect } from 'vitest';
import {
  connectUsers,
  getConnectionStatus,
  readMessages,
  requestConnection,
  test,
} from '../../../test/chat-fixtures.ts';
import { createPushToken, createTrack } from '../../../test/factories.ts';

async function sendDeclinedRequest(sender, recipient) {
  const request = await requestConnection(sender, recipient);
  await recipient.client.declineConnectionRequest({ params: { requestId: request.id } });
}

describe('requests', () => {
  test('lists a pending request on both sides', async ({ sender, recipient }) => {
    const { id } = await requestConnection(sender, recipient);

    const incoming = await recipient.client.listConnectionRequests({ query: { direction: 'incoming' } });
    const outgoing = await sender.client.listConnectionRequests({ query: { direction: 'outgoing' } });

    expect(incoming.items).toMatchObject([{ id, user: { id: sender.id } }]);
    expect(outgoing.items).toMatchObject([{ id, user: { id: recipient.id } }]);
  });

  test('reports the direction of a pending request', async ({ sender, recipient }) => {
    const { id } = await requestConnection(sender, recipient);

    expect(await getConnectionStatus(sender, recipient)).toEqual({ state: 'outgoing', requestId: id });
    expect(await getConnectionStatus(recipient, sender)).toEqual({ state: 'incoming', requestId: id });
  });

  test('returns the pending request for a repeat', async ({ sender, recipient }) => {
    const request = await requestConnection(sender, recipient);

    expect(await requestConnection(sender, recipient)).toEqual(request);
  });

  test('connects both sides on accept', async ({ sender, recipient }) => {
    await connectUsers(sender, recipient);

    expect((await sender.client.listConnections()).items).toMatchObject([{ id: recipient.id }]);
    expect((await recipient.client.listConnections()).items).toMatchObject([{ id: sender.id }]);
  });

  test('returns the same result for a repeated accept', async ({ sender, recipient }) => {
    const params = { requestId: (await requestConnection(sender, recipient)).id };
    const result = await recipient.client.acceptConnectionRequest({ params });

    expect(await recipient.client.acceptConnectionRequest({ params })).toEqual(result);
  });

  test('connects a pair whose requests cross concurrently', async ({ sender, recipient }) => {
    await Promise.all([requestConnection(sender, recipient), requestConnection(recipient, sender)]);

    expect(await getConnectionStatus(sender, recipient)).toMatchObject({ state: 'connected' });
  });

  test('returns the accepted request to a user who is already connected', async ({
    sender,
    recipient,
    directConversationId,
  }) => {
    expect(await requestConnection(sender, recipient)).toMatchObject({
      state: 'accepted',
      conversationId: directConversationId,
    });
  });

  test('returns 400 for a request to oneself', async ({ sender }) => {
    await expect(requestConnection(sender, sender)).rejects.toMatchObject({ status: 400 });
  });

  test('returns 404 for a request to a blocker', async ({ sender, recipient }) => {
    await recipient.client.blockUser({ params: { userId: sender.id } });

    await expect(requestConnection(sender, recipient)).rejects.toMatchObject({ status: 404 });
  });

  test('returns 403 when the sender accepts their own request', async ({ sender, recipient }) => {
    const params = { requestId: (await requestConnection(sender, recipient)).id };

    await expect(sender.client.acceptConnectionRequest({ params })).rejects.toMatchObject({ status: 403 });
  });

  test('returns 404 when a third user accepts a request', async ({ sender, recipient, thirdUser }) => {
    const params = { requestId: (await requestConnection(sender, recipient)).id };

    await expect(thirdUser.client.acceptConnectionRequest({ params })).rejects.toMatchObject({ status: 404 });
  });

  test('returns 409 for accepting a cancelled request', async ({ sender, recipient }) => {
    const params = { requestId: (await requestConnection(sender, recipient)).id };
    await sender.client.cancelConnectionRequest({ params });

    await expect(recipient.client.acceptConnectionRequest({ params })).rejects.toMatchObject({
      code: 'request_not_pending',
    });
  });

  test('rejects a new request until 7 days after a decline', async ({ clock, sender, recipient }) => {
    await sendDeclinedRequest(sender, recipient);

    clock.advanceTime({ days: 7, seconds: -1 });
    await expect(requestConnection(sender, recipient)).rejects.toMatchObject({
      status: 409,
      retryAfterSeconds: 1,
    });
    clock.advanceTime({ seconds: 1 });
    expect(await requestConnection(sender, recipient)).toMatchObject({ state: 'pending' });
  });

  test('lets the user who declined send a request at once', async ({ sender, recipient }) => {
    await sendDeclinedRequest(sender, recipient);

    expect(await requestConnection(recipient, sender)).toMatchObject({ state: 'pending' });
  });

  test('pushes connect.request to the recipient', async ({
    database,
    pushSender,
    runJobs,
    sender,
    recipient,
  }) => {
    const token = await createPushToken(database, recipient.id);

    await connectUsers(sender, recipient);
    await runJobs();

    expect(pushSender.sentPushes).toMatchObject([{ token, payload: { type: 'connect.request' } }]);
  });

  test('pushes connect.accepted to the sender', async ({
    database,
    pushSender,
    runJobs,
    sender,
    recipient,
  }) => {
    const token = await createPushToken(database, sender.id);

    await connectUsers(sender, recipient);
    await runJobs();

    expect(pushSender.sentPushes).toMatchObject([{ token, payload: { type: 'connect.accepted' } }]);
  });
});

describe('notes and tracks', () => {
  test('opens the conversation with the note and track', async ({ database, sender, recipient }) => {
    const track = await createTrack(database, { artistId: sender.id });
    const { id } = await requestConnection(sender, recipient, { note: 'I sing alto', trackId: track.id });

    const { conversationId } = await recipient.client.acceptConnectionRequest({ params: { requestId: id } });

    expect(await readMessages(recipient, conversationId)).toMatchObject([
      { senderId: sender.id, body: 'I sing alto', track: { id: track.id } },
    ]);
  });

  test('posts the notes of both crossed requests', async ({ sender, recipient }) => {
    await requestConnection(sender, recipient, { note: 'First' });

    const { conversationId } = await requestConnection(recipient, sender, { note: 'Second' });

    expect(await readMessages(sender, conversationId)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });

  test("returns 403 for another artist's track", async ({ database, sender, recipient }) => {
    const track = await createTrack(database);

    await expect(requestConnection(sender, recipient, { trackId: track.id })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('limits a note to 140 code points', async ({ sender, recipient }) => {
    await expect(requestConnection(sender, recipient, { note: '🎤'.repeat(141) })).rejects.toMatchObject({
      status: 400,
    });
    expect(await requestConnection(sender, recipient, { note: '🎤'.repeat(140) })).toMatchObject({
      state: 'pending',
    });
  });
});
