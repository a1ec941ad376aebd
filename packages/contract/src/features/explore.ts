import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { createTextSchema } from '../text.ts';
import { genreSchema } from './genres.ts';
import { userPageSchema, userSummarySchema } from './profiles.ts';
import { roleSchema } from './roles.ts';
import { trackPageSchema } from './tracks.ts';

const searchTextSchema = createTextSchema(0, limits.maxSearchQueryLength);

const rolePageQuerySchema = pageQuerySchema.extend({ role: roleSchema.optional() });

const suggestionReasonSchema = z.discriminatedUnion('kind', [
  /** `trackCount` tracks are in both users' Top 8. */
  z.object({ kind: z.literal('top8_matches'), trackCount: z.int() }),
  /** Both users like at least `trackCount` tracks; only the caller's recent likes are compared. */
  z.object({ kind: z.literal('shared_likes'), trackCount: z.int() }),
  /** The caller follows `follower`, who follows this user. */
  z.object({ kind: z.literal('followed_by'), follower: userSummarySchema }),
  /** This user has a track near the top of the `genre` chart. */
  z.object({ kind: z.literal('chart_artist'), genre: genreSchema }),
  /** `genre` is a favourite of both users. */
  z.object({ kind: z.literal('same_genre'), genre: genreSchema }),
  /** This user has the `role` that the caller filters by. */
  z.object({ kind: z.literal('role'), role: roleSchema }),
  /** One of the newest accounts. */
  z.object({ kind: z.literal('new_user') }),
]);

export type SuggestionReason = z.output<typeof suggestionReasonSchema>;

const suggestedUserSchema = z.object({ user: userSummarySchema, reason: suggestionReasonSchema });

export type SuggestedUser = z.output<typeof suggestedUserSchema>;

export const exploreEndpoints = {
  searchUsers: {
    method: 'GET',
    path: '/search/users',
    summary: 'Finds users by handle or display name, exact and prefix matches first',
    access: 'profile',
    query: rolePageQuerySchema.extend({ query: searchTextSchema }),
    response: userPageSchema,
  },
  searchTracks: {
    method: 'GET',
    path: '/search/tracks',
    summary: 'Finds tracks by title or artist, exact and prefix matches of the title first',
    access: 'profile',
    query: pageQuerySchema.extend({ query: searchTextSchema }),
    response: trackPageSchema,
  },
  listSuggestedUsers: {
    method: 'GET',
    path: '/me/suggested-users',
    summary: 'Lists users that the caller might follow, each with a reason',
    access: 'profile',
    query: rolePageQuerySchema,
    response: createPageSchema(suggestedUserSchema),
  },
  listOpenCalls: {
    method: 'GET',
    path: '/open-calls',
    summary: "Lists other artists' tracks that are looking for a collaborator, newest first",
    access: 'profile',
    query: rolePageQuerySchema,
    response: trackPageSchema,
  },
} as const satisfies EndpointTable;
