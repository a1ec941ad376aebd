import type { Message } from '@music-discovery/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { OutgoingMessage } from '../chat/outbox.ts';

/** A gap of at least this length is marked with a timestamp. */
const minTimeGapMinutes = 30;

/** A run is the consecutive messages of one sender, without a time gap. */
export interface SentRow {
  kind: 'sent';
  message: Message;
  isAfterTimeGap: boolean;
  isFirstOfRun: boolean;
  isLastOfRun: boolean;
}

export type MessageRow = SentRow | { kind: 'unsent'; message: OutgoingMessage };

function hasTimeGap(earlier: Message, later: Message): boolean {
  return differenceInMinutes(later.sentAt, earlier.sentAt) >= minTimeGapMinutes;
}

function isSameRun(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return false;
  return earlier.senderId === later.senderId && !hasTimeGap(earlier, later);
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
      isAfterTimeGap: !previousMessage || hasTimeGap(previousMessage, message),
      isFirstOfRun: !isSameRun(previousMessage, message),
      isLastOfRun: !isSameRun(message, messages[index - 1]),
    };
  });
  return [...unsentRows, ...sentRows];
}
