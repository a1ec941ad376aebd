import type { PushEventType } from '@music-discovery/contract';

export interface PushEvent {
  type: PushEventType;
  actorId: string;
  /** `pushPayloadSchema` describes its value for each type. */
  targetId: string;
  /** For `message.new`: the message that the notification previews. */
  messageId?: string;
}

export interface PushJob {
  event: PushEvent;
  recipientIds: string[];
  /** For a retry: the session whose device has not received the notification yet. */
  sessionId?: string;
  retryCount: number;
}
