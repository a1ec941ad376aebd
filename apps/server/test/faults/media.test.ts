import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from 'vitest';
import { generateImage } from '../media-generators.ts';
import { getDefaultAudio } from '../publishing-fixtures.ts';
import { test as faultTest, openRequest } from './fixtures.ts';

const audio = await getDefaultAudio();

const test = faultTest.extend({
  worker: [async ({ deployment }, use) => use(await deployment.startWorker()), { scope: 'file', auto: true }],

  draft: async ({ artist, createUpload }, use) => {
    const audioUpload = await createUpload('audio', audio);
    const coverUpload = await createUpload('cover', await generateImage());
    for (const upload of [audioUpload, coverUpload]) {
      await upload.sendFile();
      await expect.poll(upload.getState).toBe('ready');
    }
    const uploadIds = { audioUploadId: audioUpload.id, coverUploadId: coverUpload.id };
    const { id: trackId } = await artist.client.createTrack({
      body: { ...uploadIds, title: 'Untitled', genre: 'pop', explicit: false },
    });
    await use({
      publishTrack: () => artist.client.publishTrack({ params: { trackId } }),
      getTrack: () => artist.client.getTrack({ params: { trackId } }),
    });
  },
});

test('an upload that is aborted during its body leaves no temporary file', async ({
  api,
  createUpload,
  deployment,
}) => {
  const upload = await createUpload('audio', audio);
  const request = openRequest(api, upload.uploadUrl, {
    method: 'PUT',
    headers: { 'content-length': audio.length },
  });
  request.body.write(audio.subarray(0, audio.length / 2));
  await expect.poll(() => deployment.listTemporaryFiles()).toHaveLength(1);

  request.body.destroy();

  await expect.poll(() => deployment.listTemporaryFiles()).toEqual([]);
  expect(await upload.getState()).toBe('pending');
});

test('a media request gets 503 while the store fails', async ({ deployment, draft, fetch }) => {
  const { coverUrl } = await draft.getTrack();

  const response = await deployment.runDuringStoreOutage(() => fetch(coverUrl));

  expect(response.status).toBe(503);
});

test('a track is published once a failing store has recovered', async ({ deployment, draft, worker }) => {
  const readFailureCount = () => worker.readMetric('job_failures_total{queue="cut-burst"}');
  const initialFailureCount = await readFailureCount();

  await deployment.runDuringStoreOutage(async () => {
    await draft.publishTrack();
    await expect.poll(readFailureCount).toBeGreaterThan(initialFailureCount);
  });

  await expect.poll(draft.getTrack).toMatchObject({ state: 'published' });
  expect(await deployment.listTemporaryFiles()).toEqual([]);
});

test('a hung ffmpeg is killed, and the retry publishes the track', async ({ deployment, draft }) => {
  await deployment.interceptNextFfmpeg('exec sleep 300');

  await draft.publishTrack();
  const processId = await deployment.waitForInterceptedFfmpeg();

  await expect.poll(draft.getTrack).toMatchObject({ state: 'published' });
  // Signal 0 only tests whether the process exists.
  expect(() => process.kill(processId, 0)).toThrow('ESRCH');
  expect(await deployment.listTemporaryFiles()).toEqual([]);
});

test('a playlist is rejected without a request for its entry', async ({ createUpload, onTestFinished }) => {
  const requestedPaths = [];
  const entryServer = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.end(audio);
  });
  await once(entryServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => entryServer.close());
  const entryUrl = `http://127.0.0.1:${entryServer.address().port}/song.m4a`;
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:32\n#EXTINF:32,\n${entryUrl}\n#EXT-X-ENDLIST\n`;
  const upload = await createUpload('audio', Buffer.from(playlist));

  await upload.sendFile();

  await expect.poll(upload.getState).toBe('rejected');
  expect(requestedPaths).toEqual([]);
});
