import { createNameSchema, emailSchema, limits } from '@music-discovery/contract';
import * as oidc from 'openid-client';
import type { IdentityProvider } from '../features/social-sign-in/identity-provider.ts';

/** The provider-specific part of an OpenID Connect client. */
interface OidcProviderOptions {
  issuerUrl: string;
  clientId: string;
  getClientSecret: () => string | Promise<string>;
  authorizationParameters: Record<string, string>;
  isEmailAuthoritative: (email: string, claims: oidc.IDToken) => boolean;
  readDisplayName: (claims: oidc.IDToken, callbackParameters: URLSearchParams) => unknown;
}

const requestTimeoutSeconds = 10;
const displayNameSchema = createNameSchema(limits.maxDisplayNameLength);

export function createOidcIdentityProvider(options: OidcProviderOptions): IdentityProvider {
  const { issuerUrl, clientId } = options;
  // Discovered on first use, so that the server starts while the provider is unreachable.
  let discoveryResult: oidc.Configuration | undefined;

  /** Called for each request, because Apple's client secret expires. */
  async function createConfiguration(): Promise<oidc.Configuration> {
    discoveryResult ??= await oidc.discovery(new URL(issuerUrl), clientId, undefined, undefined, {
      timeout: requestTimeoutSeconds,
    });
    const clientSecret = await options.getClientSecret();
    const configuration = new oidc.Configuration(discoveryResult.serverMetadata(), clientId, clientSecret);
    configuration.timeout = requestTimeoutSeconds;
    return configuration;
  }

  return {
    async buildAuthorizationUrl({ callbackUrl, state, nonce, codeVerifier }) {
      const configuration = await createConfiguration();
      const url = oidc.buildAuthorizationUrl(configuration, {
        ...options.authorizationParameters,
        redirect_uri: callbackUrl,
        state,
        nonce,
        // Apple does not advertise PKCE. The nonce binds its code to this request.
        ...(configuration.serverMetadata().supportsPKCE() && {
          code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
          code_challenge_method: 'S256',
        }),
      });
      // Apple does not decode `+` as the space between scopes.
      url.search = url.search.replaceAll('+', '%20');
      return url.href;
    },

    async verifyCallback({ callbackUrl, state, nonce, codeVerifier }, parameters) {
      const configuration = await createConfiguration();
      const responseUrl = new URL(`${callbackUrl}?${parameters.toString()}`);
      const tokens = await oidc.authorizationCodeGrant(configuration, responseUrl, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: configuration.serverMetadata().supportsPKCE() ? codeVerifier : undefined,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error(`The token response of ${issuerUrl} has no id_token`);

      const email = emailSchema.safeParse(claims.email).data ?? null;
      return {
        subject: claims.sub,
        email,
        isEmailAuthoritative: email !== null && options.isEmailAuthoritative(email, claims),
        displayName: displayNameSchema.safeParse(options.readDisplayName(claims, parameters)).data ?? null,
        refreshToken: tokens.refresh_token ?? null,
      };
    },

    async revokeRefreshToken(refreshToken) {
      await oidc.tokenRevocation(await createConfiguration(), refreshToken, {
        token_type_hint: 'refresh_token',
      });
    },
  };
}
