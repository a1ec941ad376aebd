import type { IdentityProvider } from '../features/social-sign-in/identity-provider.ts';
import type { GoogleConfig } from '../service-configs.ts';
import { createOidcIdentityProvider } from './oidc-identity-provider.ts';

export function createGoogleIdentityProvider(config: GoogleConfig): IdentityProvider {
  return createOidcIdentityProvider({
    issuerUrl: config.GOOGLE_ISSUER_URL,
    clientId: config.GOOGLE_CLIENT_ID,
    getClientSecret: () => config.GOOGLE_CLIENT_SECRET,
    // Without `prompt`, a browser that is signed in to Google would finish with no user interaction.
    authorizationParameters: { scope: 'openid email profile', prompt: 'select_account' },
    // Google hosts Gmail and Workspace (`hd`) mailboxes. Any other address may have changed owner since
    // Google verified it.
    isEmailAuthoritative: (email, claims) =>
      claims.email_verified === true && (email.endsWith('@gmail.com') || Boolean(claims.hd)),
    readDisplayName: (claims) => claims.name,
  });
}
