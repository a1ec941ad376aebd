import { endpoints } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';
import { createInMemoryStorage } from '../../../test/in-memory-storage.ts';
import { createQueryClient } from '../../api/query-client.ts';
import { ChatConnection } from './chat-connection.ts';
import { createChatServices } from './chat-services.ts';

const message = { id: 'message-1', body: 'Hello' };

class FakeSocket {
  sentFrames = [];
  isClosed = false;

  send(text) {
    this.sentFrames.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  receiveFrame(frame) {
    this.onmessage({ data: JSON.stringify(frame) });
  }

  completeHandshake() {
    this.onopen();
    this.receiveFrame({ type: 'authenticated' });
  }
}

function createOptions() {
  const sockets = [];
  return {
    sockets,
    api: { callEndpoint: jest.fn().mockResolvedValue(message) },
    apiBaseUrl: 'https://music.test',
    createWebSocket: () => {
      sockets.push(new FakeSocket());
      return sockets.at(-1);
    },
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true })),
    getAccessToken: () => 'token',
    onMessage: jest.fn(),
    onStale: jest.fn(),
  };
}

function startConnection() {
  const options = createOptions();
  const connection = new ChatConnection(options);
  connection.start();
  return { ...options, connection };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('polls every 10 s while the socket is down', () => {
  const { onStale } = startConnection();

  jest.advanceTimersByTime(60_000);

  expect(onStale).toHaveBeenCalledTimes(6);
});

test('replaces polling with one refetch after a reconnect', () => {
  const { onStale, sockets } = startConnection();
  sockets[0].onclose();

  jest.advanceTimersByTime(1000);
  sockets[1].completeHandshake();
  jest.advanceTimersByTime(20_000);

  expect(onStale).toHaveBeenCalledTimes(1);
});

test('replaces a socket that sends no pong', () => {
  const { sockets } = startConnection();
  sockets[0].completeHandshake();

  jest.advanceTimersByTime(25_000 + 8000 + 1000);

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('keeps a socket that sends a pong', () => {
  const { sockets } = startConnection();
  sockets[0].completeHandshake();

  jest.advanceTimersByTime(25_000);
  sockets[0].receiveFrame({ type: 'pong' });
  jest.advanceTimersByTime(20_000);

  expect(sockets).toMatchObject([
    { isClosed: false, sentFrames: [{ type: 'authenticate' }, { type: 'ping' }] },
  ]);
});

test('neither connects nor polls in the background', () => {
  const { deviceStatus, onStale, sockets } = startConnection();

  deviceStatus.setState({ isForeground: false });
  jest.advanceTimersByTime(60_000);

  expect(sockets).toMatchObject([{ isClosed: true }]);
  expect(onStale).not.toHaveBeenCalled();
});

test('reconnects without a delay on foreground', () => {
  const { deviceStatus, sockets } = startConnection();
  deviceStatus.setState({ isForeground: false });

  deviceStatus.setState({ isForeground: true });

  expect(sockets).toHaveLength(2);
});

test('sends over HTTP while the socket is down', async () => {
  const { api, connection } = startConnection();

  await connection.sendMessage('conversation-1', message);

  expect(api.callEndpoint).toHaveBeenCalledWith(endpoints.sendMessage, {
    params: { conversationId: 'conversation-1' },
    body: message,
  });
});

test('retries an unacknowledged message over HTTP', async () => {
  const { api, connection, sockets } = startConnection();
  sockets[0].completeHandshake();

  const sending = connection.sendMessage('conversation-1', message);
  jest.advanceTimersByTime(8000);
  await sending;

  expect(api.callEndpoint).toHaveBeenCalledTimes(1);
});

test("rejects with the server's error for that message", async () => {
  const { connection, sockets } = startConnection();
  sockets[0].completeHandshake();

  const sending = connection.sendMessage('conversation-1', message);
  sockets[0].receiveFrame({
    type: 'error',
    code: 'rate_limited',
    messageId: message.id,
    retryAfterSeconds: 7,
  });

  await expect(sending).rejects.toMatchObject({ status: 429, retryAfterSeconds: 7 });
});

test('retries a queued message without its backoff delay once the socket connects', async () => {
  const options = { ...createOptions(), queryClient: createQueryClient(), storage: createInMemoryStorage() };
  options.api.callEndpoint.mockRejectedValue(new TypeError('Network request failed'));
  const { connection, outbox } = createChatServices(options, options);
  await outbox.start();
  connection.start();
  outbox.queue.enqueueWrite({ ...message, conversationId: 'conversation-1' });
  await jest.advanceTimersByTimeAsync(0);

  options.sockets[0].completeHandshake();

  expect(options.sockets[0].sentFrames.at(-1)).toMatchObject({ type: 'message.send', message });
});
