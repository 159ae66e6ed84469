import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import * as market from '@/engine/markets/backtest';
import * as engine from '@/engine/projection/project';
import { setAssumptions } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { busyLife, lifeNamed } from '@/testing/lives';
import {
  fire,
  onArc,
  onCommit,
  opacityOf,
  outlineOf,
  settle,
  slide,
  touchDial,
  user,
} from '@/testing/phoneUser';
import { makeEvent, makeSaved } from '@/testing/plans';
import { savedLife } from '@/testing/savedLives';

const HIDDEN_TOO = { includeHiddenElements: true };
const coversShown = () =>
  screen.getAllByTestId('live-cover', HIDDEN_TOO).filter((cover) => opacityOf(cover) === 1);

async function launch() {
  await user.launch(makeSaved());
  await settle(1000);
}

/** Runs steps, and expects that neither React nor the store heard of any. */
async function expectQuiet(steps) {
  await settle(1000);
  const before = usePlanStore.getState();
  expect(onCommit).toHaveBeenCalled();
  onCommit.mockClear();
  await steps();
  expect(onCommit).toHaveBeenCalledTimes(0);
  expect(usePlanStore.getState()).toBe(before);
}

async function sweepDial(fractions) {
  const finger = await touchDial(onArc(fractions[0]));
  for (const fraction of fractions) await finger.moveTo(onArc(fraction));
  return finger;
}
const range = (from, to) =>
  Array.from({ length: Math.abs(to - from) + 1 }, (_, step) => from + step * Math.sign(to - from));

test.each([0, 200])('the dial makes no commit in 190 steps, scrolled by %d', async (y) => {
  await launch();
  await fire(screen.getByTestId('dashboard'), 'scroll', { nativeEvent: { contentOffset: { y } } });
  const line = outlineOf('live-line');
  let finger;
  await expectQuiet(async () => {
    finger = await sweepDial([...range(0, 100), ...range(99, 10)].map((stop) => stop / 100));
  });
  user.reads('fi-date', 'June 2045');
  user.reads('fi-age', 'Age 48 y 5 m');
  user.reads('dial-value', '+$500');
  expect(user.has('· preview only')).toBe(y > 0);
  expect(outlineOf('live-line')).not.toBe(line);
  expect(screen.getByTestId('fi-date')).toHaveTextContent('March 2048');

  await finger.lift();
  expect(screen.getByTestId('fi-date')).toHaveTextContent('June 2045');
  expect(coversShown()).toHaveLength(0);
});

test('nor does a change of tone, size or target', async () => {
  await launch();
  await user.tap('Return');
  let finger;
  await expectQuiet(async () => {
    finger = await sweepDial([...range(28, 48), ...range(47, 0)].map((stop) => stop / 48));
  });
  const [delta] = screen.getByTestId('dial-delta').findAll((node) => coversShown().includes(node));
  user.reads('dial-delta', 'no longer reached by 100');
  expect(getAnimatedStyle(delta).color).toBe('#B91C1C');
  // The presets double the text size, which makes a heading 36.
  expect(getAnimatedStyle(delta).fontSize).toBeLessThan(36);
  await finger.lift();

  await user.tap('Spending');
  await expectQuiet(() => sweepDial(range(40, 25).map((stop) => stop / 80)));
  user.reads('target', '$812,500');
  expect(opacityOf(screen.getByTestId('target-label', HIDDEN_TOO))).toBe(0);
});

test('nor does the target’s name, as it steps out of the line’s way', async () => {
  const account = { balance: 800000, monthlyContribution: 0 };
  await user.launch(makeSaved({ account, assumptions: { nominalReturnPct: 3.6 } }));
  const opacity = () => opacityOf(screen.getByTestId('target-label', HIDDEN_TOO));
  let finger = await sweepDial([0, 0.01]);
  expect(opacity()).toBe(1);
  await finger.lift();

  // At 5,000 a month the line meets the target in about three years, of the chart's forty.
  await expectQuiet(async () => {
    finger = await sweepDial(range(1, 100).map((stop) => stop / 100));
  });
  expect(opacity()).toBe(0);
  await finger.lift();
  expect(opacity()).toBe(1);
});

test('nor does a plan with events and locks', async () => {
  const { accounts, events } = busyLife(20, 10);
  const partTime = makeEvent({ name: 'Part-time', amount: 5000, fromAge: 'stop', untilAge: 60 });
  await user.launch(makeSaved({ accounts, events: [...events, partTime] }));
  await user.tap('Spending');
  const outlines = () => ['target', 'crossing', 'events-in'].map((id) => outlineOf(`live-${id}`));
  const before = outlines();
  await expectQuiet(() => sweepDial(range(40, 10).map((stop) => stop / 80)));
  outlines().forEach((outline, at) => expect(outline).not.toBe(before[at]));
});

test('nor does the line of a shortfall, as it clears', async () => {
  await user.launch(savedLife(lifeNamed('25,')));
  user.reads('shortfall-line', /short in Jan 2033/);
  await expectQuiet(() => sweepDial(range(0, 20).map((stop) => stop / 20)));
  user.reads('shortfall-line', /cover every cost/);
});

test.each([
  ['Annual return', range(0, 56), '9', /October 2044/],
  ['Withdrawal rate', range(60, 80), '10', /\$400,000/],
  ['Retirement spending', range(30, 0), '$10,000', /\$250,000/],
])('the %s slider makes no commit', async (label, stops, text, result) => {
  await launch();
  await user.tap('Assumptions');
  await expectQuiet(async () => {
    await slide(label, 'SlidingStart', stops[0]);
    for (const stop of stops) await slide(label, 'ValueChange', stop);
  });
  user.holds(label, text);
  user.reads('pinned-result', result);
});

test.each([
  ['Annual return', 56, 'lasted-withdrawalRatePct'],
  ['Withdrawal rate', 30, 'lasted-withdrawalRatePct'],
  ['Stock share', 0, 'lasted-stockSharePct'],
])('the odds hold, faded, until the %s slider is released', async (label, last, testID) => {
  await launch();
  await user.tap('Assumptions');
  await user.tap('More');
  const backtestOf = jest.spyOn(market, 'backtestOf');
  await expectQuiet(async () => {
    await slide(label, 'SlidingStart', 10);
    for (const stop of [9, 12, last]) await slide(label, 'ValueChange', stop);
  });
  expect(backtestOf).not.toHaveBeenCalled();
  user.reads(testID, /^93% lasted/);
  expect(opacityOf(screen.getByTestId(testID))).toBe(0.3);

  await slide(label, 'SlidingComplete', last);
  await settle();
  expect(backtestOf).toHaveBeenCalled();
  backtestOf.mockRestore();
  user.reads(testID, /^(?!93)\d+% lasted/);
  expect(opacityOf(screen.getByTestId(testID))).toBe(1);
});

test('the old date never shows between the last step and the release', async () => {
  await launch();
  const finger = await sweepDial([0, 0.05, 0.1]);
  onCommit.mockImplementationOnce(() => expect(coversShown()).not.toHaveLength(0)).mockClear();
  await finger.lift();
  expect(onCommit).toHaveBeenCalled();
  user.reads('fi-date', 'June 2045');
});

test('a cancelled gesture keeps the preview where it was', async () => {
  await launch();
  await (await sweepDial([0, 0.05, 0.1])).lift(State.CANCELLED);
  expect(screen.getByTestId('dial-value')).toHaveTextContent('+$500');
  expect(user.control('Apply')).toBeEnabled();
});

test.each([
  ['a new mode', () => user.tap('Return'), '7%', 'March 2048'],
  ['a save', () => act(() => save(setAssumptions({ nominalReturnPct: 9 }))), '+$0', 'October 2044'],
])('%s in mid-drag drops what the finger holds', async (_, interrupt, value, date) => {
  await launch();
  const finger = await sweepDial([0, 0.05, 0.1]);
  await interrupt();
  await settle();
  user.reads('fi-date', date);
  await finger.lift();
  user.reads('dial-value', value);
  expect(user.control('Apply')).toBeDisabled();
});

test('a fault in a step goes to the boundary', async () => {
  await launch();
  const finger = await sweepDial([0]);
  console.error.mockImplementation(() => {});
  const project = jest.spyOn(engine, 'project').mockImplementation(() => {
    throw new Error('A fault');
  });
  await finger.moveTo(onArc(0.1));
  project.mockRestore();
  console.error.mockReset();
  user.sees('Something went wrong');
  await user.tap('Try again');
  user.reads('fi-date', 'March 2048');
});

test('a tap on the track of a slider is not asked to set it', async () => {
  await launch();
  await user.tap('Assumptions');
  const [slider] = screen.getAllByTestId('slider', HIDDEN_TOO);
  expect(slider).not.toHaveProp('tapToSeek', true);
});
