// Runs before each phone test file. A console error or a network call fails the test.
import { cleanupAsync } from '@testing-library/react-native';
import memoizeOne from 'memoize-one';
import { device } from './device';
import { NOW } from './plans';

jest.mock('@react-native-async-storage/async-storage', () => require('./device').device.storage);
jest.mock('expo-file-system', () => require('./device').fileSystem);
jest.mock('react-native-view-shot', () =>
  require('./device').viewShot(require('react-native').Platform.OS),
);
jest.mock('expo-localization', () => ({ getLocales: () => [require('./device').device.locale] }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// For `user.launchOn`.
jest.mock('../app/navigation/AppDrawer', () => {
  const AppDrawer = jest.requireActual('../app/navigation/AppDrawer').default;
  const { createElement } = require('react');
  const { device } = require('./device');
  const Drawer = (props) =>
    createElement(AppDrawer, { ...props, firstRoute: device.firstRoute ?? props.firstRoute });
  return { __esModule: true, default: Drawer };
});

// Nothing is laid out in Jest. This puts a swiped row's Delete button 88 from the row's right edge.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  let calls = 0;
  const measure = () => ({ pageX: ++calls % 3 === 0 ? -88 : 0 });
  return { ...reanimated, __esModule: true, default: reanimated.default, measure };
});
// Each of React Native's exports is a getter that calls `require`, which is slow in Jest.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  if (get) Reflect.defineProperty(reactNative, name, { get: memoizeOne(get) });
}
// The drawer reads this export, which warns that it is deprecated.
Object.defineProperty(reactNative, 'InteractionManager', { value: undefined });

// The presets' TextInput lacks this method of the real one.
reactNative.TextInput.prototype.setSelection = jest.fn();

const network = jest.fn();
for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource']) {
  Object.defineProperty(globalThis, name, { value: network, configurable: true });
}

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
  });
  jest.clearAllMocks();
  jest.spyOn(console, 'error');
  device.reset();
  setTimeZone();
});

afterEach(async () => {
  await cleanupAsync();
  // Reanimated drops an unmounted style in the next frame. Left over, each slows every later test.
  await jest.advanceTimersByTimeAsync(20);
  jest.clearAllTimers();
  expect(network).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});
