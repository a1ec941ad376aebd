import type { BlockLevel } from '../../media/loudness-profile.ts';

export type StreamSampleRate = 44_100 | 48_000;

/** The K-weighting of ITU-R BS.1770: a high shelf, then a high-pass whose numerator is 1, -2, 1. */
const coefficients = {
  44_100: {
    shelf: { b0: 1.53084123, b1: -2.650979995, b2: 1.16907908, a1: -1.663655113, a2: 0.712595428 },
    highPass: { a1: -1.989169674, a2: 0.989199036 },
  },
  48_000: {
    shelf: { b0: 1.53512486, b1: -2.691696189, b2: 1.198392811, a1: -1.690659293, a2: 0.732480774 },
    highPass: { a1: -1.990047455, a2: 0.99007225 },
  },
};

type FilterState = [shelf1: number, shelf2: number, highPass1: number, highPass2: number];

/** In silence the filter state would decay to subnormal numbers, which are many times slower. */
const subnormalGuard = 1e-20;

/**
 * Measures consecutive blocks of interleaved stereo samples.
 * ffmpeg's `ebur128` filter costs as much as the decode itself, and reports no sample peak per block.
 */
export class LoudnessMeter {
  readonly #sampleRate: StreamSampleRate;
  readonly #filterStates: [FilterState, FilterState] = [
    [0, 0, 0, 0],
    [0, 0, 0, 0],
  ];

  constructor(sampleRate: StreamSampleRate) {
    this.#sampleRate = sampleRate;
  }

  measureBlock(samples: Float32Array): BlockLevel {
    const left = this.#measureChannel(samples, 0);
    const right = this.#measureChannel(samples, 1);
    return {
      power: left.power + right.power,
      peak: Math.max(left.peak, right.peak),
      rms: Math.max(left.rms, right.rms),
    };
  }

  /** Both filters are biquads in transposed direct form II. */
  #measureChannel(samples: Float32Array, channelIndex: 0 | 1): BlockLevel {
    const { shelf, highPass } = coefficients[this.#sampleRate];
    let [shelf1, shelf2, highPass1, highPass2] = this.#filterStates[channelIndex];
    let weightedEnergy = 0;
    let energy = 0;
    let peak = 0;
    for (let index = channelIndex; index < samples.length; index += 2) {
      const sample = (samples[index] ?? 0) + subnormalGuard;
      const shelved = shelf.b0 * sample + shelf1;
      shelf1 = shelf.b1 * sample + shelf2 - shelf.a1 * shelved;
      shelf2 = shelf.b2 * sample - shelf.a2 * shelved;
      const weighted = shelved + highPass1;
      highPass1 = -2 * shelved + highPass2 - highPass.a1 * weighted;
      highPass2 = shelved - highPass.a2 * weighted;
      weightedEnergy += weighted * weighted;
      energy += sample * sample;
      if (Math.abs(sample) > peak) peak = Math.abs(sample);
    }
    this.#filterStates[channelIndex] = [shelf1, shelf2, highPass1, highPass2];
    const sampleCount = samples.length / 2;
    return { power: weightedEnergy / sampleCount, peak, rms: Math.sqrt(energy / sampleCount) };
  }
}
