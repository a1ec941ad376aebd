import type { Genre } from '@music-discovery/contract';
import type { InstrumentName } from './instruments.ts';

/** A rhythm is one bar of 16 steps, in which `x` starts a note. */
export interface Style {
  beatsPerMinute: number;
  /** The MIDI note number of the key's tonic. */
  tonicPitch: number;
  /** Semitones above the tonic. */
  scale: number[];
  /** The root of each bar's chord, as an index into `scale`. */
  chordDegrees: number[];
  chordInstrument: InstrumentName;
  melodyInstrument: InstrumentName;
  rhythms: Record<'kick' | 'snare' | 'hiHat' | 'bass' | 'chords' | 'melody', string>;
}

const majorScale = [0, 2, 4, 5, 7, 9, 11];
const minorScale = [0, 2, 3, 5, 7, 8, 10];
const lydianScale = [0, 2, 4, 6, 7, 9, 11];
const mixolydianScale = [0, 2, 4, 5, 7, 9, 10];

export const styles = {
  indie: {
    beatsPerMinute: 112,
    tonicPitch: 57,
    scale: majorScale,
    chordDegrees: [0, 2, 5, 3],
    chordInstrument: 'pluck',
    melodyInstrument: 'bell',
    rhythms: {
      kick: 'x.....x.x.......',
      snare: '....x.......x...',
      hiHat: 'x.x.x.x.x.x.x.x.',
      bass: 'x.x.x.x.x.x.x.x.',
      chords: 'x..x..x...x.x...',
      melody: 'x...x.x...x.x...',
    },
  },
  pop: {
    beatsPerMinute: 118,
    tonicPitch: 60,
    scale: majorScale,
    chordDegrees: [0, 4, 5, 3],
    chordInstrument: 'piano',
    melodyInstrument: 'lead',
    rhythms: {
      kick: 'x...x...x...x...',
      snare: '....x.......x...',
      hiHat: '..x...x...x...xx',
      bass: 'x..x..x.x..x..x.',
      chords: 'x..x..x.x..x..x.',
      melody: 'x.x.x..x..x.x...',
    },
  },
  electronic: {
    beatsPerMinute: 124,
    tonicPitch: 53,
    scale: minorScale,
    chordDegrees: [0, 5, 2, 6],
    chordInstrument: 'pad',
    melodyInstrument: 'pluck',
    rhythms: {
      kick: 'x...x...x...x...',
      snare: '....x.......x...',
      hiHat: '..x...x...x...x.',
      bass: '..x...x...x...xx',
      chords: 'x...............',
      melody: 'x.xx.xx.x.xx.xx.',
    },
  },
  'hip-hop': {
    beatsPerMinute: 88,
    tonicPitch: 55,
    scale: minorScale,
    chordDegrees: [0, 3, 5, 4],
    chordInstrument: 'piano',
    melodyInstrument: 'bell',
    rhythms: {
      kick: 'x......x..x.....',
      snare: '....x.......x...',
      hiHat: 'x.x.x.x.x.x.xxx.',
      bass: 'x......x..x.....',
      chords: 'x.........x.....',
      melody: '..x.x..x....x...',
    },
  },
  rock: {
    beatsPerMinute: 126,
    tonicPitch: 52,
    scale: mixolydianScale,
    chordDegrees: [0, 6, 3, 0],
    chordInstrument: 'guitar',
    melodyInstrument: 'lead',
    rhythms: {
      kick: 'x.......x.x.....',
      snare: '....x.......x...',
      hiHat: 'x.x.x.x.x.x.x.x.',
      bass: 'x.x.x.x.x.x.x.x.',
      chords: 'x...x.x...x.x.x.',
      melody: 'x.....x.x...x...',
    },
  },
  folk: {
    beatsPerMinute: 100,
    tonicPitch: 55,
    scale: majorScale,
    chordDegrees: [0, 3, 0, 4],
    chordInstrument: 'pluck',
    melodyInstrument: 'piano',
    rhythms: {
      kick: 'x.......x.......',
      snare: '............x...',
      hiHat: '....x.......x...',
      bass: 'x.......x.......',
      chords: 'x...x.x...x.x.x.',
      melody: 'x...x...x.x.x...',
    },
  },
  jazz: {
    beatsPerMinute: 108,
    tonicPitch: 58,
    scale: majorScale,
    chordDegrees: [1, 4, 0, 5],
    chordInstrument: 'piano',
    melodyInstrument: 'bell',
    rhythms: {
      kick: 'x..........x....',
      snare: '.......x........',
      hiHat: 'x...x..xx...x..x',
      bass: 'x...x...x...x...',
      chords: 'x......x........',
      melody: 'x..xx..x...xx...',
    },
  },
  ambient: {
    beatsPerMinute: 90,
    tonicPitch: 50,
    scale: lydianScale,
    chordDegrees: [0, 1, 5, 4],
    chordInstrument: 'pad',
    melodyInstrument: 'bell',
    rhythms: {
      kick: 'x...............',
      snare: '................',
      hiHat: '........x.......',
      bass: 'x...............',
      chords: 'x...............',
      melody: 'x.....x.....x...',
    },
  },
} satisfies Partial<Record<Genre, Style>>;

export type StyledGenre = keyof typeof styles;
