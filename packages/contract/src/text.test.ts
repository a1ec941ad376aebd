import { expect, test } from 'vitest';
import { createNameSchema, createTextSchema } from './text.ts';

test('counts an emoji as one character', () => {
  const schema = createTextSchema(0, 3);

  expect(schema.safeParse('🎵🎵🎵').success).toBe(true);
  expect(schema.safeParse('🎵🎵🎵🎵').success).toBe(false);
});

test.each(['a\0b', 'a\ud83c'])('rejects the unstorable text %j', (text) => {
  expect(createTextSchema(0, 10).safeParse(text).success).toBe(false);
});

test('replaces line breaks in a name with a space', () => {
  expect(createNameSchema(80).parse(' Glass\r\nOrchard\n')).toBe('Glass Orchard');
});

test.each(['', '  ', '\u200b'])('rejects the invisible name %j', (name) => {
  expect(createNameSchema(80).safeParse(name).success).toBe(false);
});
