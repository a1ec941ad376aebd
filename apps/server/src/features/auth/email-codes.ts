import { ApiError, limits } from '@music-discovery/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { randomInt } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import { isSignatureValid, signText } from '../../signing-keys.ts';
import type { Mail } from './mailer.ts';

function generateEmailCode(): string {
  return String(randomInt(10 ** limits.emailCodeLength)).padStart(limits.emailCodeLength, '0');
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Music Discovery Social code`,
    text:
      `Enter ${code} in the app to sign in. It works once, for ${limits.emailCodeLifetimeMinutes} minutes.\n\n` +
      "If you didn't ask for a code, you can ignore this email.",
  };
}

/** Emails a new code, which replaces the address's earlier one once the mail server has accepted it. */
export async function sendEmailCode(
  {
    clock,
    database,
    mailer,
    rateLimiter,
    signingKeys,
  }: Pick<Dependencies, 'clock' | 'database' | 'mailer' | 'rateLimiter' | 'signingKeys'>,
  { email, ipAddress }: { email: string; ipAddress: string },
): Promise<void> {
  await rateLimiter.consumeLimit('emailCodesPerIpAddress', ipAddress);
  await rateLimiter.consumeLimit('emailCodesPerAddressHour', email);
  await rateLimiter.consumeLimit('emailCodesPerAddressDay', email);

  const code = generateEmailCode();
  try {
    await mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    // `code` is not stored, so the refund allows no further guesses.
    await rateLimiter.refundLimit('emailCodesPerAddressHour', email);
    await rateLimiter.refundLimit('emailCodesPerAddressDay', email);
    throw new ApiError('service_unavailable', 'The mail server did not accept the message', { cause: error });
  }

  const emailCode = {
    email,
    codeHmac: signText(signingKeys.emailCode, `${email}:${code}`),
    attemptCount: 0,
    expiresAt: addMinutes(clock.getNow(), limits.emailCodeLifetimeMinutes),
  };
  await database
    .insertInto('emailCodes')
    .values(emailCode)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(emailCode))
    .execute();
}

/** Deletes the address's code if it equals `code`. Otherwise counts an attempt and throws `invalid_code`. */
export async function consumeEmailCode(
  { clock, database, signingKeys }: Pick<Dependencies, 'clock' | 'database' | 'signingKeys'>,
  { email, code }: { email: string; code: string },
): Promise<void> {
  // The UPDATE's row lock serializes concurrent attempts. The error is thrown after the commit,
  // so that a wrong attempt stays counted.
  const isConsumed = await database.transaction().execute(async (transaction) => {
    const emailCode = await transaction
      .updateTable('emailCodes')
      .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
      .where('email', '=', email)
      .where('expiresAt', '>', clock.getNow())
      .where('attemptCount', '<', limits.maxEmailCodeAttemptCount)
      .returning('codeHmac')
      .executeTakeFirst();
    if (!emailCode || !isSignatureValid(signingKeys.emailCode, `${email}:${code}`, emailCode.codeHmac)) {
      return false;
    }
    await transaction.deleteFrom('emailCodes').where('email', '=', email).execute();
    return true;
  });
  if (!isConsumed) throw new ApiError('invalid_code', 'code is incorrect, expired or already used');
}
