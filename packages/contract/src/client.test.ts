import { expect, test } from 'vitest';
import { buildRequestPath, createApiClient } from './client.ts';
import { endpoints } from './endpoints.ts';

function createClient(response) {
  return createApiClient({
    baseUrl: 'http://localhost',
    fetch: async () => response,
    getAccessToken: () => null,
  });
}

test('encodes path and query values', () => {
  const path = buildRequestPath(endpoints.getProfile, {
    params: { userId: '../me' },
    query: { query: 'a&b=c', cursor: undefined },
  });

  expect(path).toBe('/v1/users/..%2Fme?query=a%26b%3Dc');
});

test('rejects with the code, status and Retry-After of an error response', async () => {
  const body = { code: 'rate_limited', message: 'Limit exceeded' };
  const client = createClient(Response.json(body, { status: 429, headers: { 'retry-after': '7' } }));

  await expect(client.callEndpoint(endpoints.getCurrentUser, {})).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterSeconds: 7,
  });
});

test("reports a proxy's 401 page as service_unavailable", async () => {
  const client = createClient(new Response('<html>Log in to Wi-Fi</html>', { status: 401 }));

  await expect(client.callEndpoint(endpoints.getCurrentUser, {})).rejects.toMatchObject({
    code: 'service_unavailable',
    status: 503,
  });
});
