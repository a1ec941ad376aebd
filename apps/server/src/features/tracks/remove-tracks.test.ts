import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { waitForBlockedQueries } from '../../../test/blocked-queries.ts';
import { listCounterMismatches } from '../../../test/counters.ts';
import { createTrack, createTrackIds } from '../../../test/factories.ts';
import { initialTime } from '../../../test/fake-clock.ts';
import { test } from '../../../test/fixtures.ts';
import { lockTracks } from '../../database/row-locks.ts';
import { removeTracks, restoreTrack } from './remove-tracks.ts';

function removeTrack(database, trackId) {
  const removal = { trackIds: [trackId], removedAt: initialTime, removalReason: 'spam' };
  return database.transaction().execute((transaction) => removeTracks(transaction, removal));
}

test('keeps Top 8 positions contiguous', async ({ createSignedInUser, database }) => {
  const { client } = await createSignedInUser();
  const trackIds = await createTrackIds(database, 4);
  await client.setTop8({ body: { trackIds } });

  await removeTrack(database, trackIds[1]);

  expect(await database.selectFrom('top8Entries').selectAll().orderBy('position').execute()).toMatchObject([
    { position: 1, trackId: trackIds[0] },
    { position: 2, trackId: trackIds[2] },
    { position: 3, trackId: trackIds[3] },
  ]);
});

test('keeps top8Count exact when removals race with Top 8 writes', async ({
  createSignedInUser,
  database,
}) => {
  const users = await Promise.all(range(8).map(() => createSignedInUser()));
  const trackIds = await createTrackIds(database, 12);
  const top8Arbitrary = fc.shuffledSubarray(trackIds, { minLength: 8, maxLength: 8 });
  const lists = await fc.sample(top8Arbitrary, { seed: 1, numRuns: users.length * 2 });
  const replaceTop8 = ({ client }) => client.setTop8({ body: { trackIds: lists.pop() } });
  await Promise.all(users.map(replaceTop8));

  await Promise.all(
    users.flatMap((user, index) => [replaceTop8(user), removeTrack(database, trackIds[index])]),
  );

  expect(await listCounterMismatches(database)).toEqual([]);
});

test('restores a track with its likes', async ({ createSignedInUser, database }) => {
  const { id, client } = await createSignedInUser();
  const track = await createTrack(database);
  await client.likeTrack({ params: { trackId: track.id } });
  await removeTrack(database, track.id);

  await restoreTrack(database, track.id);

  const { items } = await client.listLikedTracks({ params: { userId: id } });
  expect(items).toMatchObject([{ id: track.id, likeCount: 1, removalReason: null }]);
});

test('counts a Top 8 entry whose track is removed and restored during the write', async ({
  createSignedInUser,
  database,
}) => {
  const { client } = await createSignedInUser();
  const trackIds = await createTrackIds(database, 1);
  await client.setTop8({ body: { trackIds } });
  const transaction = await database.startTransaction().execute();
  await lockTracks(transaction, trackIds);
  const pendingWrite = client.setTop8({ body: { trackIds } });
  await waitForBlockedQueries(database);

  await removeTracks(transaction, { trackIds, removedAt: initialTime, removalReason: 'spam' });
  await restoreTrack(transaction, trackIds[0]);
  await transaction.commit().execute();

  expect((await pendingWrite).items).toMatchObject([{ top8Count: 1 }]);
});
