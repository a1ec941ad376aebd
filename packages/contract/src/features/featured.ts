import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { createNameSchema, idSchema } from '../text.ts';
import { trackPageSchema } from './tracks.ts';

const featuredPlaylistSchema = z.object({
  id: idSchema,
  title: z.string(),
  active: z.boolean(),
  /** Counts only the tracks that the caller can see. */
  trackCount: z.int(),
  /** The covers of up to 4 tracks, most recently added first. */
  thumbnailUrls: z.array(z.string()),
});

export type FeaturedPlaylist = z.output<typeof featuredPlaylistSchema>;

const featuredPlaylistInputSchema = z.object({
  title: createNameSchema(limits.maxTitleLength),
  active: z.boolean(),
});

export type FeaturedPlaylistInput = z.output<typeof featuredPlaylistInputSchema>;

const playlistParamsSchema = z.object({ playlistId: idSchema });
const entryParamsSchema = playlistParamsSchema.extend({ trackId: idSchema });

export const featuredEndpoints = {
  getActiveFeaturedPlaylist: {
    method: 'GET',
    path: '/featured-playlists/active',
    summary: 'Returns the active featured playlist, or null if there is none',
    access: 'profile',
    response: z.object({ playlist: featuredPlaylistSchema.nullable() }),
  },
  listFeaturedTracks: {
    method: 'GET',
    path: '/featured-playlists/:playlistId/tracks',
    summary: "Lists a playlist's tracks, most recently added first. Only curators see an inactive playlist",
    access: 'profile',
    params: playlistParamsSchema,
    query: pageQuerySchema,
    response: trackPageSchema,
  },
  listFeaturedPlaylists: {
    method: 'GET',
    path: '/featured-playlists',
    summary: 'Lists every featured playlist, newest first',
    access: 'curator',
    query: pageQuerySchema,
    response: createPageSchema(featuredPlaylistSchema),
  },
  getFeaturedPlaylist: {
    method: 'GET',
    path: '/featured-playlists/:playlistId',
    summary: 'Returns a featured playlist',
    access: 'curator',
    params: playlistParamsSchema,
    response: featuredPlaylistSchema,
  },
  createFeaturedPlaylist: {
    method: 'POST',
    path: '/featured-playlists',
    summary: 'Creates a featured playlist. An active one deactivates the others',
    access: 'curator',
    body: featuredPlaylistInputSchema.extend({
      /** The idempotency key: a repeat updates the existing playlist. */
      id: idSchema.optional(),
    }),
    response: featuredPlaylistSchema,
  },
  updateFeaturedPlaylist: {
    method: 'PATCH',
    path: '/featured-playlists/:playlistId',
    summary: 'Renames, activates or deactivates a featured playlist',
    access: 'curator',
    params: playlistParamsSchema,
    body: featuredPlaylistInputSchema
      .partial()
      .refine((body) => Object.keys(body).length > 0, 'must contain title or active'),
    response: featuredPlaylistSchema,
  },
  addFeaturedTrack: {
    method: 'PUT',
    path: '/featured-playlists/:playlistId/tracks/:trackId',
    summary: 'Adds a track to a featured playlist',
    access: 'curator',
    params: entryParamsSchema,
  },
  removeFeaturedTrack: {
    method: 'DELETE',
    path: '/featured-playlists/:playlistId/tracks/:trackId',
    summary: 'Removes a track from a featured playlist',
    access: 'curator',
    params: entryParamsSchema,
  },
} as const satisfies EndpointTable;
