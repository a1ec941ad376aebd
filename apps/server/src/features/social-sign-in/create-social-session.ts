import { ApiError, type SocialSignInResult } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import { findOrCreateUserId, getCurrentUser } from '../account/account.ts';
import { consumeEmailCode } from '../auth/email-codes.ts';
import { createSession } from '../auth/sessions.ts';
import { findIdentityUserId, saveIdentity } from './identities.ts';
import { consumeSocialCode, getSocialCode, type SocialCode } from './social-codes.ts';

type SessionDependencies = Pick<Dependencies, 'clock' | 'config' | 'database' | 'signingKeys'>;

async function signInUser(
  dependencies: SessionDependencies,
  socialCode: SocialCode,
  userId: string,
): Promise<SocialSignInResult> {
  const { provider, subject, refreshToken } = socialCode;
  const accessToken = await dependencies.database.transaction().execute(async (transaction) => {
    await consumeSocialCode(transaction, socialCode);
    await saveIdentity(transaction, { provider, subject, refreshToken, userId });
    return createSession({ ...dependencies, database: transaction }, userId);
  });
  return { state: 'signed_in', session: { accessToken, user: await getCurrentUser(dependencies, userId) } };
}

/**
 * A known identity signs in to its account. A new one is attached to the account of its email address,
 * once the provider or `emailCode` has proved that the user owns that address.
 */
export async function createSocialSession(
  dependencies: SessionDependencies,
  { code, codeVerifier, emailCode }: { code: string; codeVerifier: string; emailCode?: string },
): Promise<SocialSignInResult> {
  const socialCode = await getSocialCode(dependencies, { code, codeVerifier });
  const knownUserId = await findIdentityUserId(dependencies.database, socialCode);
  if (knownUserId !== undefined) return signInUser(dependencies, socialCode, knownUserId);

  const { email, isEmailAuthoritative, displayName, provider } = socialCode;
  if (email === null) {
    throw new ApiError('social_sign_in_failed', `Provider ${provider} returned no valid email address`);
  }
  if (!isEmailAuthoritative) {
    if (emailCode === undefined) return { state: 'email_code_required', email };
    await consumeEmailCode(dependencies, { email, code: emailCode });
  }
  const userId = await findOrCreateUserId(dependencies, email, displayName ?? '');
  return signInUser(dependencies, socialCode, userId);
}
