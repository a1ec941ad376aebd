import { z } from 'zod';
import type { EndpointTable } from '../endpoint.ts';
import { emailCodeSchema, sessionSchema } from './auth.ts';
import { buildDeepLink } from './share-links.ts';

export const identityProviderNames = ['apple', 'google'] as const;

export const identityProviderNameSchema = z.enum(identityProviderNames);

export type IdentityProviderName = z.output<typeof identityProviderNameSchema>;

/** Where a social sign-in returns to the installed app. */
export const appSignInUrl = buildDeepLink('/sign-in');

export const authorizationQuerySchema = z.object({
  /** The base64url SHA-256 of the app's PKCE verifier. */
  codeChallenge: z.base64url().length(43),
  /** The browser returns here with a `code` or an `error` parameter. */
  redirectUrl: z.string(),
});

export type AuthorizationQuery = z.output<typeof authorizationQuerySchema>;

/** The value of the `error` parameter. */
export type AuthorizationErrorCode = 'cancelled' | 'failed';

/** The path that the app opens in the system browser. It redirects to the provider. */
export function buildAuthorizationPath(provider: IdentityProviderName, query: AuthorizationQuery): string {
  return `/auth/${provider}/authorize?${new URLSearchParams(query).toString()}`;
}

const socialSignInResultSchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('signed_in'), session: sessionSchema }),
  z.object({ state: z.literal('email_code_required'), email: z.string() }),
]);

export type SocialSignInResult = z.output<typeof socialSignInResultSchema>;

export const socialSignInEndpoints = {
  listIdentityProviders: {
    method: 'GET',
    path: '/auth/providers',
    summary: 'Lists the configured social sign-in providers',
    access: 'public',
    response: z.object({ providers: z.array(identityProviderNameSchema) }),
  },
  createSocialSession: {
    method: 'POST',
    path: '/auth/social-sessions',
    summary:
      'Signs in with the code of a social sign-in. After email_code_required, ' +
      'request a code for the returned address and repeat the call with emailCode',
    access: 'public',
    body: z.object({
      code: z.string(),
      codeVerifier: z.string().min(43).max(128),
      emailCode: emailCodeSchema.optional(),
    }),
    response: socialSignInResultSchema,
  },
} as const satisfies EndpointTable;
