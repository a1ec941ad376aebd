import type { ErrorCode } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';
import type { DeviceStatusStore } from '../../offline/device-status.ts';
import { createStoredValue, type KeyValueStorage, type StoredValue } from '../../offline/stored-value.ts';
import { WriteQueue } from '../../offline/write-queue.ts';

export interface MessageContent {
  body: string;
  trackId: string | null;
}

export interface OutgoingMessage extends MessageContent {
  id: string;
  conversationId: string;
}

export interface FailedMessage extends OutgoingMessage {
  errorCode: ErrorCode;
}

export function isFailedMessage(message: OutgoingMessage): message is FailedMessage {
  return 'errorCode' in message;
}

interface UnqueuedMessages {
  /** The content of each conversation's composer, by conversation id. */
  drafts: Record<string, MessageContent | undefined>;
  /** Rejected by the server, and kept until the user retries or deletes them. */
  failedMessages: FailedMessage[];
}

interface OutboxOptions {
  deviceStatus: DeviceStatusStore;
  storage: KeyValueStorage;
  sendMessage: (message: OutgoingMessage) => Promise<void>;
}

/** Persists the composer drafts, the queued messages and the failed messages. */
export class Outbox {
  readonly store = createStore<UnqueuedMessages>(() => ({ drafts: {}, failedMessages: [] }));
  readonly queue: WriteQueue<OutgoingMessage>;
  readonly #storedMessages: StoredValue<UnqueuedMessages>;
  #unsubscribeFunctions: (() => void)[] = [];

  constructor({ deviceStatus, storage, sendMessage }: OutboxOptions) {
    this.#storedMessages = createStoredValue(storage, { key: 'unqueued-messages', formatVersion: 1 });
    this.queue = new WriteQueue({
      deviceStatus,
      storedWrites: createStoredValue(storage, { key: 'queued-messages', formatVersion: 1 }),
      getWriteKey: (message) => message.id,
      sendWrite: sendMessage,
    });
  }

  async start(): Promise<void> {
    this.store.setState((await this.#storedMessages.readValue()) ?? {});
    this.#unsubscribeFunctions = [
      this.store.subscribe((state) => void this.#storedMessages.writeValue(state)),
      this.queue.store.subscribe(({ lastRejection }, previousState) => {
        if (!lastRejection || lastRejection === previousState.lastRejection) return;
        const failedMessage = { ...lastRejection.write, errorCode: lastRejection.error.code };
        this.store.setState(({ failedMessages }) => ({ failedMessages: [...failedMessages, failedMessage] }));
      }),
    ];
    await this.queue.start();
  }

  stop(): void {
    this.queue.stop();
    for (const unsubscribe of this.#unsubscribeFunctions) unsubscribe();
  }

  async deleteStoredMessages(): Promise<void> {
    await this.queue.deleteWrites();
    await this.#storedMessages.removeValue();
  }

  countUnsentMessages(): number {
    return this.queue.store.getState().writes.length + this.store.getState().failedMessages.length;
  }

  setDraft(conversationId: string, draft: MessageContent | undefined): void {
    this.store.setState(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: draft } }));
  }

  retryFailedMessage({ errorCode, ...message }: FailedMessage): void {
    this.queue.enqueueWrite(message);
    this.deleteFailedMessage(message.id);
  }

  deleteFailedMessage(messageId: string): void {
    this.store.setState(({ failedMessages }) => ({
      failedMessages: failedMessages.filter((message) => message.id !== messageId),
    }));
  }
}
