// The dev server's side of the offline web build. `e2e/offline.spec.js` has the export's.
import { keepOffline } from './keepOffline.web';
import { fetchLaterCode } from './Later.web';

jest.mock('./Later.web', () => ({ fetchLaterCode: jest.fn() }));

test.each([
  ['the dev server registers no worker', true, []],
  ['an export registers its worker', false, [['/sw.js']]],
])('%s', (_, isDev, registered) => {
  const register = jest.fn();
  Object.assign(globalThis, {
    __DEV__: isDev,
    navigator: { serviceWorker: { register }, storage: { persist() {} } },
    PerformanceObserver: function (onPaint) {
      this.observe = () => onPaint({ getEntriesByName: (name) => [{ name }] });
    },
  });
  keepOffline();
  expect(register.mock.calls).toEqual(registered);
  expect(fetchLaterCode).toHaveBeenCalledTimes(registered.length);
});
