import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { createPageSchema } from '../pagination.ts';
import { createNameSchema, createTextSchema, idSchema, removeDuplicates } from '../text.ts';
import { genreSchema } from './genres.ts';
import { profileLinkInputSchema, profileLinkSchema } from './profile-links.ts';
import { roleSchema } from './roles.ts';

export function normalizeHandle(text: string): string {
  return text.trim().replace(/^@/, '').toLowerCase();
}

export const handleSchema = z
  .string()
  .overwrite(normalizeHandle)
  .min(limits.minHandleLength)
  .max(limits.maxHandleLength)
  .regex(/^[a-z0-9_]*$/, 'must contain only a-z, 0-9 and _');

export const userParamsSchema = z.object({ userId: idSchema });

export const userSummarySchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  roles: z.array(roleSchema),
  isFollowed: z.boolean(),
});

export type UserSummary = z.output<typeof userSummarySchema>;

export const userPageSchema = createPageSchema(userSummarySchema);

export const profileSchema = userSummarySchema.extend({
  bio: z.string(),
  genres: z.array(genreSchema),
  links: z.array(profileLinkSchema),
  followerCount: z.int(),
  followingCount: z.int(),
  shareUrl: z.string(),
});

export type Profile = z.output<typeof profileSchema>;

/** An omitted optional field keeps its value. `avatarUploadId: null` removes the avatar. */
export const profileInputSchema = z.object({
  handle: handleSchema,
  displayName: createNameSchema(limits.maxDisplayNameLength),
  genres: z.array(genreSchema).overwrite(removeDuplicates).max(limits.maxProfileGenreCount),
  roles: z.array(roleSchema).overwrite(removeDuplicates).optional(),
  bio: createTextSchema(0, limits.maxBioLength).optional(),
  links: z.array(profileLinkInputSchema).max(limits.maxProfileLinkCount).optional(),
  avatarUploadId: idSchema.nullable().optional(),
});

export type ProfileInput = z.output<typeof profileInputSchema>;

export const profileEndpoints = {
  setProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: "Creates or updates the caller's profile",
    access: 'session',
    body: profileInputSchema,
    response: profileSchema,
  },
  getHandleAvailability: {
    method: 'GET',
    path: '/handles/:handle/availability',
    summary: 'Returns whether a handle is available to the caller',
    access: 'session',
    params: z.object({ handle: handleSchema }),
    response: z.object({ isAvailable: z.boolean() }),
  },
  getProfile: {
    method: 'GET',
    path: '/users/:userId',
    summary: 'Returns a profile',
    access: 'profile',
    params: userParamsSchema,
    response: profileSchema,
  },
  getProfileByHandle: {
    method: 'GET',
    path: '/handles/:handle/profile',
    summary: 'Returns the profile that has a handle',
    access: 'profile',
    params: z.object({ handle: handleSchema }),
    response: profileSchema,
  },
} as const satisfies EndpointTable;
