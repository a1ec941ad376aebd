import { ApiError, type IdentityProviderName } from '@music-discovery/contract';

/** The values that bind a provider's response to the request that the server made. */
interface AuthorizationRequest {
  callbackUrl: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

interface ProviderIdentity {
  /** The `sub` claim. */
  subject: string;
  email: string | null;
  /** Whether the provider's claims prove that the user owns `email` now. */
  isEmailAuthoritative: boolean;
  displayName: string | null;
  refreshToken: string | null;
}

export interface IdentityProvider {
  buildAuthorizationUrl: (request: AuthorizationRequest) => Promise<string>;
  /** Rejects unless `parameters`, from the callback's query or form, are a valid response to `request`. */
  verifyCallback: (request: AuthorizationRequest, parameters: URLSearchParams) => Promise<ProviderIdentity>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

export interface SocialSignIn {
  providers: Partial<Record<IdentityProviderName, IdentityProvider>>;
  /** Whether `url` opens the app. A sign-in never redirects anywhere else. */
  isAppRedirectUrl: (url: string) => boolean;
}

export function getIdentityProvider(
  { providers }: SocialSignIn,
  name: IdentityProviderName,
): IdentityProvider {
  const identityProvider = providers[name];
  if (!identityProvider) throw new ApiError('not_found', `Identity provider ${name} is not configured`);
  return identityProvider;
}
