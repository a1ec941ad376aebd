import { limits } from '@music-discovery/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';
import {
  findCardTitle,
  playAudio,
  swipeDiscover,
  waitForCachedBursts,
} from '../../../test/discover-actions.ts';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createSignedInUser, createTrack, runServerCommand } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

async function openSongScreen({ isOwner = false, ...trackOverrides } = {}) {
  const user = await createSignedInUser();
  const track = await createTrack({ ...(isOwner && { artistId: user.id }), ...trackOverrides });
  const { device } = await renderApp({ user, url: `/tracks/${track.id}` });
  return { device, track, user };
}

async function openDiscover() {
  await runServerCommand('createTracksWithBurstFiles', 2);
  const { device, session } = await renderApp({ user: await createSignedInUser() });
  await waitForCachedBursts(device, 2);
  return { device, session, title: await findCardTitle() };
}

/** Presses the first row on the profile of an artist with `trackCount` tracks. */
async function playArtistTracks(trackCount) {
  const artist = await runServerCommand('createUser', { displayName: 'Odile' });
  const tracks = await Promise.all(
    Array.from({ length: trackCount }, (_, index) =>
      createTrack({
        artistId: artist.id,
        title: `Song ${index + 1}`,
        publishedAt: subMinutes(new Date(), index),
      }),
    ),
  );
  const { device, session } = await renderApp({
    user: await createSignedInUser(),
    url: `/users/${artist.id}`,
  });
  await pressControl('Song 1 by Odile');
  return { device, session, trackIds: tracks.map((track) => track.id) };
}

test('keeps a full track playing in the mini player after returning to Discover', async () => {
  const { device, title } = await openDiscover();
  await pressControl('Full song');

  await pressControl('Close');

  expect(await screen.findByRole('button', { name: `Now playing: ${title}` })).toBeOnTheScreen();
  expect(device.audioPlayer.getPlayingUri()).toContain('/audio.m4a');
});

test('opens one Song screen for a double tap', async () => {
  await openDiscover();
  const fullSongButton = screen.getByRole('button', { name: 'Full song' });
  await fireEvent.press(fullSongButton);
  await fireEvent.press(fullSongButton);

  await pressControl('Close');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

test('keeps a like when a stale response for the track arrives after it', async () => {
  const { device, session } = await openDiscover();
  const { queryClient, writeQueue } = session.store.getState().services;
  const staleResponse = Promise.withResolvers();
  const likeWrite = Promise.withResolvers();
  device.network.interceptRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    if (request.startsWith('GET /v1/tracks/')) {
      staleResponse.resolve();
      await likeWrite.promise;
    }
    return response;
  };
  await pressControl('Full song');
  await staleResponse.promise;

  await pressControl('Like');
  likeWrite.resolve(writeQueue.flushWrites());

  await likeWrite.promise;
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await screen.findByRole('button', { name: 'Unlike' })).toBeOnTheScreen();
});

test('replaces a full track with a Burst when Discover is swiped', async () => {
  const { device } = await openDiscover();
  await pressControl('Full song');
  await pressControl('Close');

  await swipeDiscover();

  expect(device.audioPlayer.getPlayingUri()).toContain('file:///bursts/');
  expect(screen.queryByRole('button', { name: /^Now playing/ })).toBeNull();
});

test('plays the cached Burst instead of the full track while offline', async () => {
  const { device } = await openDiscover();
  await setDeviceStatus(device, { isOnline: false });

  await pressControl('Full song');
  await playAudio(device, 2000);

  expect(screen.getByRole('adjustable', { name: 'Position' })).toHaveAccessibilityValue({
    text: '1:02 of 3:00',
  });
});

test('queues the unloaded pages of a list after the pressed row', async () => {
  const { device, session, trackIds } = await playArtistTracks(limits.defaultPageSize + 1);
  const { controller } = session.store.getState().services.playback;

  await act(() => controller.skipToIndex(limits.defaultPageSize - 1));
  await waitFor(() => expect(controller.store.getState().hasNext).toBe(true));
  await playAudio(device, device.audioPlayer.fullTrackDurationMs);

  expect(device.audioPlayer.getPlayingUri()).toContain(trackIds.at(-1));
});

test('follows the queue to the next track', async () => {
  await playArtistTracks(2);
  await pressControl('Now playing: Song 1');

  await pressControl('Next song');

  expect(await screen.findByRole('heading', { name: 'Song 2' })).toBeOnTheScreen();
});

test('keeps an open sheet on its track when the queue advances', async () => {
  const { device } = await playArtistTracks(2);
  await pressControl('Now playing: Song 1');
  await pressControl('Report');

  await playAudio(device, device.audioPlayer.fullTrackDurationMs);

  expect(screen.getByText('Report this song')).toBeOnTheScreen();
});

test('seeks with the accessibility action', async () => {
  const { device } = await openSongScreen();
  await pressControl('Play song');
  await playAudio(device, 5000);

  await fireEvent(screen.getByRole('adjustable', { name: 'Position' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(device.audioPlayer.getPlayingSource().positionMs).toBe(15_000);
});

test('shows "Song unavailable" for a removed track', async () => {
  await openSongScreen({ state: 'removed', removedAt: new Date() });

  expect(await screen.findByText('Song unavailable')).toBeOnTheScreen();
});

test("shows no Edit or Delete for another user's track", async () => {
  await openSongScreen();
  await screen.findByRole('button', { name: 'Play song' });

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
});

test('deletes the track once its owner confirms', async () => {
  const { user } = await openSongScreen({ isOwner: true });
  await pressControl('Delete');
  expect((await user.client.listOwnTracks({ query: {} })).items).toHaveLength(1);

  await pressControl('Delete track');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
  expect((await user.client.listOwnTracks({ query: {} })).items).toEqual([]);
});
