import { limits, socketCloseCodes } from '@music-discovery/contract';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { openSocket, test } from '../../../test/chat-fixtures.ts';
import { createSession } from '../auth/sessions.ts';
import { ClientSocket } from '../socket/client-socket.ts';

/** Replaces only the named timer functions, and only for timers that are created from now on. */
function useFakeTimers(toFake) {
  vi.useFakeTimers({ toFake, shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
}

describe('authentication', () => {
  test('closes the socket for an invalid token', async ({ baseUrl }) => {
    const socket = await openSocket(baseUrl);

    socket.sendFrame({ type: 'authenticate', accessToken: 'invalid' });

    expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
  });

  test('rejects a message before authentication', async ({ baseUrl, directConversationId }) => {
    const socket = await openSocket(baseUrl);

    expect(await socket.sendMessage(directConversationId)).toMatchObject({
      type: 'error',
      code: 'unauthenticated',
    });
  });

  test('closes a socket that does not authenticate within 10 s', async ({ baseUrl }) => {
    useFakeTimers(['setTimeout', 'clearTimeout']);
    const socket = await openSocket(baseUrl);

    vi.advanceTimersByTime(10_000);

    expect(await socket.closeCode).toBe(socketCloseCodes.authenticationTimeout);
  });

  test("closes only the signed-out session's sockets, in any instance", async ({
    dependencies,
    otherBaseUrl,
    sender,
  }) => {
    const socket = await openSocket(otherBaseUrl, sender);
    const otherSocket = await openSocket(otherBaseUrl, {
      accessToken: await createSession(dependencies, sender.id),
    });

    await sender.client.deleteSession();

    expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
    await otherSocket.exchangePing();
  });

  test('closes a socket whose token has expired', async ({ baseUrl, clock, sender }) => {
    useFakeTimers(['setTimeout', 'clearTimeout']);
    const socket = await openSocket(baseUrl, sender);
    await socket.exchangePing();

    clock.advanceTime({ days: 30 });
    vi.advanceTimersByTime(60 * 60_000);

    expect(await socket.closeCode).toBe(socketCloseCodes.unauthenticated);
  });
});

describe('frames', () => {
  test('ignores a forged senderId and sentAt', async ({
    baseUrl,
    clock,
    sender,
    recipient,
    directConversationId,
  }) => {
    const socket = await openSocket(baseUrl, sender);

    const frame = await socket.sendMessage(directConversationId, {
      senderId: recipient.id,
      sentAt: '2001-01-01T00:00:00Z',
    });

    expect(frame.message).toMatchObject({ senderId: sender.id, sentAt: clock.getNow().toISOString() });
  });

  test('rejects a message from a non-member', async ({ baseUrl, thirdUser, directConversationId }) => {
    const socket = await openSocket(baseUrl, thirdUser);

    expect(await socket.sendMessage(directConversationId)).toMatchObject({
      type: 'error',
      code: 'not_found',
    });
  });

  test('names the message in the error for a body over the limit', async ({
    baseUrl,
    sender,
    directConversationId,
  }) => {
    const socket = await openSocket(baseUrl, sender);
    const id = randomUUID();

    const frame = await socket.sendMessage(directConversationId, { id, body: 'a'.repeat(2001) });

    expect(frame).toMatchObject({ type: 'error', code: 'invalid_input', messageId: id });
  });

  test('acknowledges a repeated message', async ({ baseUrl, sender, directConversationId }) => {
    const socket = await openSocket(baseUrl, sender);
    const frame = await socket.sendMessage(directConversationId);

    expect(await socket.sendMessage(directConversationId, { id: frame.message.id })).toEqual(frame);
  });

  test('stores unacknowledged messages in the order of their frames', async ({
    baseUrl,
    sender,
    directConversationId,
  }) => {
    const socket = await openSocket(baseUrl, sender);
    const bodies = range(40).map(String);

    for (const body of bodies) {
      socket.sendFrame({
        type: 'message.send',
        room: `conv:${directConversationId}`,
        message: { id: randomUUID(), body },
      });
    }
    await socket.exchangePing();

    expect(socket.messages.map((message) => message.body)).toEqual(bodies);
  });

  test('sends invalid_input for each malformed frame', async ({ baseUrl, sender, directConversationId }) => {
    const socket = await openSocket(baseUrl, sender);
    const message = { id: randomUUID(), body: 'Hello' };
    const frames = [
      '',
      '{',
      'null',
      '['.repeat(30_000) + ']'.repeat(30_000),
      Buffer.from([0xff, 0x00]),
      JSON.stringify({ type: 'constructor' }),
      JSON.stringify({ type: 'authenticate', accessToken: sender.accessToken }),
      JSON.stringify({ type: 'message.send', room: 'conv:1', message }),
      JSON.stringify({
        type: 'message.send',
        room: `conv:${directConversationId}`,
        message: { ...message, body: 'a\0' },
      }),
    ];

    for (const frame of frames) socket.webSocket.send(frame);
    await socket.exchangePing();

    expect(socket.frames.filter((frame) => frame.code === 'invalid_input')).toHaveLength(frames.length);
  });

  test('closes the socket for an oversized frame', async ({ baseUrl, sender }) => {
    const socket = await openSocket(baseUrl, sender);

    socket.webSocket.send('a'.repeat(limits.maxJsonBytes + 1));

    expect(await socket.closeCode).toBe(1009);
  });
});

describe('liveness', () => {
  test('drops only the socket that sends no pong', async ({ baseUrl, sender }) => {
    useFakeTimers(['setInterval', 'clearInterval']);
    const liveSocket = await openSocket(baseUrl, sender);
    const unresponsiveSocket = await openSocket(baseUrl, sender, { autoPong: false });

    vi.advanceTimersByTime(30_000);
    await once(liveSocket.webSocket, 'ping');
    await liveSocket.exchangePing();
    vi.advanceTimersByTime(30_000);

    expect(await unresponsiveSocket.closeCode).toBe(1006);
    await liveSocket.exchangePing();
  });

  test('drops a peer that stops reading before 2 MiB are buffered', async ({ app, baseUrl }) => {
    const socket = await openSocket(baseUrl);
    socket.webSocket.pause();
    const [serverWebSocket] = app.websocketServer.clients;
    const clientSocket = new ClientSocket(serverWebSocket, async () => {});

    while (serverWebSocket.readyState === serverWebSocket.OPEN) {
      expect(serverWebSocket.bufferedAmount).toBeLessThan(2 * 1024 * 1024);
      clientSocket.sendEncodedFrame(Buffer.alloc(60_000, ' '));
    }

    socket.webSocket.removeAllListeners('message').terminate();
  });

  test('closes sockets with 1001 at shutdown', async ({ app, baseUrl, sender }) => {
    const socket = await openSocket(baseUrl, sender);

    await app.close();

    expect(await socket.closeCode).toBe(socketCloseCodes.serverShutdown);
  });
});
