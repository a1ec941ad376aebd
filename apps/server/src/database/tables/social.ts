import type { Generated } from 'kysely';

export interface SocialTables {
  likes: { userId: string; trackId: string; createdAt: Date };
  top8Entries: { userId: string; trackId: string; position: number; createdAt: Date };
  follows: { followerId: string; followeeId: string; createdAt: Date };
  blocks: { blockerId: string; blockedId: string; createdAt: Date };
  featuredPlaylists: { id: Generated<string>; title: string; active: boolean; createdAt: Date };
  featuredEntries: { playlistId: string; trackId: string; addedAt: Date };
}
