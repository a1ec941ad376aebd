import { subHours } from 'date-fns/subHours';
import { uniq, windowed } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { createBlock, createLike, createTrack, createUser } from '../../../test/factories.ts';
import {
  getFeedCards,
  getFeedTrackIds,
  getIds,
  getTrackIds,
  reportBursts,
  scrollFeed,
} from '../../../test/feed-client.ts';
import { createNewTracks, createOldTracks } from '../../../test/feed-factories.ts';
import { test } from '../../../test/fixtures.ts';

describe('exclusions', () => {
  test('returns an empty last page when no track is eligible', async ({ viewer }) => {
    expect(await viewer.client.getFeed({ query: {} })).toEqual({ items: [], nextCursor: null });
  });

  test("excludes the viewer's own tracks", async ({ database, viewer }) => {
    const eligibleTrack = await createTrack(database);
    await createTrack(database, { artistId: viewer.id });

    expect(await getFeedTrackIds(viewer)).toEqual([eligibleTrack.id]);
  });

  test('excludes tracks by an artist who blocked the viewer', async ({ database, viewer }) => {
    const [eligibleTrack, blockedTrack] = await createNewTracks(database, 2);
    await createBlock(database, { blockerId: blockedTrack.artistId, blockedId: viewer.id });

    expect(await getFeedTrackIds(viewer)).toEqual([eligibleTrack.id]);
  });

  test('excludes explicit tracks if the viewer hides them', async ({ database, createSignedInUser }) => {
    const viewer = await createSignedInUser({ isExplicitHidden: true });
    const eligibleTrack = await createTrack(database);
    await createTrack(database, { explicit: true });

    expect(await getFeedTrackIds(viewer)).toEqual([eligibleTrack.id]);
  });

  test('excludes a track that was removed after the previous page', async ({ database, viewer }) => {
    const [eligibleTrack, removedTrack] = await createOldTracks(database, 2);
    const { nextCursor } = await viewer.client.getFeed({ query: {} });
    await database
      .updateTable('tracks')
      .set({ state: 'removed' })
      .where('id', '=', removedTrack.id)
      .execute();

    expect(await getFeedTrackIds(viewer, { cursor: nextCursor })).toEqual([eligibleTrack.id]);
  });

  test.for([
    { days: 29, state: 'heard', expectedKind: 'heard_before' },
    { days: 30, state: 'unheard', expectedKind: 'popular_in_genre' },
  ])(
    'treats a track as $state $days days after its Burst',
    async ({ days, expectedKind }, { clock, database, viewer }) => {
      const [track] = await createOldTracks(database, 1);
      const lastBurstAt = subHours(clock.getNow(), 24 * days);
      await database
        .insertInto('listeningHistory')
        .values({ userId: viewer.id, trackId: track.id, lastBurstAt })
        .execute();

      expect(await getFeedCards(viewer)).toMatchObject([{ reason: { kind: expectedKind } }]);
    },
  );

  test('serves a card again if its Burst was never reported', async ({ database, createSignedInUser }) => {
    const viewer = await createSignedInUser({ genres: ['jazz'] });
    const [bestTrack] = await createOldTracks(database, 1, { genre: 'jazz' });
    await createOldTracks(database, 5);
    await getFeedCards(viewer, { limit: 1 });

    expect(await getFeedTrackIds(viewer, { limit: 1 })).toEqual([bestTrack.id]);
  });
});

describe('slots', () => {
  test.for([1, 3, 20])(
    'gives every fifth card to a new track with pages of %i',
    async (limit, { database, viewer }) => {
      await createOldTracks(database, 30);
      await createNewTracks(database, 10);

      const cards = await scrollFeed(viewer, { cardCount: 15, limit });

      const newTrackIndexes = cards.flatMap((card, index) => (card.reason.kind === 'new_track' ? index : []));
      expect(newTrackIndexes).toEqual([2, 7, 12]);
    },
  );

  test('fills new-track slots with ranked tracks when none is new', async ({
    database,
    createSignedInUser,
  }) => {
    await createOldTracks(database, 150);

    expect(uniq(await getFeedTrackIds(await createSignedInUser(), { limit: 100 }))).toHaveLength(100);
  });

  test('fills ranked slots with new tracks when all are new', async ({ database, createSignedInUser }) => {
    await createNewTracks(database, 150);

    expect(uniq(await getFeedTrackIds(await createSignedInUser(), { limit: 100 }))).toHaveLength(100);
  });

  test('keeps all 20 new-track slots of a page of 100 when all tracks are new', async ({
    database,
    createSignedInUser,
  }) => {
    await createNewTracks(database, 110);

    const cards = await getFeedCards(await createSignedInUser(), { limit: 100 });

    expect(cards.filter((card) => card.reason.kind === 'new_track')).toHaveLength(20);
  });

  test('alternates between artists, across pages too', async ({ database, createSignedInUser }) => {
    const viewer = await createSignedInUser({ genres: ['jazz'] });
    await createOldTracks(database, 5, { artistId: (await createUser(database)).id, genre: 'jazz' });
    await createOldTracks(database, 5, { artistId: (await createUser(database)).id, genre: 'rock' });

    const cards = await scrollFeed(viewer, { cardCount: 6, limit: 3 });

    expect(cards.map((card) => card.track.genre)).toEqual(['jazz', 'rock', 'jazz', 'rock', 'jazz', 'rock']);
  });
});

describe('paging', () => {
  async function scrollThroughLargeCatalogue({ clock, database, createSignedInUser }) {
    const viewer = await createSignedInUser({ genres: ['jazz'] });
    const newTracks = [];
    for (const genre of ['jazz', 'rock', 'pop', 'folk', 'metal']) {
      await createOldTracks(database, 170, { genre });
      newTracks.push(...(await createNewTracks(database, 30, { genre })));
    }
    const handlePage = (tracks) =>
      database
        .insertInto('listeningHistory')
        .values(
          tracks.map((track) => ({ userId: viewer.id, trackId: track.id, lastBurstAt: clock.getNow() })),
        )
        .execute();
    const cards = await scrollFeed(viewer, { cardCount: 500, handlePage });
    return { servedIds: getTrackIds(cards), newTrackIds: getIds(newTracks) };
  }

  test('repeats no track in 500 cards from 1,000 tracks', async ({ clock, database, createSignedInUser }) => {
    const { servedIds } = await scrollThroughLargeCatalogue({ clock, database, createSignedInUser });

    expect(uniq(servedIds)).toHaveLength(500);
  });

  test('serves 100 new tracks in 500 cards from 1,000 tracks', async ({
    clock,
    database,
    createSignedInUser,
  }) => {
    const { servedIds, newTrackIds } = await scrollThroughLargeCatalogue({
      clock,
      database,
      createSignedInUser,
    });

    expect(servedIds.filter((id) => newTrackIds.includes(id))).toHaveLength(100);
  });

  test.for([7, 20, 100])(
    'repeats none of the last 50 unreported cards with pages of %i',
    async (limit, { database, createSignedInUser }) => {
      await createOldTracks(database, 41);
      await createNewTracks(database, 10);

      const cards = await scrollFeed(await createSignedInUser(), { cardCount: 60, limit });

      const distinctCounts = windowed(getTrackIds(cards), 51).map((ids) => uniq(ids).length);
      expect(distinctCounts).toEqual(Array(10).fill(51));
    },
  );

  test('cycles through a catalogue that is smaller than a page', async ({ database, createSignedInUser }) => {
    await createOldTracks(database, 10);

    const trackIds = getTrackIds(await scrollFeed(await createSignedInUser(), { cardCount: 20 }));

    expect(trackIds.slice(10)).toEqual(uniq(trackIds));
  });

  test('repeats the only eligible track', async ({ database, createSignedInUser }) => {
    const track = await createTrack(database);

    const cards = await scrollFeed(await createSignedInUser(), { cardCount: 3 });

    expect(getTrackIds(cards)).toEqual([track.id, track.id, track.id]);
  });

  test('does not repeat the previous card when the only other track was skipped', async ({
    database,
    viewer,
  }) => {
    await createOldTracks(database, 2, { artistId: (await createUser(database)).id });
    const { items: cards, nextCursor } = await viewer.client.getFeed({ query: {} });
    await reportBursts(viewer, [cards[0].track], { skipped: true });

    expect(await getFeedTrackIds(viewer, { cursor: nextCursor })).toEqual(getTrackIds(cards));
  });

  test('gives heard_before to a repeated card only if its Burst was reported', async ({
    database,
    viewer,
  }) => {
    await createOldTracks(database, 2);
    const { items: cards, nextCursor } = await viewer.client.getFeed({ query: {} });
    await reportBursts(viewer, [cards[0].track]);

    const repeatedCards = await getFeedCards(viewer, { cursor: nextCursor });

    expect(repeatedCards.map((card) => card.reason.kind)).toEqual(['heard_before', 'popular_in_genre']);
  });

  test('keeps the cursor under 2,000 characters', async ({ database, viewer }) => {
    await createOldTracks(database, 100);

    const { nextCursor } = await viewer.client.getFeed({ query: { limit: 100 } });

    expect(nextCursor.length).toBeLessThan(2000);
  });

  test('returns invalid_input for a malformed cursor', async ({ viewer }) => {
    await expect(getFeedCards(viewer, { cursor: 'abc' })).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('recycling', () => {
  test('serves every unheard track before a heard one', async ({ database, createSignedInUser }) => {
    const viewer = await createSignedInUser({ genres: ['jazz'] });
    const [heardTrack] = await createOldTracks(database, 1, { genre: 'jazz' });
    const [unheardTrack] = await createOldTracks(database, 1);
    await reportBursts(viewer, [heardTrack]);

    expect(await getFeedTrackIds(viewer)).toEqual([unheardTrack.id, heardTrack.id]);
  });

  test('recycles the least recently heard track first', async ({ clock, database, viewer }) => {
    const tracks = await createOldTracks(database, 4);
    for (const track of tracks) {
      await reportBursts(viewer, [track]);
      clock.advanceTime({ hours: 1 });
    }

    expect(await getFeedTrackIds(viewer)).toEqual(getIds(tracks));
  });

  test('recycles skipped tracks last', async ({ clock, database, viewer }) => {
    const [skippedTrack, heardTrack] = await createOldTracks(database, 2);
    await reportBursts(viewer, [skippedTrack], { skipped: true });
    clock.advanceTime({ hours: 1 });
    await reportBursts(viewer, [heardTrack]);

    expect(await getFeedTrackIds(viewer)).toEqual([heardTrack.id, skippedTrack.id]);
  });

  test('treats a liked track as heard', async ({ database, viewer }) => {
    const track = await createTrack(database);
    await createLike(database, { userId: viewer.id, trackId: track.id });

    expect(await getFeedCards(viewer)).toMatchObject([{ reason: { kind: 'heard_before' } }]);
  });

  test('treats a Top 8 entry as heard', async ({ database, viewer }) => {
    const track = await createTrack(database);
    await viewer.client.setTop8({ body: { trackIds: [track.id] } });

    expect(await getFeedCards(viewer)).toMatchObject([{ reason: { kind: 'heard_before' } }]);
  });
});
