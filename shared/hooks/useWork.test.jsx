import { act, renderHook } from '@testing-library/react-native';
import { useWork } from './useWork';

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Work of some pieces, each of which uses up a slice. */
const workOf = (name, pieces, onPiece) =>
  function* start() {
    for (let piece = 1; piece < pieces; piece++) yield void onPiece?.();
    return { name };
  };

function watch(start) {
  const seen = [];
  const hook = renderHook((work) => seen.push(useWork(work, { startsAtOnce: true })), {
    initialProps: start,
  });
  return { ...hook, seen };
}

let clock;
beforeEach(() => {
  let now = 0;
  clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 20));
});
afterEach(() => clock.mockRestore());

test('light work is never seen waiting', () => {
  const { seen, rerender } = watch(workOf('first', 1));
  rerender(workOf('second', 1));
  expect(seen.filter(({ isStale }) => isStale)).toEqual([]);
  expect(seen.at(-1).found).toEqual({ name: 'second' });
});

test('heavy work leaves the last result up as stale, and is dropped for newer work', async () => {
  const onDroppedPiece = jest.fn();
  const { seen, rerender } = watch(workOf('light', 1));
  rerender(workOf('dropped', 5, onDroppedPiece));
  rerender(workOf('heavy', 5));
  expect(seen.at(-1)).toEqual({ found: { name: 'light' }, isStale: true });
  await pass(100);
  expect(seen.at(-1)).toEqual({ found: { name: 'heavy' }, isStale: false });
  expect(onDroppedPiece).toHaveBeenCalledTimes(1);
});
