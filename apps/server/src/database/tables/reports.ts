import type { RemovalReason, ReportState } from '@music-discovery/contract';
import type { Generated } from 'kysely';

export interface ReportTables {
  /** The target is the track or the message. If both are null, it is the profile of `userId`. */
  reports: {
    id: Generated<string>;
    reporterId: string;
    /** The track's artist, the message's sender or the profile's owner. */
    userId: string;
    trackId: string | null;
    messageId: string | null;
    reason: RemovalReason;
    state: ReportState;
    createdAt: Date;
    resolvedAt: Date | null;
  };
}
