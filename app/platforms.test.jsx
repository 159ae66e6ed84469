// Small differences between iOS and Android, on screens whose other tests need only one preset.
import { act, screen, within } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Dimensions, Platform } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { device } from '@/testing/device';
import { dragDial } from '@/testing/journeys/steps';
import { pressSystemBack, settle, user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';

const HIDDEN_TOO = { includeHiddenElements: true };

test('each step ticks once, even if ticking fails, and a drag writes nothing', async () => {
  const tick = Platform.OS === 'ios' ? selectionAsync : performAndroidHapticsAsync;
  tick.mockRejectedValueOnce(new Error('No haptics'));
  await user.launch(makeSaved());
  await dragDial(user, 0, 0.04);
  user.reads('dial-value', '+$200');
  expect(tick.mock.calls).toEqual(Array(4).fill(Platform.OS === 'ios' ? [] : ['clock-tick']));
  expect(device.storage.writeCount).toBe(0);
});

test("on iOS a figure's cover is lifted onto the baseline of the text that it hides", async () => {
  const window = Dimensions.get('window');
  act(() => Dimensions.set({ window: { ...window, fontScale: 1 } }));
  await user.launch(makeSaved());
  await settle(1000);
  await user.holdDial(0, 0.1);
  function liftOf(testID) {
    const cover = within(screen.getByTestId(testID)).getByTestId('live-cover', HIDDEN_TOO);
    return -getAnimatedStyle(cover).transform[0].translateY;
  }
  // Size 16 on a line of 22 has 22 − 19.36 to spare. Size 40 on a line of 48 has none.
  expect(liftOf('fi-age')).toBeCloseTo(Platform.OS === 'ios' ? 1.32 : 0);
  expect(liftOf('fi-date')).toBeCloseTo(0);
  act(() => Dimensions.set({ window }));
});

test('going back with half a number asks on the next screen, and records nothing', async () => {
  await user.launch(makeSaved());
  await user.tap('Assumptions');
  await user.type('Retirement spending', '4');
  await (Platform.OS === 'android' ? pressSystemBack() : user.tap('Dashboard'));
  await user.tap('Cancel');
  user.reads('fi-date', 'March 2048');
  expect(device.storage.writeCount).toBe(0);
});

test('a slider takes a touch on its whole height, and an Android input is not right-aligned', async () => {
  await user.launchOn('Assumptions', makeSaved());
  const [slider] = screen.UNSAFE_getAllByProps({ testID: 'slider' });
  expect(slider.props.style).toEqual({ height: 44 });
  expect(user.field('Inflation')).toHaveStyle({
    textAlign: Platform.OS === 'ios' ? 'right' : 'left',
  });
});
