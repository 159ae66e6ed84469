// The target, the date and the words about them agree, on the Dashboard, Year by year and Milestones.
import { screen } from '@testing-library/react-native';
import * as drawdown from '@/engine/projection/drawdown';
import { lifeNamed } from '@/testing/lives';
import { user } from '@/testing/phoneUser';
import { makeSaved } from '@/testing/plans';
import { savedLife } from '@/testing/savedLives';

const launchLife = (name) => user.launch(savedLife(lifeNamed(name)));

test('pay that ends at 60 does not make a plan reached, nor its Coast', async () => {
  await launchLife('39');
  user.reads('fi-date', 'August 2032');
  user.reads('chip-coast', /Aug 2032/);
  await user.tap(/^Year by year/);
  user.sees(/For you, each year after you go part-time counts about 4% less/);
  user.sees(/as much as going part-time now, so Coast needs just that: \$464,628 today/);
  await user.tap('Back');
  await user.tap('Milestones');
  user.reads('milestone-coast', /projected.*comes with Full.*August 2032.*\$464,628/);
});

test('nor does pay until 55, with nothing saved', async () => {
  await launchLife('pay above');
  user.reads('fi-date', 'June 2079');
  user.reads('target', '$1,000,000');
  user.lacks('You have enough to stop now');
});

test('an inheritance at 60 is not leant on early, and the table ends on the date', async () => {
  await launchLife('an inheritance at 60');
  user.reads('fi-date', 'January 2044');
  await user.tap(/^Year by year/);
  expect(screen.getAllByTestId(/^year-/).at(-1)).toHaveProp('testID', 'year-Jan 2044');
  await user.tap('The years after you stop');
  user.reads('lasts-until', /past 100/);
});

test('a lock raises the target, says what it costs, and its remedy keeps its promise', async () => {
  await launchLife('34, the same');
  user.reads('target', '$1,781,252');
  user.reads('progress', '18%');
  user.reads('chip-halfway', /Jul 2035/);
  user.reads('lock-cost', /^Locked accounts cost you 5 y 1 m.*after you stop−4 y 11 m.*allow it/);
  await user.tap(/^Year by year/);
  user.reads('target-parts', /Extra that is locked away\+\$[\d,]+Your target\$1,781,252/);
  user.sees(/To stop in January 2045, you need \$[\d,]+ to last until December 2051/);
  await user.tap('Back');

  const before = user.stored();
  await user.tap(/^If you can draw on them/);
  user.sees(/^“Account 1”.* would open 5 years after.*February 2040\. Only do this if/);
  await user.tap('Cancel');
  expect(user.stored()).toEqual(before);
  await user.tap(/^If you can draw on them/);
  await user.tap('Change it');
  user.reads('fi-date', 'February 2040');
});

test('a return that runs out is told of, with no work under the finger', async () => {
  await launchLife('a low return');
  user.reads('runs-out', 'On your assumptions, the money runs out at 89.');
  await user.tap('Return');
  const lived = jest.spyOn(drawdown, 'drawdownOf');
  const lift = await user.holdDial(4 / 12, 7 / 12);
  expect(lived).not.toHaveBeenCalled();
  await lift();
  expect(lived).toHaveBeenCalled();
  user.reads('runs-out', /lasts past 100/);
  await user.tap('Reset');
  await user.tap(/runs out at 89\. Will it last\?$/);
  user.reads('lasts-until', /89/);
});

test('a plan that lasts says nothing of it, until a preview does not', async () => {
  await user.launch(makeSaved());
  user.lacks(/runs out|lasts past|Locked/);
  await user.tap('Return');
  const lift = await user.holdDial(7 / 12, 4 / 12);
  await lift();
  user.sees('On your assumptions, the money runs out at 89.');
});

test('someone who has stopped is offered no saving and no date', async () => {
  const saved = makeSaved({
    profile: { birthDate: '1965-01-06', annualSpending: 50000, stoppedOn: '2026-06-01' },
    account: { balance: 1150000 },
    milestones: [{ kind: 'halfway', firstReachedAt: '2019-03-09' }],
  });
  const AHEAD = /put in|saving\b|to stop\b|your date|not reached|Coast|20[2-9]\d/i;
  await user.launchOn('Milestones', saved);
  user.reads('passed-milestones', /Reached Halfway9 March 2019$/);
  user.lacks(AHEAD);
  await user.launchOn('Breakdown', saved);
  user.sees('By the same sum, $1,150,000 is enough for up to $46,000 a year.');
  user.sees('The years ahead, up to 100');
  user.lacks(AHEAD);
});
