import type { ShareVideo } from '@music-discovery/contract';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { VideoVersion } from './video-content.ts';

export async function findVideoState(
  database: Database,
  { trackId, version }: VideoVersion,
): Promise<ShareVideo['state'] | undefined> {
  const row = await database
    .selectFrom('shareVideos')
    .select('state')
    .where('trackId', '=', trackId)
    .where('version', '=', version)
    .executeTakeFirst();
  return row?.state;
}

/** Recreates a row that was deleted during its render, so that every stored file has a row. */
export async function setVideoState(
  { clock, database }: Pick<Dependencies, 'clock' | 'database'>,
  { trackId, version }: VideoVersion,
  state: ShareVideo['state'],
): Promise<void> {
  const row = { trackId, version, state, updatedAt: clock.getNow() };
  await database
    .insertInto('shareVideos')
    .values(row)
    .onConflict((conflict) => conflict.columns(['trackId', 'version']).doUpdateSet(row))
    .execute();
}
