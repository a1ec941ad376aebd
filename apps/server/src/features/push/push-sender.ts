import type { PushPayload, PushToken } from '@music-discovery/contract';

export interface PushNotification {
  title: string;
  body: string;
  payload: PushPayload;
}

export type PushResult =
  | { outcome: 'delivered' }
  /** The app was uninstalled, so the token is permanently invalid. */
  | { outcome: 'unregistered' }
  | { outcome: 'retryable'; reason: string; retryAfterSeconds?: number }
  | { outcome: 'rejected'; reason: string };

export interface PushSender {
  /** A rejected promise counts as a `retryable` result. */
  sendPush: (deviceToken: string, notification: PushNotification) => Promise<PushResult>;
}

/** A platform without a sender gets no notifications. */
export type PushSenders = Partial<Record<PushToken['platform'], PushSender>>;
