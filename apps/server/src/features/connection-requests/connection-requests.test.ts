import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import {
  connectUsers,
  getConnectionStatus,
  readMessages,
  sendRequest,
  test,
} from '../../../test/chat-fixtures.ts';
import { createPushToken, createTrack } from '../../../test/factories.ts';

async function sendDeclinedRequest(sender, recipient) {
  const request = await sendRequest(sender, recipient);
  await recipient.client.declineConnectionRequest({ params: { requestId: request.id } });
}

describe('requests', () => {
  test('lists a pending request on both sides', async ({ sender, recipient }) => {
    const { id } = await sendRequest(sender, recipient);

    const incoming = await recipient.client.listConnectionRequests({ query: { direction: 'incoming' } });
    const outgoing = await sender.client.listConnectionRequests({ query: { direction: 'outgoing' } });

    expect(incoming.items).toMatchObject([{ id, user: { id: sender.id } }]);
    expect(outgoing.items).toMatchObject([{ id, user: { id: recipient.id } }]);
  });

  test('reports the direction of a pending request', async ({ sender, recipient }) => {
    const { id } = await sendRequest(sender, recipient);

    expect(await getConnectionStatus(sender, recipient)).toEqual({ state: 'outgoing', requestId: id });
    expect(await getConnectionStatus(recipient, sender)).toEqual({ state: 'incoming', requestId: id });
  });

  test('returns the pending request for a repeat', async ({ sender, recipient }) => {
    const request = await sendRequest(sender, recipient);

    expect(await sendRequest(sender, recipient)).toEqual(request);
  });

  test('connects both sides on accept', async ({ sender, recipient }) => {
    await connectUsers(sender, recipient);

    expect((await sender.client.listConnections()).items).toMatchObject([{ id: recipient.id }]);
    expect((await recipient.client.listConnections()).items).toMatchObject([{ id: sender.id }]);
  });

  test('returns the same result for a repeated accept', async ({ sender, recipient }) => {
    const params = { requestId: (await sendRequest(sender, recipient)).id };
    const result = await recipient.client.acceptConnectionRequest({ params });

    expect(await recipient.client.acceptConnectionRequest({ params })).toEqual(result);
  });

  test('connects a pair whose requests cross concurrently', async ({ sender, recipient }) => {
    await Promise.all([sendRequest(sender, recipient), sendRequest(recipient, sender)]);

    expect(await getConnectionStatus(sender, recipient)).toMatchObject({ state: 'connected' });
  });

  test('returns the accepted request to a user who is already connected', async ({
    sender,
    recipient,
    directId,
  }) => {
    expect(await sendRequest(sender, recipient)).toMatchObject({
      state: 'accepted',
      conversationId: directId,
    });
  });

  test('returns 400 for a request to oneself', async ({ sender }) => {
    await expect(sendRequest(sender, sender)).rejects.toMatchObject({ status: 400 });
  });

  test('returns 404 for a request to a blocker', async ({ sender, recipient }) => {
    await recipient.client.blockUser({ params: { userId: sender.id } });

    await expect(sendRequest(sender, recipient)).rejects.toMatchObject({ status: 404 });
  });

  test('returns 429 for the 51st request of a day', async ({
    dependencies,
    sender,
    recipient,
    thirdUser,
  }) => {
    const { rateLimiter } = dependencies;
    await Promise.all(range(49).map(() => rateLimiter.consumeLimit('connectionRequests', sender.id)));
    await sendRequest(sender, recipient);

    await expect(sendRequest(sender, thirdUser)).rejects.toMatchObject({ status: 429 });
  });

  test('lets only the recipient accept', async ({ sender, recipient, thirdUser }) => {
    const params = { requestId: (await sendRequest(sender, recipient)).id };

    await expect(sender.client.acceptConnectionRequest({ params })).rejects.toMatchObject({ status: 403 });
    await expect(thirdUser.client.acceptConnectionRequest({ params })).rejects.toMatchObject({ status: 404 });
  });

  test('returns 409 for accepting a cancelled request', async ({ sender, recipient }) => {
    const params = { requestId: (await sendRequest(sender, recipient)).id };
    await sender.client.cancelConnectionRequest({ params });

    await expect(recipient.client.acceptConnectionRequest({ params })).rejects.toMatchObject({
      code: 'request_not_pending',
    });
  });

  test('refuses a new request until 7 days after a decline', async ({ clock, sender, recipient }) => {
    await sendDeclinedRequest(sender, recipient);

    clock.advanceTime({ days: 7, seconds: -1 });
    await expect(sendRequest(sender, recipient)).rejects.toMatchObject({ status: 409, retryAfterSeconds: 1 });
    clock.advanceTime({ seconds: 1 });
    expect(await sendRequest(sender, recipient)).toMatchObject({ state: 'pending' });
  });

  test('lets the user who declined send a request at once', async ({ sender, recipient }) => {
    await sendDeclinedRequest(sender, recipient);

    expect(await sendRequest(recipient, sender)).toMatchObject({ state: 'pending' });
  });

  test('pushes the request and its acceptance', async ({
    database,
    pushSender,
    runJobs,
    sender,
    recipient,
  }) => {
    const senderToken = await createPushToken(database, sender.id);
    const recipientToken = await createPushToken(database, recipient.id);

    await connectUsers(sender, recipient);
    await runJobs();

    expect(pushSender.sentPushes).toMatchObject([
      { token: recipientToken, payload: { type: 'connect.request' } },
      { token: senderToken, payload: { type: 'connect.accepted' } },
    ]);
  });
});

describe('notes and tracks', () => {
  test('opens the conversation with the note and track', async ({ database, sender, recipient }) => {
    const track = await createTrack(database, { artistId: sender.id });
    const { id } = await sendRequest(sender, recipient, { note: 'I sing alto', trackId: track.id });

    const { conversationId } = await recipient.client.acceptConnectionRequest({ params: { requestId: id } });

    expect(await readMessages(recipient, conversationId)).toMatchObject([
      { senderId: sender.id, body: 'I sing alto', track: { id: track.id } },
    ]);
  });

  test('posts the notes of both crossed requests', async ({ sender, recipient }) => {
    await sendRequest(sender, recipient, { note: 'First' });

    const { conversationId } = await sendRequest(recipient, sender, { note: 'Second' });

    expect(await readMessages(sender, conversationId)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });

  test("returns 403 for another artist's track", async ({ database, sender, recipient }) => {
    const track = await createTrack(database);

    await expect(sendRequest(sender, recipient, { trackId: track.id })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('limits a note to 140 code points', async ({ sender, recipient }) => {
    await expect(sendRequest(sender, recipient, { note: '🎤'.repeat(141) })).rejects.toMatchObject({
      status: 400,
    });
    expect(await sendRequest(sender, recipient, { note: '🎤'.repeat(140) })).toMatchObject({
      state: 'pending',
    });
  });
});
