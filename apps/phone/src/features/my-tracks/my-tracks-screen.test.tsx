import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app.tsx';
import { createSignedInUser, createTrack, runServerCommand } from '../../../test/test-server.ts';
import { goToBurstStep, openUpload } from '../../../test/upload-actions.ts';
import { pressControl } from '../../../test/user-actions.ts';

async function openMyTracks(trackOverrides) {
  const user = await createSignedInUser();
  const track = await createTrack({ artistId: user.id, title: 'Dry Season', ...trackOverrides });
  await renderApp({ user, url: '/my-tracks' });
  return { user, track };
}

test('processes a failed track again on Retry', async () => {
  await runServerCommand('dropJobs', 'cut-burst');
  await openMyTracks({ state: 'failed', publishedAt: null, servedBurstStartMs: null });

  await pressControl('Retry');

  expect(await screen.findByText(/^Processing/)).toBeOnTheScreen();
});

test('passes the original file to the share sheet', async () => {
  const { device } = await openUpload();
  await goToBurstStep();
  await pressControl('Publish');
  await pressControl('Close');

  await pressControl('More options for Glass Orchard');
  await pressControl('Download original');

  await waitFor(() => expect(device.sharing.sharedFiles).toMatchObject([{ fileName: 'Glass_Orchard.m4a' }]));
});

test('saves the edits of a track', async () => {
  const { user, track } = await openMyTracks();
  await pressControl('More options for Dry Season');
  await pressControl('Edit');

  await fireEvent.changeText(await screen.findByLabelText('Title'), 'Wet Season');
  await pressControl(/^Share videos/, 'switch');
  await pressControl('Save');

  await screen.findByRole('button', { name: /^Wet Season/ });
  expect(await user.client.getTrack({ params: { trackId: track.id } })).toMatchObject({
    title: 'Wet Season',
    isShareVideoEnabled: false,
  });
});

test('deletes a track after confirmation', async () => {
  await openMyTracks();

  await pressControl('More options for Dry Season');
  await pressControl('Delete');
  await pressControl('Delete track');

  expect(await screen.findByText('Nothing published yet')).toBeOnTheScreen();
});

test('shows the removal reason of a removed track', async () => {
  await openMyTracks({ state: 'removed', removalReason: 'copyright' });

  expect(await screen.findByText('Removed after a report: copyright')).toBeOnTheScreen();
});

async function recordBursts(track, listenedTimesMs) {
  for (const listenedMs of listenedTimesMs) {
    const { client } = await createSignedInUser();
    await client.recordPlay({
      params: { playId: track.id },
      body: { trackId: track.id, kind: 'burst', listenedMs, skipped: false },
    });
  }
}

test('hides the retention curve in Insights under 10 listeners', async () => {
  const { track } = await openMyTracks();
  await recordBursts(track, [15_000, 15_000]);

  await pressControl(/^Dry Season/);

  expect(await screen.findByText(/The curve appears once 10 people .*: 2 so far/)).toBeOnTheScreen();
});

test('shows the retention curve and its biggest drop in Insights', async () => {
  const { track } = await openMyTracks();
  await recordBursts(track, [...Array(4).fill(6500), ...Array(6).fill(15_000)]);

  await pressControl(/^Dry Season/);

  expect(
    await screen.findByLabelText(
      '100% at 5 seconds, 60% at 10 seconds, 60% at 15 seconds. Biggest drop at 7 s',
    ),
  ).toBeOnTheScreen();
});
