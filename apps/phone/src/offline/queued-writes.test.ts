import * as fc from 'fast-check';
import { createTestDevice } from '../../test/test-device.ts';
import { createSignedInUser, createTrack } from '../../test/test-server.ts';
import { SessionController } from '../session/session-controller.ts';

const networkBehaviours = {
  working: (request, sendRequest) => sendRequest(),
  losingRequests: () => Promise.reject(new TypeError('Request lost')),
  losingResponses: (request, sendRequest) =>
    sendRequest().then(() => Promise.reject(new TypeError('Response lost'))),
};

function createStepArbitrary(tracks) {
  const trackIds = tracks.map((track) => track.id);
  const artistIds = tracks.map((track) => track.artistId);
  return fc.oneof(
    fc.record({ kind: fc.constant('like'), trackId: fc.constantFrom(...trackIds), isLiked: fc.boolean() }),
    fc.record({
      kind: fc.constant('follow'),
      userId: fc.constantFrom(...artistIds),
      isFollowed: fc.boolean(),
    }),
    fc.record({ kind: fc.constant('top8'), trackIds: fc.shuffledSubarray(trackIds) }),
    fc.record({
      kind: fc.constant('network'),
      isOnline: fc.boolean(),
      behaviour: fc.constantFrom(...Object.keys(networkBehaviours)),
    }),
    fc.record({ kind: fc.constantFrom('restart', 'retry') }),
  );
}

async function runSteps(user, steps) {
  const device = createTestDevice();
  let session = new SessionController(device);
  await session.signIn(user.session);

  for (const step of steps) {
    const { writeQueue } = session.store.getState().services;
    if (step.kind === 'network') {
      device.network.interceptRequest = networkBehaviours[step.behaviour];
      device.deviceStatus.setState({ isOnline: step.isOnline });
    } else if (step.kind === 'restart') {
      session.stop();
      await device.network.waitForResponses();
      session = new SessionController(device);
      await session.start();
    } else if (step.kind === 'retry') {
      await writeQueue.flushWrites();
    } else {
      writeQueue.enqueueWrite(step);
    }
  }
  session.stop();
  await device.network.waitForResponses();
}

function calculateExpectedState(tracks, steps) {
  return {
    isLiked: tracks.map((track) => steps.findLast((step) => step.trackId === track.id)?.isLiked ?? false),
    isFollowed: tracks.map(
      (track) => steps.findLast((step) => step.userId === track.artistId)?.isFollowed ?? false,
    ),
    top8TrackIds: steps.findLast((step) => step.kind === 'top8')?.trackIds ?? [],
  };
}

async function readServerState(tracks, user) {
  const serverTracks = await Promise.all(
    tracks.map(({ id }) => user.client.getTrack({ params: { trackId: id } })),
  );
  const top8 = await user.client.listTop8Tracks({ params: { userId: user.id } });
  return {
    isLiked: serverTracks.map((track) => track.isLiked),
    isFollowed: serverTracks.map((track) => track.artist.isFollowed),
    top8TrackIds: top8.items.map((track) => track.id),
  };
}

test('converges to the last queued state after any edits, restarts and lost responses', async () => {
  const tracks = [await createTrack(), await createTrack(), await createTrack()];
  // The first retry can join an attempt that started on the faulty network.
  const recoverySteps = [
    { kind: 'network', isOnline: true, behaviour: 'working' },
    { kind: 'retry' },
    { kind: 'retry' },
  ];

  await fc.assert(
    fc.asyncProperty(
      fc.array(createStepArbitrary(tracks), { minLength: 10, maxLength: 30 }),
      async (steps) => {
        const user = await createSignedInUser();

        await runSteps(user, [...steps, ...recoverySteps]);

        expect(await readServerState(tracks, user)).toEqual(calculateExpectedState(tracks, steps));
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});
