import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { device } from '@/testing/device';
import { changeBalance, dragDial } from '@/testing/journeys/steps';
import { fire, onArc, settle, touchDial, user } from '@/testing/phoneUser';
import { makeSaved, onceWritten } from '@/testing/plans';
import { ARC } from './arc';

const CENTRE = { x: ARC.centre, y: ARC.centre };

async function launchOn(mode, parts) {
  await user.launch(makeSaved(parts));
  await user.tap(mode);
  await settle(1000);
}

test('the value replaces the applied extra, and applying 0 removes it', async () => {
  await user.launch(makeSaved({ profile: { extraMonthlySaving: 100 } }));
  await dragDial(user, 0.02, 0.1);
  user.reads('fi-date', 'June 2045');
  await dragDial(user, 0.1, -0.05);
  user.reads('dial-delta', '+8 m');
  await user.tap('Apply');
  expect(user.stored().profile.extraMonthlySaving).toBe(0);
  user.reads('dial-delta', '');
  expect(user.control('Apply')).toBeDisabled();
});

test('spending moves the target alone, and Apply sets retirement spending', async () => {
  await launchOn('Spending');
  user.sees('Moves the target only, not what you save');
  await dragDial(user, 0.5, 25 / 80);
  user.reads('dial-value', '$32,500');
  user.reads('target', '$812,500');
  user.reads('fi-date', 'December 2044');
  await user.tap('Apply');
  expect(user.stored()).toEqual(
    onceWritten(makeSaved({ assumptions: { retirementSpending: 32500 } })),
  );
});

test.each([
  [999, '$999'],
  [1e10, '$10,000,000,000'],
])('spending of %d cannot step up', async (annualSpending, text) => {
  await launchOn('Spending', { profile: { annualSpending } });
  user.reads('dial-value', text);
  expect(user.control('Step up')).toBeDisabled();
});

test.each([
  [7.1, '7.1%', '7.25%'],
  [-2, '−2%', '−1.75%'],
])(
  'a return of %d shows as it is, snaps only when stepped, and Reset returns to it',
  async (nominalReturnPct, shown, stepped) => {
    await launchOn('Return', { assumptions: { nominalReturnPct } });
    const finger = await touchDial(onArc(Math.max(0, nominalReturnPct / 12)));
    await finger.lift();
    user.reads('dial-value', shown);
    user.reads('dial-delta', '');
    await user.tap('Step up');
    user.reads('dial-value', stepped);
    await user.tap('Reset');
    user.reads('dial-value', shown);
  },
);

test('switching mode, or any saved change, drops the preview', async () => {
  await user.launch(makeSaved());
  await user.tap('Step up');
  await user.tap('Return');
  await user.tap('Extra saving');
  user.reads('dial-value', '+$0');
  await user.tap('Step up');
  await changeBalance(user, '100001');
  await user.tap('Dashboard');
  user.reads('dial-value', '+$0');
});

test('the delta is in words where one side is never reached', async () => {
  await launchOn('Return');
  await dragDial(user, 7 / 12, 0);
  user.reads('dial-delta', 'no longer reached by 100');
  await user.tap('Apply');
  await dragDial(user, 0, 0.5);
  user.reads('dial-delta', 'now within reach');
});

test('a touch on the arc takes at once, and one inside it is left to the page', async () => {
  await user.launch(makeSaved());
  const inside = { x: ARC.centre, y: ARC.centre - 40 };
  const manager = { fail: jest.fn() };
  const { onTouchesDown } = getByGestureTestId('dial').handlers;
  onTouchesDown({ allTouches: [onArc(0.5)] }, manager);
  expect(manager.fail).not.toHaveBeenCalled();
  onTouchesDown({ allTouches: [inside] }, manager);
  expect(manager.fail).toHaveBeenCalled();

  await (await touchDial(inside)).lift();
  user.reads('dial-value', '+$0');
  await touchDial(onArc(0.5));
  user.reads('dial-value', '+$2,500');
});

test.each([
  ['round underneath', [-0.2, -0.4, -0.6, -0.8, -1, -1.1].map(onArc)],
  [
    'through the centre',
    [
      { ...CENTRE, x: ARC.centre - 30 },
      CENTRE,
      { x: ARC.centre + 30, y: ARC.centre - 1 },
      onArc(0.99),
    ],
  ],
])('going %s never jumps to the other end', async (_, points) => {
  await user.launch(makeSaved());
  const finger = await touchDial(onArc(0));
  for (const point of points) {
    await finger.moveTo(point);
    user.reads('dial-value', '+$0');
  }
});

test('a screen reader adjusts it, and hears the value and the date', async () => {
  await user.launch(makeSaved());
  for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
    await fire(screen.getByTestId('dial'), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expect(screen.getByTestId('dial')).toHaveAccessibilityValue({
    now: 2,
    text: '+$100 a month, −8 months',
  });
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Independent in July 2047',
    { queue: true },
  );
});

test('a failed Apply is shown, keeps the preview, and can be tried again', async () => {
  await user.launch(makeSaved());
  await user.tap('Step up');
  device.storage.fail('setItem');
  await user.tap('Apply');
  user.sees("Couldn't save");
  user.lacks('Applied');
  await user.tap('Apply');
  expect(user.stored().profile.extraMonthlySaving).toBe(50);
});
