import { sql, type Insertable } from 'kysely';
import type { Database } from '../../../database/database.ts';
import type { Tables } from '../../../database/tables.ts';
import type { GenreValues } from '../genre-shares.ts';

const insertBatchSize = 50;

/** A subquery for the model that requests use. It is null until the first build completes. */
export const currentModelId = sql<number>`(SELECT max(id) FROM feed_models WHERE is_complete)`;

/** The rows are iterables, so that only one batch of them is in memory at a time. */
export interface FeedModel {
  meanGenreShares: GenreValues;
  trackRows: Iterable<Omit<Insertable<Tables['feedModelTracks']>, 'modelId'>>;
  userRows: Iterable<Omit<Insertable<Tables['feedModelUsers']>, 'modelId'>>;
}

function* splitIntoBatches<Row>(
  rows: Iterable<Row>,
  modelId: number,
): Generator<(Row & { modelId: number })[]> {
  const batch = [];
  for (const row of rows) {
    batch.push({ modelId, ...row });
    if (batch.length === insertBatchSize) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/**
 * Requests switch to `model` with the last statement, so they never see part of it. The model that it
 * replaces stays for the requests in progress. The next call deletes that one, and any that a crash left
 * incomplete.
 */
export async function saveModel(database: Database, model: FeedModel): Promise<void> {
  await database.deleteFrom('feedModels').where('id', 'is distinct from', currentModelId).execute();
  const { id } = await database
    .insertInto('feedModels')
    .values({ meanGenreShares: JSON.stringify(model.meanGenreShares) })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const rows of splitIntoBatches(model.trackRows, id)) {
    await database.insertInto('feedModelTracks').values(rows).execute();
  }
  for (const rows of splitIntoBatches(model.userRows, id)) {
    await database.insertInto('feedModelUsers').values(rows).execute();
  }
  // Without statistics for the new id, the planner expects one row and can choose to scan the whole model.
  await sql`ANALYZE feed_model_tracks (model_id), feed_model_users (model_id)`.execute(database);
  await database.updateTable('feedModels').set({ isComplete: true }).where('id', '=', id).execute();
}
