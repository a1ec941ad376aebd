import type { ConversationSummary, ErrorCode, Message } from '@music-discovery/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatInlineName } from '../../ui/format.ts';

// Times use the device's locale, for its 12- or 24-hour clock. Day and month names are in English.
const clockFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const weekdayFormat = new Intl.DateTimeFormat('en', { weekday: 'short' });
const monthDayFormat = new Intl.DateTimeFormat('en', { month: 'short', day: 'numeric' });
const dateFormat = new Intl.DateTimeFormat('en', { month: 'short', day: 'numeric', year: 'numeric' });

export function formatClockTime(time: string): string {
  return clockFormat.format(new Date(time));
}

/** "Today", "Yesterday", "Tue", "Mar 4" or "Mar 4, 2025". */
export function formatDay(time: string, now = new Date()): string {
  const date = new Date(time);
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return weekdayFormat.format(date);
  return (date.getFullYear() === now.getFullYear() ? monthDayFormat : dateFormat).format(date);
}

/** The clock time for today, and the day otherwise. */
export function formatInboxTime(time: string): string {
  return differenceInCalendarDays(new Date(), time) <= 0 ? formatClockTime(time) : formatDay(time);
}

/** The first word of a name. A band or an alias such as "The Lantern Ferry" or "DJ Moth" is not shortened. */
export function formatShortName(displayName: string): string {
  const isAlias = /^(the|dj|mc|lil|a)\s/i.test(displayName);
  const firstWord = displayName.split(/\s/)[0] ?? displayName;
  return formatInlineName(isAlias ? displayName : firstWord);
}

/** "Ilse", "Ilse and Tomo", "Kesi, Bex and Wren". */
export function formatNameList(names: string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;
}

export function formatConversationTitle({ name, previewMembers }: ConversationSummary): string {
  return name ?? previewMembers[0]?.displayName ?? 'Chat';
}

function formatSenderName({ senderId, sender }: Message, viewerId: string): string {
  return senderId === viewerId ? 'You' : formatShortName(sender.displayName);
}

export function formatPreview(
  { kind, isReadOnly, lastMessage }: ConversationSummary,
  viewerId: string,
): string {
  if (!lastMessage)
    return kind === 'direct' && !isReadOnly ? "You're connected. Say hello." : 'No messages yet';

  const { body, senderId, track, trackId } = lastMessage;
  const name = kind === 'group' || senderId === viewerId ? formatSenderName(lastMessage, viewerId) : null;
  if (body) return (name ? `${name}: ${body}` : body).replace(/\s+/g, ' ');
  if (!trackId) return 'Message removed';
  const action = name ? `${name} sent a song` : 'Sent a song';
  return track ? `${action}: ${track.title}` : action;
}

const sendFailureMessages: Partial<Record<ErrorCode, string>> = {
  not_connected: "Not sent. You're no longer connected.",
  not_found: 'Not sent. The song or chat is unavailable.',
};

export function formatSendFailure(errorCode: ErrorCode): string {
  return sendFailureMessages[errorCode] ?? 'Not sent.';
}
