// `.test.js` files hold logic and run once. `.test.jsx` files run on both phone presets.
const GESTURES = '<rootDir>/node_modules/react-native-gesture-handler/src';

const ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

const shared = {
  moduleNameMapper: ALIAS,
  testEnvironment: '<rootDir>/testing/environment.js',
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.jsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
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

module.exports = {
  testTimeout: 180000,
  projects: [
    { ...shared, displayName: 'logic', testMatch: ['**/*.test.js'] },
    phone('ios'),
    phone('android'),
  ],
};
