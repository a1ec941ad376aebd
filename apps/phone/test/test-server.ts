import { createTestClient } from '../../server/test/test-client.ts';

export const serverUrl = process.env.TEST_SERVER_URLS.split(',')[process.env.JEST_WORKER_ID - 1];

/** Runs a function of `server/commands.mts` in this worker's server process. */
export async function runServerCommand(name, ...parameters) {
  const response = await nodeFetch(`${serverUrl}/test-commands/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(parameters),
  });
  const { result, errorStack } = JSON.parse(await response.text());
  if (errorStack) throw new Error(`Server command ${name} failed: ${errorStack}`);
  return result;
}

/** A user's row, with a `session` for `renderApp` and a `client` that calls the API as that user. */
export async function createSignedInUser(overrides = {}) {
  const user = await runServerCommand('createUser', overrides);
  const session = await runServerCommand('createSession', user.id);
  const { accessToken } = await runServerCommand('createSession', user.id);
  return {
    ...user,
    session,
    client: createTestClient({ baseUrl: serverUrl, fetch: nodeFetch, accessToken }),
  };
}

/** A published track without media files, by a new artist unless `artistId` is given. */
export function createTrack(overrides = {}) {
  return runServerCommand('createTrack', overrides);
}

beforeEach(() => runServerCommand('resetServer'));
