import { maxBy, range } from 'es-toolkit';
import sharp from 'sharp';
import { convertMedia, getToneFrequencyHz } from './media-generators.ts';

const sampleRate = 8000;
const samplesPerMs = sampleRate / 1000;

/** Decodes an audio file to the mono samples that the next three functions take. */
export async function decodeAudio(bytes) {
  const outputArguments = ['-ac', '1', '-ar', String(sampleRate), '-f', 'f32le'];
  return new Float32Array(Uint8Array.from(await convertMedia(bytes, 'raw', { outputArguments })).buffer);
}

export function measureDurationMs(samples) {
  return samples.length / samplesPerMs;
}

/** 1 if `samples` differs from the start of `referenceSamples` only in its level. */
export function measureCorrelation(samples, referenceSamples) {
  const sumProducts = (first, second) =>
    samples.reduce((sum, _, index) => sum + first[index] * second[index], 0);
  const energyProduct = sumProducts(samples, samples) * sumProducts(referenceSamples, referenceSamples);
  return sumProducts(samples, referenceSamples) / Math.sqrt(energyProduct);
}

/** The strongest of the tone's frequencies in the `durationMs` that follow `startMs`. */
function measureFrequencyHz(samples, { startMs = 0, durationMs = 50 } = {}) {
  const windowSamples = samples.subarray(startMs * samplesPerMs, (startMs + durationMs) * samplesPerMs);
  return maxBy(range(190).map(getToneFrequencyHz), (frequencyHz) => {
    const step = (2 * Math.PI * frequencyHz) / sampleRate;
    return Math.hypot(
      windowSamples.reduce((sum, sample, index) => sum + sample * Math.cos(step * index), 0),
      windowSamples.reduce((sum, sample, index) => sum + sample * Math.sin(step * index), 0),
    );
  });
}

/** The position in the tone at which `samples` starts, to about 10 ms. */
export function measureToneStartMs(samples) {
  const firstFrequencyHz = measureFrequencyHz(samples);
  // The next frequency is the strongest once it fills half of the 50 ms window.
  const changeMs =
    25 + range(0, 1100, 5).find((startMs) => measureFrequencyHz(samples, { startMs }) > firstFrequencyHz);
  const firstSecond = range(190).find((seconds) => getToneFrequencyHz(seconds) === firstFrequencyHz);
  return 1000 * (firstSecond + 1) - changeMs;
}

/** Measured by ffmpeg's `ebur128` filter, which shares no code with the server's meter. */
export async function measureLoudness(bytes) {
  const outputArguments = [
    '-af',
    'ebur128=metadata=1:peak=sample,ametadata=print:file=output.txt',
    '-f',
    'null',
  ];
  const report = (await convertMedia(bytes, 'txt', { outputArguments })).toString();
  const readLastValue = (key) => Number.parseFloat(report.split(`lavfi.r128.${key}=`).at(-1));
  const peak = Math.max(readLastValue('sample_peaks_ch0'), readLastValue('sample_peaks_ch1'));
  return { lufs: readLastValue('I'), peakDbfs: 20 * Math.log10(peak) };
}

/** The stored RGB values at the centre of each quadrant, in the order of `quadrantColors`. */
export async function measureQuadrantColors(bytes) {
  const { data, info } = await sharp(bytes, { ignoreIcc: true }).raw().toBuffer({ resolveWithObject: true });
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const offset = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
      return [...data.subarray(offset, offset + 3)];
    }),
  );
}
