import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { limits } from '../limits.ts';
import { currentUserSchema } from './account.ts';

/** Converts full-width characters, and removes the invisible ones that come with copied text. */
function normalizePastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}

export const emailSchema = z
  .string()
  .overwrite(normalizePastedText)
  .toLowerCase()
  .max(limits.maxEmailLength, { abort: true })
  .check(z.email());

export function normalizeEmailCode(text: string): string {
  return normalizePastedText(text).replace(/[\s-]/g, '');
}

export const emailCodeSchema = z
  .string()
  .overwrite(normalizeEmailCode)
  .length(limits.emailCodeLength)
  .regex(/^\d*$/, 'must contain only digits');

export const sessionSchema = z.object({ accessToken: z.string(), user: currentUserSchema });

export type Session = z.output<typeof sessionSchema>;

export const authEndpoints = {
  requestEmailCode: {
    method: 'POST',
    path: '/auth/email-codes',
    summary: 'Emails a sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
  },
  createSession: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Signs in with an emailed code, and creates the account if the address is new',
    access: 'public',
    body: z.object({ email: emailSchema, code: emailCodeSchema }),
    response: sessionSchema,
  },
  renewSession: {
    method: 'POST',
    path: '/auth/sessions/current/renew',
    summary: 'Extends the current session and returns a new access token',
    access: 'session',
    response: sessionSchema,
  },
  deleteSession: {
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'Signs out',
    access: 'session',
  },
} as const satisfies EndpointTable;
