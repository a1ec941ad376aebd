import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { listCounterMismatches } from '../../../test/counters.ts';
import { createBlock, createTrack, createUser } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';

test("deletes the account's plays and history, and keeps another user's", async ({
  createSignedInUser,
  database,
}) => {
  const deletedUser = await createSignedInUser();
  const otherUser = await createSignedInUser();
  const body = { trackId: (await createTrack(database)).id, kind: 'burst', listenedMs: 6000, skipped: false };
  for (const { client } of [deletedUser, otherUser]) {
    await client.recordPlay({ params: { playId: crypto.randomUUID() }, body });
  }

  await deletedUser.client.deleteAccount();

  for (const table of ['plays', 'listeningHistory']) {
    expect(await database.selectFrom(table).select('userId').execute()).toEqual([{ userId: otherUser.id }]);
  }
});

test('deletes blocks in both directions', async ({ createSignedInUser, database }) => {
  const deletedUser = await createSignedInUser();
  const otherUser = await createUser(database);
  await createBlock(database, { blockerId: deletedUser.id, blockedId: otherUser.id });
  await createBlock(database, { blockerId: otherUser.id, blockedId: deletedUser.id });

  await deletedUser.client.deleteAccount();

  expect(await database.selectFrom('blocks').selectAll().execute()).toEqual([]);
});

test('corrects the counts of more followers than fit in one batch', async ({
  createSignedInUser,
  database,
}) => {
  const deletedUser = await createSignedInUser({ followerCount: 2100 });
  await sql`
    WITH followers AS (
      INSERT INTO users (email, following_count, created_at)
      SELECT number || '@example.com', 1, now() FROM generate_series(1, 2100) AS number
      RETURNING id
    )
    INSERT INTO follows (follower_id, followee_id, created_at) SELECT id, ${deletedUser.id}, now() FROM followers
  `.execute(database);

  await deletedUser.client.deleteAccount();

  expect(await database.selectFrom('follows').selectAll().execute()).toEqual([]);
  expect(await listCounterMismatches(database)).toEqual([]);
});

test('leaves no follow when the deletion races with new followers', async ({
  createSignedInUser,
  database,
}) => {
  const deletedUser = await createSignedInUser();
  const followers = await Promise.all(range(8).map(() => createSignedInUser()));
  const follows = followers.map(({ client }) => client.followUser({ params: { userId: deletedUser.id } }));

  await Promise.all([deletedUser.client.deleteAccount(), Promise.allSettled(follows)]);

  expect(await database.selectFrom('follows').selectAll().execute()).toEqual([]);
  expect(await listCounterMismatches(database)).toEqual([]);
});
