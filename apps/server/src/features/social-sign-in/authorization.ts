import {
  ApiError,
  idSchema,
  type AuthorizationErrorCode,
  type AuthorizationQuery,
  type IdentityProviderName,
} from '@music-discovery/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';
import { randomNonce, randomPKCECodeVerifier } from 'openid-client';
import type { Dependencies } from '../../dependencies.ts';
import { getIdentityProvider } from './identity-provider.ts';
import { createSocialCode } from './social-codes.ts';

type AuthorizationDependencies = Pick<
  Dependencies,
  'clock' | 'config' | 'database' | 'logger' | 'rateLimiter' | 'socialSignIn'
>;

const requestLifetimeMinutes = 30;

function buildCallbackUrl({ config }: AuthorizationDependencies, provider: IdentityProviderName): string {
  return `${config.PUBLIC_BASE_URL}/auth/${provider}/callback`;
}

function buildAppUrl(
  appRedirectUrl: string,
  result: { code: string } | { error: AuthorizationErrorCode },
): string {
  return `${appRedirectUrl}?${new URLSearchParams(result).toString()}`;
}

/** Returns the URL to redirect the browser to: the provider's, or the app's if the provider is unreachable. */
export async function startAuthorization(
  dependencies: AuthorizationDependencies,
  provider: IdentityProviderName,
  { codeChallenge, redirectUrl, ipAddress }: AuthorizationQuery & { ipAddress: string },
): Promise<string> {
  const { clock, database, logger, rateLimiter, socialSignIn } = dependencies;
  const identityProvider = getIdentityProvider(socialSignIn, provider);
  if (!socialSignIn.isAppRedirectUrl(redirectUrl)) {
    throw new ApiError('invalid_input', "redirectUrl must be the app's sign-in URL");
  }

  try {
    await rateLimiter.consumeLimit('socialSignInsPerIpAddress', ipAddress);
    const request = { state: randomUUID(), nonce: randomNonce(), codeVerifier: randomPKCECodeVerifier() };
    await database
      .insertInto('authorizationRequests')
      .values({
        ...request,
        provider,
        appCodeChallenge: codeChallenge,
        appRedirectUrl: redirectUrl,
        expiresAt: addMinutes(clock.getNow(), requestLifetimeMinutes),
      })
      .execute();
    const callbackUrl = buildCallbackUrl(dependencies, provider);
    return await identityProvider.buildAuthorizationUrl({ ...request, callbackUrl });
  } catch (error) {
    logger.warn({ provider, reason: String(error) }, 'Social sign-in could not start');
    return buildAppUrl(redirectUrl, { error: 'failed' });
  }
}

/** Returns the app URL to redirect the browser to, or null if `state` is unknown, expired or already used. */
export async function finishAuthorization(
  dependencies: AuthorizationDependencies,
  provider: IdentityProviderName,
  parameters: URLSearchParams,
): Promise<string | null> {
  const { clock, database, logger, socialSignIn } = dependencies;
  const identityProvider = getIdentityProvider(socialSignIn, provider);
  const state = idSchema.safeParse(parameters.get('state')).data;
  if (state === undefined) return null;

  const request = await database
    .deleteFrom('authorizationRequests')
    .where('state', '=', state)
    .where('provider', '=', provider)
    .where('expiresAt', '>', clock.getNow())
    .returningAll()
    .executeTakeFirst();
  if (!request) return null;

  const { appCodeChallenge, appRedirectUrl } = request;
  const providerError = parameters.get('error');
  if (providerError === 'access_denied' || providerError === 'user_cancelled_authorize') {
    return buildAppUrl(appRedirectUrl, { error: 'cancelled' });
  }

  try {
    const callbackUrl = buildCallbackUrl(dependencies, provider);
    const identity = await identityProvider.verifyCallback({ ...request, callbackUrl }, parameters);
    const code = await createSocialCode(dependencies, { ...identity, provider, appCodeChallenge });
    return buildAppUrl(appRedirectUrl, { code });
  } catch (error) {
    // The error's `cause` can hold tokens and claims, so only its message is logged.
    logger.warn({ provider, reason: String(error) }, 'Social sign-in failed');
    return buildAppUrl(appRedirectUrl, { error: 'failed' });
  }
}
