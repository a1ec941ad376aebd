import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const leftToRightMark = '\u200E';
/** The Unicode blocks from Hebrew to Arabic Extended-A. */
const rightToLeftPattern = /[\u0590-\u08FF]/;

const minuteMs = 60_000;
const hourMs = 60 * minuteMs;
const dayMs = 24 * hourMs;

const minAbbreviatedCount = 10_000;
const countUnits = [
  { value: 1e9, suffix: 'B' },
  { value: 1e6, suffix: 'M' },
  { value: 1e3, suffix: 'K' },
];

const timeUnits = [
  { durationMs: 365 * dayMs, suffix: 'y' },
  { durationMs: 7 * dayMs, suffix: 'w' },
  { durationMs: dayMs, suffix: 'd' },
  { durationMs: hourMs, suffix: 'h' },
  { durationMs: minuteMs, suffix: 'min' },
];

const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

/** "2,140", "12.3K", "123K", "4.5M". Abbreviations round down, so that 999,999 is not "1000K". */
export function formatCount(count: number): string {
  const unit = countUnits.find(({ value }) => count >= value);
  if (!unit || count < minAbbreviatedCount) return integerFormat.format(count);

  const unitCount = Math.floor((count * 10) / unit.value) / 10;
  return `${unitCount < 100 ? unitCount : Math.floor(unitCount)}${unit.suffix}`;
}

/** "68%" for a `fraction` of 0.68. */
export function formatPercentage(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** `singularNoun` for a `count` of 1, and its plural in -s otherwise. */
export function pluralizeNoun(count: number, singularNoun: string): string {
  return count === 1 ? singularNoun : `${singularNoun}s`;
}

/** "0:06", "3:24". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** "640 KB", "7.2 MB", in the decimal units that both systems' file pickers show. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Math.round(kilobytes / 100) / 10} MB`;
}

/** "just now", "3 hours ago". A `time` after `now`, from a clock difference, is "just now". */
export function formatRelativeTime(time: Date | string, now: Date = new Date()): string {
  if (now.getTime() - new Date(time).getTime() < minuteMs) return 'just now';
  return formatDistanceStrict(time, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** "now", "5 min", "2 h", "3 d". */
export function formatShortRelativeTime(time: Date | string, now: Date = new Date()): string {
  const elapsedMs = now.getTime() - new Date(time).getTime();
  const unit = timeUnits.find(({ durationMs }) => elapsedMs >= durationMs);
  return unit ? `${Math.floor(elapsedMs / unit.durationMs)} ${unit.suffix}` : 'now';
}

/** A name for use in a sentence. Without the marks, a right-to-left name would reverse the sentence's word order. */
export function formatInlineName(name: string): string {
  return rightToLeftPattern.test(name) ? `${leftToRightMark}${name}${leftToRightMark}` : name;
}
