import { expect, test } from 'vitest';
import { findDevelopmentFiles } from './development-files.ts';

test.for([
  '/dev/phone/index.ts',
  '/apps/phone/test/fake-audio-player.ts',
  '/apps/phone/src/ui/format.test.ts',
])('finds %s', (sourcePath) => {
  expect(findDevelopmentFiles(['/apps/phone/index.ts', sourcePath])).toEqual([sourcePath]);
});

test("ignores a dependency's dev directory", () => {
  expect(findDevelopmentFiles(['/node_modules/library/dev/index.js'])).toEqual([]);
});
