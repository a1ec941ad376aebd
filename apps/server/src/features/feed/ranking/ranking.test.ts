import { chunk, countBy } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { createBlock, createFollow, createUser } from '../../../../test/factories.ts';
import { getFeedCards, getFeedTrackIds, getIds, reportBursts } from '../../../../test/feed-client.ts';
import {
  createLikes,
  createNewTracks,
  createOldTracks,
  createUsers,
} from '../../../../test/feed-factories.ts';
import { test } from '../../../../test/fixtures.ts';
import { buildFeedModel } from '../model/build-model.ts';

async function countFeedGenres(viewer) {
  return countBy(await getFeedCards(viewer), (card) => card.track.genre);
}

async function getFirstCard(viewer) {
  const [card] = await getFeedCards(viewer, { limit: 1 });
  return card;
}

describe('without a model', () => {
  test('ranks a favourite genre above a popular track of another genre', async ({
    database,
    createSignedInUser,
  }) => {
    const viewer = await createSignedInUser({ genres: ['jazz'] });
    await createOldTracks(database, 30, { genre: 'pop', score: 1_000_000 });
    await createOldTracks(database, 20, { genre: 'jazz' });

    expect(await countFeedGenres(viewer)).toEqual({ jazz: 20 });
  });

  test('shares a page equally between two favourite genres', async ({ database, createSignedInUser }) => {
    const viewer = await createSignedInUser({ genres: ['jazz', 'pop'] });
    await createOldTracks(database, 30, { genre: 'pop', score: 1_000_000 });
    await createOldTracks(database, 30, { genre: 'jazz' });

    expect(await countFeedGenres(viewer)).toEqual({ jazz: 10, pop: 10 });
  });

  test('starts a genre with its most popular track', async ({ database, createSignedInUser }) => {
    await createOldTracks(database, 9, { genre: 'jazz' });
    const [popularTrack] = await createOldTracks(database, 1, { genre: 'jazz', score: 10 });

    expect(await getFirstCard(await createSignedInUser())).toMatchObject({
      track: { id: popularTrack.id },
      reason: { kind: 'popular_in_genre', genre: 'jazz' },
    });
  });

  test('gives a new track the reason new_in_genre', async ({ database, createSignedInUser }) => {
    await createNewTracks(database, 1, { genre: 'jazz' });

    const { reason } = await getFirstCard(await createSignedInUser());

    expect(reason).toEqual({ kind: 'new_in_genre', genre: 'jazz' });
  });

  test('ranks a followed artist above a favourite genre', async ({ database, createSignedInUser }) => {
    const viewer = await createSignedInUser({ genres: ['jazz'] });
    await createOldTracks(database, 30, { genre: 'jazz', score: 10 });
    await createOldTracks(database, 30, { genre: 'rock', score: 10 });
    const [followedTrack] = await createOldTracks(database, 1, { genre: 'rock' });
    await createFollow(database, { followerId: viewer.id, followeeId: followedTrack.artistId });

    expect(await getFirstCard(viewer)).toMatchObject({
      track: { id: followedTrack.id },
      reason: { kind: 'followed_artist' },
    });
  });

  test("ranks a followee's like above a more popular track", async ({ database, viewer }) => {
    const followee = await createUser(database);
    await createOldTracks(database, 30, { score: 10 });
    const [likedTrack] = await createOldTracks(database, 1);
    await createFollow(database, { followerId: viewer.id, followeeId: followee.id });
    await createLikes(database, [followee], [likedTrack]);

    expect(await getFirstCard(viewer)).toMatchObject({
      track: { id: likedTrack.id },
      reason: { kind: 'liked_by_followees' },
    });
  });

  test("ignores a suspended followee's likes", async ({ clock, database, viewer }) => {
    const followee = await createUser(database, { suspendedAt: clock.getNow() });
    await createFollow(database, { followerId: viewer.id, followeeId: followee.id });
    await createLikes(database, [followee], await createOldTracks(database, 1));

    expect((await getFirstCard(viewer)).reason.kind).toBe('popular_in_genre');
  });

  test("ranks a liked track's genre first on the next page", async ({ database, viewer }) => {
    await createOldTracks(database, 30, { genre: 'pop', score: 10 });
    const [jazzTrack] = await createOldTracks(database, 30, { genre: 'jazz' });

    await viewer.client.likeTrack({ params: { trackId: jazzTrack.id } });

    expect(await countFeedGenres(viewer)).toEqual({ jazz: 20 });
  });

  test.for([{ genres: [] }, { genres: ['jazz'] }, { genres: ['jazz', 'rock'] }])(
    "lowers a genre's share after ten skips, with the favourites $genres",
    async ({ genres }, { database, createSignedInUser }) => {
      const viewer = await createSignedInUser({ genres });
      const jazzTracks = await createOldTracks(database, 40, { genre: 'jazz' });
      await createOldTracks(database, 40, { genre: 'rock' });
      const countsBefore = await countFeedGenres(viewer);

      await reportBursts(viewer, jazzTracks.slice(0, 10), { skipped: true });

      const { jazz: countAfter = 0 } = await countFeedGenres(viewer);
      expect(countAfter).toBeLessThanOrEqual(0.6 * countsBefore.jazz);
    },
  );

  test('restores a skipped genre once the viewer listens to it', async ({
    clock,
    database,
    createSignedInUser,
  }) => {
    const viewer = await createSignedInUser({ genres: ['jazz', 'rock'] });
    const jazzTracks = await createOldTracks(database, 30, { genre: 'jazz' });
    await createOldTracks(database, 30, { genre: 'rock' });
    await reportBursts(viewer, jazzTracks.slice(0, 5), { skipped: true });
    clock.advanceTime({ minutes: 1 });

    await reportBursts(viewer, [jazzTracks[5]]);

    expect(await countFeedGenres(viewer)).toEqual({ jazz: 10, rock: 10 });
  });
});

describe('with a model', () => {
  /**
   * Builds a model in which the tracks of each returned pair are similar. 30 other tracks are more popular.
   */
  async function createSimilarPairs(database, pairCount) {
    await createOldTracks(database, 30, { score: 10 });
    const pairs = chunk(await createOldTracks(database, 2 * pairCount), 2);
    for (const pair of pairs) await createLikes(database, await createUsers(database, 3), pair);
    await buildFeedModel(database);
    return pairs;
  }

  test('starts the page after a like with a similar track, and names the liked one', async ({
    database,
    viewer,
  }) => {
    const [[likedTrack, similarTrack]] = await createSimilarPairs(database, 2);

    const { id, title, thumbnailUrl } = await viewer.client.likeTrack({ params: { trackId: likedTrack.id } });

    expect(await getFirstCard(viewer)).toMatchObject({
      track: { id: similarTrack.id },
      reason: { kind: 'liked_track', track: { id, title, thumbnailUrl } },
    });
  });

  test('counts a Top 8 entry as a like', async ({ database, viewer }) => {
    const [[top8Track, similarTrack]] = await createSimilarPairs(database, 2);

    await viewer.client.setTop8({ body: { trackIds: [top8Track.id] } });

    expect(await getFeedTrackIds(viewer, { limit: 1 })).toEqual([similarTrack.id]);
  });

  test('never names a liked track that the viewer cannot see', async ({ database, viewer }) => {
    const [[likedTrack, similarTrack]] = await createSimilarPairs(database, 1);
    await createLikes(database, [viewer], [likedTrack]);

    await createBlock(database, { blockerId: likedTrack.artistId, blockedId: viewer.id });

    expect(await getFirstCard(viewer)).toMatchObject({
      track: { id: similarTrack.id },
      reason: { kind: 'popular_in_genre' },
    });
  });

  test.for([
    { kind: 'skipped', rejectTrack: (viewer, track) => reportBursts(viewer, [track], { skipped: true }) },
    {
      kind: 'disliked',
      rejectTrack: (viewer, track) => viewer.client.dislikeTrack({ params: { trackId: track.id } }),
    },
  ])('lowers a track that is similar to a $kind one', async ({ rejectTrack }, { database, viewer }) => {
    const [[rejectedTrack, similarTrack], [otherTrack]] = await createSimilarPairs(database, 2);
    const followee = await createUser(database);
    await createFollow(database, { followerId: viewer.id, followeeId: followee.id });
    await createLikes(database, [followee], [similarTrack, otherTrack]);
    await database.updateTable('tracks').set({ score: 20 }).where('id', '=', similarTrack.id).execute();
    expect(await getFeedTrackIds(viewer, { limit: 2 })).toEqual(getIds([similarTrack, otherTrack]));

    await rejectTrack(viewer, rejectedTrack);

    expect(await getFeedTrackIds(viewer, { limit: 2 })).toEqual(getIds([otherTrack, similarTrack]));
  });
});
