import type { PushEventType, PushToken } from '@music-discovery/contract';

export interface PushTables {
  pushTokens: { token: string; platform: PushToken['platform']; sessionId: string };
  /** The follows and connection requests that were notified, so that a repeat is not. */
  pushHistory: { recipientId: string; actorId: string; type: PushEventType };
}
