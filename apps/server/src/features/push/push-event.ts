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
  /** The sessions whose devices have not received the notification yet. */
  sessionIds: string[];
  retryCount: number;
}
