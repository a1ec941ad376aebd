import type { Genre, ProfileLink, PushEventType, Role } from '@music-discovery/contract';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    /** Null once the account is deleted. */
    email: string | null;
    /** Null before Profile setup and once the account is deleted. */
    handle: string | null;
    displayName: Generated<string>;
    bio: Generated<string>;
    genres: Generated<Genre[]>;
    roles: Generated<Role[]>;
    links: JSONColumnType<ProfileLink[], string | undefined>;
    avatarUploadId: string | null;
    followerCount: Generated<number>;
    followingCount: Generated<number>;
    isCurator: Generated<boolean>;
    isExplicitHidden: Generated<boolean>;
    isAnalyticsEnabled: Generated<boolean>;
    disabledPushEvents: Generated<PushEventType[]>;
    createdAt: Date;
    suspendedAt: Date | null;
    deletedAt: Date | null;
    /** Has a profile, and is neither suspended nor deleted. */
    isActive: GeneratedAlways<boolean>;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    expiresAt: Date;
  };
  emailCodes: {
    email: string;
    codeHmac: string;
    attemptCount: number;
    expiresAt: Date;
  };
}
