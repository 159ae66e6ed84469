// The swipe from the left edge on inner screens, which only iOS needs from the app.
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { settle, user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

const findSwipe = () =>
  screen
    .UNSAFE_queryAllByType(GestureDetector)
    .map(({ props }) => props.gesture)
    .find(({ config }) => config?.testId === 'swipe-back');

async function swipe(translationX, { velocityX = 0, state = State.END } = {}) {
  await act(async () => fireGestureHandler(findSwipe(), [{ state, translationX, velocityX }]));
  await settle(600);
}

async function openAccount() {
  await user.tap('Accounts');
  await settle(600);
  await user.tap(/^Index funds,/);
}

beforeEach(() => user.launch(makeSaved()));

test('only an inner screen on iOS has the swipe', async () => {
  expect(findSwipe()).toBeUndefined();
  await user.open('Profile');
  expect(Boolean(findSwipe())).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  test.each([
    ['Edit account', openAccount],
    ["How it's worked out", () => user.tap(/^Year by year/)],
    ['Birth date', () => user.open('Profile')],
  ])('a swipe leaves the screen that says "%s"', async (text, open) => {
    await open();
    user.sees(text);
    await swipe(200);
    user.lacks(text);
  });

  test('a swipe asks before it loses a typed change', async () => {
    await openAccount();
    await user.type('Name', 'Index fund');
    await swipe(200);
    user.sees('Discard your changes?');
    await user.tap('Keep editing');
    user.holds('Name', 'Index fund');

    await swipe(200);
    await user.tap('Discard');
    user.lacks('Edit account');
    expect(user.stored().accounts[0].name).toBe('Index funds');
  });

  test('a short, reversed or interrupted swipe stays, and a flick leaves', async () => {
    await openAccount();
    await swipe(40);
    await swipe(150, { velocityX: -900 });
    await swipe(200, { state: State.CANCELLED });
    user.sees('Edit account');
    await swipe(40, { velocityX: 900 });
    user.lacks('Edit account');
  });

  test("it starts only in the page's margin, and gives way to a scroll", async () => {
    await openAccount();
    expect(findSwipe().config).toMatchObject({
      hitSlop: { left: 0, width: 16 },
      activeOffsetXEnd: 12,
      failOffsetYStart: -12,
      failOffsetYEnd: 12,
    });
  });
}
