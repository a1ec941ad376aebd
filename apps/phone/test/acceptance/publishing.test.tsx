import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { renderApp, setDeviceStatus } from '../render-app.tsx';
import { createSignedInUser, runServerCommand } from '../test-server.ts';
import { goToBurstStep, goToDetailsStep, openUpload } from '../upload-actions.ts';
import { pressControl } from '../user-actions.ts';

async function waitForPublishedTracks(user) {
  await waitFor(async () => expect((await user.client.listOwnTracks()).items[0]?.state).toBe('published'), {
    timeout: 60_000,
    interval: 200,
  });
  return (await user.client.listOwnTracks()).items;
}

function isFileTransfer(request) {
  return request.startsWith('PUT') && request.includes('/uploads/');
}

describe('Upload', () => {
  test('check 2: publishes a 3-minute M4A with its Burst at 1:00, and lists it in My Tracks', async () => {
    const { user } = await openUpload(180);
    await goToBurstStep();
    for (let second = 54; second < 60; second++) await pressControl('1 second later');

    await pressControl('Publish');

    expect(await waitForPublishedTracks(user)).toMatchObject([
      { title: 'Glass Orchard', burstStartMs: 60_000 },
    ]);
    await pressControl('Close');
    expect(await screen.findByRole('button', { name: /^Glass Orchard, 0 plays/ })).toBeOnTheScreen();
  });

  test('check 3: blocks a 20 s file before any upload', async () => {
    const { device } = await openUpload(20);
    device.audioPlayer.fileDurationsMs.set(device.mediaPicker.audioResult.file.uri, 20_000);

    await pressControl('Choose audio file');

    expect(await screen.findByText(/30 s minimum/)).toBeOnTheScreen();
    expect(device.network.requests).not.toContain('POST /v1/uploads');
  });

  test("shows the server's rejection of a file whose duration the phone cannot read", async () => {
    await openUpload(20);

    await pressControl('Choose audio file');

    expect(await screen.findByText(/30 s minimum/)).toBeOnTheScreen();
  });

  test('rejects a cover under 500 px', async () => {
    const { device } = await openUpload();
    device.mediaPicker.imageResult.file.sizePx = 499;
    await pressControl('Choose audio file');

    await pressControl('Choose from photos');

    expect(await screen.findByText(/500 px minimum/)).toBeOnTheScreen();
  });

  test('offers Open Settings when file access is denied', async () => {
    const { device } = await openUpload();
    device.mediaPicker.audioResult = { status: 'denied' };

    await pressControl('Choose audio file');
    await pressControl('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('shows an error for each missing required field', async () => {
    await openUpload();
    await goToDetailsStep();
    await fireEvent.changeText(screen.getByLabelText('Title'), ' ');

    await pressControl('Next: pick your Burst');

    expect(screen.getByText('Give your track a title.')).toBeOnTheScreen();
    expect(screen.getByText('Pick a genre.')).toBeOnTheScreen();
  });

  test("steps back on Android's Back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openUpload();
    await goToDetailsStep();

    const [, handleBackPress] = addEventListener.mock.lastCall;
    await act(handleBackPress);

    expect(screen.getByRole('heading', { name: 'Step 2 of 4' })).toBeOnTheScreen();
  });

  test('previews from the default Burst start at 30%', async () => {
    const { device } = await openUpload();
    await goToBurstStep();

    await pressControl('Preview');

    expect(device.audioPlayer.getPlayingSource().positionMs).toBeCloseTo(12_000, -2);
  });

  test("publishes the server's suggested Burst", async () => {
    const { user } = await openUpload();
    await goToBurstStep();

    await pressControl('Use suggested part');
    await pressControl('Publish');

    const [track] = await waitForPublishedTracks(user);
    const audio = await user.client.getTrackAudio({ params: { trackId: track.id } });
    expect(track.burstStartMs).toBe(audio.suggestedBurstStartMs);
  });

  test('shows the track on the own Profile when its processing ends after Song was closed', async () => {
    const { user } = await openUpload();
    await runServerCommand('dropJobs', 'cut-burst');
    await goToBurstStep();
    await pressControl('Publish');
    await pressControl('Close');
    await pressControl('Profile', 'tab');
    await screen.findByRole('button', { name: 'Upload a track' });
    const [track] = (await user.client.listOwnTracks()).items;

    await runServerCommand('runJob', 'cut-burst', { trackId: track.id, burstStartMs: track.burstStartMs });

    expect(await screen.findByRole('button', { name: /^Glass Orchard by/ })).toBeOnTheScreen();
  });

  test('keeps the Burst picker when Publish gets no response', async () => {
    const { device } = await openUpload();
    await goToBurstStep();
    device.network.interceptRequest = () => Promise.reject(new TypeError('Request lost'));

    await pressControl('Publish');

    await screen.findByText(/your draft is saved/);
    expect(screen.getByRole('adjustable', { name: 'Burst start' })).toBeOnTheScreen();
  });

  test('records upload_published', async () => {
    const { user, device } = await openUpload();
    await goToBurstStep();

    await pressControl('Publish');

    const [track] = await waitForPublishedTracks(user);
    await waitFor(() =>
      expect(device.analytics.recordEvent).toHaveBeenCalledWith('upload_published', {
        trackId: track.id,
        genre: 'pop',
      }),
    );
  });

  test('publishes one track, with later edits, after a lost response', async () => {
    const { user, device } = await openUpload();
    await goToBurstStep();
    device.network.interceptRequest = async (request, sendRequest) => {
      const response = await sendRequest();
      if (request === 'POST /v1/tracks') throw new TypeError('Response lost');
      return response;
    };
    await pressControl('Publish');
    await screen.findByText(/your draft is saved/);
    device.network.interceptRequest = (request, sendRequest) => sendRequest();

    await pressControl('1 second later');
    await pressControl('Publish');

    expect(await waitForPublishedTracks(user)).toMatchObject([{ burstStartMs: 13_000 }]);
  });
});

describe('drafts', () => {
  test('continues a draft after a restart without sending its files again', async () => {
    const { user, device, session } = await openUpload();
    await goToBurstStep();
    const { draftStore } = session.store.getState().services;
    await waitFor(() => expect(draftStore.store.getState().drafts[0].cover.uploadId).not.toBeNull());

    await renderApp({ device, url: '/my-tracks' });
    await pressControl('Continue');
    await pressControl('Publish');

    await waitForPublishedTracks(user);
    expect(device.network.requests.filter(isFileTransfer)).toHaveLength(2);
  });

  test('publishes a draft after its session and uploads expired', async () => {
    const { user, device } = await openUpload();
    await goToBurstStep();
    await runServerCommand('advanceTime', { days: 31 });
    await runServerCommand('runJob', 'delete-expired-media');
    await pressControl('Publish');
    await screen.findByRole('button', { name: 'Email me a code' });

    await renderApp({
      device,
      url: '/my-tracks',
      user: { session: await runServerCommand('createSession', user.id) },
    });
    await pressControl('Continue');
    await pressControl('Publish');

    await waitFor(async () =>
      expect(await runServerCommand('selectRows', 'tracks')).toMatchObject([{ state: 'published' }]),
    );
  });

  test('retries a failed upload from My Tracks', async () => {
    const { device } = await openUpload();
    device.network.interceptRequest = (request, sendRequest) =>
      isFileTransfer(request) ? Promise.reject(new TypeError('Connection reset')) : sendRequest();
    await goToDetailsStep();
    await screen.findByText(/^Upload failed/);
    await pressControl('Save draft');
    device.network.interceptRequest = (request, sendRequest) => sendRequest();

    await pressControl('Retry');

    expect(await screen.findByText(/^0:40 ·/)).toBeOnTheScreen();
  });

  test.each(['isOnline', 'isForeground'])('starts a pending upload when %s becomes true', async (field) => {
    const { device } = await openUpload();
    await setDeviceStatus(device, { [field]: false });
    await goToDetailsStep();
    expect(device.network.requests).not.toContain('POST /v1/uploads');

    await setDeviceStatus(device, { [field]: true });

    expect(await screen.findByText(/^0:40 ·/)).toBeOnTheScreen();
  });

  test("does not show one user's draft to another", async () => {
    const { device, session } = await openUpload();
    await goToDetailsStep();
    await act(() => session.signOut());

    await renderApp({ device, url: '/my-tracks', user: await createSignedInUser() });

    expect(await screen.findByRole('button', { name: 'Upload your first track' })).toBeOnTheScreen();
  });

  test('deletes a draft with its files', async () => {
    const { device } = await openUpload();
    const pickedUris = [...device.fileStorage.files.keys()];
    await goToDetailsStep();
    await pressControl('Save draft');

    await pressControl(/^Glass Orchard, Draft/);
    await pressControl('Delete draft');
    await pressControl('Delete');

    await waitFor(() => expect([...device.fileStorage.files.keys()]).toEqual(pickedUris));
  });
});
