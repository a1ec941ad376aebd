import { socketCloseCodes } from '@music-discovery/contract';
import { max } from 'date-fns/max';
import { subSeconds } from 'date-fns/subSeconds';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import { publishEvent, type MessageStoredEvent, type StoredMessage } from '../socket/events.ts';
import type { SocketRegistry } from '../socket/socket-registry.ts';
import { messageWithSenderColumns } from './load-messages.ts';
import { recipientIds } from './message-audience.ts';
import { buildMessageFrames, type MessageDelivery } from './message-frames.ts';

const maxTrackedConversationCount = 50_000;

/** The maximum expected delay between a message's event and the late event of an earlier message. */
const reorderWindowSeconds = 10;

/** The maximum number of messages that one event delivers. The app fetches a larger gap over HTTP. */
const maxBacklogCount = 100;

interface DeliveryQueue {
  /** Undefined until this process has handled an event of the conversation. */
  lastSequenceNumber: number | undefined;
  tail: Promise<void>;
}

/**
 * Sends stored messages to this process's sockets, in sequence order within each conversation.
 *
 * Events are published after the commit, so they can be reordered or lost. Messages commit in sequence
 * order, though, so the event of one message implies that every earlier one can be read.
 */
export class MessageDispatcher {
  readonly #dependencies: Dependencies;
  readonly #registry: SocketRegistry;
  readonly #originId = randomUUID();
  readonly #queues = new LRUCache<string, DeliveryQueue>({ max: maxTrackedConversationCount });
  #startedAt: Date;

  constructor(dependencies: Dependencies, registry: SocketRegistry) {
    this.#dependencies = dependencies;
    this.#registry = registry;
    this.#startedAt = dependencies.clock.getNow();
  }

  /** Excludes earlier messages from delivery. Clients fetch those over HTTP when they reconnect. */
  resetQueues(): void {
    this.#queues.clear();
    this.#startedAt = this.#dependencies.clock.getNow();
  }

  /** Delivers a committed message in every process. `delivery` saves this process from reloading it. */
  async broadcastMessage(storedMessage: StoredMessage, delivery?: MessageDelivery): Promise<void> {
    // The sender's own frame is its acknowledgement. If the process exits before it publishes this event,
    // the sender therefore repeats the message, which publishes the event again.
    await publishEvent(this.#dependencies.database, {
      type: 'message-stored',
      originId: this.#originId,
      ...storedMessage,
    });
    await this.#enqueueDelivery(storedMessage, delivery);
  }

  handleEvent(event: MessageStoredEvent): void {
    if (event.originId !== this.#originId) void this.#enqueueDelivery(event);
  }

  #enqueueDelivery(storedMessage: StoredMessage, delivery?: MessageDelivery): Promise<void> {
    const queue = this.#queues.get(storedMessage.conversationId) ?? {
      lastSequenceNumber: undefined,
      tail: Promise.resolve(),
    };
    this.#queues.set(storedMessage.conversationId, queue);
    queue.tail = queue.tail
      .then(() => this.#deliverMessages(queue, storedMessage, delivery))
      .catch((error: unknown) => {
        this.#dependencies.logger.error({ err: error }, 'Message delivery failed');
        // The apps fetch what they missed when they reconnect.
        this.#registry.closeUserSockets(storedMessage.memberIds, socketCloseCodes.tryAgainLater);
      });
    return queue.tail;
  }

  async #deliverMessages(
    queue: DeliveryQueue,
    storedMessage: StoredMessage,
    delivery?: MessageDelivery,
  ): Promise<void> {
    const { lastSequenceNumber } = queue;
    if (lastSequenceNumber !== undefined && storedMessage.sequenceNumber <= lastSequenceNumber) return;
    queue.lastSequenceNumber = storedMessage.sequenceNumber;
    if (!this.#registry.hasAnySocket(storedMessage.memberIds)) return;

    const isNext = storedMessage.sequenceNumber === (lastSequenceNumber ?? 0) + 1;
    const deliveries =
      delivery && isNext ? [delivery] : await this.#loadBacklog(storedMessage, lastSequenceNumber);
    for (const nextDelivery of deliveries) {
      const frames = await buildMessageFrames(this.#dependencies, nextDelivery);
      for (const { userIds, frame } of frames) this.#registry.sendToUsers(userIds, frame);
    }
  }

  /** Loads `storedMessage` and the earlier messages that this process may not have delivered. */
  #loadBacklog(
    storedMessage: StoredMessage,
    lastSequenceNumber: number | undefined,
  ): Promise<MessageDelivery[]> {
    const { clock, database } = this.#dependencies;
    const { conversationId, sequenceNumber } = storedMessage;
    const windowStart = max([this.#startedAt, subSeconds(clock.getNow(), reorderWindowSeconds)]);
    return database
      .selectFrom('messages')
      .innerJoin('users', 'users.id', 'messages.senderId')
      .select([...messageWithSenderColumns, recipientIds.as('recipientIds')])
      .where('conversationId', '=', conversationId)
      .where('sequenceNumber', '>', Math.max(lastSequenceNumber ?? 0, sequenceNumber - maxBacklogCount))
      .where('sequenceNumber', '<=', sequenceNumber)
      .where('users.isActive', '=', true)
      .$if(lastSequenceNumber === undefined, (query) =>
        query.where((eb) => eb('sequenceNumber', '=', sequenceNumber).or('sentAt', '>=', windowStart)),
      )
      .orderBy('sequenceNumber')
      .execute();
  }
}
