import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { idSchema } from '../text.ts';
import { profileSchema } from './profiles.ts';
import { pushEventTypeSchema } from './push.ts';

const settingsSchema = z.object({
  isExplicitHidden: z.boolean(),
  isAnalyticsEnabled: z.boolean(),
  disabledPushEvents: z.array(pushEventTypeSchema),
});

export type Settings = z.output<typeof settingsSchema>;

export const currentUserSchema = z.object({
  id: idSchema,
  email: z.string(),
  isCurator: z.boolean(),
  /** Null until Profile setup is finished. */
  profile: profileSchema.nullable(),
  /** The name from a social sign-in, as the initial value for Profile setup. */
  suggestedDisplayName: z.string().optional(),
  settings: settingsSchema,
});

export type CurrentUser = z.output<typeof currentUserSchema>;

export const accountEndpoints = {
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    summary: "Returns the caller's account",
    access: 'session',
    response: currentUserSchema,
  },
  updateSettings: {
    method: 'PATCH',
    path: '/me/settings',
    summary: "Changes some of the caller's settings",
    access: 'session',
    body: settingsSchema.partial().refine((body) => Object.keys(body).length > 0, 'must contain a setting'),
    response: currentUserSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: "Deletes the caller's account, with its tracks, messages and personal data",
    access: 'session',
  },
} as const satisfies EndpointTable;
