import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { createPageSchema, pageQuerySchema } from '../pagination.ts';
import { idSchema, timestampSchema } from '../text.ts';
import { profileLinkSchema } from './profile-links.ts';
import { userSummarySchema } from './profiles.ts';
import { removalReasonSchema, trackSchema } from './tracks.ts';

const reportStateSchema = z.enum(['open', 'upheld', 'dismissed']);

export type ReportState = z.output<typeof reportStateSchema>;

const reportInputSchema = z
  .object({
    reason: removalReasonSchema,
    trackId: idSchema.optional(),
    userId: idSchema.optional(),
    messageId: idSchema.optional(),
  })
  .refine(
    ({ trackId, userId, messageId }) => [trackId, userId, messageId].filter(Boolean).length === 1,
    'must contain exactly one of trackId, userId and messageId',
  );

export type ReportInput = z.output<typeof reportInputSchema>;

const reportStatusSchema = z.object({ id: idSchema, state: reportStateSchema });

export type ReportStatus = z.output<typeof reportStatusSchema>;

/** `track` is null unless the track can be played, and a message's `body` is null once it is erased. */
const reportedContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('track'), title: z.string(), track: trackSchema.nullable() }),
  z.object({ kind: z.literal('user'), bio: z.string(), links: z.array(profileLinkSchema) }),
  z.object({ kind: z.literal('message'), body: z.string().nullable(), track: trackSchema.nullable() }),
]);

const reportSchema = reportStatusSchema.extend({
  reason: removalReasonSchema,
  createdAt: timestampSchema,
  /** The track's artist, the profile's owner or the message's sender. */
  reportedUser: userSummarySchema,
  content: reportedContentSchema,
  /** Whether dismissing this upheld report would restore the track or the account. */
  canUndo: z.boolean(),
});

export type Report = z.output<typeof reportSchema>;

export const reportEndpoints = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: "Reports a track, profile or message. A repeat returns the caller's open report",
    access: 'profile',
    body: reportInputSchema,
    response: reportStatusSchema,
  },
  listReports: {
    method: 'GET',
    path: '/reports',
    summary: 'Lists open reports oldest first, or resolved ones most recently resolved first',
    access: 'curator',
    query: pageQuerySchema.extend({ state: reportStateSchema.default('open') }),
    response: createPageSchema(reportSchema),
  },
  resolveReport: {
    method: 'PATCH',
    path: '/reports/:reportId',
    summary: 'Upholds or dismisses a report. Dismissing an upheld report undoes the removal or suspension',
    access: 'curator',
    params: z.object({ reportId: idSchema }),
    body: z.object({
      state: reportStateSchema.exclude(['open']),
      /** The state that the curator saw. It prevents a late dismissal from undoing another curator's removal. */
      expectedState: reportStateSchema.optional(),
    }),
    response: reportStatusSchema,
  },
} as const satisfies EndpointTable;
