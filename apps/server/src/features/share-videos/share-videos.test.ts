import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { createBlock, createTrack } from '../../../test/factories.ts';
import { convertMedia } from '../../../test/media-generators.ts';
import { decodeAudio, measureToneStartMs } from '../../../test/media-measurements.ts';
import { test as baseTest } from '../../../test/publishing-fixtures.ts';
import { listQueuedJobs } from '../../../test/test-jobs.ts';
import { runFfprobe } from '../media/ffmpeg.ts';
import { runInTemporaryDirectory } from '../media/temporary-directory.ts';
import { buildVideoKey, findVideoContent } from './video-content.ts';
import { waveformBox } from './video-layout.ts';
import { setVideoState } from './video-state.ts';

let renderedVideoBytes;

const test = baseTest.extend({
  /** The params of a track by `artist` that has no media files, so its render fails. */
  params: async ({ artist, database }, use) =>
    use({ trackId: (await createTrack(database, { artistId: artist.id })).id }),

  /** Stores a ready video for `params` without running ffmpeg. */
  readyVideo: async ({ dependencies, listener, mediaStore, params }, use) => {
    const content = await findVideoContent(dependencies, params.trackId);
    mediaStore.files.set(buildVideoKey(content), Buffer.from('video'));
    await setVideoState(dependencies, content, 'ready');
    await use({ key: buildVideoKey(content), ...(await listener.client.getShareVideo({ params })) });
  },

  /** The video of a track whose Burst starts at 12 s. It is rendered once for all tests. */
  videoBytes: async ({ createPublishedTrack, downloadFile, listener, runJobs }, use) => {
    if (!renderedVideoBytes) {
      const params = { trackId: (await createPublishedTrack({ burstStartMs: 12_000 })).id };
      await listener.client.requestShareVideo({ params });
      await runJobs();
      renderedVideoBytes = await downloadFile((await listener.client.getShareVideo({ params })).videoUrl);
    }
    await use(renderedVideoBytes);
  },
});

function probeStreams(videoBytes) {
  return runInTemporaryDirectory(async (directoryPath) => {
    const filePath = path.join(directoryPath, 'video.mp4');
    await writeFile(filePath, videoBytes);
    const { stdout } = await runFfprobe(['-show_streams', '-of', 'json', filePath]);
    return JSON.parse(stdout).streams;
  });
}

async function countYellowWaveformPixels(videoBytes, seconds) {
  const frame = await convertMedia(videoBytes, 'png', {
    inputArguments: ['-ss', String(seconds)],
    outputArguments: ['-frames:v', '1'],
  });
  const pixels = await sharp(frame).extract(waveformBox).raw().toBuffer();
  return pixels.filter((red, index) => index % 3 === 0 && red > 220 && pixels[index + 2] < 100).length;
}

describe('the rendered video', () => {
  test('is 15 s of 1080×1920 H.264 and AAC', async ({ videoBytes }) => {
    expect(await probeStreams(videoBytes)).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p', width: 1080, height: 1920, duration: '15.000000' },
      { codec_name: 'aac' },
    ]);
  });

  test('plays the Burst', async ({ videoBytes }) => {
    expect(measureToneStartMs(await decodeAudio(videoBytes))).toBeCloseTo(12_000, -2);
  });

  test('fills its waveform as it plays', async ({ videoBytes }) => {
    const earlyPixelCount = await countYellowWaveformPixels(videoBytes, 1);
    const latePixelCount = await countYellowWaveformPixels(videoBytes, 9);

    expect(latePixelCount).toBeGreaterThan(5 * earlyPixelCount);
  });
});

describe('requestShareVideo', () => {
  test('enqueues one job for concurrent requests', async ({ database, listener, params }) => {
    await Promise.all(Array.from({ length: 8 }, () => listener.client.requestShareVideo({ params })));

    expect(await listQueuedJobs(database)).toMatchObject([{ name: 'render-share-video' }]);
  });

  test('keeps the video after an edit that it does not show', async ({ artist, params, readyVideo }) => {
    await artist.client.updateTrack({ params, body: { genre: 'jazz' } });

    expect(await artist.client.requestShareVideo({ params })).toEqual({
      state: 'ready',
      videoUrl: readyVideo.videoUrl,
    });
  });

  test('renders again after the title changes', async ({ artist, params, readyVideo }) => {
    await artist.client.updateTrack({ params, body: { title: 'Renamed' } });

    const video = await artist.client.requestShareVideo({ params });

    expect([readyVideo.state, video.state]).toEqual(['ready', 'rendering']);
  });

  test('retries a failed render', async ({ database, listener, params, runJobs }) => {
    await listener.client.requestShareVideo({ params });
    await expect(runJobs()).rejects.toThrow();

    await listener.client.requestShareVideo({ params });

    expect(await listQueuedJobs(database)).toHaveLength(1);
  });

  test('enqueues another job once a render has timed out', async ({ clock, database, listener, params }) => {
    await listener.client.requestShareVideo({ params });
    clock.advanceTime({ minutes: 6 });

    await listener.client.requestShareVideo({ params });

    expect(await listQueuedJobs(database)).toHaveLength(2);
  });

  test('returns 403 when the artist has turned videos off', async ({ artist, listener, params }) => {
    await artist.client.updateTrack({ params, body: { isShareVideoEnabled: false } });

    await expect(listener.client.requestShareVideo({ params })).rejects.toMatchObject({ status: 403 });
  });

  test('returns 404 to a user whom the artist blocked', async ({ artist, database, listener, params }) => {
    await createBlock(database, { blockerId: artist.id, blockedId: listener.id });

    await expect(listener.client.requestShareVideo({ params })).rejects.toMatchObject({ status: 404 });
  });
});

describe('the render job', () => {
  test('sets the state to failed when it cannot render', async ({ listener, params, runJobs }) => {
    await listener.client.requestShareVideo({ params });

    await expect(runJobs()).rejects.toThrow();

    expect(await listener.client.getShareVideo({ params })).toEqual({ state: 'failed', videoUrl: null });
  });

  test('deletes the file of an outdated version', async ({
    artist,
    mediaStore,
    params,
    readyVideo,
    runJobs,
  }) => {
    await artist.client.updateTrack({ params, body: { title: 'Second title' } });
    await artist.client.requestShareVideo({ params });
    await artist.client.updateTrack({ params, body: { title: 'Third title' } });

    await runJobs();

    expect(mediaStore.files.has(readyVideo.key)).toBe(false);
  });
});

describe('videoUrl', () => {
  test('serves a byte range without a session', async ({ fetch, readyVideo }) => {
    const response = await fetch(readyVideo.videoUrl, { headers: { range: 'bytes=0-2' } });

    expect([response.status, await response.text()]).toEqual([206, 'vid']);
  });

  test('returns 404 once the track is deleted', async ({ artist, fetch, params, readyVideo }) => {
    await artist.client.deleteTrack({ params });

    expect((await fetch(readyVideo.videoUrl)).status).toBe(404);
  });

  test('returns 404 once the artist turns videos off', async ({ artist, fetch, params, readyVideo }) => {
    await artist.client.updateTrack({ params, body: { isShareVideoEnabled: false } });

    expect((await fetch(readyVideo.videoUrl)).status).toBe(404);
  });
});
