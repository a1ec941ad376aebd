import { ApiError } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { JobQueue } from '../../jobs/job-queue.ts';

type Identity = Tables['identities'];

export async function findIdentityUserId(
  database: Database,
  { provider, subject }: Pick<Identity, 'provider' | 'subject'>,
): Promise<string | undefined> {
  const identity = await database
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return identity?.userId;
}

/** Attaches a new identity to its user, or stores the latest refresh token of a known one. */
export async function saveIdentity(transaction: Database, identity: Identity): Promise<void> {
  // Without the lock, a concurrent deletion could leave the identity attached to a deleted account.
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', identity.userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(
      () => new ApiError('social_sign_in_failed', `User ${identity.userId} is deleted`),
    );
  await transaction
    .insertInto('identities')
    .values(identity)
    .onConflict((conflict) =>
      conflict.columns(['provider', 'subject']).doUpdateSet((eb) => ({
        refreshToken: eb.fn.coalesce('excluded.refreshToken', 'identities.refreshToken'),
      })),
    )
    .execute();
}

/** Apple requires that its refresh token is revoked when the account is deleted. */
export async function deleteIdentities(
  jobQueue: JobQueue,
  transaction: Database,
  userId: string,
): Promise<void> {
  const identities = await transaction
    .deleteFrom('identities')
    .where('userId', '=', userId)
    .returning(['provider', 'refreshToken'])
    .execute();
  for (const { provider, refreshToken } of identities) {
    if (refreshToken !== null) {
      await jobQueue.enqueueJob(transaction, 'revoke-refresh-token', { provider, refreshToken });
    }
  }
}
