import { ApiError, type PushToken } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';

/** Replaces the session's token. A token that another session holds moves to this one. */
export async function setPushToken(
  database: Database,
  { sessionId, platform, token }: PushToken & { sessionId: string },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // The lock serializes registrations of one session with each other and with its sign-out.
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', `Session ${sessionId} has ended`));
    await transaction.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();
    await transaction
      .insertInto('pushTokens')
      .values({ token, platform, sessionId })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ platform, sessionId }))
      .execute();
  });
}
