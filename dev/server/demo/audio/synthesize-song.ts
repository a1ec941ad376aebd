import { runFfmpeg } from '@music-discovery/server/src/features/media/ffmpeg.ts';
import { runInTemporaryDirectory } from '@music-discovery/server/src/features/media/temporary-directory.ts';
import { memoize } from 'es-toolkit';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getSeededRandom } from '../seeded-random.ts';
import { composeSong, stepsPerBeat, type Note } from './compose-song.ts';
import { instruments } from './instruments.ts';
import { styles, type Style, type StyledGenre } from './styles.ts';

const sampleRate = 22_050;
const attackSeconds = 0.003;
const releaseSeconds = 0.08;
const tailSeconds = 1.5;
const echoStepCount = 3;
const echoGain = 0.2;

/** Moves the key and the tempo slightly, so that two songs of one genre differ. */
function varyStyle(style: Style, seed: string): Style {
  return {
    ...style,
    tonicPitch: style.tonicPitch + Math.floor(5 * getSeededRandom(`${seed}:key`)),
    beatsPerMinute: style.beatsPerMinute + 12 * (getSeededRandom(`${seed}:tempo`) - 0.5),
  };
}

function renderNote({ instrument, pitch, stepCount }: Note, stepSeconds: number): Float32Array {
  const frequency = 440 * 2 ** ((pitch - 69) / 12);
  const durationSeconds = stepCount * stepSeconds + releaseSeconds;
  const getSample: (time: number, frequency: number) => number = instruments[instrument];
  const samples = new Float32Array(Math.floor(durationSeconds * sampleRate));
  for (let index = 0; index < samples.length; index++) {
    const time = index / sampleRate;
    const envelope = Math.min(1, time / attackSeconds, (durationSeconds - time) / releaseSeconds);
    samples[index] = envelope * getSample(time, frequency);
  }
  return samples;
}

/** Adds `source` to `mix` from `startIndex` on. Passing `mix` as the source adds a repeating echo. */
function addSamples(mix: Float32Array, source: Float32Array, startIndex: number, gain: number): void {
  const endIndex = Math.min(mix.length, startIndex + source.length);
  for (let index = startIndex; index < endIndex; index++) {
    mix[index] = (mix[index] ?? 0) + gain * (source[index - startIndex] ?? 0);
  }
}

function mixNotes(notes: Note[], stepSeconds: number): Float32Array {
  const getSampleIndex = (step: number): number => Math.round(step * stepSeconds * sampleRate);
  const renderCachedNote = memoize((note: Note) => renderNote(note, stepSeconds), {
    getCacheKey: ({ instrument, pitch, stepCount }) => `${instrument}:${pitch}:${stepCount}`,
  });
  const endStep = Math.max(...notes.map((note) => note.startStep + note.stepCount));
  const mix = new Float32Array(getSampleIndex(endStep) + tailSeconds * sampleRate);
  for (const note of notes)
    addSamples(mix, renderCachedNote(note), getSampleIndex(note.startStep), note.gain);
  addSamples(mix, mix, getSampleIndex(echoStepCount), echoGain);
  return mix;
}

/** Stereo AAC at 44.1 kHz, which the pipeline does not have to encode again. */
function encodeM4a(samples: Float32Array): Promise<Buffer<ArrayBuffer>> {
  return runInTemporaryDirectory(async (workingDirectory) => {
    await writeFile(path.join(workingDirectory, 'song.pcm'), samples);
    await runFfmpeg(
      [
        ['-f', 'f32le', '-ar', String(sampleRate), '-i', 'song.pcm'],
        [
          '-af',
          'aformat=channel_layouts=stereo,haas=side_gain=0.3,alimiter=limit=0.6:level_out=0.85',
          '-ar',
          '44100',
        ],
        ['-b:a', '112k', '-aac_coder', 'fast', '-aac_pns', '0', '-aac_is', '0', '-aac_ms', '0', 'song.m4a'],
      ].flat(),
      { workingDirectory },
    );
    return readFile(path.join(workingDirectory, 'song.m4a'));
  });
}

/** Returns an M4A file of about 40 seconds. The same `genre` and `seed` give the same song. */
export function synthesizeSong(genre: StyledGenre, seed: string): Promise<Buffer<ArrayBuffer>> {
  const style = varyStyle(styles[genre], seed);
  const stepSeconds = 60 / style.beatsPerMinute / stepsPerBeat;
  return encodeM4a(mixNotes(composeSong(style, seed), stepSeconds));
}
