import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '../render-app.tsx';
import { createSignedInUser, createTrack } from '../test-server.ts';
import { pressControl } from '../user-actions.ts';

async function createReportedTrack() {
  const track = await createTrack();
  const reporter = await createSignedInUser();
  const report = await reporter.client.createReport({ body: { reason: 'copyright', trackId: track.id } });
  return { track, report, getTrack: () => reporter.client.getTrack({ params: { trackId: track.id } }) };
}

test('check 12: a track that a curator adds to the featured playlist shows "Selected" in My Tracks', async () => {
  const curator = await createSignedInUser({ isCurator: true });
  const artist = await createSignedInUser();
  await createTrack({ artistId: artist.id, title: 'Night Bus' });
  await curator.client.createFeaturedPlaylist({ body: { title: 'Finalists', active: true } });
  await renderApp({ user: artist, url: '/my-tracks' });
  await screen.findByText('Featured: Not selected');

  await renderApp({ user: curator, url: '/settings' });
  await pressControl('Curation');
  await pressControl('Featured playlists', 'tab');
  await pressControl('Finalists');
  await userEvent.paste(await screen.findByLabelText('Search songs to add'), 'night');
  await pressControl('Add Night Bus');
  await screen.findByRole('button', { name: 'Remove Night Bus' });

  await renderApp({ user: artist, url: '/my-tracks' });
  expect(await screen.findByText('Featured: Selected')).toBeVisible();
});

test('creates and activates a playlist', async () => {
  const curator = await createSignedInUser({ isCurator: true });
  await renderApp({ user: curator, url: '/curation' });

  await pressControl('Featured playlists', 'tab');
  await pressControl('New playlist');
  await userEvent.paste(await screen.findByLabelText('Title'), 'Finalists');
  await pressControl('Save');
  await pressControl('Active', 'switch');
  await pressControl('Make active');

  await screen.findByRole('switch', { name: 'Active', checked: true });
  expect(await curator.client.getActiveFeaturedPlaylist()).toMatchObject({
    playlist: { title: 'Finalists' },
  });
});

test('hides Curation from a user who is not a curator', async () => {
  await renderApp({ user: await createSignedInUser(), url: '/settings' });

  await screen.findByRole('heading', { name: 'Settings' });
  expect(screen.queryByRole('button', { name: 'Curation' })).toBeNull();
});

test('opens Discover when a listener follows a link to Curation', async () => {
  await renderApp({ user: await createSignedInUser(), url: '/curation' });

  expect(await screen.findByText('No new songs yet')).toBeVisible();
});

test('reports a track from the Song screen', async () => {
  const curator = await createSignedInUser({ isCurator: true });
  const track = await createTrack({ title: 'Night Bus' });
  await renderApp({ user: await createSignedInUser(), url: `/tracks/${track.id}` });

  await pressControl('Report');
  await pressControl('Copyright', 'radio');
  await pressControl('Send report');

  await screen.findByText(/Report sent/);
  expect((await curator.client.listReports()).items).toMatchObject([
    { reason: 'copyright', content: { title: 'Night Bus' } },
  ]);
});

test('plays a reported track from its card', async () => {
  const { track } = await createReportedTrack();
  const { device } = await renderApp({
    user: await createSignedInUser({ isCurator: true }),
    url: '/curation',
  });

  await pressControl('Play song');

  await waitFor(() => expect(device.audioPlayer.getPlayingUri()).toContain(`${track.id}/audio`));
});

test('removes a reported track', async () => {
  const { getTrack } = await createReportedTrack();
  await renderApp({ user: await createSignedInUser({ isCurator: true }), url: '/curation' });

  await pressControl('Remove song');
  await pressControl('Remove');

  await screen.findByText('No open reports');
  await expect(getTrack()).rejects.toMatchObject({ code: 'not_found' });
});

test("does not undo another curator's removal with a late Dismiss", async () => {
  const { getTrack, report } = await createReportedTrack();
  const otherCurator = await createSignedInUser({ isCurator: true });
  const { device } = await renderApp({
    user: await createSignedInUser({ isCurator: true }),
    url: '/curation',
  });
  await screen.findByRole('button', { name: 'Dismiss' });
  await device.network.waitForResponses();
  await otherCurator.client.resolveReport({ params: { reportId: report.id }, body: { state: 'upheld' } });

  await pressControl('Dismiss');

  await screen.findByText('No open reports');
  await expect(getTrack()).rejects.toMatchObject({ code: 'not_found' });
});

test('undoes a removal', async () => {
  const { getTrack, report } = await createReportedTrack();
  const curator = await createSignedInUser({ isCurator: true });
  await curator.client.resolveReport({ params: { reportId: report.id }, body: { state: 'upheld' } });
  await renderApp({ user: curator, url: '/curation' });

  await pressControl('Upheld', 'tab');
  await pressControl('Undo');

  await screen.findByText('No upheld reports');
  expect(await getTrack()).toMatchObject({ state: 'published' });
});
