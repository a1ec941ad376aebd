import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { waitForCachedBursts } from '../../test/discover-actions.ts';
import { installFakeTimeout, rejectOnAbort } from '../../test/fake-timeout.ts';
import { renderApp, setDeviceStatus } from '../../test/render-app.tsx';
import { createSignedInUser, createTrack, runServerCommand } from '../../test/test-server.ts';
import { pressControl } from '../../test/user-actions.ts';

async function typeQuery(text) {
  await fireEvent.changeText(await screen.findByLabelText('Search people and songs'), text);
}

describe('Following', () => {
  test('opens Explore from the empty state', async () => {
    await renderApp({ user: await createSignedInUser(), url: '/following' });

    await pressControl('Find artists');

    expect(await screen.findByRole('heading', { name: 'Explore' })).toBeOnTheScreen();
  });

  test("opens the full list of followed artists' tracks", async () => {
    const user = await createSignedInUser();
    const track = await createTrack({ title: 'Followed Song' });
    await user.client.followUser({ params: { userId: track.artistId } });
    await renderApp({ user, url: '/following' });

    await pressControl('See all: New from your artists');

    expect(await screen.findByRole('button', { name: 'More options for Followed Song' })).toBeOnTheScreen();
  });

  test('refetches the new tracks on pull to refresh', async () => {
    const user = await createSignedInUser();
    await renderApp({ user, url: '/following' });
    await screen.findByText('No new songs yet');
    const track = await createTrack({ title: 'Followed Song' });
    await user.client.followUser({ params: { userId: track.artistId } });

    await act(() => RefreshControl.latestRef.props.onRefresh());

    expect(await screen.findByText('Followed Song')).toBeOnTheScreen();
  });

  test('lists an offline like at once', async () => {
    const user = await createSignedInUser({ genres: ['pop'] });
    await createTrack({ title: 'Picnic' });
    const { device } = await renderApp({ user, url: '/genres' });
    await pressControl('More options for Picnic');
    await setDeviceStatus(device, { isOnline: false });

    await pressControl('Like');
    await pressControl('Following', 'tab');

    expect(await screen.findByRole('button', { name: 'Unlike Picnic' })).toBeOnTheScreen();
    expect(screen.getByText('Like will sync')).toBeOnTheScreen();
  });

  test('Undo restores a removed like', async () => {
    const user = await createSignedInUser();
    const track = await createTrack({ title: 'Picnic' });
    await user.client.likeTrack({ params: { trackId: track.id } });
    await renderApp({ user, url: '/following' });
    await pressControl('Unlike Picnic');
    await screen.findByText('No new songs yet');

    await pressControl('Undo');

    expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  });
});

describe('a list on a failing network', () => {
  async function renderLikedTracks() {
    const user = await createSignedInUser();
    const track = await createTrack({ title: 'Picnic' });
    await user.client.likeTrack({ params: { trackId: track.id } });
    const { device } = await renderApp({ user, url: '/liked-songs' });
    await screen.findByText('Picnic');
    return { user, device };
  }

  test('shows the stored rows after an offline restart', async () => {
    const { device } = await renderLikedTracks();
    await setDeviceStatus(device, { isOnline: false });

    await renderApp({ device, url: '/liked-songs' });

    expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  });

  test('refetches a restored list after reconnecting', async () => {
    const { user, device } = await renderLikedTracks();
    await setDeviceStatus(device, { isOnline: false });
    await renderApp({ device, url: '/liked-songs' });
    const newTrack = await createTrack({ title: 'Night Bus' });
    await user.client.likeTrack({ params: { trackId: newTrack.id } });

    await setDeviceStatus(device, { isOnline: true });

    expect(await screen.findByText('Night Bus')).toBeOnTheScreen();
  });

  test('keeps the cached rows when a request times out after 8 s', async () => {
    const { device } = await renderLikedTracks();
    const expireTimeout = installFakeTimeout(8000);
    device.network.interceptRequest = (request, sendRequest, signal) => rejectOnAbort(signal);
    await act(() => RefreshControl.latestRef.props.onRefresh());

    expireTimeout();

    await screen.findByText("Can't refresh");
    expect(screen.getByText('Picnic')).toBeOnTheScreen();
  });

  test('rolls back a write that gets status 403, with "Not allowed"', async () => {
    const { device } = await renderLikedTracks();
    const body = JSON.stringify({ code: 'forbidden', message: 'Forbidden' });
    const response = { ok: false, status: 403, headers: new Map(), text: async () => body };
    device.network.interceptRequest = (request, sendRequest) =>
      request.startsWith('DELETE') ? response : sendRequest();

    await pressControl('Unlike Picnic');

    await screen.findByText("Your like wasn't saved. Not allowed");
    expect(await screen.findByText('Picnic')).toBeOnTheScreen();
  });

  test('Play all starts at the first cached Burst while offline', async () => {
    const user = await createSignedInUser();
    const [cachedTrack] = await runServerCommand('createTracksWithBurstFiles', 1);
    const { device } = await renderApp({ user });
    await waitForCachedBursts(device, 1);
    const uncachedTrack = await createTrack({ title: 'Picnic' });
    for (const { id } of [cachedTrack, uncachedTrack])
      await user.client.likeTrack({ params: { trackId: id } });
    await renderApp({ device, url: '/liked-songs' });
    await screen.findByText('Picnic');
    await setDeviceStatus(device, { isOnline: false });

    await pressControl('Play all');

    await waitFor(() => expect(device.audioPlayer.getPlayingUri()).toContain(cachedTrack.id));
  });
});

describe('Genres', () => {
  test("opens on the ranked chart of the user's first genre", async () => {
    await createTrack({ title: 'Second', genre: 'jazz', score: 10 });
    await createTrack({ title: 'First', genre: 'jazz', score: 6842.4 });

    await renderApp({ user: await createSignedInUser({ genres: ['jazz', 'pop'] }), url: '/genres' });

    expect(await screen.findByRole('button', { name: /^First by/ })).toHaveAccessibilityValue({
      text: 'No. 1 in Jazz, Score 6,842',
    });
    expect(await screen.findByRole('button', { name: /^Second by/ })).toHaveAccessibilityValue({
      text: 'Number 2',
    });
  });

  test('queues the chart from its No. 1', async () => {
    const user = await createSignedInUser({ genres: ['pop'] });
    const firstTrack = await createTrack({ title: 'First', score: 2 });
    const secondTrack = await createTrack({ score: 1 });
    const { device } = await renderApp({ user, url: '/genres' });

    await pressControl(/^First by/);

    expect(device.audioPlayer.getPlaylist().uris).toEqual([
      expect.stringContaining(firstTrack.id),
      expect.stringContaining(secondTrack.id),
    ]);
  });

  test('loads the next page at the end of the list', async () => {
    await runServerCommand('createTracksWithBurstFiles', 20, { score: 2 });
    await createTrack({ title: 'Twenty-first', score: 1 });
    await renderApp({ user: await createSignedInUser({ genres: ['pop'] }), url: '/genres' });

    await fireEvent.scroll(await screen.findByText('No. 1 in Pop'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 1200 },
        contentSize: { width: 400, height: 2100 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });

    expect(await screen.findByText('Twenty-first')).toBeOnTheScreen();
  });

  test('shows the active featured playlist', async () => {
    const curator = await createSignedInUser({ isCurator: true });
    const track = await createTrack({ title: 'Chosen Song' });
    const playlist = await curator.client.createFeaturedPlaylist({
      body: { title: 'Spring Prize', active: true },
    });
    await curator.client.addFeaturedTrack({ params: { playlistId: playlist.id, trackId: track.id } });
    await renderApp({ user: await createSignedInUser(), url: '/genres' });

    await pressControl('Featured', 'tab');

    expect(await screen.findByRole('button', { name: /^Chosen Song by/ })).toHaveAccessibilityValue({
      text: 'Spring Prize',
    });
  });
});

describe('Explore', () => {
  test('finds users and tracks with one query', async () => {
    await runServerCommand('createUser', { displayName: 'Tidewater' });
    await createTrack({ title: 'Low Tide Radio' });
    await renderApp({ user: await createSignedInUser(), url: '/explore' });

    await typeQuery(' TIDE');

    expect(await screen.findByText('Low Tide Radio')).toBeOnTheScreen();
    expect(await screen.findByRole('link', { name: 'Tidewater' })).toBeOnTheScreen();
  });

  test('shows the empty state when nothing matches', async () => {
    await createTrack({ title: 'Low Tide Radio' });
    await renderApp({ user: await createSignedInUser(), url: '/explore' });

    await typeQuery('%');

    expect(await screen.findByText('Nothing matches “%”')).toBeOnTheScreen();
  });

  test('filters the user results by role', async () => {
    await runServerCommand('createUser', { handle: 'sam_sings', roles: ['producer', 'vocalist'] });
    await runServerCommand('createUser', { handle: 'sam_mixes', roles: ['engineer'] });
    await renderApp({ user: await createSignedInUser(), url: '/explore' });
    await typeQuery('@sam');
    await screen.findByText('@sam_mixes');

    await pressControl('Vocalists', 'tab');

    await screen.findByRole('link', { value: { text: 'Vocalist · @sam_sings' } });
    expect(screen.queryByText('@sam_mixes')).toBeNull();
  });

  test('keeps the role filter in the full list of open calls', async () => {
    await createTrack({ lookingFor: 'vocalist' });
    await createTrack({ lookingFor: 'engineer' });
    await renderApp({ user: await createSignedInUser(), url: '/explore' });
    await screen.findByText('Looking for an engineer');
    await pressControl('Vocalists', 'tab');

    await pressControl('See all: Open to collaborate');

    await screen.findByRole('heading', { name: 'Open calls' });
    expect(await screen.findByText('Looking for a vocalist')).toBeOnTheScreen();
    expect(screen.queryByText('Looking for an engineer')).toBeNull();
  });

  test('shows the reason for a suggestion', async () => {
    const user = await createSignedInUser();
    const otherUser = await createSignedInUser({ displayName: 'Ilse', roles: ['songwriter'] });
    const trackIds = [(await createTrack()).id, (await createTrack()).id];
    await user.client.setTop8({ body: { trackIds } });
    await otherUser.client.setTop8({ body: { trackIds } });

    await renderApp({ user, url: '/explore' });

    expect(await screen.findByRole('link', { name: 'Ilse' })).toHaveAccessibilityValue({
      text: 'Songwriter · 2 Top 8 matches',
    });
  });
});
