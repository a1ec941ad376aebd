import { ApiError } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';
import { createInMemoryStorage } from '../../test/in-memory-storage.ts';
import { createStoredValue } from './stored-value.ts';
import { WriteQueue } from './write-queue.ts';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startQueue({ isOnline = true, storage = createInMemoryStorage() } = {}) {
  const deviceStatus = createStore(() => ({ isOnline, isForeground: true }));
  const sendWrite = jest.fn().mockResolvedValue();
  const storedWrites = createStoredValue(storage, { key: 'writes', formatVersion: 1 });
  const queue = new WriteQueue({ deviceStatus, storedWrites, sendWrite, getWriteKey: (write) => write.key });
  await queue.start();
  return { queue, deviceStatus, sendWrite, storage };
}

test('sends offline writes in order after reconnecting', async () => {
  const { queue, deviceStatus, sendWrite } = await startQueue({ isOnline: false });
  queue.enqueueWrite({ key: 'a' });
  queue.enqueueWrite({ key: 'b' });

  deviceStatus.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(sendWrite.mock.calls).toEqual([[{ key: 'a' }], [{ key: 'b' }]]);
});

test('replaces a queued write that has the same key', async () => {
  const { queue } = await startQueue({ isOnline: false });

  queue.enqueueWrite({ key: 'a', isLiked: true });
  queue.enqueueWrite({ key: 'a', isLiked: false });

  expect(queue.store.getState().writes).toEqual([{ key: 'a', isLiked: false }]);
});

test('sends a write that replaced the one in flight', async () => {
  const { queue, sendWrite } = await startQueue();

  queue.enqueueWrite({ key: 'a', isLiked: true });
  queue.enqueueWrite({ key: 'a', isLiked: false });
  await queue.flushWrites();

  expect(sendWrite).toHaveBeenLastCalledWith({ key: 'a', isLiked: false });
});

test('sends stored writes after a restart', async () => {
  const { queue, storage } = await startQueue({ isOnline: false });
  queue.enqueueWrite({ key: 'a' });
  queue.stop();

  const { sendWrite } = await startQueue({ storage });

  expect(sendWrite).toHaveBeenCalledWith({ key: 'a' });
});

test('doubles the retry delay after each failure', async () => {
  const { queue, sendWrite } = await startQueue();
  sendWrite.mockRejectedValue(new Error('No response'));

  queue.enqueueWrite({ key: 'a' });
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);

  expect(sendWrite).toHaveBeenCalledTimes(4);
});

test('retries when a write is added while timers are stopped', async () => {
  const { queue, sendWrite } = await startQueue();
  sendWrite.mockRejectedValueOnce(new Error('No response'));
  queue.enqueueWrite({ key: 'a' });
  await jest.advanceTimersByTimeAsync(0);

  queue.enqueueWrite({ key: 'b' });
  await jest.advanceTimersByTimeAsync(0);

  expect(queue.store.getState().writes).toEqual([]);
});

test('sends nothing before Retry-After has passed', async () => {
  const { queue, sendWrite } = await startQueue();
  sendWrite.mockRejectedValueOnce(new ApiError('rate_limited', 'Limit exceeded', { retryAfterSeconds: 30 }));
  queue.enqueueWrite({ key: 'a' });
  await jest.advanceTimersByTimeAsync(29_000);

  queue.enqueueWrite({ key: 'b' });
  expect(sendWrite).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1000);
  expect(queue.store.getState().writes).toEqual([]);
});

test.each([400, 403, 404, 409])('drops and reports a write that gets status %i', async (status) => {
  const { queue, sendWrite } = await startQueue();
  const error = new ApiError('invalid_input', 'Rejected', { status });
  sendWrite.mockRejectedValue(error);

  queue.enqueueWrite({ key: 'a' });
  await queue.flushWrites();

  expect(queue.store.getState()).toEqual({ writes: [], lastRejection: { write: { key: 'a' }, error } });
});

test.each([401, 429, 500, 503])('keeps a write that gets status %i', async (status) => {
  const { queue, sendWrite } = await startQueue();
  sendWrite.mockRejectedValue(new ApiError('internal_error', 'Failed', { status }));

  queue.enqueueWrite({ key: 'a' });
  await queue.flushWrites();

  expect(queue.store.getState().writes).toEqual([{ key: 'a' }]);
});
