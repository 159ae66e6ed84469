// The odds on the Dashboard. The figures are those of `testing/cases/lives.json`.
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import * as dateRange from '@/engine/markets/dateRange';
import * as record from '@/engine/markets/record';
import { lifeNamed } from '@/testing/lives';
import { settle, user } from '@/testing/phoneUser';
import { makeEvent, makeSaved } from '@/testing/plans';

const HIDDEN_TOO = { includeHiddenElements: true };
const band = () => screen.getByTestId('luck-band', HIDDEN_TOO);
const bandOutline = () => band().findByType(Path).props.d;

test('the record is not touched before the first frame', async () => {
  const loads = jest.spyOn(record, 'startCount');
  const frames = jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation(() => 0);
  await user.launch(makeSaved());
  user.reads('fi-date', 'March 2048');
  expect(loads).not.toHaveBeenCalled();
  frames.mockRestore();
  await user.restart();
  expect(loads).toHaveBeenCalled();
});

test('the known scenario has its range, its share rounded down, and no warning', async () => {
  await user.launch(makeSaved());
  user.reads('date-range', '2041 to 2053');
  user.reads('odds', '93%');
  user.lacks(/^Risky/);
  user.sees(/^In any one year, 8 in 10 outcomes .* US history, and no promise/);
  expect(screen.getByTestId('chart')).toHaveAccessibleName(
    /In any one year, 8 in 10 .* In January 2052 it runs from \$[\d,]+ to \$/,
  );
  await user.tap(/^How sure is it/);
  user.sees(/US history, and no promise.*grew 6% a year after inflation, and you assume 3\.9%/);
});

test('a plan that is all cash has no band, and no word of one', async () => {
  await user.launch(makeSaved({ account: { type: 'cash', isCash: true } }));
  user.sees(/^US history/);
  user.lacks(/band/);
  expect(screen.queryByTestId('luck-band', HIDDEN_TOO)).toBeNull();
  expect(screen.getByTestId('chart')).not.toHaveAccessibleName(/8 in 10/);
});

test('they follow a preview on release, and fade without any work until then', async () => {
  const work = jest.spyOn(dateRange, 'rangeOf');
  await user.launch(makeSaved({ events: [makeEvent()] }));
  const before = bandOutline();
  work.mockClear();
  const lift = await user.holdDial(0, 0.1);
  await settle(1000);
  expect(work).not.toHaveBeenCalled();
  expect(getAnimatedStyle(band()).opacity).toBe(0.3);

  await lift();
  await settle();
  const { backtests, dateRange: range } = lifeNamed('a pension, and the dial');
  const [early, late] = [range.early, range.late].map((month) => 2027 + Math.floor(month / 12));
  user.reads('date-range', `${early} to ${late}`);
  user.reads('odds', `${Math.floor(backtests.at(-1).lasted / 18.29)}%`);
  expect(bandOutline()).not.toBe(before);
  expect(getAnimatedStyle(band()).opacity).toBe(1);
});

test('a plan that is reached, and lasted in under 75%, says so by the headline and in its snapshot', async () => {
  // Drawing 7% for 70 years. The Trinity study has 49% for a mere 30.
  const warning = /Risky: lasted in [1-4]\d% of past markets/;
  await user.launch(
    makeSaved({ account: { balance: 571429 }, assumptions: { withdrawalRatePct: 7 } }),
  );
  user.reads('fi-date', 'Reached');
  user.reads('date-range', 'already there');
  user.reads('risk', warning);
  await user.open('Settings');
  await user.tap('Export snapshot');
  expect(screen.getByTestId('snapshot', HIDDEN_TOO)).toHaveTextContent(warning);
});

test('a plan with no date has no share', async () => {
  await user.launch(makeSaved({ account: { balance: 0, monthlyContribution: 0 } }));
  user.reads('date-range', 'not by 100');
  user.reads('odds', 'no date yet');
});
