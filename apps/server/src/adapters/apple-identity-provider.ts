import { SignJWT } from 'jose';
import { z } from 'zod';
import type { IdentityProvider } from '../features/social-sign-in/identity-provider.ts';
import type { AppleConfig } from '../service-configs.ts';
import { createOidcIdentityProvider } from './oidc-identity-provider.ts';

const userSchema = z.object({
  name: z.object({ firstName: z.string().default(''), lastName: z.string().default('') }),
});

/** Apple sends the name only on the first authorization, as unsigned JSON in the form field `user`. */
function readDisplayName(callbackParameters: URLSearchParams): string | null {
  try {
    const { name } = userSchema.parse(JSON.parse(callbackParameters.get('user') ?? ''));
    return `${name.firstName} ${name.lastName}`;
  } catch {
    return null;
  }
}

function signClientSecret(config: AppleConfig): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
    .setIssuer(config.APPLE_TEAM_ID)
    .setSubject(config.APPLE_CLIENT_ID)
    .setAudience(config.APPLE_ISSUER_URL)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(config.APPLE_PRIVATE_KEY);
}

export function createAppleIdentityProvider(config: AppleConfig): IdentityProvider {
  return createOidcIdentityProvider({
    issuerUrl: config.APPLE_ISSUER_URL,
    clientId: config.APPLE_CLIENT_ID,
    getClientSecret: () => signClientSecret(config),
    // Apple requires `form_post` whenever the name or the email address is requested.
    authorizationParameters: { scope: 'openid email name', response_mode: 'form_post' },
    // The claim is a boolean or a string, and the string "false" is truthy.
    isEmailAuthoritative: (_email, claims) =>
      claims.email_verified === true || claims.email_verified === 'true',
    readDisplayName: (_claims, callbackParameters) => readDisplayName(callbackParameters),
  });
}
