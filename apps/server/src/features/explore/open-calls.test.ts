import { expect } from 'vitest';
import { createTrack } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';

test("lists other artists' tracks that are looking for a role", async ({ database, viewer }) => {
  const openCall = await createTrack(database, { lookingFor: 'vocalist' });
  await createTrack(database, { lookingFor: 'vocalist', artistId: viewer.id });
  await createTrack(database);

  expect(await listAllIds(viewer.client.listOpenCalls)).toEqual([openCall.id]);
});

test('filters by role', async ({ createSignedInUser, database }) => {
  const { client } = await createSignedInUser();
  const openCall = await createTrack(database, { lookingFor: 'producer' });
  await createTrack(database, { lookingFor: 'vocalist' });

  expect(await listAllIds(client.listOpenCalls, { query: { role: 'producer' } })).toEqual([openCall.id]);
});
