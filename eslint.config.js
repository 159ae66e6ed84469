// Expo's rules, plus the import direction: app → features → store → shared → engine.
const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const LAYERS = ['app', 'features', 'store', 'shared', 'engine'];
const BORROWED = {
  onboarding: ['./profile/components/ProfileForm.jsx', './settings/components/RestoreButton.jsx'],
  settings: ['./dashboard/outlook/SnapshotCard.jsx'],
};
const TESTS = ['**/*.test.{js,jsx}', 'testing/**'];
// Node and browsers have these, so no test would notice them.
const NOT_IN_HERMES = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'groupBy',
  'fromAsync',
  'formatToParts',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./${above}`),
  message: `Imports point down: ${LAYERS.join(' → ')}.`,
}));
const featureZones = readdirSync(`${__dirname}/features`).map((feature) => ({
  target: `./features/${feature}`,
  from: './features',
  except: [`./${feature}`, ...(BORROWED[feature] ?? [])],
  message: 'Features do not import each other.',
}));

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/jsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
    },
  },
  {
    files: ['engine/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.\\.?/|date-fns/|memoize-one$)',
              message: 'The engine is plain arithmetic.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The engine has no clock: take `today` as an argument.',
        },
      ],
    },
  },
  {
    files: LAYERS.slice(0, -1).map((layer) => `${layer}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['@/engine/*'], message: 'Import from @/engine.' }] },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((property) => ({ property, message: 'Not every Hermes has it.' })),
      ],
    },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } } },
  {
    files: ['*.js', '{bench,e2e,plugins,scripts,testing}/**'],
    languageOptions: { globals: globals.node },
  },
]);
