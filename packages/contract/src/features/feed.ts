import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { genreSchema } from './genres.ts';
import { userPageSchema, userParamsSchema } from './profiles.ts';
import { trackParamsSchema, trackSchema } from './tracks.ts';

const feedReasonSchema = z.discriminatedUnion('kind', [
  /** "Because you liked …". `track` is always visible to the caller. */
  z.object({
    kind: z.literal('liked_track'),
    track: trackSchema.pick({ id: true, title: true, thumbnailUrl: true }),
  }),
  /** "From an artist you follow" */
  z.object({ kind: z.literal('followed_artist') }),
  /** "Liked by people you follow" */
  z.object({ kind: z.literal('liked_by_followees') }),
  /** "New release", in a new-track slot. */
  z.object({ kind: z.literal('new_track') }),
  /** "New release", in a ranked slot: the genre ranked a track that is too new to be called popular. */
  z.object({ kind: z.literal('new_in_genre'), genre: genreSchema }),
  /** "Popular in …" */
  z.object({ kind: z.literal('popular_in_genre'), genre: genreSchema }),
  /** "Heard before" */
  z.object({ kind: z.literal('heard_before') }),
]);

export type FeedReason = z.output<typeof feedReasonSchema>;

const feedCardSchema = z.object({ track: trackSchema, reason: feedReasonSchema });

export type FeedCard = z.output<typeof feedCardSchema>;

export const feedEndpoints = {
  getFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Returns the next Discover cards. nextCursor is null only when no track is eligible',
    access: 'profile',
    query: pageQuerySchema,
    response: createPageSchema(feedCardSchema),
  },
  dislikeTrack: {
    method: 'PUT',
    path: '/tracks/:trackId/dislike',
    summary: '"Less like this": excludes a track from the feed and ranks similar tracks lower',
    access: 'profile',
    params: trackParamsSchema,
  },
  undoTrackDislike: {
    method: 'DELETE',
    path: '/tracks/:trackId/dislike',
    summary: 'Undoes "Less like this"',
    access: 'profile',
    params: trackParamsSchema,
  },
  hideArtist: {
    method: 'PUT',
    path: '/me/hidden-artists/:userId',
    summary: "Excludes an artist's tracks from the caller's feed",
    access: 'profile',
    params: userParamsSchema,
  },
  unhideArtist: {
    method: 'DELETE',
    path: '/me/hidden-artists/:userId',
    summary: "Includes an artist's tracks in the caller's feed again",
    access: 'profile',
    params: userParamsSchema,
  },
  listHiddenArtists: {
    method: 'GET',
    path: '/me/hidden-artists',
    summary: 'Lists the artists that the caller has hidden, most recent first',
    access: 'profile',
    query: pageQuerySchema,
    response: userPageSchema,
  },
} as const satisfies EndpointTable;
