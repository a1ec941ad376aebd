import { ApiError, type Message, type MessageInput } from '@music-discovery/contract';
import { pick } from 'es-toolkit';
import type { Dependencies } from '../../dependencies.ts';
import { createNotConnectedError } from '../connections/connections.ts';
import { enqueuePushJob } from '../push/enqueue-push.ts';
import { createTrackNotFoundError } from '../visibility/visibility.ts';
import { appendMessage, type AppendedMessage } from './append-message.ts';
import { requireMembership, type ViewerAndConversation } from './chat-visibility.ts';
import { loadAttachedTracks, loadMessages, serializeMessage } from './load-messages.ts';
import { listMemberIds } from './members.ts';
import type { MessageDispatcher } from './message-dispatcher.ts';

export interface ChatDependencies extends Dependencies {
  dispatcher: MessageDispatcher;
}

interface SendRequest extends ViewerAndConversation {
  message: MessageInput;
}

interface SendResult {
  message: Message;
  /** True if an earlier request with the same message id stored it. */
  isRepeat: boolean;
}

/** Runs after the commit, so that it can neither hold the conversation's lock nor fail the message. */
async function enqueueMessagePush(
  { database, jobQueue, logger }: Dependencies,
  { id, conversationId, senderId, pushRecipientIds }: AppendedMessage,
): Promise<void> {
  await enqueuePushJob(jobQueue, database, {
    type: 'message.new',
    actorId: senderId,
    recipientIds: pushRecipientIds ?? [],
    targetId: conversationId,
    messageId: id,
  }).catch((error: unknown) => logger.error({ err: error }, 'Push was not enqueued'));
}

/** For a message that was not stored: returns the earlier one with its id, or throws `error`. */
async function acknowledgeRepeatOrThrow(
  dependencies: ChatDependencies,
  { viewerId, conversationId, message: { id } }: SendRequest,
  error: ApiError,
): Promise<SendResult> {
  const { database, dispatcher } = dependencies;
  await requireMembership(database, { viewerId, conversationId });
  const [message] = await loadMessages(dependencies, viewerId, [id]);
  if (!message) throw error;
  if (message.senderId !== viewerId || message.conversationId !== conversationId) {
    throw new ApiError('message_id_taken', `Message id ${id} belongs to another message`);
  }

  // The process that stored the message may have exited before it published the event.
  const memberIds = await listMemberIds(database, conversationId);
  await dispatcher.broadcastMessage({ conversationId, sequenceNumber: message.sequenceNumber, memberIds });
  return { message, isRepeat: true };
}

export async function sendMessage(dependencies: ChatDependencies, request: SendRequest): Promise<SendResult> {
  const { clock, database, dispatcher, rateLimiter } = dependencies;
  const { viewerId, conversationId, message } = request;
  await rateLimiter.consumeLimit('messages', viewerId);

  const trackId = message.trackId ?? null;
  const track = (await loadAttachedTracks(dependencies, viewerId, [{ trackId }])).get(trackId) ?? null;
  if (trackId && !track) {
    return acknowledgeRepeatOrThrow(dependencies, request, createTrackNotFoundError(trackId));
  }

  const appendedMessage = await appendMessage(database, {
    id: message.id,
    conversationId,
    senderId: viewerId,
    body: message.body || null,
    trackId,
    sentAt: clock.getNow(),
  });
  if (!appendedMessage) {
    return acknowledgeRepeatOrThrow(dependencies, request, createNotConnectedError(viewerId));
  }

  await dispatcher.broadcastMessage(
    pick(appendedMessage, ['conversationId', 'sequenceNumber', 'memberIds']),
    appendedMessage,
  );
  await enqueueMessagePush(dependencies, appendedMessage);
  return { message: serializeMessage(dependencies, appendedMessage, track), isRepeat: false };
}
