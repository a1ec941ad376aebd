import { afterEach, expect, test, vi } from 'vitest';
import { StartupError } from '../../config.ts';
import { requireFfmpeg, runFfmpeg } from './ffmpeg.ts';

afterEach(() => vi.unstubAllEnvs());

test('kills an ffmpeg that exceeds its timeout', async () => {
  const endlessArguments = ['-re', '-f', 'lavfi', '-i', 'anullsrc', '-f', 'null', '-'];

  await expect(runFfmpeg(endlessArguments, { timeoutMs: 50 })).rejects.toThrow('timeout of 50 ms');
});

test('throws StartupError when ffmpeg is not on PATH', async () => {
  vi.stubEnv('PATH', import.meta.dirname);

  await expect(requireFfmpeg()).rejects.toBeInstanceOf(StartupError);
});
