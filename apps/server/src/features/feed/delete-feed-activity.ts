import type { Database } from '../../database/database.ts';

/** The part of account deletion that concerns the feed. */
export async function deleteFeedActivity(transaction: Database, userId: string): Promise<void> {
  await transaction.deleteFrom('dislikes').where('userId', '=', userId).execute();
  await transaction
    .deleteFrom('hiddenArtists')
    .where((eb) => eb('userId', '=', userId).or('artistId', '=', userId))
    .execute();
  await transaction.deleteFrom('feedModelUsers').where('userId', '=', userId).execute();
}
