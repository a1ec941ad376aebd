import type { Genre } from '@music-discovery/contract';

export type AnalyticsEventName =
  'burst_play' | 'burst_skip' | 'like' | 'top8_add' | 'upload_published' | 'share';

export interface Analytics {
  /** Events carry no email address, handle or text that a user wrote. */
  recordEvent: (eventName: AnalyticsEventName, properties: { trackId: string; genre: Genre }) => void;
}
