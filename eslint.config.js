import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/test/**'];
const hermesMessage = 'Hermes does not implement this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '*/phone/{ios,android}', '**/expo-env.d.ts']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  {
    name: 'all code',
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    name: 'source',
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowTypedFunctionExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    name: 'tests',
    files: testFiles,
    // Vitest reads a fixture's dependencies from its destructuring pattern, which can be empty.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    name: 'react',
    files: ['{apps,dev}/phone/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // The type checker and Jest accept these, and the phone's JavaScript engine does not.
    name: 'hermes',
    files: ['apps/phone/**/*.{ts,tsx}', 'packages/contract/**/*.ts'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: hermesMessage },
        { name: 'Temporal', message: hermesMessage },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: hermesMessage },
        { object: 'Array', property: 'fromAsync', message: hermesMessage },
        { object: 'Intl', property: 'RelativeTimeFormat', message: hermesMessage },
        { object: 'Intl', property: 'PluralRules', message: hermesMessage },
        { object: 'Intl', property: 'ListFormat', message: hermesMessage },
        { object: 'Intl', property: 'Segmenter', message: hermesMessage },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="notation"][value.value="compact"]', message: hermesMessage },
      ],
    },
  },
);
