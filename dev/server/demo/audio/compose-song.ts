import { getSeededRandom } from '../seeded-random.ts';
import type { InstrumentName } from './instruments.ts';
import type { Style } from './styles.ts';

export const stepsPerBeat = 4;
const stepsPerBar = 16;
const octave = 12;

/** The degrees of a chord's root, third, fifth and octave, relative to its root. */
const chordToneOffsets = [0, 2, 4, 7];

export interface Note {
  instrument: InstrumentName;
  /** A MIDI note number. */
  pitch: number;
  startStep: number;
  stepCount: number;
  gain: number;
}

type Part = keyof Style['rhythms'];

interface Section {
  name: string;
  barCount: number;
  gain: number;
  parts: Part[];
}

const sections: Section[] = [
  { name: 'intro', barCount: 2, gain: 0.9, parts: ['chords'] },
  { name: 'intro', barCount: 2, gain: 0.6, parts: ['chords', 'hiHat', 'bass'] },
  { name: 'verse', barCount: 3, gain: 0.7, parts: ['chords', 'hiHat', 'bass', 'kick', 'melody'] },
  { name: 'break', barCount: 1, gain: 0.6, parts: ['chords', 'snare'] },
  { name: 'chorus', barCount: 8, gain: 1, parts: ['chords', 'hiHat', 'bass', 'kick', 'snare', 'melody'] },
  { name: 'outro', barCount: 2, gain: 0.7, parts: ['chords', 'melody'] },
];

const partGains: Record<Part, number> = {
  kick: 0.6,
  snare: 0.35,
  hiHat: 0.1,
  bass: 0.3,
  chords: 0.1,
  melody: 0.28,
};

interface Bar {
  style: Style;
  chordDegree: number;
  /** Bars with the same seed have the same melody. */
  melodySeed: string;
}

function getScalePitch({ tonicPitch, scale }: Style, degree: number): number {
  return tonicPitch + octave * Math.floor(degree / scale.length) + (scale[degree % scale.length] ?? 0);
}

/** A chord tone on each beat. Between beats, the scale step above that beat's tone. */
function getMelodyDegree({ chordDegree, melodySeed }: Bar, step: number): number {
  const beatIndex = Math.floor(step / stepsPerBeat);
  const triadOffset = 2 * Math.floor(3 * getSeededRandom(`${melodySeed}:${beatIndex}`));
  return chordDegree + triadOffset + (step % stepsPerBeat === 0 ? 0 : 1);
}

function getVoices(bar: Bar, part: Part, step: number): Pick<Note, 'instrument' | 'pitch'>[] {
  const { style, chordDegree } = bar;
  switch (part) {
    case 'bass':
      return [{ instrument: 'bass', pitch: getScalePitch(style, chordDegree) - 2 * octave }];
    case 'chords':
      return chordToneOffsets.map((offset) => ({
        instrument: style.chordInstrument,
        pitch: getScalePitch(style, chordDegree + offset),
      }));
    case 'melody': {
      const degree = getMelodyDegree(bar, step) % style.scale.length;
      return [{ instrument: style.melodyInstrument, pitch: getScalePitch(style, degree) + octave }];
    }
    default:
      return [{ instrument: part, pitch: 0 }];
  }
}

/** Each note lasts until the next one, or until the end of the bar. */
function parseRhythm(rhythm: string): { step: number; stepCount: number }[] {
  return [...rhythm.matchAll(/x\.*/g)].map((match) => ({ step: match.index, stepCount: match[0].length }));
}

/** Arranges `style` into intro, verse, chorus and outro, with a melody that depends on `seed`. */
export function composeSong(style: Style, seed: string): Note[] {
  const barSections = sections.flatMap((section) => Array<Section>(section.barCount).fill(section));
  return barSections.flatMap((section, barIndex) => {
    const chordIndex = barIndex % style.chordDegrees.length;
    const chordDegree = style.chordDegrees[chordIndex] ?? 0;
    const bar = { style, chordDegree, melodySeed: `${seed}:${section.name}:${chordIndex}` };
    return section.parts.flatMap((part) =>
      parseRhythm(style.rhythms[part]).flatMap(({ step, stepCount }) =>
        getVoices(bar, part, step).map((voice) => ({
          ...voice,
          startStep: barIndex * stepsPerBar + step,
          stepCount,
          gain: section.gain * partGains[part],
        })),
      ),
    );
  });
}
