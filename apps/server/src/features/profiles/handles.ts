import type { Profile } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import { createUserNotFoundError, selectVisibleUsers } from '../visibility/visibility.ts';
import { getProfile, type UserDependencies } from './load-users.ts';

interface ViewerAndHandle {
  viewerId: string;
  handle: string;
}

export async function isHandleAvailable(
  database: Database,
  { viewerId, handle }: ViewerAndHandle,
): Promise<boolean> {
  const owner = await database
    .selectFrom('users')
    .select('id')
    .where('handle', '=', handle)
    .executeTakeFirst();
  return !owner || owner.id === viewerId;
}

export async function getProfileByHandle(
  dependencies: UserDependencies,
  { viewerId, handle }: ViewerAndHandle,
): Promise<Profile> {
  const user = await selectVisibleUsers(dependencies.database, viewerId)
    .select('users.id')
    .where('users.handle', '=', handle)
    .executeTakeFirstOrThrow(() => createUserNotFoundError(handle));
  return getProfile(dependencies, { viewerId, userId: user.id });
}
