import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deleteUserSessions } from '../auth/sessions.ts';
import { deleteChatActivity } from '../chat/delete-chat-activity.ts';
import { deleteFeedActivity } from '../feed/delete-feed-activity.ts';
import { updateSearchArtist } from '../profiles/search-artist.ts';
import { deleteIdentities } from '../social-sign-in/identities.ts';
import { selectOwnTracks } from '../tracks/own-track.ts';
import { deleteTracks } from '../tracks/remove-tracks.ts';
import { deleteFollowerBatches } from './delete-follower-batches.ts';
import { deleteSocialActivity } from './delete-social-activity.ts';

async function deleteOwnTracks(transaction: Database, userId: string, now: Date): Promise<void> {
  const tracks = await selectOwnTracks(transaction, userId).select('id').execute();
  if (tracks.length === 0) return;
  await deleteTracks(transaction, { trackIds: tracks.map((track) => track.id), deletedAt: now });
}

/** The row stays, without personal data, because erased messages and the user's reports refer to it. */
async function eraseUser(transaction: Database, userId: string, now: Date): Promise<void> {
  await transaction
    .deleteFrom('emailCodes')
    .where('email', 'in', transaction.selectFrom('users').select('email').where('id', '=', userId))
    .execute();
  await transaction
    .updateTable('users')
    .set({
      email: null,
      handle: null,
      displayName: '',
      bio: '',
      genres: [],
      roles: [],
      links: '[]',
      avatarUploadId: null,
      isCurator: false,
      deletedAt: now,
    })
    .where('id', '=', userId)
    .execute();
  await updateSearchArtist(transaction, userId);
}

/** `deleteExpiredMedia` later deletes the files, file names and track titles. */
export async function deleteAccount(
  { clock, database, jobQueue }: Pick<Dependencies, 'clock' | 'database' | 'jobQueue'>,
  userId: string,
): Promise<void> {
  await deleteFollowerBatches(database, userId);
  const now = clock.getNow();
  await database.transaction().execute(async (transaction) => {
    // This comes first because it locks every affected user and track, in the order that avoids deadlocks.
    await deleteSocialActivity(transaction, userId);
    await deleteOwnTracks(transaction, userId, now);
    await deleteChatActivity(transaction, userId);
    await deleteFeedActivity(transaction, userId);
    await transaction.deleteFrom('reports').where('userId', '=', userId).execute();
    await transaction
      .deleteFrom('pushHistory')
      .where((eb) => eb.or({ recipientId: userId, actorId: userId }))
      .execute();
    await deleteIdentities(jobQueue, transaction, userId);
    await deleteUserSessions(transaction, userId);
    await eraseUser(transaction, userId, now);
  });
}
