import {
  formatCount,
  formatDuration,
  formatFileSize,
  formatInlineName,
  formatRelativeTime,
  formatShortRelativeTime,
} from './format.ts';

const now = new Date('2027-03-10T12:00:00Z');

test.each([
  [0, '0'],
  [9999, '9,999'],
  [10_000, '10K'],
  [12_390, '12.3K'],
  [999_999, '999K'],
  [4_500_000, '4.5M'],
])('formats the count %d as %s', (count, expectedText) => {
  expect(formatCount(count)).toBe(expectedText);
});

test.each([
  [-20, '0:00'],
  [6999, '0:06'],
  [900_000, '15:00'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [1, '1 KB'],
  [999_999, '1 MB'],
  [7_240_000, '7.2 MB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

test.each([
  ['2027-03-10T12:05:00Z', 'just now'],
  ['2027-03-10T08:10:00Z', '3 hours ago'],
  ['2027-03-08T10:00:00Z', '2 days ago'],
])('formats the relative time of %s as %s', (time, expectedText) => {
  expect(formatRelativeTime(time, now)).toBe(expectedText);
});

test.each([
  ['2027-03-10T12:05:00Z', 'now'],
  ['2027-03-10T11:00:01Z', '59 min'],
  ['2027-02-20T12:00:00Z', '2 w'],
])('formats the short relative time of %s as %s', (time, expectedText) => {
  expect(formatShortRelativeTime(time, now)).toBe(expectedText);
});

test.each([
  ['Odile', 'Odile'],
  ['نور', '\u200Eنور\u200E'],
  ['נועה', '\u200Eנועה\u200E'],
])('adds left-to-right marks around %s only if it is right-to-left', (name, expectedText) => {
  expect(formatInlineName(name)).toBe(expectedText);
});
