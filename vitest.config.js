import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests mostly wait for PostgreSQL and ffmpeg, so this suits two cores too. More could exhaust
    // the 100 connections that PostgreSQL allows by default.
    maxWorkers: 4,
    // A worker drops its database when it exits, which waits for a checkpoint.
    teardownTimeout: 60_000,
    projects: [
      { test: { name: 'contract', include: ['packages/contract/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['{apps/server,dev/server,benchmarks,scripts}/**/*.test.ts'],
          exclude: [...defaultExclude, 'apps/server/test/faults/**'],
          globalSetup: 'apps/server/test/global-setup.ts',
          // The server has no module-level state, so test files can share loaded modules.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['apps/server/test/faults/*.test.ts'],
          globalSetup: 'apps/server/test/global-setup.ts',
          isolate: false,
          // These tests start real processes, and wait for their real timeouts and retries.
          testTimeout: 240_000,
          hookTimeout: 120_000,
          expect: { poll: { interval: 200, timeout: 120_000 } },
        },
      },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: ['apps/server/test/global-setup.ts', 'test/browser/global-setup.ts'],
          // One worker, so that all files share one Chromium.
          fileParallelism: false,
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
