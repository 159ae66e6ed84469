// The dates and targets are those of `testing/cases/lives.json`.
import { screen, within } from '@testing-library/react-native';
import { device } from '@/testing/device';
import { fire, user } from '@/testing/phoneUser';
import { makeEvent, makeSaved } from '@/testing/plans';

const saved = () => user.stored().assumptions;

async function openWith(parts) {
  await user.launchOn('Assumptions', makeSaved(parts));
}

test('it starts closed, saving growth is live, and its default is not stored', async () => {
  await openWith({ profile: { extraMonthlySaving: 100 } });
  user.lacks('Saving growth');
  await user.tap('More');
  const lift = await user.holdSlider('Saving growth', 0, 0.2);
  user.reads('pinned-result', /September 2045/);
  expect(device.storage.writeCount).toBe(0);
  await lift();
  expect(saved()).toStrictEqual({ ...makeSaved().assumptions, savingGrowthPct: 2 });

  const card = within(screen.getByTestId('assumption-savingGrowthPct'));
  await fire(card.getByLabelText('Restore default'), 'press');
  user.reads('pinned-result', /July 2047/);
  expect(card.getByLabelText('Restore default')).toBeDisabled();
  await user.enter('Tax in retirement', '10');
  await user.enter('Tax in retirement', '0');
  expect(saved()).toStrictEqual(makeSaved().assumptions);
});

test('closing it saves what was typed and names it, and it is open on the next visit', async () => {
  await openWith({ events: [makeEvent()] });
  user.sees(/25 × spending, adjusted for events$/);
  await user.tap('More');
  await user.type('Tax in retirement', '15');
  user.reads('pinned-result', /July 2047.*\$962,671/);
  user.sees(/25 × spending, adjusted for tax and events$/);
  await user.tap('More');
  user.sees('Saving growth · Tax in retirement 15% · Stock share');
  user.reads('pinned-result', /July 2047/);
  await user.tap('Dashboard');
  await user.tap('Assumptions');
  user.holds('Tax in retirement', '15');
});

test('a value that was refused, or not saved, moves nothing once it is closed', async () => {
  await openWith();
  await user.tap('More');
  await user.enter('Tax in retirement', '51');
  user.sees('Enter a rate from 0% to 50%');
  device.storage.fail('setItem');
  await user.enter('Saving growth', '2');
  await user.tap('More');
  user.reads('pinned-result', /March 2048/);
  await user.tap('More');
  user.holds('Tax in retirement', '0');
  user.holds('Saving growth', '0');
});

test('retirement spending names the payments that it includes', async () => {
  const loan = { name: 'Mortgage', kind: 'paymentEnds', amount: 700, per: 'month', fromAge: 55 };
  await openWith({ events: [makeEvent(loan)] });
  user.reads('assumption-retirementSpending', /Mortgage/);
});
