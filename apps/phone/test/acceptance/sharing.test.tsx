import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { installFakeTimeout, rejectOnAbort } from '../fake-timeout.ts';
import { renderApp, setDeviceStatus } from '../render-app.tsx';
import { createTestDevice } from '../test-device.ts';
import { createSignedInUser, createTrack, runServerCommand, serverUrl } from '../test-server.ts';
import { pressControl } from '../user-actions.ts';

async function renderSongScreen(track) {
  const { device } = await renderApp({ user: await createSignedInUser(), url: `/tracks/${track.id}` });
  await screen.findByRole('button', { name: 'Share' });
  return device;
}

function respondWithReadyVideo(request, sendRequest) {
  if (!request.endsWith('/share-video')) return sendRequest();
  return { ok: true, json: async () => ({ state: 'ready', videoUrl: serverUrl }) };
}

describe('sharing a track', () => {
  test('check 10: Share produces a video and opens the system share sheet', async () => {
    const artist = await createSignedInUser({ displayName: 'Odile Varn' });
    const track = await runServerCommand('createRenderableTrack', {
      artistId: artist.id,
      title: 'Low Tide Radio',
    });
    const { sharing } = await renderSongScreen(track);

    await pressControl('Share');

    expect(await screen.findByText('Preparing video…')).toBeOnTheScreen();
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1), { timeout: 45_000 });
    const [{ fileName, bytes }] = sharing.sharedFiles;
    expect(fileName).toBe('Low Tide Radio - Odile Varn.mp4');
    expect(bytes.includes('avc1')).toBe(true);
  });

  test('check 10: with the renderer down, the link is offered instead', async () => {
    await runServerCommand('dropJobs', 'render-share-video');
    const expireTimeout = installFakeTimeout(45_000);
    const track = await createTrack();
    const { sharing } = await renderSongScreen(track);
    await pressControl('Share');
    await screen.findByText('Preparing video…');

    expireTimeout();
    await screen.findByText('The video is taking too long. Share the link instead.');
    await pressControl('Share link only');

    expect(sharing.sharedLinks).toEqual([`${serverUrl}/t/${track.id}`]);
  });

  test('offers the link when the download of the video stalls', async () => {
    const expireTimeout = installFakeTimeout(45_000);
    const { network, sharing } = await renderSongScreen(await createTrack());
    network.interceptRequest = respondWithReadyVideo;
    sharing.downloadFile = jest.fn(({ signal }) => rejectOnAbort(signal));
    await pressControl('Share');
    await waitFor(() => expect(sharing.downloadFile).toHaveBeenCalled());

    expireTimeout();

    expect(
      await screen.findByText('The video is taking too long. Share the link instead.'),
    ).toBeOnTheScreen();
  });

  test('Retry requests the video again after a failed render', async () => {
    // This track has no media files, so its render fails.
    const track = await createTrack();
    const { network } = await renderSongScreen(track);
    await pressControl('Share');
    await screen.findByText("We couldn't make the video. Share the link instead.");
    network.requests = [];

    await pressControl('Retry');

    await waitFor(() => expect(network.requests).toContain(`POST /v1/tracks/${track.id}/share-video`));
  });

  test('does not open the system share sheet after the user has closed the sheet', async () => {
    const { network, sharing } = await renderSongScreen(await createTrack());
    network.interceptRequest = respondWithReadyVideo;
    const download = Promise.withResolvers();
    sharing.downloadFile = jest.fn(() => download.promise);
    await pressControl('Share');
    await waitFor(() => expect(sharing.downloadFile).toHaveBeenCalled());

    await userEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    await act(async () => download.resolve({ uri: 'file:///video.mp4', fileName: 'video.mp4' }));

    expect(sharing.sharedFiles).toEqual([]);
  });

  test('copies the link while offline', async () => {
    const track = await createTrack();
    const device = await renderSongScreen(track);
    await setDeviceStatus(device, { isOnline: false });
    await pressControl('Share');
    await screen.findByText('The video needs a connection. Share the link instead.');

    await pressControl('Copy link');

    expect(device.sharing.copiedTexts).toEqual([`${serverUrl}/t/${track.id}`]);
  });

  test('requests no video when the artist has turned videos off', async () => {
    const track = await createTrack({ isShareVideoEnabled: false });
    const { network } = await renderSongScreen(track);

    await pressControl('Share');

    await screen.findByText('The artist has turned off videos for this song.');
    expect(network.requests).not.toContain(`POST /v1/tracks/${track.id}/share-video`);
  });

  test('Send in chat opens the list of chats', async () => {
    await renderSongScreen(await createTrack({ isShareVideoEnabled: false }));

    await pressControl('Share');
    await pressControl('Send in chat');

    expect(await screen.findByText(/^No chats yet/)).toBeOnTheScreen();
  });
});

test('Share profile opens the system share sheet with the link', async () => {
  const artist = await runServerCommand('createUser', { handle: 'odilevarn' });
  const { device } = await renderApp({ user: await createSignedInUser(), url: `/users/${artist.id}` });

  await pressControl('Share profile');

  expect(device.sharing.sharedLinks).toEqual([`${serverUrl}/u/odilevarn`]);
});

describe('opening a shared link', () => {
  /** Discover excludes the user's own tracks, so only the Song screen can show this title. */
  async function createUserWithTrack() {
    const user = await createSignedInUser();
    return { user, track: await createTrack({ artistId: user.id, title: 'Night Bus' }) };
  }

  test('opens the track when the link launches the app', async () => {
    const { user, track } = await createUserWithTrack();

    await renderApp({ user, url: `/t/${track.id}` });

    expect(await screen.findByText('Night Bus')).toBeOnTheScreen();
  });

  test('opens the track after sign-in and Profile setup', async () => {
    const track = await createTrack();
    const newUser = await createSignedInUser({ handle: null });
    const { session } = await renderApp({ url: `/t/${track.id}` });
    await screen.findByRole('button', { name: 'Email me a code' });

    await act(() => session.signIn(newUser.session));
    await userEvent.paste(await screen.findByLabelText('Handle'), 'new_listener');
    await userEvent.paste(screen.getByLabelText('Display name'), 'New Listener');
    await pressControl('Start listening');

    expect(await screen.findByRole('adjustable')).toBeOnTheScreen();
  });

  test('opens the profile while the Song screen covers the tabs', async () => {
    await runServerCommand('createUser', { handle: 'odilevarn', bio: 'Tape loops' });
    await renderSongScreen(await createTrack());

    await act(() => router.navigate('/u/odilevarn'));

    expect(await screen.findByText('Tape loops')).toBeOnTheScreen();
  });

  test('opens the profile on "Try again" after a failed request', async () => {
    await runServerCommand('createUser', { handle: 'odilevarn', bio: 'Tape loops' });
    const device = createTestDevice();
    device.deviceStatus.setState({ isOnline: false });
    await renderApp({ user: await createSignedInUser(), device, url: '/u/odilevarn' });
    await screen.findByText(/^Can't open this profile/);
    await setDeviceStatus(device, { isOnline: true });

    await pressControl('Try again');

    expect(await screen.findByText('Tape loops')).toBeOnTheScreen();
  });

  test('shows an error when the profile does not exist', async () => {
    await renderApp({ user: await createSignedInUser(), url: '/u/unknown_handle' });

    expect(await screen.findByText(/Can't open this profile/)).toBeOnTheScreen();
  });
});
