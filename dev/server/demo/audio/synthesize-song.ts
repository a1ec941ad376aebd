import { memoize } from 'es-toolkit';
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

function renderNote({ instrument, pitch, stepCount, gain }: Note, stepSeconds: number): Float32Array {
  const frequency = 440 * 2 ** ((pitch - 69) / 12);
  const durationSeconds = stepCount * stepSeconds + releaseSeconds;
  const getSample: (time: number, frequency: number) => number = instruments[instrument];
  return new Float32Array(Math.floor(durationSeconds * sampleRate)).map((_, index) => {
    const time = index / sampleRate;
    const envelope = Math.min(1, time / attackSeconds, (durationSeconds - time) / releaseSeconds);
    return gain * envelope * getSample(time, frequency);
  });
}

/** Adds `source` to `mix` from `startIndex` on. Passing `mix` as the source adds a repeating echo. */
function addSamples(mix: Float32Array, source: Float32Array, startIndex: number, gain = 1): void {
  const endIndex = Math.min(mix.length, startIndex + source.length);
  for (let index = startIndex; index < endIndex; index++) {
    mix[index] = (mix[index] ?? 0) + gain * (source[index - startIndex] ?? 0);
  }
}

function mixNotes(notes: Note[], stepSeconds: number): Float32Array {
  const getSampleIndex = (step: number): number => Math.round(step * stepSeconds * sampleRate);
  const renderCachedNote = memoize((note: Note) => renderNote(note, stepSeconds), {
    getCacheKey: ({ instrument, pitch, stepCount, gain }) => `${instrument}:${pitch}:${stepCount}:${gain}`,
  });
  const endStep = Math.max(...notes.map((note) => note.startStep + note.stepCount));
  const mix = new Float32Array(getSampleIndex(endStep) + tailSeconds * sampleRate);
  for (const note of notes) addSamples(mix, renderCachedNote(note), getSampleIndex(note.startStep));
  addSamples(mix, mix, getSampleIndex(echoStepCount), echoGain);
  return mix;
}

/** 16-bit mono PCM. `tanh` limits the peaks without clipping them. */
function encodeWav(samples: Float32Array): Buffer<ArrayBuffer> {
  const headerBytes = 44;
  const wav = Buffer.alloc(headerBytes + 2 * samples.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(2 * sampleRate, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - headerBytes, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(30_000 * Math.tanh(sample)), headerBytes + 2 * index),
  );
  return wav;
}

/** Returns a WAV file of about 40 seconds. The same `genre` and `seed` give the same song. */
export function synthesizeSong(genre: StyledGenre, seed: string): Buffer<ArrayBuffer> {
  const style = varyStyle(styles[genre], seed);
  const stepSeconds = 60 / style.beatsPerMinute / stepsPerBeat;
  return encodeWav(mixNotes(composeSong(style, seed), stepSeconds));
}
