import { ApiError } from '@music-discovery/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { hash, randomBytes } from 'node:crypto';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { Dependencies } from '../../dependencies.ts';

export type SocialCode = Tables['socialCodes'];

/** Longer than an email code's lifetime, because redeeming can require one. */
const codeLifetimeMinutes = 15;

function calculateSha256(text: string): string {
  return hash('sha256', text, 'base64url');
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'social_sign_in_failed',
    'code is expired or already used, or codeVerifier does not match',
  );
}

export async function createSocialCode(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  values: Omit<SocialCode, 'codeHash' | 'expiresAt'>,
): Promise<string> {
  const code = randomBytes(32).toString('base64url');
  const expiresAt = addMinutes(clock.getNow(), codeLifetimeMinutes);
  await database
    .insertInto('socialCodes')
    .values({ ...values, codeHash: calculateSha256(code), expiresAt })
    .execute();
  return code;
}

/** Another app can intercept the redirect with `code`, but only the app that started has `codeVerifier`. */
export function getSocialCode(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  { code, codeVerifier }: { code: string; codeVerifier: string },
): Promise<SocialCode> {
  return database
    .selectFrom('socialCodes')
    .selectAll()
    .where('codeHash', '=', calculateSha256(code))
    .where('appCodeChallenge', '=', calculateSha256(codeVerifier))
    .where('expiresAt', '>', clock.getNow())
    .executeTakeFirstOrThrow(createInvalidCodeError);
}

/** Of concurrent calls for one code, exactly one succeeds. */
export async function consumeSocialCode(database: Database, { codeHash }: SocialCode): Promise<void> {
  await database
    .deleteFrom('socialCodes')
    .where('codeHash', '=', codeHash)
    .returning('codeHash')
    .executeTakeFirstOrThrow(createInvalidCodeError);
}
