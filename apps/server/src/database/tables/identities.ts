import type { IdentityProviderName } from '@music-discovery/contract';

export interface IdentityTables {
  identities: {
    provider: IdentityProviderName;
    subject: string;
    userId: string;
    /** Kept only to be revoked when the account is deleted. Using it requires the client secret. */
    refreshToken: string | null;
  };
  /** A sign-in that awaits its callback. It is stored here, because Apple's cross-site POST has no cookie. */
  authorizationRequests: {
    state: string;
    provider: IdentityProviderName;
    nonce: string;
    codeVerifier: string;
    appCodeChallenge: string;
    appRedirectUrl: string;
    expiresAt: Date;
  };
  /** A sign-in that the provider has confirmed and the app has not redeemed yet. */
  socialCodes: {
    codeHash: string;
    appCodeChallenge: string;
    provider: IdentityProviderName;
    subject: string;
    email: string | null;
    isEmailAuthoritative: boolean;
    displayName: string | null;
    refreshToken: string | null;
    expiresAt: Date;
  };
}
