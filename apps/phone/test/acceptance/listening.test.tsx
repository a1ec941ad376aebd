import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { findCardTitle, playAudio, swipeDiscover, waitForCachedBursts } from '../discover-actions.ts';
import { renderApp, setDeviceStatus } from '../render-app.tsx';
import { createSignedInUser, runServerCommand } from '../test-server.ts';

async function uploadFile({ client }, kind, base64) {
  const bytes = Buffer.from(base64, 'base64');
  const { id, uploadUrl } = await client.createUpload({
    body: { kind, fileName: kind, sizeBytes: bytes.length },
  });
  await nodeFetch(uploadUrl, { method: 'PUT', body: bytes });
  await waitFor(async () =>
    expect((await client.getUpload({ params: { uploadId: id } })).state).toBe('ready'),
  );
  return id;
}

async function publishTone(artist, fields) {
  const { audio, cover } = await runServerCommand('generateToneAndCover', 90);
  const uploadIds = {
    audioUploadId: await uploadFile(artist, 'audio', audio),
    coverUploadId: await uploadFile(artist, 'cover', cover),
  };
  const track = await artist.client.createTrack({
    body: { ...uploadIds, genre: 'pop', explicit: false, ...fields },
  });
  await artist.client.publishTrack({ params: { trackId: track.id } });
  await waitForTrack(artist, track, { state: 'published' });
  return track;
}

function waitForTrack({ client }, track, expectedFields) {
  return waitFor(async () =>
    expect(await client.getTrack({ params: { trackId: track.id } })).toMatchObject(expectedFields),
  );
}

/** The URL that is being streamed, or that the playing file was downloaded from. */
function getPlayingUrl({ audioPlayer, burstDirectory }) {
  const uri = audioPlayer.getPlayingUri();
  return burstDirectory.files.find((file) => file.uri === uri)?.url ?? uri;
}

test('check 4: a second account scrolls to a new track and hears a 15 s clip that starts at 1:00', async () => {
  const otherTracks = await runServerCommand('createTracksWithBurstFiles', 2);
  await publishTone(await createSignedInUser(), { title: 'Rising Tone', burstStartMs: 60_000 });
  const { device } = await renderApp({ user: await createSignedInUser() });

  for (let swipeCount = 0; swipeCount < otherTracks.length; swipeCount++) {
    if ((await findCardTitle()) !== 'Rising Tone') await swipeDiscover();
  }

  expect(await findCardTitle()).toBe('Rising Tone');
  const clip = await runServerCommand('measureTone', getPlayingUrl(device));
  expect(Math.abs(clip.startMs - 60_000)).toBeLessThanOrEqual(50);
  expect(Math.abs(clip.durationMs - 15_000)).toBeLessThanOrEqual(100);
});

test('check 5: 6 s of a Burst count as one play, and a replay within 10 minutes does not count', async () => {
  const [track] = await runServerCommand('createTracksWithBurstFiles', 1);
  const user = await createSignedInUser();
  const { device } = await renderApp({ user });
  await findCardTitle();

  await playAudio(device, 6000);
  await waitForTrack(user, track, { playCount: 1 });

  await swipeDiscover();
  expect(await findCardTitle()).toBe(track.title);
  await playAudio(device, 6000);
  await waitFor(async () => expect(await runServerCommand('selectRows', 'plays')).toHaveLength(2));

  await waitForTrack(user, track, { playCount: 1 });
  await userEvent.press(screen.getByRole('button', { name: 'Full song' }));
  expect(await screen.findByLabelText('1 play')).toBeOnTheScreen();
});

test('check 11: a like in airplane mode shows at once and syncs after reconnecting', async () => {
  const [track] = await runServerCommand('createTracksWithBurstFiles', 1);
  const user = await createSignedInUser();
  const { device } = await renderApp({ user });
  await waitForCachedBursts(device, 1);
  await setDeviceStatus(device, { isOnline: false });

  await userEvent.press(screen.getByRole('button', { name: 'Like' }));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unlike' })).toHaveTextContent('1');
  await waitForTrack(user, track, { isLiked: false });

  await setDeviceStatus(device, { isOnline: true });

  await waitForTrack(user, track, { isLiked: true, likeCount: 1 });
});
