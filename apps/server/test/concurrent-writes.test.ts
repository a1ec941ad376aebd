import { ApiError } from '@music-discovery/contract';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { connectUsers, postMessage, requestConnection } from './chat-fixtures.ts';
import { listCounterMismatches, listInsightMismatches } from './counters.ts';
import { createTrack } from './factories.ts';
import { test as baseTest } from './fixtures.ts';
import { deleteAllRows } from './test-database.ts';

const userCount = 4;
const trackCount = 6;

async function reportAndResolve({ actor, curator }, target, states) {
  const report = await actor.client.createReport({ body: { reason: 'spam', ...target } });
  for (const state of states) {
    await curator.client.resolveReport({ params: { reportId: report.id }, body: { state } });
  }
}

/** Reports one play once for each value of `listenedMs`. */
async function reportPlay({ actor, params: { trackId } }, kind, listenedTimesMs) {
  const params = { playId: randomUUID() };
  for (const listenedMs of listenedTimesMs) {
    await actor.client.recordPlay({ params, body: { trackId, kind, listenedMs, skipped: false } });
  }
}

/** Each operation's relative frequency, and its requests. */
const operations = {
  likeTrack: [10, ({ actor, params }) => actor.client.likeTrack({ params })],
  unlikeTrack: [4, ({ actor, params }) => actor.client.unlikeTrack({ params })],
  setTop8: [8, ({ actor, top8TrackIds }) => actor.client.setTop8({ body: { trackIds: top8TrackIds } })],
  playBurst: [10, (step) => reportPlay(step, 'burst', [5000, 15_000])],
  skipBurst: [4, (step) => reportPlay(step, 'burst', [2000])],
  playFullTrack: [4, (step) => reportPlay(step, 'full', [2000, 60_000])],
  followUser: [10, ({ actor, params }) => actor.client.followUser({ params })],
  unfollowUser: [4, ({ actor, params }) => actor.client.unfollowUser({ params })],
  blockUser: [3, ({ actor, params }) => actor.client.blockUser({ params })],
  unblockUser: [3, ({ actor, params }) => actor.client.unblockUser({ params })],
  requestConnection: [8, ({ actor, user }) => requestConnection(actor, user, { note: 'Hello' })],
  deleteConnection: [2, ({ actor, params }) => actor.client.deleteConnection({ params })],
  sendMessage: [4, ({ actor, params }) => postMessage(actor, params.conversationId)],
  addGroupMember: [
    3,
    ({ actor, params }) => actor.client.addGroupMembers({ params, body: { memberIds: [params.userId] } }),
  ],
  removeGroupMember: [2, ({ actor, params }) => actor.client.removeGroupMember({ params })],
  removeTrack: [1, (step) => reportAndResolve(step, { trackId: step.params.trackId }, ['upheld'])],
  removeAndRestoreTrack: [
    2,
    (step) => reportAndResolve(step, { trackId: step.params.trackId }, ['upheld', 'dismissed']),
  ],
  suspendUser: [1, (step) => reportAndResolve(step, { userId: step.params.userId }, ['upheld'])],
  deleteTrack: [2, ({ artist, params }) => artist.client.deleteTrack({ params })],
  deleteAccount: [2, ({ actor }) => actor.client.deleteAccount()],
};

const stepArbitrary = fc.record({
  operationName: fc.oneof(
    ...Object.entries(operations).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  actorIndex: fc.nat(userCount - 1),
  userIndex: fc.nat(userCount - 1),
  trackIndex: fc.nat(trackCount - 1),
  top8Indexes: fc.shuffledSubarray(range(trackCount)),
});

/** The steps of a batch run concurrently, and the batches in sequence. */
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 8 }), {
  minLength: 10,
  maxLength: 14,
});

/** Rejects on a 5xx response, which includes a deadlock. */
async function runStep(step, { conversationId, curator, tracks, users }) {
  const [, sendRequests] = operations[step.operationName];
  const track = tracks[step.trackIndex];
  const user = users[step.userIndex];
  try {
    await sendRequests({
      actor: users[step.actorIndex],
      artist: users.find(({ id }) => id === track.artistId),
      curator,
      params: { conversationId, trackId: track.id, userId: user.id },
      top8TrackIds: step.top8Indexes.map((index) => tracks[index].id),
      user,
    });
  } catch (error) {
    // A step is rejected if an earlier one deleted its actor or hid its target.
    const isClientError = error instanceof ApiError && error.status < 500;
    if (!isClientError) throw error;
  }
}

/** Returns each row that a block or an account deletion should have removed. */
async function listStaleRelations(database) {
  const { rows } = await sql`
    WITH relations (name, user_id, peer_id) AS (
      SELECT 'follow', follower_id, followee_id FROM follows
      UNION ALL SELECT 'connection', user_id, peer_id FROM connections
      UNION ALL SELECT 'request', from_id, to_id FROM connection_requests WHERE state = 'pending'
      UNION ALL SELECT 'group member', user_id, NULL FROM members WHERE peer_id IS NULL
      UNION ALL SELECT 'message', sender_id, NULL FROM messages WHERE body IS NOT NULL
      UNION ALL SELECT 'report', user_id, NULL FROM reports
    )
    SELECT * FROM relations
    WHERE EXISTS (SELECT FROM users WHERE id IN (user_id, peer_id) AND deleted_at IS NOT NULL)
      OR EXISTS (SELECT FROM blocks WHERE (blocker_id, blocked_id) IN ((user_id, peer_id), (peer_id, user_id)))
  `.execute(database);
  return rows;
}

const test = baseTest.extend({
  /** Runs seeded sequences of writes, and expects `listViolations` to return nothing after each batch. */
  checkInvariant: ({ createSignedInUser, database }, use) =>
    use((listViolations, { seed }) => {
      const property = fc.property(batchesArbitrary, async (batches) => {
        await deleteAllRows(database);
        const curator = await createSignedInUser({ isCurator: true });
        const users = await Promise.all(range(userCount).map(() => createSignedInUser()));
        const tracks = await Promise.all(
          range(trackCount).map((index) => createTrack(database, { artistId: users[index % userCount].id })),
        );
        const [creator, ...members] = users;
        for (const member of members) await connectUsers(creator, member);
        const { id: conversationId } = await creator.client.createConversation({
          body: { kind: 'group', name: 'Group', memberIds: members.map((member) => member.id) },
        });

        for (const steps of batches) {
          await Promise.all(steps.map((step) => runStep(step, { conversationId, curator, tracks, users })));
          expect(await listViolations(database)).toEqual([]);
        }
      });
      return fc.assert(property, { seed, numRuns: 5, endOnFailure: true });
    }),
});

test('keeps every counter equal to its row count after any sequence of writes', async ({
  checkInvariant,
}) => {
  await checkInvariant(listCounterMismatches, { seed: 8 });
});

test('keeps Insights equal to the plays, likes and Top 8s after any sequence of writes', async ({
  checkInvariant,
}) => {
  await checkInvariant(listInsightMismatches, { seed: 10 });
});

test('leaves no relation of a blocked pair or a deleted user after any sequence of writes', async ({
  checkInvariant,
}) => {
  await checkInvariant(listStaleRelations, { seed: 9 });
});
