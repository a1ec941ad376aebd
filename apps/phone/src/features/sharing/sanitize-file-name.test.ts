import { sanitizeFileName } from './sanitize-file-name.ts';

test.each([
  ['夜のバス 🔥 100% (Remix).mp4', '夜のバス 🔥 100% (Remix).mp4'],
  ['AC/DC: Why? [Demo].WAV', 'AC_DC_ Why_ _Demo_.WAV'],
  ['Etude in C#.mp4', 'Etude in C_.mp4'],
  ['../song.mp3', '_._song.mp3'],
  ['no extension', 'no extension'],
])('converts %s to %s', (fileName, expectedFileName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedFileName);
});

test('shortens a long name by whole code points and keeps its extension', () => {
  expect(sanitizeFileName(`${'🔥'.repeat(80)}.mp4`)).toBe(`${'🔥'.repeat(60)}.mp4`);
});
