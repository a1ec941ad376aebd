import { buildAuthorizationPath, type IdentityProviderName } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';

/** The body of `createSocialSession`. It is never a route parameter, so that no link can supply it. */
export interface SocialCredentials {
  code: string;
  codeVerifier: string;
}

/** Runs the browser's part of a social sign-in. Resolves with null if the user cancels. */
export async function authorizeWithProvider(
  { apiBaseUrl, authBrowser }: Pick<Dependencies, 'apiBaseUrl' | 'authBrowser'>,
  provider: IdentityProviderName,
): Promise<SocialCredentials | null> {
  const { codeVerifier, codeChallenge } = await authBrowser.createPkcePair();
  const redirectUrl = authBrowser.getRedirectUrl();
  const authorizationUrl = apiBaseUrl + buildAuthorizationPath(provider, { codeChallenge, redirectUrl });
  const resultUrl = await authBrowser.openAuthSession(authorizationUrl, redirectUrl);
  if (resultUrl === null) return null;

  const { searchParams } = new URL(resultUrl);
  const code = searchParams.get('code');
  const errorCode = searchParams.get('error');
  if (errorCode === 'cancelled') return null;
  if (code === null) throw new Error(`Sign-in with ${provider} returned error ${errorCode}`);
  return { code, codeVerifier };
}
