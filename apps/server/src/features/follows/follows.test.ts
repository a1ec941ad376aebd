import { subDays } from 'date-fns/subDays';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import {
  createFollow,
  createPushToken,
  createTrack,
  createUser,
  getRow,
  suspendUser,
} from '../../../test/factories.ts';
import { initialTime } from '../../../test/fake-clock.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';

test('counts concurrent duplicate follows once on both sides', async ({ database, viewer }) => {
  const params = { userId: (await createUser(database)).id };

  const profiles = await Promise.all(range(8).map(() => viewer.client.followUser({ params })));

  for (const profile of profiles) expect(profile).toMatchObject({ isFollowed: true, followerCount: 1 });
  expect(await getRow(database, 'users', viewer.id)).toMatchObject({ followerCount: 0, followingCount: 1 });
});

test('keeps the opposite follow after an unfollow', async ({ createSignedInUser, viewer }) => {
  const artist = await createSignedInUser();
  await viewer.client.followUser({ params: { userId: artist.id } });
  await artist.client.followUser({ params: { userId: viewer.id } });

  const profile = await viewer.client.unfollowUser({ params: { userId: artist.id } });

  expect(profile).toMatchObject({ isFollowed: false, followerCount: 0, followingCount: 1 });
});

test('returns 400 when a user follows themselves', async ({ createSignedInUser }) => {
  const { id, client } = await createSignedInUser();

  await expect(client.followUser({ params: { userId: id } })).rejects.toMatchObject({ status: 400 });
});

test('ends the follow of a suspended user', async ({ database, viewer }) => {
  const params = { userId: (await createUser(database)).id };
  await viewer.client.followUser({ params });
  await suspendUser(database, params.userId);

  await expect(viewer.client.unfollowUser({ params })).rejects.toMatchObject({ status: 404 });

  expect(await getRow(database, 'users', viewer.id)).toMatchObject({ followingCount: 0 });
});

test('sends a push for a new follow', async ({ database, pushSender, runJobs, viewer }) => {
  const artist = await createUser(database);
  await createPushToken(database, artist.id);

  await viewer.client.followUser({ params: { userId: artist.id } });
  await runJobs();

  expect(pushSender.sentPushes).toMatchObject([
    { payload: { type: 'follow.new', actorHandle: viewer.handle, targetId: viewer.id } },
  ]);
});

test.for([
  ['listFollowers', 'followeeId', 'followerId'],
  ['listFollowees', 'followerId', 'followeeId'],
])(
  '%s pages by newest follow',
  async ([operation, ownerColumn, itemColumn], { createSignedInUser, database }) => {
    const { client } = await createSignedInUser();
    const owner = await createUser(database);
    const users = await Promise.all(range(3).map(() => createUser(database)));
    for (const [index, user] of users.entries()) {
      const createdAt = subDays(initialTime, index);
      await createFollow(database, { [ownerColumn]: owner.id, [itemColumn]: user.id, createdAt });
    }

    const userIds = await listAllIds(client[operation], { params: { userId: owner.id } });

    expect(userIds).toEqual(users.map((user) => user.id));
  },
);

test("merges the followed artists' tracks, newest first", async ({ database, viewer }) => {
  const artists = [await createUser(database), await createUser(database)];
  for (const artist of artists) {
    await createFollow(database, { followerId: viewer.id, followeeId: artist.id });
  }
  const expectedTracks = await Promise.all(
    [0, 1, 0, 0, 0, 0, 1].map((artistIndex, ageDays) =>
      createTrack(database, {
        artistId: artists[artistIndex].id,
        publishedAt: subDays(initialTime, ageDays),
      }),
    ),
  );
  await createTrack(database);

  const trackIds = await listAllIds(viewer.client.listFollowingTracks);

  expect(trackIds).toEqual(expectedTracks.map((track) => track.id));
});
