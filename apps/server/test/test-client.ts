import { createApiClient, endpoints } from '@music-discovery/contract';
import { mapValues } from 'es-toolkit';

/** A `fetch` that calls `app` without a socket. */
export function createInjectedFetch(app) {
  return async (url, { method, headers, body } = {}) => {
    const { pathname, search } = new URL(url, 'http://localhost');
    const response = await app.inject({ url: pathname + search, method, headers, body });
    return new Response(response.rawPayload.length > 0 ? response.rawPayload : null, {
      status: response.statusCode,
      headers: response.headers,
    });
  };
}

/** One method per endpoint, such as `client.getProfile({ params })`. An error response rejects. */
export function createTestClient({ baseUrl = '', fetch, accessToken = null }) {
  const { callEndpoint } = createApiClient({ baseUrl, fetch, getAccessToken: () => accessToken });
  return mapValues(endpoints, (endpoint) => (input) => callEndpoint(endpoint, input ?? {}));
}
