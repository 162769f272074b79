import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|benchmarks|scripts)/|^react-(dom|native-web)',
  message: 'Production code must not import dev, test or browser modules.',
};
const LAYER_ESCAPE_IMPORTS = {
  regex: '^\\.\\./\\.\\./',
  message: 'Use a relative path inside a slice and an alias outside it.',
};

function restrictImports(files, forbiddenGroups, extraPatterns = []) {
  const directionPattern = {
    group: forbiddenGroups,
    message:
      'Imports go down: app → features → entities → shared → domain, and functions → domain.',
  };
  return {
    files: [files],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [TOOLING_IMPORTS, directionPattern, ...extraPatterns]},
      ],
    },
  };
}

function restrictLayer(layer, forbiddenLayers) {
  return restrictImports(
    `src/${layer}/**`,
    [
      ...forbiddenLayers.map(name => `@/${name}/*`),
      'firebase-admin',
      'firebase-functions',
    ],
    [LAYER_ESCAPE_IMPORTS],
  );
}

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    '**/build/',
    '**/dist/',
    '**/functions/lib/',
    'map/generated',
    'playwright-report',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['**/*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['src/**', 'domain/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'crypto',
        'process',
        'Buffer',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: 'Hermes does not implement toSorted.'},
      ],
    },
  },
  restrictLayer('app', ['native']),
  restrictLayer('features', ['app', 'native', 'features']),
  restrictLayer('entities', ['app', 'native', 'features', 'entities']),
  restrictLayer('shared', ['app', 'native', 'features', 'entities']),
  restrictLayer('native', ['app', 'features', 'entities']),
  restrictImports('domain/**', [
    '@/*',
    '**/src/*',
    'react',
    'react-native*',
    'firebase*',
  ]),
  restrictImports('functions/src/**', [
    '@/*',
    '**/src/*',
    'react',
    'react-native*',
  ]),
);
