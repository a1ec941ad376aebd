import type { AudioAnalysis } from '../../../database/tables/tracks.ts';
import { blockDurationMs, encodeLoudnessProfile, type BlockLevel } from '../../media/loudness-profile.ts';
import { calculateDetailedPeaks } from '../../media/waveform.ts';
import { LoudnessMeter, type StreamSampleRate } from './loudness-meter.ts';
import { createFeatureExtractor, segmentDurationMs, type SegmentFeatures } from './segment-features.ts';
import { suggestBurstStartMs } from './suggest-burst.ts';

const channelCount = 2;

/** Analyses interleaved stereo float samples as they arrive, and holds only one segment of them. */
export class AudioAnalyzer {
  readonly #samplesPerSecond: number;
  readonly #loudnessMeter: LoudnessMeter;
  readonly #extractFeatures: (samples: Float32Array) => SegmentFeatures;
  readonly #segmentSamples: Float32Array;
  readonly #levels: BlockLevel[] = [];
  readonly #segments: SegmentFeatures[] = [];
  #byteCount = 0;

  constructor(sampleRate: StreamSampleRate) {
    this.#samplesPerSecond = channelCount * sampleRate;
    this.#loudnessMeter = new LoudnessMeter(sampleRate);
    this.#extractFeatures = createFeatureExtractor(sampleRate);
    this.#segmentSamples = new Float32Array((this.#samplesPerSecond * segmentDurationMs) / 1000);
  }

  /** `chunk` can end in the middle of a sample. */
  appendBytes(chunk: Buffer): void {
    const segmentBytes = new Uint8Array(this.#segmentSamples.buffer);
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const copiedByteCount = chunk.copy(segmentBytes, this.#byteCount % segmentBytes.length, chunkOffset);
      chunkOffset += copiedByteCount;
      this.#byteCount += copiedByteCount;
      if (this.#byteCount % segmentBytes.length === 0) {
        this.#measureLevels(this.#segmentSamples);
        this.#segments.push(this.#extractFeatures(this.#segmentSamples));
      }
    }
  }

  getDurationMs(): number {
    return Math.round((1000 * this.#getSampleCount()) / this.#samplesPerSecond);
  }

  /** Call this once, after the last `appendBytes`. */
  finishAnalysis(): AudioAnalysis {
    this.#measureLevels(
      this.#segmentSamples.subarray(0, this.#getSampleCount() % this.#segmentSamples.length),
    );
    return {
      durationMs: this.getDurationMs(),
      suggestedBurstStartMs: suggestBurstStartMs(this.#segments),
      waveformPeaks: calculateDetailedPeaks(this.#levels),
      loudnessProfile: encodeLoudnessProfile(this.#levels),
    };
  }

  #getSampleCount(): number {
    return this.#byteCount / Float32Array.BYTES_PER_ELEMENT;
  }

  #measureLevels(samples: Float32Array): void {
    const samplesPerBlock = (this.#samplesPerSecond * blockDurationMs) / 1000;
    for (let offset = 0; offset < samples.length; offset += samplesPerBlock) {
      this.#levels.push(this.#loudnessMeter.measureBlock(samples.subarray(offset, offset + samplesPerBlock)));
    }
  }
}
