import { ApiError, type Profile, type ProfileInput } from '@music-discovery/contract';
import { isUniqueViolation, type Database } from '../../database/database.ts';
import { requireReadyUpload } from '../uploads/get-upload.ts';
import { getProfile, type UserDependencies } from './load-users.ts';
import { updateSearchArtist } from './search-artist.ts';

interface ProfileUpdate {
  viewerId: string;
  profile: ProfileInput;
}

async function updateUser(transaction: Database, { viewerId, profile }: ProfileUpdate): Promise<void> {
  if (profile.avatarUploadId) {
    await requireReadyUpload(transaction, { viewerId, uploadId: profile.avatarUploadId, kind: 'avatar' });
  }
  await transaction
    .updateTable('users')
    .set({ ...profile, links: profile.links && JSON.stringify(profile.links) })
    .where('id', '=', viewerId)
    // The account can be deleted between the session check and this statement.
    .where('deletedAt', 'is', null)
    .execute();
  await updateSearchArtist(transaction, viewerId);
}

export async function setProfile(
  dependencies: UserDependencies,
  { viewerId, profile }: ProfileUpdate,
): Promise<Profile> {
  const { database } = dependencies;
  try {
    await database.transaction().execute((transaction) => updateUser(transaction, { viewerId, profile }));
  } catch (error) {
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    throw new ApiError('handle_taken', `handle ${profile.handle} belongs to another user`);
  }
  return getProfile(dependencies, { viewerId, userId: viewerId });
}
