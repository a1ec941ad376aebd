import { appSignInUrl } from '@music-discovery/contract';
import type {
  IdentityProvider,
  SocialSignIn,
} from '@music-discovery/server/src/features/social-sign-in/identity-provider.ts';
import { networkInterfaces } from 'node:os';
import { getDemoEmail } from './demo/catalogue.ts';

/** Has no sign-in page: it sends the browser straight back, always as the owner of `email`. */
function createFakeIdentityProvider(email: string, displayName: string | null): IdentityProvider {
  return {
    buildAuthorizationUrl: ({ callbackUrl, state }) => Promise.resolve(`${callbackUrl}?state=${state}`),
    verifyCallback: () =>
      Promise.resolve({ subject: email, email, isEmailAuthoritative: true, displayName, refreshToken: null }),
    revokeRefreshToken: () => Promise.resolve(),
  };
}

/** Expo Go and the browser preview have no URL scheme of their own: their URLs name this computer. */
function isLocalUrl(url: string): boolean {
  const hostname = URL.parse(url)?.hostname;
  const interfaces = Object.values(networkInterfaces()).flatMap((addresses) => addresses ?? []);
  return hostname === 'localhost' || interfaces.some(({ address }) => address === hostname);
}

/** Google signs in to the demo account, and Apple signs up a new one. */
export const fakeSocialSignIn: SocialSignIn = {
  providers: {
    apple: createFakeIdentityProvider('sam@example.com', 'Sam Appleby'),
    google: createFakeIdentityProvider(getDemoEmail('mika'), null),
  },
  isAppRedirectUrl: (url) => url === appSignInUrl || isLocalUrl(url),
};
