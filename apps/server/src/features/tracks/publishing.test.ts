import { parse as parseContentDisposition } from 'content-disposition';
import { expect, vi } from 'vitest';
import { convertMedia, generateToneWav, generateWav, getToneSample } from '../../../test/media-generators.ts';
import {
  decodeAudio,
  measureCorrelation,
  measureDurationMs,
  measureLoudness,
  measureToneStartMs,
} from '../../../test/media-measurements.ts';
import { getDefaultAudio, test } from '../../../test/publishing-fixtures.ts';
import { createStoredTrack } from '../../../test/stored-tracks.ts';
import { runFinalAttempt } from '../../../test/test-jobs.ts';

/** Runs `action` after the next job has loaded its track and before it writes its result. */
function runDuringNextJob(mediaStore, action) {
  vi.spyOn(mediaStore, 'readFile').mockImplementationOnce(async (key) => {
    await action();
    return mediaStore.readFile(key);
  });
}

test('publishes a Burst that starts at burstStartMs', async ({ createPublishedTrack, downloadFile }) => {
  const track = await createPublishedTrack({ burstStartMs: 10_400 });

  const samples = await decodeAudio(await downloadFile(track.burstUrl));

  expect(Math.abs(measureToneStartMs(samples) - 10_400)).toBeLessThan(20);
});

test('cuts a full 15 s at the very end of a track', async ({
  artist,
  createDraft,
  downloadFile,
  runJobs,
}) => {
  const draft = await createDraft();
  const params = { trackId: draft.id };
  await artist.client.updateTrack({ params, body: { burstStartMs: draft.durationMs - 15_000 } });
  await artist.client.publishTrack({ params });
  await runJobs();

  const samples = await decodeAudio(await downloadFile((await artist.client.getTrack({ params })).burstUrl));

  expect(Math.abs(measureDurationMs(samples) - 15_000)).toBeLessThan(25);
});

test('brings a quiet passage of a loud track to -14 LUFS', async ({ createPublishedTrack, downloadFile }) => {
  const getSample = (seconds) => (seconds < 10 ? 0.9 : 0.005) * getToneSample(seconds);
  const track = await createPublishedTrack({
    audio: generateWav({ durationSeconds: 30, getSample }),
    burstStartMs: 12_000,
  });

  const { lufs } = await measureLoudness(await downloadFile(track.burstUrl));

  expect(lufs).toBeCloseTo(-14, 0);
});

test('brings a noise-free float WAV above full scale to -14 LUFS', async ({
  createPublishedTrack,
  downloadFile,
}) => {
  const outputArguments = ['-af', 'volume=6', '-c:a', 'pcm_f32le'];
  const track = await createPublishedTrack({
    audio: await convertMedia(generateToneWav(30), 'wav', { outputArguments }),
  });

  const { lufs } = await measureLoudness(await downloadFile(track.burstUrl));

  expect(lufs).toBeCloseTo(-14, 0);
});

test('does not distort a Burst of loud solo bass', async ({ createPublishedTrack, downloadFile }) => {
  // K-weighting discounts 20 Hz, so this tone stays near full scale after the gain.
  const getSample = (seconds) => 0.9 * Math.sin(2 * Math.PI * 20 * seconds);
  const audio = generateWav({ durationSeconds: 30, getSample });
  const track = await createPublishedTrack({ audio, burstStartMs: 0 });

  const samples = await decodeAudio(await downloadFile(track.burstUrl));

  expect(measureCorrelation(samples.subarray(0, 80_000), await decodeAudio(audio))).toBeGreaterThan(0.995);
});

test('stops raising a Burst when its peaks near -1 dBFS', async ({ createPublishedTrack, downloadFile }) => {
  const getSample = (seconds) => 0.3 * Math.exp(-200 * (seconds % 1)) * getToneSample(seconds);
  const track = await createPublishedTrack({ audio: generateWav({ durationSeconds: 30, getSample }) });

  const { peakDbfs } = await measureLoudness(await downloadFile(track.burstUrl));

  expect(peakDbfs).toBeCloseTo(-1.5, 0);
});

test('serves the old Burst until a moved one is cut', async ({
  artist,
  createPublishedTrack,
  downloadFile,
  runJobs,
}) => {
  const track = await createPublishedTrack();
  const params = { trackId: track.id };

  const editedTrack = await artist.client.updateTrack({ params, body: { burstStartMs: 3500 } });
  expect(editedTrack).toMatchObject({ state: 'published', burstUrl: track.burstUrl });
  await runJobs();

  const samples = await decodeAudio(await downloadFile((await artist.client.getTrack({ params })).burstUrl));
  expect(Math.abs(measureToneStartMs(samples) - 3500)).toBeLessThan(20);
});

test('publishes the later Burst when it moves during the cut', async ({
  artist,
  createDraft,
  mediaStore,
  runJobs,
}) => {
  const params = { trackId: (await createDraft()).id };
  await artist.client.publishTrack({ params });
  runDuringNextJob(mediaStore, () => artist.client.updateTrack({ params, body: { burstStartMs: 3500 } }));

  await runJobs();

  expect(await artist.client.getTrack({ params })).toMatchObject({
    state: 'published',
    burstUrl: expect.stringContaining('/3500.m4a'),
  });
});

test('does not publish a track that is deleted during the cut', async ({
  artist,
  createDraft,
  database,
  mediaStore,
  runJobs,
}) => {
  const params = { trackId: (await createDraft()).id };
  await artist.client.publishTrack({ params });
  runDuringNextJob(mediaStore, () => artist.client.deleteTrack({ params }));

  await runJobs();

  expect(await database.selectFrom('tracks').select('state').execute()).toEqual([{ state: 'removed' }]);
});

test('publishes a failed track on retry', async ({ artist, createDraft, database, runJobs }) => {
  const params = { trackId: (await createDraft()).id };
  await database.updateTable('tracks').set({ state: 'failed' }).execute();

  await artist.client.publishTrack({ params });
  await runJobs();

  expect((await artist.client.getTrack({ params })).state).toBe('published');
});

test('returns to the served Burst when a moved one cannot be cut', async ({
  artist,
  dependencies,
  jobHandlers,
}) => {
  const track = await createStoredTrack(dependencies, { artistId: artist.id });
  const params = { trackId: track.id };
  await artist.client.updateTrack({ params, body: { burstStartMs: 3500 } });

  await jobHandlers['fail-burst']({ trackId: track.id, burstStartMs: 3500 });

  expect(await artist.client.getTrack({ params })).toMatchObject({
    state: 'published',
    burstStartMs: track.burstStartMs,
  });
});

test('sets a track to failed once its job has exhausted its retries', async ({
  artist,
  database,
  dependencies,
  jobHandlers,
  mediaStore,
  workerQueue,
}) => {
  const draft = await createStoredTrack(dependencies, {
    artistId: artist.id,
    state: 'draft',
    publishedAt: null,
  });
  const params = { trackId: draft.id };
  await artist.client.publishTrack({ params });
  mediaStore.readFile = () => Promise.reject(new Error('The store is unreachable'));

  await runFinalAttempt({ database, jobHandlers, workerQueue }, 'cut-burst');

  expect(await artist.client.getTrack({ params })).toMatchObject({ state: 'failed' });
});

test('lets the owner download the original byte for byte', async ({ artist, createDraft, downloadFile }) => {
  const { downloadUrl } = await artist.client.getTrackOriginal({
    params: { trackId: (await createDraft()).id },
  });

  expect((await downloadFile(downloadUrl)).equals(await getDefaultAudio())).toBe(true);
});

test('names the download as uploaded, without separators or control characters', async ({
  artist,
  createDraft,
  fetch,
}) => {
  const draft = await createDraft({ fileName: '../夜 🎵 "100%"\r\n.m4a' });
  const { downloadUrl } = await artist.client.getTrackOriginal({ params: { trackId: draft.id } });

  const { type, parameters } = parseContentDisposition(
    (await fetch(downloadUrl)).headers.get('content-disposition'),
  );

  expect([type, parameters.filename]).toEqual(['attachment', '.._夜 🎵 "100%"__.m4a']);
});
