import { endpoints, limits } from '@music-discovery/contract';
import { expect } from 'vitest';
import { createTrack } from '../test/factories.ts';
import { test } from '../test/fixtures.ts';

function postJson(fetch, body) {
  return fetch('/v1/auth/email-codes', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

test('returns 200 from /health when the database is reachable', async ({ fetch }) => {
  expect((await fetch('/health')).status).toBe(200);
});

test('describes every endpoint of the contract in the OpenAPI document', async ({ fetch }) => {
  const { paths } = await (await fetch('/v1/openapi.json')).json();

  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);
  expect(operationIds).toEqual(expect.arrayContaining(Object.keys(endpoints)));
});

test('marks API responses as not storable', async ({ fetch }) => {
  const response = await postJson(fetch, JSON.stringify({ email: 'mika@example.com' }));

  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('returns not_found for an unknown route', async ({ fetch }) => {
  const response = await fetch('/v1/unknown');

  expect([response.status, (await response.json()).code]).toEqual([404, 'not_found']);
});

test('returns invalid_input for malformed JSON', async ({ fetch }) => {
  const response = await postJson(fetch, '{"email":');

  expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_input']);
});

test('returns body_too_large for a JSON body over 64 KiB', async ({ fetch }) => {
  const response = await postJson(fetch, JSON.stringify({ email: 'a'.repeat(limits.maxJsonBytes) }));

  expect([response.status, (await response.json()).code]).toEqual([413, 'body_too_large']);
});

test('returns invalid_input for an empty body where one is required', async ({ fetch }) => {
  const response = await postJson(fetch, '');

  expect([response.status, (await response.json()).code]).toEqual([400, 'invalid_input']);
});

test.for([
  ['POST', 'share-video'],
  ['PUT', 'like'],
  ['DELETE', 'like'],
])(
  'accepts a %s with a JSON content type and no body',
  async ([method, action], { createSignedInUser, database, fetch }) => {
    const { accessToken } = await createSignedInUser();
    const track = await createTrack(database);
    const headers = { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' };

    const response = await fetch(`/v1/tracks/${track.id}/${action}`, { method, headers });

    expect(response.status).toBe(200);
  },
);
