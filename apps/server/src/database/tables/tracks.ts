import type { Genre, Role, TrackState } from '@music-discovery/contract';
import type { Generated } from 'kysely';

export interface TrackTables {
  uploads: {
    id: Generated<string>;
    ownerId: string;
    kind: 'audio' | 'cover' | 'avatar';
    state: 'pending' | 'processing' | 'ready' | 'rejected';
    fileName: string;
    sizeBytes: number;
    createdAt: Date;
  };
  tracks: {
    id: Generated<string>;
    artistId: string;
    title: string;
    genre: Genre;
    explicit: boolean;
    lookingFor: Role | null;
    isShareVideoEnabled: Generated<boolean>;
    audioUploadId: string;
    coverUploadId: string;
    durationMs: number;
    /** The start that the artist chose. */
    burstStartMs: number;
    /** The start of the clip that listeners get. It follows `burstStartMs` once that clip is cut. */
    servedBurstStartMs: number | null;
    waveformPeaks: Buffer;
    burstPeaks: Buffer;
    state: TrackState;
    playCount: Generated<number>;
    likeCount: Generated<number>;
    top8Count: Generated<number>;
    /** The number of users who have reported a Burst of this track, skipped or not. */
    impressionCount: Generated<number>;
    score: Generated<number>;
    createdAt: Date;
    publishedAt: Date | null;
    /** When `state` became `removed`, by the owner or by a curator. */
    removedAt: Date | null;
    /** When the owner deleted the track. */
    deletedAt: Date | null;
  };
}
