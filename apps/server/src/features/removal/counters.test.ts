import { ApiError } from '@music-discovery/contract';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { listCounterMismatches } from '../../../test/counters.ts';
import { createTrack } from '../../../test/factories.ts';
import { test } from '../../../test/fixtures.ts';
import { deleteAllRows } from '../../../test/test-database.ts';

const userCount = 4;
const trackCount = 6;

const operationWeights = {
  likeTrack: 10,
  unlikeTrack: 4,
  setTop8: 8,
  followUser: 10,
  unfollowUser: 4,
  blockUser: 2,
  unblockUser: 2,
  deleteTrack: 2,
  deleteAccount: 1,
};

const stepArbitrary = fc.record({
  operation: fc.oneof(
    ...Object.entries(operationWeights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  actorIndex: fc.nat(userCount - 1),
  userIndex: fc.nat(userCount - 1),
  trackIndex: fc.nat(trackCount - 1),
  top8Indexes: fc.shuffledSubarray(range(trackCount)),
});

/** The steps of a batch run concurrently, and the batches in sequence. */
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }), {
  minLength: 10,
  maxLength: 14,
});

async function runStep({ operation, actorIndex, userIndex, trackIndex, top8Indexes }, users, tracks) {
  const track = tracks[trackIndex];
  const actor =
    operation === 'deleteTrack' ? users.find((user) => user.id === track.artistId) : users[actorIndex];
  const params = { userId: users[userIndex].id, trackId: track.id };
  const body =
    operation === 'setTop8' ? { trackIds: top8Indexes.map((index) => tracks[index].id) } : undefined;
  try {
    await actor.client[operation]({ params, body });
  } catch (error) {
    // A step is refused if an earlier one deleted its actor or hid its target.
    const isRefused = error instanceof ApiError && error.status < 500;
    if (!isRefused) throw error;
  }
}

test('keeps every counter equal to its row count after any sequence of writes', async ({
  createSignedInUser,
  database,
}) => {
  const property = fc.property(batchesArbitrary, async (batches) => {
    await deleteAllRows(database);
    const users = await Promise.all(range(userCount).map(() => createSignedInUser()));
    const tracks = await Promise.all(
      range(trackCount).map((index) => createTrack(database, { artistId: users[index % userCount].id })),
    );

    for (const steps of batches) {
      await Promise.all(steps.map((step) => runStep(step, users, tracks)));
      expect(await listCounterMismatches(database)).toEqual([]);
    }
  });

  await fc.assert(property, { seed: 8, numRuns: 10 });
});
