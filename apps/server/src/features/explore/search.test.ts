import { describe, expect } from 'vitest';
import { createTrack, createTrackIds, createUser } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';
import { setProfile } from '../profiles/set-profile.ts';
import { searchTracks } from './search.ts';

async function searchTitles(dependencies, query) {
  const viewer = await createUser(dependencies.database);
  const { items } = await searchTracks(dependencies, { viewerId: viewer.id, query, limit: 20 });
  return items.map((track) => track.title);
}

describe('searchTracks', () => {
  test.for([
    ['LOW   tide', 'Low Tide Radio'],
    ['radio low', 'Low Tide Radio'],
    ['adi', 'Low Tide Radio'],
    ['cafe', 'Café'],
    ['cafe\u0301', 'Cafe'],
    ['soren strasse lodz', 'Søren Straße Łódź'],
    ['nguoi', 'Người'],
    ['ночь', 'НОЧЬ'],
    ['ΚΟΣ', 'κόσμος'],
    ['dont stop', 'Don’t Stop'],
    ['ｌｏｗ', 'Low'],
    ['東京', '夜の東京タワー'],
    ['사라', '사랑'],
    ['🌙', 'Night 🌙'],
    ['%', '100% Pure'],
    ['％', '100% Pure'],
    ['_', 'snake_case'],
    ['\\', 'AC\\DC'],
  ])('"%s" finds "%s"', async ([query, title], { database, dependencies }) => {
    const artist = await createUser(database, { handle: 'mika', displayName: 'Mika' });
    await createTrack(database, { artistId: artist.id, title });
    await createTrack(database, { artistId: artist.id, title: 'Unrelated' });

    expect(await searchTitles(dependencies, query)).toEqual([title]);
  });

  test.for(['@odilevarn', 'varn', 'odile varn low tide', 'low tide odile'])(
    '"%s" finds a track by its artist',
    async (query, { database, dependencies }) => {
      const artist = await createUser(database, { handle: 'odilevarn', displayName: 'Odile Varn' });
      await createTrack(database, { artistId: artist.id, title: 'Low Tide Radio' });
      await createTrack(database, { title: 'Low Tide Blues' });

      expect(await searchTitles(dependencies, query)).toEqual(['Low Tide Radio']);
    },
  );

  test("finds a track only by its artist's current name", async ({ database, dependencies }) => {
    const artist = await createUser(database, { displayName: 'Odile Varn' });
    await createTrack(database, { artistId: artist.id, title: 'Low Tide Radio' });

    await setProfile(dependencies, { viewerId: artist.id, profile: { displayName: 'Wren Talo' } });

    expect(await searchTitles(dependencies, 'wren tide')).toEqual(['Low Tide Radio']);
    expect(await searchTitles(dependencies, 'odile tide')).toEqual([]);
  });

  test('ranks exact, prefix, word and substring matches in that order', async ({
    database,
    dependencies,
  }) => {
    const expectedTitles = ['Tide', 'Tides Turn', 'Low Tide', 'Riptide'];
    for (const [playCount, title] of expectedTitles.entries()) {
      await createTrack(database, { title, playCount });
    }

    expect(await searchTitles(dependencies, 'tide')).toEqual(expectedTitles);
  });

  test('finds the exact match among more matches than are ranked', async ({ database, dependencies }) => {
    await createTrackIds(database, 110, { title: 'Tide Pool', playCount: 9 });
    await createTrack(database, { id: 'ffffffff-ffff-4fff-bfff-ffffffffffff', title: 'Tide' });

    const [firstTitle] = await searchTitles(dependencies, 'tide');

    expect(firstTitle).toBe('Tide');
  });

  test.for(['', ' ', '@'])('returns nothing for "%s"', async (query, { createSignedInUser, database }) => {
    const { client } = await createSignedInUser();
    await createTrack(database);

    expect(await client.searchTracks({ query: { query } })).toEqual({ items: [], nextCursor: null });
  });
});

describe('searchUsers', () => {
  test.for(['@Mika_O', 'zoe', 'orrel zoë'])(
    '"%s" finds a user',
    async (query, { createSignedInUser, database }) => {
      const { client } = await createSignedInUser({ handle: 'mikaxo' });
      const user = await createUser(database, { handle: 'mika_o', displayName: 'Zoë Orrel' });

      expect(await listAllIds(client.searchUsers, { query: { query } })).toEqual([user.id]);
    },
  );

  test('ranks by match, then by followers', async ({ createSignedInUser, database }) => {
    const { client } = await createSignedInUser();
    const expectedUsers = [
      await createUser(database, { handle: 'wren' }),
      await createUser(database, { displayName: 'Wren', followerCount: 1 }),
      await createUser(database, { displayName: 'Wren Talo', followerCount: 3 }),
      await createUser(database, { handle: 'wrench', followerCount: 2 }),
      await createUser(database, { displayName: 'Lawrence', followerCount: 9 }),
    ];

    const userIds = await listAllIds(client.searchUsers, { query: { query: 'wren' } });

    expect(userIds).toEqual(expectedUsers.map((user) => user.id));
  });

  test('filters by role', async ({ createSignedInUser, database }) => {
    const { client } = await createSignedInUser();
    const producer = await createUser(database, { displayName: 'Wren', roles: ['vocalist', 'producer'] });
    await createUser(database, { displayName: 'Wren', roles: ['vocalist'] });

    const userIds = await listAllIds(client.searchUsers, { query: { query: 'wren', role: 'producer' } });

    expect(userIds).toEqual([producer.id]);
  });
});
