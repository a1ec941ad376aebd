import { waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/test-device.ts';
import { createSignedInUser, runServerCommand } from '../../../test/test-server.ts';
import { SessionController } from '../../session/session-controller.ts';

let device;
let session;

afterEach(async () => {
  jest.restoreAllMocks();
  session.stop();
  await device.network.waitForResponses();
});

async function loadDiscover(trackOverrides = {}) {
  const [track] = await runServerCommand('createTracksWithBurstFiles', 1, trackOverrides);
  device = createTestDevice();
  session = new SessionController(device);
  await session.signIn((await createSignedInUser()).session);
  const { controller, discoverFeed } = session.store.getState().services.playback;
  await discoverFeed.queue.refill();
  return { controller, queue: discoverFeed.queue, track };
}

/** No timer fires, as on a locked Android phone. */
function advancePhoneClock(durationMs) {
  const timeMs = Date.now() + durationMs;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}

test('aborts a feed request at the first player event after its timeout', async () => {
  const { controller, queue } = await loadDiscover();
  let requestSignal;
  device.network.interceptRequest = (request, sendRequest, signal) => {
    if (request === 'GET /v1/feed') requestSignal = signal;
    return new Promise(() => {});
  };
  controller.playQueue(queue);
  await waitFor(() => expect(requestSignal).toBeDefined());

  advancePhoneClock(8000);
  device.audioPlayer.advanceTime(250);

  expect(requestSignal.aborted).toBe(true);
});

test('drops a card whose track was deleted while the app was suspended for a day', async () => {
  const artist = await createSignedInUser();
  const { controller, queue, track } = await loadDiscover({ artistId: artist.id });
  await artist.client.deleteTrack({ params: { trackId: track.id } });
  advancePhoneClock(24 * 60 * 60 * 1000);

  controller.playQueue(queue);

  await waitFor(() => expect(queue.getCurrentItem()).toBeNull());
});

test('sends play reports while the app is in the background', async () => {
  const { controller, queue } = await loadDiscover();
  controller.playQueue(queue);
  device.deviceStatus.setState({ isForeground: false });

  device.audioPlayer.advanceTime(5000);

  await waitFor(async () =>
    expect(await runServerCommand('selectRows', 'plays')).toMatchObject([{ listenedMs: 5000 }]),
  );
});

test('stops the audio at sign-out', async () => {
  const { controller, queue } = await loadDiscover();
  controller.playQueue(queue);
  expect(device.audioPlayer.getPlayingUri()).not.toBeNull();

  await session.signOut();

  expect(device.audioPlayer.getPlayingUri()).toBeNull();
});

test('deletes the cached Bursts at sign-out', async () => {
  const { controller, queue } = await loadDiscover();
  controller.playQueue(queue);
  await waitFor(() => expect(device.burstDirectory.files).toHaveLength(1));

  await session.signOut();

  expect(device.burstDirectory.files).toEqual([]);
});
