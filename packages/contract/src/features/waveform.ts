import { z } from 'zod';

export const maxWaveformPeak = 255;

/** The levels of equally long consecutive intervals, as integers from 0 to `maxWaveformPeak`. */
export const waveformPeaksSchema = z.array(z.number());
