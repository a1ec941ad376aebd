import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp, setDeviceStatus } from '../../../test/render-app.tsx';
import { createTestDevice } from '../../../test/test-device.ts';
import { createSignedInUser, createTrack } from '../../../test/test-server.ts';
import { pressControl } from '../../../test/user-actions.ts';

async function createViewerAndArtist() {
  const viewer = await createSignedInUser({ displayName: 'Mika' });
  const artist = await createSignedInUser({ displayName: 'Odile', handle: 'odile' });
  return { viewer, artist, url: `/users/${artist.id}` };
}

async function blockShownUser() {
  await pressControl('More options');
  await pressControl('Block');
  await pressControl('Block @odile');
}

test('passes a link to the system', async () => {
  const { viewer, artist, url } = await createViewerAndArtist();
  await artist.client.setProfile({
    body: {
      handle: 'odile',
      displayName: 'Odile',
      genres: [],
      links: [{ kind: 'instagram', url: '@odile' }],
    },
  });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({ user: viewer, url });

  await pressControl('Instagram', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://instagram.com/odile');
});

test('opens the followers from their count, in the same tab', async () => {
  const { viewer, artist } = await createViewerAndArtist();
  await artist.client.followUser({ params: { userId: viewer.id } });
  await renderApp({ user: viewer, url: '/profile' });

  await pressControl('1 follower');

  expect(await screen.findByRole('link', { name: 'Odile' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('counts an offline follow in the follower count', async () => {
  const { viewer, url } = await createViewerAndArtist();
  const { device } = await renderApp({ user: viewer, url });
  await screen.findByRole('button', { name: '0 followers' });
  await setDeviceStatus(device, { isOnline: false });

  await pressControl('Follow Odile');

  expect(await screen.findByRole('button', { name: '1 follower' })).toBeOnTheScreen();
});

test("adds an offline follow to the viewer's own Following", async () => {
  const { viewer, url } = await createViewerAndArtist();
  const { device } = await renderApp({ user: viewer, url });
  await screen.findByRole('heading', { name: 'Odile' });
  await setDeviceStatus(device, { isOnline: false });
  await pressControl('Follow Odile');

  await pressControl('Profile', 'tab');
  await pressControl('1 following');

  expect(await screen.findByRole('link', { name: 'Odile' })).toBeOnTheScreen();
});

test('recovers from a render error on Retry', async () => {
  const { viewer, artist, url } = await createViewerAndArtist();
  const profile = await viewer.client.getProfile({ params: { userId: artist.id } });
  const malformedResponse = { ok: true, json: async () => ({ ...profile, genres: null }) };
  const device = createTestDevice();
  device.network.interceptRequest = (request, sendRequest) =>
    request === `GET /v1${url}` ? malformedResponse : sendRequest();
  const errorSpy = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ user: viewer, device, url });
  await screen.findByText('Your songs and drafts are safe.');
  errorSpy.mockRestore();
  device.network.interceptRequest = (request, sendRequest) => sendRequest();

  await pressControl('Retry');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeOnTheScreen();
});

test('opens on the Likes tab for a user who has likes but no tracks', async () => {
  const { viewer, artist, url } = await createViewerAndArtist();
  const likedTrack = await createTrack({ title: 'Liked Song' });
  await artist.client.likeTrack({ params: { trackId: likedTrack.id } });

  await renderApp({ user: viewer, url });

  expect(await screen.findByRole('button', { name: /^Liked Song by/ })).toBeOnTheScreen();
});

test("lists the user's followees in the Following tab", async () => {
  const { viewer, artist, url } = await createViewerAndArtist();
  await artist.client.followUser({ params: { userId: viewer.id } });
  await renderApp({ user: viewer, url });
  await screen.findByRole('heading', { name: 'Odile' });

  const [followeesTab] = screen.getAllByRole('tab', { name: 'Following' });
  await fireEvent.press(followeesTab);

  expect(await screen.findByRole('link', { name: 'Mika' })).toBeOnTheScreen();
});

test('Play all queues the Top 8 in order', async () => {
  const { viewer, artist, url } = await createViewerAndArtist();
  const trackIds = [(await createTrack()).id, (await createTrack()).id];
  await artist.client.setTop8({ body: { trackIds } });
  const { device } = await renderApp({ user: viewer, url });

  await pressControl('Play all');

  expect(device.audioPlayer.getPlaylist().uris).toEqual(
    trackIds.map((trackId) => expect.stringContaining(trackId)),
  );
});

test('loads the profile on Retry after a failed request', async () => {
  const { viewer, url } = await createViewerAndArtist();
  const device = createTestDevice();
  device.network.interceptRequest = () => Promise.reject(new TypeError('Network request failed'));
  await renderApp({ user: viewer, device, url });
  await screen.findByText("Can't load this profile");
  device.network.interceptRequest = (request, sendRequest) => sendRequest();

  await pressControl('Retry');

  expect(await screen.findByRole('heading', { name: 'Odile' })).toBeOnTheScreen();
});

test('hides a cached profile whose owner has blocked the viewer', async () => {
  const { viewer, artist, url } = await createViewerAndArtist();
  const { device } = await renderApp({ user: viewer, url });
  await screen.findByRole('heading', { name: 'Odile' });

  await artist.client.blockUser({ params: { userId: viewer.id } });
  await renderApp({ device, url });

  expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
});

test('a block removes the Discover cards of that artist', async () => {
  const { viewer, artist } = await createViewerAndArtist();
  await createTrack({ artistId: artist.id, title: 'Blocked Song' });
  await renderApp({ user: viewer });
  await pressControl('Odile', 'link');

  await blockShownUser();

  expect(await screen.findByText('No new songs yet')).toBeOnTheScreen();
  expect(screen.queryByText(/Blocked Song|Odile/, { includeHiddenElements: true })).toBeNull();
});

test('a block removes the artist from a cached list, even if the connection drops at once', async () => {
  const { viewer, artist, url } = await createViewerAndArtist();
  const track = await createTrack({ artistId: artist.id, title: 'Blocked Song' });
  await viewer.client.likeTrack({ params: { trackId: track.id } });
  const { device } = await renderApp({ user: viewer, url: '/following' });
  await screen.findByText('Blocked Song');
  await renderApp({ device, url });

  await blockShownUser();
  await screen.findByText(/^Blocked\./);
  await setDeviceStatus(device, { isOnline: false });
  await renderApp({ device, url: '/following' });

  expect(await screen.findByText("Can't load your liked songs")).toBeOnTheScreen();
  expect(screen.queryByText('Blocked Song')).toBeNull();
});

test('shows an error for a block made offline', async () => {
  const { viewer, url } = await createViewerAndArtist();
  const { device } = await renderApp({ user: viewer, url });
  await screen.findByRole('heading', { name: 'Odile' });
  await setDeviceStatus(device, { isOnline: false });

  await blockShownUser();

  expect(await screen.findByText(/^Odile wasn't blocked/)).toBeOnTheScreen();
});
