import { ApiError, type Profile, type ProfileInput } from '@music-discovery/contract';
import { isUniqueViolation } from '../../database/database.ts';
import { requireReadyUpload } from '../uploads/require-ready-upload.ts';
import { getProfile, type UserDependencies } from './load-users.ts';

export async function setProfile(
  dependencies: UserDependencies,
  { viewerId, profile }: { viewerId: string; profile: ProfileInput },
): Promise<Profile> {
  const { database } = dependencies;
  if (profile.avatarUploadId) {
    await requireReadyUpload(database, { viewerId, uploadId: profile.avatarUploadId, kind: 'avatar' });
  }
  try {
    await database
      .updateTable('users')
      .set({ ...profile, links: profile.links && JSON.stringify(profile.links) })
      .where('id', '=', viewerId)
      // The account can be deleted between the session check and this statement.
      .where('deletedAt', 'is', null)
      .execute();
  } catch (error) {
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    throw new ApiError('handle_taken', `handle ${profile.handle} belongs to another user`);
  }
  return getProfile(dependencies, { viewerId, userId: viewerId });
}
