import { socketCloseCodes } from '@music-discovery/contract';
import { max } from 'date-fns/max';
import { subSeconds } from 'date-fns/subSeconds';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import { publishEvent, type MessageStoredEvent, type StoredMessage } from '../socket/events.ts';
import type { SocketRegistry } from '../socket/socket-registry.ts';
import { selectBlockedUserIds } from '../visibility/visibility.ts';
import { messageWithSenderColumns } from './load-messages.ts';
import { buildMessageFrames, type MessageDelivery } from './message-frames.ts';

const maxTrackedConversationCount = 50_000;

/** The longest time by which a message's event is expected to overtake that of an earlier message. */
const reorderWindowSeconds = 10;

/** The most messages that one event delivers. The app sees a larger gap and fetches it. */
const maxBacklogCount = 100;

interface DeliveryQueue {
  /** Undefined until this process has handled an event of the conversation. */
  lastSequenceNumber: number | undefined;
  tail: Promise<void>;
}

const recipientIds = sql<string[]>`ARRAY(
  SELECT user_id FROM members
  WHERE conversation_id = messages.conversation_id
    AND joined_sequence_number < messages.sequence_number
    AND user_id NOT IN ${selectBlockedUserIds(sql.ref('messages.senderId'))}
)`;

/**
 * Sends stored messages to this process's sockets, in sequence order within each conversation.
 *
 * Events are published after the commit, so they can be reordered or lost. Messages commit in sequence
 * order, though, so the event of one message is proof that every earlier one can be read.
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

  /** Leaves the messages that were sent until now to the catch-up of reconnecting apps. */
  resetQueues(): void {
    this.#queues.clear();
    this.#startedAt = this.#dependencies.clock.getNow();
  }

  /** Delivers a committed message in every process. With `delivery`, this one need not read it back. */
  async broadcastMessage(stored: StoredMessage, delivery?: MessageDelivery): Promise<void> {
    // The sender's own frame is its acknowledgement. If the process exits before it publishes this event,
    // the sender therefore repeats the message, which publishes the event again.
    await publishEvent(this.#dependencies.database, {
      type: 'message-stored',
      originId: this.#originId,
      ...stored,
    });
    await this.#enqueueDelivery(stored, delivery);
  }

  handleEvent(event: MessageStoredEvent): void {
    if (event.originId !== this.#originId) void this.#enqueueDelivery(event);
  }

  #enqueueDelivery(stored: StoredMessage, delivery?: MessageDelivery): Promise<void> {
    const queue = this.#queues.get(stored.conversationId) ?? {
      lastSequenceNumber: undefined,
      tail: Promise.resolve(),
    };
    this.#queues.set(stored.conversationId, queue);
    queue.tail = queue.tail
      .then(() => this.#deliverMessages(queue, stored, delivery))
      .catch((error: unknown) => {
        this.#dependencies.logger.error({ err: error }, 'Message delivery failed');
        // The apps fetch what they missed when they reconnect.
        this.#registry.closeUserSockets(stored.memberIds, socketCloseCodes.tryAgainLater);
      });
    return queue.tail;
  }

  async #deliverMessages(
    queue: DeliveryQueue,
    stored: StoredMessage,
    delivery?: MessageDelivery,
  ): Promise<void> {
    const { lastSequenceNumber } = queue;
    if (lastSequenceNumber !== undefined && stored.sequenceNumber <= lastSequenceNumber) return;
    queue.lastSequenceNumber = stored.sequenceNumber;
    if (!this.#registry.hasAnySocket(stored.memberIds)) return;

    const isNext = stored.sequenceNumber === (lastSequenceNumber ?? 0) + 1;
    const deliveries = delivery && isNext ? [delivery] : await this.#loadBacklog(stored, lastSequenceNumber);
    for (const nextDelivery of deliveries) {
      const frames = await buildMessageFrames(this.#dependencies, nextDelivery);
      for (const { userIds, frame } of frames) this.#registry.sendToUsers(userIds, frame);
    }
  }

  /** Loads `stored` and the earlier messages that this process may not have delivered. */
  #loadBacklog(stored: StoredMessage, lastSequenceNumber: number | undefined): Promise<MessageDelivery[]> {
    const { clock, database } = this.#dependencies;
    const { conversationId, sequenceNumber } = stored;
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
