import { runWithDatabase, type Database } from '@music-discovery/server/src/database/database.ts';
import { buildFeedModel } from '@music-discovery/server/src/features/feed/model/build-model.ts';
import { updateGenreScores } from '@music-discovery/server/src/features/genres/update-genre-scores.ts';
import { sql } from 'kysely';
import { findFreePort, loopbackAddress } from '../network.ts';
import { startDevServer, type DevStorage } from '../start-dev-server.ts';
import { addChat } from './add-chat.ts';
import { addCuration } from './add-curation.ts';
import { addListeningActivity } from './add-listening-activity.ts';
import { DemoClock } from './demo-clock.ts';
import { publishCatalogue } from './publish-catalogue.ts';

/** This empty schema exists from the start of a load to its end, so it marks an interrupted load. */
const markerSchemaName = 'demo_load_in_progress';

async function isLoadInterrupted(database: Database): Promise<boolean> {
  const schemas = await database.introspection.getSchemas();
  return schemas.some((schema) => schema.name === markerSchemaName);
}

async function deleteInterruptedLoad(database: Database): Promise<void> {
  await sql`TRUNCATE users, featured_playlists, rate_limits, pgboss.job CASCADE`.execute(database);
}

/** False once the database has accounts, unless they are those of an interrupted load. */
export function isDemoDataNeeded(databaseUrl: string): Promise<boolean> {
  return runWithDatabase(databaseUrl, async (database) => {
    const user = await database.selectFrom('users').select('id').limit(1).executeTakeFirst();
    return !user || isLoadInterrupted(database);
  });
}

/** Fills `storage` through a server of its own, whose clock it can set back. */
export async function loadDemoData(storage: DevStorage): Promise<void> {
  await runWithDatabase(storage.databaseUrl, async (database) => {
    if (await isLoadInterrupted(database)) await deleteInterruptedLoad(database);
    else await database.schema.createSchema(markerSchemaName).execute();
  });

  const clock = new DemoClock();
  const { dependencies, close } = await startDevServer({
    ...storage,
    host: loopbackAddress,
    port: await findFreePort(),
    adapterOverrides: { clock },
  });
  try {
    const context = await publishCatalogue(dependencies, clock);
    await addListeningActivity(context);
    await addCuration(context);
    await addChat(context);
    clock.setAge({});
    await updateGenreScores(dependencies);
    await buildFeedModel(dependencies.database);
    await dependencies.database.schema.dropSchema(markerSchemaName).execute();
  } finally {
    await close();
  }
}
