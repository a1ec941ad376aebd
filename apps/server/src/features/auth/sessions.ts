import { ApiError, limits } from '@music-discovery/contract';
import { addDays } from 'date-fns/addDays';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Viewer } from '../../http/router.ts';
import { publishEvent } from '../socket/events.ts';
import { isAccountEnabled } from '../visibility/visibility.ts';

type SessionDependencies = Pick<Dependencies, 'clock' | 'database' | 'signingKeys'>;

interface SessionRow {
  id: string;
  userId: string;
  expiresAt: Date;
}

const sessionColumns = ['id', 'userId', 'expiresAt'] as const;

function calculateSessionExpiry({ clock }: SessionDependencies): Date {
  return addDays(clock.getNow(), limits.sessionLifetimeDays);
}

function signAccessToken({ clock, signingKeys }: SessionDependencies, session: SessionRow): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setIssuedAt(clock.getNow())
    .setExpirationTime(session.expiresAt)
    .sign(signingKeys.accessToken);
}

async function readSessionId(
  { clock, signingKeys }: SessionDependencies,
  accessToken: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, signingKeys.accessToken, {
      algorithms: ['HS256'],
      currentDate: clock.getNow(),
    });
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}

/** Returns the new session's access token. */
export async function createSession(dependencies: SessionDependencies, userId: string): Promise<string> {
  const { database } = dependencies;
  const user = await database
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (user.suspendedAt) throw new ApiError('account_suspended', `User ${userId} is suspended`);

  const session = await database
    .insertInto('sessions')
    .values({ userId, expiresAt: calculateSessionExpiry(dependencies) })
    .returning(sessionColumns)
    .executeTakeFirstOrThrow();
  return signAccessToken(dependencies, session);
}

/** Returns a new access token. The earlier one stays valid, in case the response is lost. */
export async function renewSession(dependencies: SessionDependencies, sessionId: string): Promise<string> {
  const session = await dependencies.database
    .updateTable('sessions')
    .set({ expiresAt: calculateSessionExpiry(dependencies) })
    .where('id', '=', sessionId)
    .returning(sessionColumns)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', `Session ${sessionId} has ended`));
  return signAccessToken(dependencies, session);
}

/** Also deletes the session's push token and closes its sockets. */
export async function deleteSession(
  database: Database,
  { userId, sessionId }: { userId: string; sessionId: string },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await publishEvent(transaction, { type: 'access-revoked', userId, sessionId });
  });
}

/** Signs `userId` out on every device. */
export async function deleteUserSessions(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
  await publishEvent(transaction, { type: 'access-revoked', userId });
}

/** Reads the session and user rows, so that sign-out, suspension and deletion take effect immediately. */
export async function findViewer(
  dependencies: SessionDependencies,
  accessToken: string,
): Promise<Viewer | undefined> {
  const sessionId = await readSessionId(dependencies, accessToken);
  if (sessionId === undefined) return undefined;

  return dependencies.database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id as viewerId',
      'sessions.id as sessionId',
      'users.isActive as hasProfile',
      'users.isCurator',
    ])
    .where('sessions.id', '=', sessionId)
    .where(isAccountEnabled)
    .executeTakeFirst();
}
