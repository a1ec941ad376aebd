import type { Genre } from '@music-discovery/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface FeedTables {
  /** "Less like this". */
  dislikes: { userId: string; trackId: string; createdAt: Date };
  hiddenArtists: { userId: string; artistId: string; createdAt: Date };
  /** Requests use the complete model with the highest id. */
  feedModels: {
    id: GeneratedAlways<number>;
    meanGenreShares: JSONColumnType<Partial<Record<Genre, number>>>;
    isComplete: Generated<boolean>;
  };
  /** One row per track that had a like when the model was built. */
  feedModelTracks: {
    modelId: number;
    trackId: string;
    /** Identifies the track within this model in 4 bytes instead of 16. */
    modelIndex: number;
    /** Int32 values of `modelIndex`, most similar track first. */
    neighbourIndexes: Buffer;
    /** Float32 values, like every vector below. */
    neighbourWeights: Buffer;
    confidence: number;
    factors: Buffer;
  };
  /** One row per user who had a like, a followee or a follower when the model was built. */
  feedModelUsers: {
    modelId: number;
    userId: string;
    /** The user's taste vector, scaled to length 1. Null if that vector is zero. */
    tasteDirection: Buffer | null;
    /** This and `factors` describe the user as a followee. Both are null without a follower. */
    confidence: number | null;
    factors: Buffer | null;
  };
}
