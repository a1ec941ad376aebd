import { createApiClient, endpoints } from '@music-discovery/contract';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { InMemoryMailer } from '../../apps/server/test/in-memory-mailer.ts';
import { createTestDatabase, dropTestDatabase } from '../../apps/server/test/test-database.ts';
import { loopbackAddress } from '../../dev/server/network.ts';
import { startDevServer } from '../../dev/server/start-dev-server.ts';

/** Starts the API and the worker on `port`, with a copy of the template's database and optional `dataDirectory`. */
export async function startTestServer(template, port) {
  await using cleanup = new AsyncDisposableStack();
  const testDatabase = await createTestDatabase(template.databaseName);
  cleanup.defer(() => dropTestDatabase(testDatabase.name));
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'music-discovery-browser-'));
  cleanup.defer(() => rm(dataDirectory, { recursive: true }));
  if (template.dataDirectory) await cp(template.dataDirectory, dataDirectory, { recursive: true });

  const mailer = new InMemoryMailer();
  const { baseUrl, dependencies, close } = await startDevServer({
    databaseUrl: testDatabase.url,
    dataDirectory,
    host: loopbackAddress,
    port,
    adapterOverrides: { mailer },
  });
  cleanup.defer(close);
  const resources = cleanup.move();
  const { database } = dependencies;

  function createClient(accessToken) {
    return createApiClient({ baseUrl, fetch, getAccessToken: () => accessToken });
  }

  return {
    database,
    mailer,

    /** Returns the session and an API client of `<userName>@example.com`, and creates the account if it is new. */
    async signIn(userName) {
      const email = `${userName}@example.com`;
      const { callEndpoint } = createClient(null);
      await callEndpoint(endpoints.requestEmailCode, { body: { email } });
      const session = await callEndpoint(endpoints.createSession, {
        body: { email, code: mailer.getLatestCode(email) },
      });
      return { ...session, ...createClient(session.accessToken) };
    },

    async getUserId(userName) {
      const query = database.selectFrom('users').select('id').where('email', '=', `${userName}@example.com`);
      return (await query.executeTakeFirstOrThrow()).id;
    },

    async getTrackId(title) {
      const query = database.selectFrom('tracks').select('id').where('title', '=', title);
      return (await query.executeTakeFirstOrThrow()).id;
    },

    [Symbol.asyncDispose]: () => resources.disposeAsync(),
  };
}
