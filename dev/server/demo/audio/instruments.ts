/** Returns a sample from -1 to 1, `time` seconds after the start of a note. Drums ignore `frequency`. */
type Instrument = (time: number, frequency: number) => number;

function getSine(cycleCount: number): number {
  return Math.sin(2 * Math.PI * cycleCount);
}

function getDecay(time: number, rate: number): number {
  return Math.exp(-time * rate);
}

/** White noise that depends only on `time`. */
function getNoise(time: number): number {
  return (Math.sin(time * 1e6) * 43758.5453) % 1;
}

/** Two-operator FM synthesis. A higher `depth` gives a brighter tone. */
function getFmTone(cycleCount: number, modulatorRatio: number, depth: number): number {
  return getSine(cycleCount + depth * getSine(cycleCount * modulatorRatio));
}

export const instruments = {
  kick: (time) => getSine(48 * time + 4 * (1 - getDecay(time, 30))) * getDecay(time, 11),
  snare: (time) => (0.7 * getNoise(time) + 0.3 * getSine(185 * time)) * getDecay(time, 20),
  hiHat: (time) => (0.4 * getNoise(time) + 0.6 * getFmTone(8200 * time, 0.147, 0.6)) * getDecay(time, 70),
  bass: (time, frequency) => getFmTone(frequency * time, 1, 0.2 * getDecay(time, 5)) * getDecay(time, 1.5),
  piano: (time, frequency) => getFmTone(frequency * time, 1, 0.25 * getDecay(time, 4)) * getDecay(time, 2),
  pluck: (time, frequency) => getFmTone(frequency * time, 3, 0.2 * getDecay(time, 9)) * getDecay(time, 4),
  bell: (time, frequency) => getFmTone(frequency * time, 4, 0.15 * getDecay(time, 5)) * getDecay(time, 2.5),
  lead: (time, frequency) => 0.6 * getFmTone(frequency * time + 0.08 * getSine(5.5 * time), 2, 0.18),
  guitar: (time, frequency) => 0.55 * Math.tanh(4 * getFmTone(frequency * time, 1, 0.2) * getDecay(time, 4)),
  pad: (time, frequency) =>
    0.4 *
    (getFmTone(frequency * time, 1, 0.12) + getSine(frequency * 1.004 * time)) *
    (1 - getDecay(time, 4)),
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof instruments;
