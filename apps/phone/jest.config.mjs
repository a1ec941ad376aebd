import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';
import { availableParallelism } from 'node:os';

function createProject(displayName, { watchPlugins, passWithNoTests, ...preset }) {
  const {
    '\\.[jt]sx?$': [babelJest, babelOptions],
    ...assetTransforms
  } = preset.transform;
  const [, ...presetIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName,
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/test/environment.mjs',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {
      ...assetTransforms,
      '\\.m?[jt]sx?$': [
        babelJest,
        { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|standard-navigation|lucide-react-native|@shopify/flash-list|fast-check|pure-rand))',
      ...presetIgnorePatterns,
    ],
  };
}

export default {
  projects: [createProject('ios', iosPreset), createProject('android', androidPreset)],
  globalSetup: '<rootDir>/test/global-setup.mjs',
  globalTeardown: '<rootDir>/test/global-teardown.mjs',
  // Each worker has a server with its own database connections, of which PostgreSQL allows 100 by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 240_000,
};
