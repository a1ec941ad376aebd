import { ApiError } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';
import type { DeviceStatusStore } from './device-status.ts';
import type { StoredValue } from './stored-value.ts';

const permanentErrorStatuses = [400, 403, 404, 409];
const initialRetryDelayMs = 1000;
const maxRetryDelayMs = 60_000;

interface WriteQueueOptions<Write> {
  deviceStatus: DeviceStatusStore;
  storedWrites: StoredValue<Write[]>;
  /** A new write replaces a queued one that has the same key. */
  getWriteKey: (write: Write) => string;
  /** Must be safe to repeat, because a response can be lost. */
  sendWrite: (write: Write) => Promise<void>;
}

interface WriteQueueState<Write> {
  /** Oldest first, including the write that is being sent. */
  writes: Write[];
  lastRejection: { write: Write; error: ApiError } | null;
}

/** Sends writes one at a time, and keeps each in storage until the server accepts or permanently rejects it. */
export class WriteQueue<Write> {
  readonly store = createStore<WriteQueueState<Write>>(() => ({ writes: [], lastRejection: null }));
  readonly #options: WriteQueueOptions<Write>;
  #isRunning = false;
  #isSending = false;
  #latestFlush = Promise.resolve();
  #failureCount = 0;
  /** From a `Retry-After` header. Unlike the backoff delay, nothing shortens it. */
  #earliestRetryTimeMs = 0;
  #retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  #unsubscribeFromDeviceStatus: (() => void) | undefined;

  constructor(options: WriteQueueOptions<Write>) {
    this.#options = options;
  }

  async start(): Promise<void> {
    const { deviceStatus, storedWrites } = this.#options;
    this.store.setState({ writes: (await storedWrites.readValue()) ?? [] });
    this.#isRunning = true;
    this.#unsubscribeFromDeviceStatus = deviceStatus.subscribe(() => void this.flushWrites());
    void this.flushWrites();
  }

  /** Unsent writes stay in storage for the next `start`. */
  stop(): void {
    this.#isRunning = false;
    clearTimeout(this.#retryTimeoutId);
    this.#unsubscribeFromDeviceStatus?.();
  }

  enqueueWrite(write: Write): void {
    const { getWriteKey } = this.#options;
    const { writes } = this.store.getState();
    this.#setWrites([
      ...writes.filter((queuedWrite) => getWriteKey(queuedWrite) !== getWriteKey(write)),
      write,
    ]);
    void this.flushWrites();
  }

  /**
   * Sends now, without waiting for the backoff timer, which does not fire on a locked Android phone.
   * Resolves when the queue is empty or a write has to wait for a retry.
   */
  flushWrites(): Promise<void> {
    if (!this.#isSending && Date.now() >= this.#earliestRetryTimeMs) this.#latestFlush = this.#sendWrites();
    return this.#latestFlush;
  }

  async deleteWrites(): Promise<void> {
    this.store.setState({ writes: [] });
    await this.#options.storedWrites.removeValue();
  }

  #setWrites(writes: Write[]): void {
    // A response can arrive after `stop`, when the storage belongs to the next queue.
    if (!this.#isRunning) return;
    this.store.setState({ writes });
    void this.#options.storedWrites.writeValue(writes);
  }

  #getNextWrite(): Write | undefined {
    const canSend = this.#isRunning && this.#options.deviceStatus.getState().isOnline;
    return canSend ? this.store.getState().writes[0] : undefined;
  }

  async #sendWrites(): Promise<void> {
    clearTimeout(this.#retryTimeoutId);
    this.#isSending = true;
    try {
      for (let write = this.#getNextWrite(); write !== undefined; write = this.#getNextWrite()) {
        await this.#sendAndRemoveWrite(write);
        this.#failureCount = 0;
      }
    } catch (error) {
      this.#scheduleRetry(error);
    }
    this.#isSending = false;
  }

  async #sendAndRemoveWrite(write: Write): Promise<void> {
    try {
      await this.#options.sendWrite(write);
    } catch (error) {
      const isPermanent = error instanceof ApiError && permanentErrorStatuses.includes(error.status);
      if (!isPermanent) throw error;
      this.store.setState({ lastRejection: { write, error } });
    }
    this.#setWrites(this.store.getState().writes.filter((queuedWrite) => queuedWrite !== write));
  }

  #scheduleRetry(error: unknown): void {
    if (!this.#isRunning) return;
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    const backoffMs = Math.min(initialRetryDelayMs * 2 ** this.#failureCount, maxRetryDelayMs);
    this.#failureCount += 1;
    this.#earliestRetryTimeMs = Date.now() + retryAfterMs;
    this.#retryTimeoutId = setTimeout(() => void this.#sendWrites(), Math.max(retryAfterMs, backoffMs));
  }
}
