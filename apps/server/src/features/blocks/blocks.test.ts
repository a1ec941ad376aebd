import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { createBlock, createUser } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';

test('ends both follows, and unblocking restores neither', async ({ viewer, otherUser }) => {
  const params = { userId: otherUser.id };
  await viewer.client.followUser({ params });
  await otherUser.client.followUser({ params: { userId: viewer.id } });

  await viewer.client.blockUser({ params });
  await viewer.client.unblockUser({ params });

  expect(await viewer.client.getProfile({ params })).toMatchObject({
    isFollowed: false,
    followerCount: 0,
    followingCount: 0,
  });
});

test('leaves no follow when a block races with it', async ({ createSignedInUser, database, viewer }) => {
  const users = await Promise.all(range(12).map(() => createSignedInUser()));

  await Promise.allSettled(
    users.flatMap((user) => [
      viewer.client.blockUser({ params: { userId: user.id } }),
      user.client.followUser({ params: { userId: viewer.id } }),
    ]),
  );

  expect(await database.selectFrom('blocks').selectAll().execute()).toHaveLength(users.length);
  expect(await database.selectFrom('follows').selectAll().execute()).toEqual([]);
});

test('keeps a pair hidden until both of their blocks end', async ({ viewer, otherUser }) => {
  const params = { userId: otherUser.id };
  await viewer.client.blockUser({ params });
  await otherUser.client.blockUser({ params: { userId: viewer.id } });

  await viewer.client.unblockUser({ params });

  await expect(viewer.client.getProfile({ params })).rejects.toMatchObject({ status: 404 });
});

test('lists only the users that the caller blocked', async ({ database, viewer, otherUser }) => {
  const blockedUser = await createUser(database);
  await createBlock(database, { blockerId: viewer.id, blockedId: blockedUser.id });
  await createBlock(database, { blockerId: otherUser.id, blockedId: viewer.id });

  expect(await listAllIds(viewer.client.listBlockedUsers)).toEqual([blockedUser.id]);
});

test('returns 400 when a user blocks themselves', async ({ viewer }) => {
  await expect(viewer.client.blockUser({ params: { userId: viewer.id } })).rejects.toMatchObject({
    status: 400,
  });
});

test('returns 404 for an unknown user', async ({ viewer }) => {
  const params = { userId: crypto.randomUUID() };

  await expect(viewer.client.blockUser({ params })).rejects.toMatchObject({ status: 404 });
});
