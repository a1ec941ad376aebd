import { decodeJwt, SignJWT } from 'jose';
import { expect } from 'vitest';
import { test } from '../../../test/fixtures.ts';
import { createTestClient } from '../../../test/test-client.ts';

test('issues a JWT whose sub claim is the user id', async ({ createSignedInUser }) => {
  const user = await createSignedInUser();

  expect(decodeJwt(user.accessToken).sub).toBe(user.id);
});

test('returns 401 for a token signed with another key', async ({ createSignedInUser, fetch }) => {
  const user = await createSignedInUser();
  const accessToken = await new SignJWT(decodeJwt(user.accessToken))
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.alloc(32));

  await expect(createTestClient({ fetch, accessToken }).getCurrentUser()).rejects.toMatchObject({
    status: 401,
  });
});

test('returns 401 after sign-out', async ({ createSignedInUser }) => {
  const { client } = await createSignedInUser();

  await client.deleteSession();

  await expect(client.getCurrentUser()).rejects.toMatchObject({ status: 401 });
});

test('returns 401 once the user is suspended', async ({ clock, createSignedInUser, database }) => {
  const { client } = await createSignedInUser();

  await database.updateTable('users').set({ suspendedAt: clock.getNow() }).execute();

  await expect(client.getCurrentUser()).rejects.toMatchObject({ status: 401 });
});

test('returns 401 after 30 days', async ({ clock, createSignedInUser }) => {
  const { client } = await createSignedInUser();

  clock.advanceTime({ days: 30 });

  await expect(client.getCurrentUser()).rejects.toMatchObject({ status: 401 });
});

test('keeps a renewed session for another 30 days', async ({
  clock,
  createSignedInUser,
  fetch,
  jobHandlers,
}) => {
  const user = await createSignedInUser();
  clock.advanceTime({ days: 29 });
  const { accessToken } = await user.client.renewSession();

  clock.advanceTime({ days: 29 });
  await jobHandlers['delete-expired-credentials']();

  expect(await createTestClient({ fetch, accessToken }).getCurrentUser()).toMatchObject({ id: user.id });
});

test('deletes expired sessions and codes', async ({ clock, createSignedInUser, database, jobHandlers }) => {
  const user = await createSignedInUser();
  await user.client.requestEmailCode({ body: { email: user.email } });
  clock.advanceTime({ days: 30 });

  await jobHandlers['delete-expired-credentials']();

  expect(await database.selectFrom('sessions').selectAll().execute()).toEqual([]);
  expect(await database.selectFrom('emailCodes').selectAll().execute()).toEqual([]);
});
