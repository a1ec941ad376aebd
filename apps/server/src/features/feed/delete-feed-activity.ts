import type { Database } from '../../database/database.ts';

/** Erases what the feed stores about an account that is being deleted. */
export async function deleteFeedActivity(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('dislikes').where('userId', '=', userId).execute();
  await transaction
    .deleteFrom('hiddenArtists')
    .where((eb) => eb('userId', '=', userId).or('artistId', '=', userId))
    .execute();
  await transaction.deleteFrom('feedModelUsers').where('userId', '=', userId).execute();
}
