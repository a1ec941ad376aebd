import { once } from 'node:events';
import { request } from 'node:http';
import { inject, onTestFinished } from 'vitest';
import { systemClock } from '../../src/clock.ts';
import { closeDependencies, openDependencies } from '../../src/dependencies.ts';
import { test as chatTest } from '../chat-fixtures.ts';
import { createTestAdapters, createTestConfig } from '../test-adapters.ts';
import { deleteAllRows } from '../test-database.ts';
import { Deployment } from './deployment.ts';

/** Acts as a reverse proxy: `url` is a path, or a URL under PUBLIC_BASE_URL. */
function resolveUrl(api, url) {
  const { pathname, search } = new URL(url, api.origin);
  return api.origin + pathname + search;
}

/** Sends only the headers. The test writes to `body`; `status` is the HTTP status or a network error code. */
export function openRequest(api, url, options) {
  const body = request(resolveUrl(api, url), options);
  body.flushHeaders();
  onTestFinished(() => body.destroy());
  // The server can close the connection after its response, while the body is unfinished.
  body.on('error', () => {});
  const status = once(body, 'response').then(
    ([response]) => response.resume().statusCode,
    (error) => error.code,
  );
  return { body, status };
}

/** The usual fixtures, but `fetch` and the users' clients reach a real API process. */
export const test = chatTest.extend({
  deployment: [
    async ({}, use) => {
      const deployment = await new Deployment().start(inject('templateDatabaseName'));
      await use(deployment);
      await deployment.stop();
    },
    { scope: 'file' },
  ],
  api: [async ({ deployment }, use) => use(await deployment.startApi()), { scope: 'file' }],

  /** For factories and assertions. Its connections do not pass through the database proxy. */
  dependencies: async ({ deployment }, use) => {
    const adapters = { ...createTestAdapters(), clock: systemClock };
    const dependencies = await openDependencies('api', createTestConfig(deployment.database.url), adapters);
    await deleteAllRows(dependencies.database);
    await use(dependencies);
    await closeDependencies(dependencies);
  },
  fetch: ({ api }, use) => use((url, options) => fetch(resolveUrl(api, url), options)),

  /** Creates a pending upload for `bytes`. */
  createUpload: ({ artist, fetch }, use) =>
    use(async (kind, bytes) => {
      const body = { kind, fileName: 'file', sizeBytes: bytes.length };
      const { id, uploadUrl } = await artist.client.createUpload({ body });
      return {
        id,
        uploadUrl,
        sendFile: () => fetch(uploadUrl, { method: 'PUT', body: bytes }),
        getState: async () => (await artist.client.getUpload({ params: { uploadId: id } })).state,
      };
    }),
});
