const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

const TESTS = ['**/__tests__/**', 'test/**', 'e2e/**', 'bench/**'];

/** Each part of the code, with the parts that it may not import. */
const FORBIDDEN = {
  'src/navigation': ['src/data', 'server'],
  'src/presentation': ['src/navigation', 'src/data', 'server'],
  'src/data': ['src/navigation', 'src/presentation', 'server'],
  'src/domain': ['src/navigation', 'src/presentation', 'src/data', 'server'],
  'src/core': ['src/navigation', 'src/presentation', 'src/data', 'src/domain', 'server'],
  server: ['src/navigation', 'src/presentation', 'src/data'],
};

const SCREENS = 'src/presentation/screens';
const SHARE_IT = 'Move what features share to components/<feature> or hooks/<feature>.';

const SWAPPED_CORNERS = /\brounded-[se]{1,2}\b|^border(Start|End)(Start|End)Radius$/;

const ZONES = [
  ...Object.entries(FORBIDDEN).map(([target, from]) => ({ target, from })),
  ...['components', 'hooks', 'store'].map((shared) => ({
    target: `src/presentation/${shared}`,
    from: SCREENS,
    message: SHARE_IT,
  })),
  ...readdirSync(SCREENS).map((feature) => ({
    target: `${SCREENS}/${feature}`,
    from: SCREENS,
    except: [feature],
    message: SHARE_IT,
  })),
];

module.exports = defineConfig([
  { ignores: ['dist', 'data', 'android', 'ios', 'coverage', '.expo', '.cache', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    // TypeScript checks these, and far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'server/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: ZONES }],
    },
  },
  {
    files: ['src/{core,domain}/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@react|expo|@expo|@reduxjs|nativewind)',
              message: 'The rules know nothing of React, Expo or the store.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/presentation/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Platform', property: 'OS', message: 'Split platform code by file suffix.' },
        { object: 'Alert', property: 'alert', message: 'Use the Sheet components.' },
      ],
      'no-restricted-syntax': [
        'error',
        ...['Literal[value=', 'TemplateElement[value.raw=', 'Identifier[name='].map((node) => ({
          selector: `${node}${SWAPPED_CORNERS}]`,
          message: 'Android swaps these corners. Use borderTopStartRadius and its kin in a style.',
        })),
      ],
    },
  },
  {
    files: [...TESTS, '*.config.js', 'scripts/**', 'plugins/**', 'sample/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Jest's mock factories must use `require`, and Playwright's fixtures must destructure.
    files: TESTS,
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-empty-pattern': 'off' },
  },
]);
