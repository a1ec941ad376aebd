import { z } from 'zod';

export const maxWaveformPeak = 255;

/** The interval of each value in an upload's `waveformPeaks` and in a track's `burstPeaks`. */
export const waveformIntervalMs = 250;

/** The levels of equally long consecutive intervals, as integers from 0 to `maxWaveformPeak`. */
export const waveformPeaksSchema = z.array(z.number());
