import { subDays } from 'date-fns/subDays';
import { expect } from 'vitest';
import { createTrack } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { listAllIds } from '../../../test/pages.ts';

test("lists an artist's published tracks, newest first", async ({ createSignedInUser, database }) => {
  const { client } = await createSignedInUser();
  const newTrack = await createTrack(database);
  const { artistId, publishedAt } = newTrack;
  const oldTrack = await createTrack(database, { artistId, publishedAt: subDays(publishedAt, 1) });
  await createTrack(database, { artistId, state: 'draft' });
  await createTrack(database);

  const trackIds = await listAllIds(client.listUserTracks, { params: { userId: artistId } });

  expect(trackIds).toEqual([newTrack.id, oldTrack.id]);
});
