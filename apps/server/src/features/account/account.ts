import { ApiError, type CurrentUser, type Settings } from '@music-discovery/contract';
import type { NotNull } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { findProfile, type UserDependencies } from '../profiles/load-users.ts';

/** `displayName` applies only to a new user. */
export async function findOrCreateUserId(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  email: string,
  displayName = '',
): Promise<string> {
  const existingUser = await database
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (existingUser) return existingUser.id;

  const user = await database
    .insertInto('users')
    .values({ email, displayName, createdAt: clock.getNow() })
    // DO NOTHING would return no row if a concurrent sign-in has created the user.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function getCurrentUser(dependencies: UserDependencies, viewerId: string): Promise<CurrentUser> {
  const { email, displayName, isCurator, ...settings } = await dependencies.database
    .selectFrom('users')
    .select(['email', 'displayName', 'isCurator'])
    .select(['isExplicitHidden', 'isAnalyticsEnabled', 'disabledPushEvents'])
    .where('id', '=', viewerId)
    .where('deletedAt', 'is', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', `User ${viewerId} is deleted`));
  const profile = await findProfile(dependencies, { viewerId, userId: viewerId });
  const suggestedDisplayName = !profile && displayName !== '' ? displayName : undefined;
  return { id: viewerId, email, isCurator, profile, suggestedDisplayName, settings };
}

export async function updateSettings(
  dependencies: UserDependencies,
  { viewerId, settings }: { viewerId: string; settings: Partial<Settings> },
): Promise<CurrentUser> {
  await dependencies.database.updateTable('users').set(settings).where('id', '=', viewerId).execute();
  return getCurrentUser(dependencies, viewerId);
}
