import { fireEvent, screen } from '@testing-library/react-native';
import { doSlice } from '@/shared/utils/slices';
import { user } from '@/testing/phoneUser';

/** Endless work, each piece of which moves the fake clock by 1 ms. */
function* work() {
  for (let pieces = 1; ; pieces++) {
    jest.advanceTimersByTime(1);
    yield { pieces };
  }
}

test.each(['touchEnd', 'touchCancel'])('slices are short from a touch until %s', async (end) => {
  await user.launch();
  const [heading] = screen.getAllByRole('heading');
  fireEvent(heading, 'touchStart');
  expect(doSlice(work()).found.pieces).toBe(4);
  fireEvent(heading, end);
  expect(doSlice(work()).found.pieces).toBe(12);
});
