import { range } from 'es-toolkit';
import FFT from 'fft.js';

export const segmentDurationMs = 500;
export const pitchClassCount = 12;

/** Brings 44.1 and 48 kHz down to about 6 kHz, at which one FFT spans most of a segment. */
const decimationFactor = 8;
const fftSize = 2048;
const minFrequencyHz = 65;
const maxFrequencyHz = 2100;

const hannWindow = Float64Array.from(range(fftSize), (index) => Math.sin((Math.PI * index) / fftSize) ** 2);

export interface SegmentFeatures {
  rms: number;
  /** The strength of each pitch class, as a unit vector. All zero for silence. */
  chroma: Float64Array;
}

function getPitchClass(frequencyHz: number): number {
  const midiNote = Math.round(69 + pitchClassCount * Math.log2(frequencyHz / 440));
  return midiNote % pitchClassCount;
}

/** Fills `monoSamples` with the means of both channels over `decimationFactor` frames. */
function decimateToMono(stereoSamples: Float32Array, monoSamples: Float64Array): void {
  const groupSize = 2 * decimationFactor;
  for (let index = 0; index < monoSamples.length; index++) {
    let sum = 0;
    for (let offset = index * groupSize; offset < (index + 1) * groupSize; offset += 2) {
      sum += (stereoSamples[offset] ?? 0) + (stereoSamples[offset + 1] ?? 0);
    }
    monoSamples[index] = sum / groupSize;
  }
}

function calculateRms(samples: Float64Array): number {
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0;
    sumOfSquares += sample * sample;
  }
  return Math.sqrt(sumOfSquares / samples.length);
}

/** Returns a function that describes one segment of interleaved stereo samples. */
export function createFeatureExtractor(sampleRate: number): (samples: Float32Array) => SegmentFeatures {
  const decimatedRate = sampleRate / decimationFactor;
  const binWidthHz = decimatedRate / fftSize;
  const bins = range(Math.ceil(minFrequencyHz / binWidthHz), Math.ceil(maxFrequencyHz / binWidthHz)).map(
    (binIndex) => ({ binIndex, pitchClass: getPitchClass(binIndex * binWidthHz) }),
  );
  const fft = new FFT(fftSize);
  const monoSamples = new Float64Array(Math.floor((decimatedRate * segmentDurationMs) / 1000));
  const windowedSamples = new Float64Array(fftSize);
  const spectrum = new Float64Array(2 * fftSize);

  function calculateChroma(): Float64Array {
    for (let index = 0; index < fftSize; index++) {
      windowedSamples[index] = (monoSamples[index] ?? 0) * (hannWindow[index] ?? 0);
    }
    fft.realTransform(spectrum, windowedSamples);

    const chroma = new Float64Array(pitchClassCount);
    for (const { binIndex, pitchClass } of bins) {
      const real = spectrum[2 * binIndex] ?? 0;
      const imaginary = spectrum[2 * binIndex + 1] ?? 0;
      chroma[pitchClass] = (chroma[pitchClass] ?? 0) + Math.sqrt(real * real + imaginary * imaginary);
    }
    const norm = Math.hypot(...chroma);
    return norm > 0 ? chroma.map((strength) => strength / norm) : chroma;
  }

  return (stereoSamples) => {
    decimateToMono(stereoSamples, monoSamples);
    return { rms: calculateRms(monoSamples), chroma: calculateChroma() };
  };
}
