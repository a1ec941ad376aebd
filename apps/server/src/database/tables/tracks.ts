import type {
  Genre,
  RemovalReason,
  Role,
  TrackState,
  UploadErrorCode,
  UploadKind,
  UploadState,
} from '@music-discovery/contract';
import type { Generated, Selectable } from 'kysely';

export interface TrackTables {
  uploads: {
    id: Generated<string>;
    ownerId: string;
    kind: UploadKind;
    state: UploadState;
    fileName: string;
    sizeBytes: number;
    /** The `MediaStore` key of the received bytes. Null while `pending`. */
    originalKey: string | null;
    errorCode: UploadErrorCode | null;
    createdAt: Date;
    /** When its files were scheduled for deletion. The row remains only while an expired track refers to it. */
    expiredAt: Date | null;
  };
  /** One row per ready audio upload. */
  audioAnalyses: {
    uploadId: string;
    durationMs: number;
    suggestedBurstStartMs: number;
    waveformPeaks: Buffer;
    loudnessProfile: Buffer;
  };
  tracks: {
    id: Generated<string>;
    artistId: string;
    /** A copy of the artist's normalized handle and display name, for search. */
    searchArtist: string | null;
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
    /** The start of the served clip. It is set to `burstStartMs` once that clip is cut. */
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
    /** Null unless a curator removed the track. */
    removalReason: RemovalReason | null;
    /** When the owner deleted the track. */
    deletedAt: Date | null;
    /** When its files were scheduled for deletion, after which it cannot be restored. */
    expiredAt: Date | null;
  };
  /** `MediaStore` directories that are scheduled for deletion. */
  expiredDirectories: { key: string };
}

export type AudioAnalysis = Omit<TrackTables['audioAnalyses'], 'uploadId'>;

export type TrackRow = Selectable<TrackTables['tracks']>;
