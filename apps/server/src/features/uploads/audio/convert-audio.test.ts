import { once } from 'es-toolkit';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import {
  convertMedia,
  generateToneWav,
  generateWav,
  wavDataSizeOffset,
} from '../../../../test/media-generators.ts';
import { decodeAudio, measureLoudness, measureToneStartMs } from '../../../../test/media-measurements.ts';
import { getDefaultAudio } from '../../../../test/publishing-fixtures.ts';
import { runInTemporaryDirectory } from '../../media/temporary-directory.ts';
import { InvalidFileError } from '../invalid-file-error.ts';
import { convertAudio } from './convert-audio.ts';

const toneWav = generateToneWav(32);
const getToneMp3 = once(() => convertMedia(generateToneWav(40), 'mp3'));

function convertBytes(bytes, streamName = 'stream.m4a') {
  return runInTemporaryDirectory(async (directoryPath) => {
    const originalPath = path.join(directoryPath, 'original');
    const streamPath = path.join(directoryPath, streamName);
    await writeFile(originalPath, bytes);
    await writeFile(path.join(directoryPath, 'other.wav'), toneWav);
    return { ...(await convertAudio(originalPath, streamPath)), stream: await readFile(streamPath) };
  });
}

function truncateFile(bytes, retainedRatio) {
  return bytes.subarray(0, Math.round(bytes.length * retainedRatio));
}

async function remuxM4a(inputArguments, outputArguments = []) {
  return convertMedia(await getDefaultAudio(), 'mp4', {
    inputArguments,
    outputArguments: ['-c:a', 'copy', ...outputArguments],
  });
}

function generateWavOfUnknownLength() {
  return Buffer.from(toneWav).fill(0xff, wavDataSizeOffset, wavDataSizeOffset + 4);
}

/** The silent start has a low bit rate, so a duration estimated from it is several times too long. */
function generateMp3WithoutXingHeader() {
  const getSample = (seconds) => (seconds < 10 ? 0 : 0.5 * Math.sin(1e7 * seconds ** 2));
  return convertMedia(generateWav({ durationSeconds: 32, getSample, sampleRate: 24_000 }), 'mp3', {
    outputArguments: ['-q:a', '2', '-compression_level', '9', '-write_xing', '0'],
  });
}

const videoInputArguments = ['-f', 'lavfi', '-i', 'color=size=16x16:rate=1:duration=40'];

test.each([
  ['a WAV of unknown length', generateWavOfUnknownLength],
  ['a VBR MP3 without a Xing header', generateMp3WithoutXingHeader],
  [
    'a video whose audio starts late',
    () => remuxM4a([...videoInputArguments, '-itsoffset', '2'], ['-c:v', 'mpeg4']),
  ],
])('measures the decoded duration of %s', async (_, createFile) => {
  const { durationMs } = await convertBytes(await createFile());

  expect(Math.abs(durationMs - 32_000)).toBeLessThan(100);
});

test('starts the stream where an edit list starts the audio', async () => {
  const { stream } = await convertBytes(await remuxM4a(['-ss', '1.5']));

  expect(Math.abs(measureToneStartMs(await decodeAudio(stream)) - 1500)).toBeLessThan(50);
});

test('removes the codec delay of an MP3 that does not state it', async () => {
  const original = await convertMedia(toneWav, 'mp3', {
    outputArguments: ['-ss', '0.5', '-write_xing', '0'],
  });

  const { stream } = await convertBytes(original);

  expect(Math.abs(measureToneStartMs(await decodeAudio(stream)) - 500)).toBeLessThan(20);
});

function generateSoloBassWav() {
  const getSample = (seconds) => (seconds < 2 ? 0.9 * Math.sin(2 * Math.PI * 55 * seconds) : 0);
  return convertMedia(generateWav({ durationSeconds: 30, getSample }), 'wav', {
    outputArguments: ['-af', 'pan=stereo|c0=c0|c1=c0'],
  });
}

test('does not distort a loud solo bass', async () => {
  const original = await generateSoloBassWav();

  const { stream } = await convertBytes(original);

  const expectedSamples = (await decodeAudio(original)).subarray(4000, 12_000);
  const actualSamples = (await decodeAudio(stream)).subarray(4000, 12_000);
  const errors = actualSamples.map((sample, index) => Math.abs(sample - expectedSamples[index]));
  expect(Math.max(...errors)).toBeLessThan(0.02);
});

test('adds no high-frequency noise to a solo bass', async () => {
  const { stream } = await convertBytes(await generateSoloBassWav());

  const outputArguments = ['-af', 'highpass=1000,highpass=1000', '-c:a', 'pcm_f32le'];
  const noiseSamples = await decodeAudio(await convertMedia(stream, 'wav', { outputArguments }));
  expect(Math.max(...noiseSamples.subarray(4000, 12_000))).toBeLessThan(0.0003);
});

test('limits a float WAV to full scale', async () => {
  const outputArguments = ['-af', 'volume=6', '-c:a', 'pcm_f32le'];

  const { stream } = await convertBytes(await convertMedia(toneWav, 'wav', { outputArguments }));

  expect((await measureLoudness(stream)).peakDbfs).toBeLessThan(1.5);
});

test('keeps the packets of stereo AAC unchanged', async () => {
  const original = await getDefaultAudio();

  const { stream } = await convertBytes(original);

  expect(stream.includes(original.subarray(10_000, 20_000))).toBe(true);
});

test('strips file and stream tags', async () => {
  const original = await remuxM4a(
    [],
    ['-metadata', 'artist=Legal Name', '-metadata:s', 'handler_name=Legal Name'],
  );

  const { stream } = await convertBytes(original);

  expect([original.includes('Legal Name'), stream.includes('Legal Name')]).toEqual([true, false]);
});

test.each([
  ['a WAV of 29.9 s', 'audio_too_short', () => generateToneWav(29.9)],
  [
    'an MP3 of 16 minutes',
    'audio_too_long',
    async () =>
      convertMedia(await getToneMp3(), 'mp3', {
        inputArguments: ['-stream_loop', '23'],
        outputArguments: ['-c', 'copy'],
      }),
  ],
  ['an MP3 truncated to over 30 s', 'audio_truncated', async () => truncateFile(await getToneMp3(), 0.8)],
  ['a truncated WAV', 'audio_truncated', () => truncateFile(toneWav, 0.1)],
  [
    'a truncated faststart M4A',
    'audio_truncated',
    async () => truncateFile(await remuxM4a([], ['-movflags', '+faststart']), 0.5),
  ],
  [
    'an M4A truncated before its index',
    'audio_unreadable',
    async () => truncateFile(await getDefaultAudio(), 0.5),
  ],
  [
    'a video without audio',
    'audio_unreadable',
    () => remuxM4a(videoInputArguments, ['-an', '-c:v', 'mpeg4']),
  ],
  ['an empty file', 'audio_unreadable', () => ''],
  ['a playlist that names a valid file', 'audio_unreadable', () => 'ffconcat version 1.0\nfile other.wav\n'],
])('rejects %s with %s', async (_, code, createFile) => {
  await expect(convertBytes(await createFile())).rejects.toMatchObject({ code });
});

test('does not throw InvalidFileError when ffmpeg cannot write its output', async () => {
  const conversion = convertBytes(toneWav, 'missing-directory/stream.m4a');

  await expect(conversion).rejects.not.toBeInstanceOf(InvalidFileError);
});
