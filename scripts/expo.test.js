// What the project asks of Expo's command line.
import { version as reanimatedVersion } from 'react-native-reanimated/package.json';
import { expo, scripts } from '../package.json';

jest.mock('expo/bin/cli', () => ({}));
afterEach(() => jest.restoreAllMocks());

/** What the command line is given when an npm script runs in a shell with `env`. */
function run(script, env) {
  const words = scripts[script].split(' && ').at(-1).split(' ');
  expect(words[1]).toBe('scripts/expo.js');
  jest.replaceProperty(process, 'argv', words);
  jest.replaceProperty(process, 'env', env);
  jest.isolateModules(() => require('./expo'));
  return { words: process.argv.slice(2), ...process.env };
}

test('`npm start` is offline', () => {
  expect(run('start', {})).toMatchObject({ EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
});

test.each([{}, { EXPO_OFFLINE: '1' }])('the iPhone command is online in a shell with %j', (env) => {
  expect(run('start:iphone', env)).toEqual({
    words: ['start', '--go'],
    EXPO_OFFLINE: '0',
    EXPO_NO_TELEMETRY: '1',
  });
});

test('Reanimated is one that keeps settled values, and `expo install --fix` leaves it so', () => {
  expect(reanimatedVersion.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(
    0,
  );
  expect(expo.install.exclude).toContain('react-native-reanimated');
});
