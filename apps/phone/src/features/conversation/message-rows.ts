import type { Message } from '@music-discovery/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { OutgoingMessage } from '../chat/outbox.ts';

/** A pause of this length gets a line with the day and time. */
const minPauseMinutes = 30;

/** A run is the consecutive messages of one sender, without a pause. */
export interface SentRow {
  kind: 'sent';
  message: Message;
  isAfterPause: boolean;
  isFirstOfRun: boolean;
  isLastOfRun: boolean;
}

export type MessageRow = SentRow | { kind: 'unsent'; message: OutgoingMessage };

function isPauseBetween(earlier: Message, later: Message): boolean {
  return differenceInMinutes(later.sentAt, earlier.sentAt) >= minPauseMinutes;
}

function isSameRun(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return false;
  return earlier.senderId === later.senderId && !isPauseBetween(earlier, later);
}

/** Takes `messages` newest first and `unsentMessages` oldest first, and returns rows newest first. */
export function buildMessageRows(messages: Message[], unsentMessages: OutgoingMessage[]): MessageRow[] {
  const sentIds = new Set(messages.map((message) => message.id));
  // A message whose acknowledgement was lost is in both lists until its retry.
  const unsentRows = unsentMessages
    .filter((message) => !sentIds.has(message.id))
    .map((message): MessageRow => ({ kind: 'unsent', message }))
    .reverse();
  const sentRows = messages.map((message, index): MessageRow => {
    const previousMessage = messages[index + 1];
    return {
      kind: 'sent',
      message,
      isAfterPause: !previousMessage || isPauseBetween(previousMessage, message),
      isFirstOfRun: !isSameRun(previousMessage, message),
      isLastOfRun: !isSameRun(message, messages[index - 1]),
    };
  });
  return [...unsentRows, ...sentRows];
}
