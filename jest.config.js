// `.test.js` files hold logic and run once. `.test.jsx` files run on the iOS preset. These run on
// Android's too: the acceptance checks, and each file with a test that differs by platform.
const ALSO_ON_ANDROID = [
  'acceptance',
  'backup',
  'DayPicker',
  'entryRules',
  'interruptions',
  'platforms',
  'ProfileForm',
  'snapshot',
  'swipeBack',
  'TapShield',
];

const GESTURES = '<rootDir>/node_modules/react-native-gesture-handler/src';

const ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

const compiledFor = (platform) => ({
  '\\.[jt]sx?$': ['<rootDir>/testing/transform.js', { platform }],
});

const shared = {
  // Reading a global is slow inside Jest's sandbox. These become local variables of each module.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'Set',
    'String',
  ],
  moduleNameMapper: ALIAS,
  testEnvironment: '<rootDir>/testing/environment.js',
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
};

const phone = (platform, names) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: names.map((name) => `**/${name}.test.jsx`),
  transform: compiledFor(platform),
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/testing/lightReact.js', 'react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/phoneSetup.js'],
  moduleNameMapper: {
    ...ALIAS,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // As in Metro, all from source: the compiled Swipeable has no worklets.
    '^react-native-gesture-handler$': `${GESTURES}/index.ts`,
    '^react-native-gesture-handler/jest-utils$': `${GESTURES}/jestUtils`,
    '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURES}/components/ReanimatedSwipeable`,
  },
});

// `npm run jest` adds three of V8's options, which spend less on collecting garbage and on
// optimising code that each test file loads anew.
module.exports = {
  testTimeout: 180000,
  // Each worker compiles and warms up the same libraries, so more of them add work.
  maxWorkers: 2,
  // A worker keeps some of each file's modules, and slows as its heap grows.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    { ...shared, displayName: 'logic', transform: compiledFor('ios'), testMatch: ['**/*.test.js'] },
    phone('ios', ['*']),
    phone('android', ALSO_ON_ANDROID),
  ],
};
