import { endpoints, limits } from '@music-discovery/contract';
import { expect } from 'vitest';
import { test } from '../test/fixtures.ts';

function postJson(fetch, body) {
  return fetch('/v1/auth/email-codes', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

test('returns 200 from /health when the database answers', async ({ fetch }) => {
  expect((await fetch('/health')).status).toBe(200);
});

test('describes every endpoint of the contract in the OpenAPI document', async ({ fetch }) => {
  const { paths } = await (await fetch('/v1/openapi.json')).json();

  const operationIds = Object.values(paths)
    .flatMap(Object.values)
    .map((operation) => operation.operationId);
  expect(operationIds).toEqual(expect.arrayContaining(Object.keys(endpoints)));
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
