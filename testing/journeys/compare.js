// Compare plans. The dates and shares are those of `testing/cases/lives.json`.
import { makeEvent, makeKept, makeSaved } from '../plans';

const PENSION = makeEvent();

export const THREE_PLANS = makeSaved({
  events: [PENSION],
  plans: [
    makeKept({ name: 'Stop fully', eventIds: [PENSION.id] }),
    makeKept({ name: 'Save more', eventIds: [PENSION.id], extraMonthlySaving: 500 }),
    makeKept({ name: 'Careful', assumptions: { withdrawalRatePct: 3.5 } }),
  ],
});

async function nameIt(user, name) {
  await user.type('Plan name', name);
  await user.tap('Save');
  await user.lacks('Plan name');
}

export const compare = {
  async 'a plan is kept, set beside another, and used again'(user, expect) {
    await user.launchOn('Assumptions', makeSaved({ events: [PENSION] }));
    await user.open('Compare plans');
    await user.tap('Keep this plan');
    await user.tap('Save');
    await user.sees('Enter a name');
    await nameIt(user, 'Usual');
    await user.reads('plan-date', 'Jul 2045');
    await user.reads('plan-odds', '91%');

    await user.tap(/Open Assumptions$/);
    await user.enter('Withdrawal rate', '3.5');
    await user.open('Compare plans');
    await user.sees('Sep 2046');
    await user.sees('3.5%');
    await user.lacks('State pension');
    await user.tap('Use Usual');
    await user.tap('Keep it');
    await user.type('Plan name', 'usual');
    await user.tap('Save');
    await user.sees('Another plan has that name');
    await nameIt(user, 'Careful');
    await user.sees("You're now using “Usual”");

    await user.restart();
    await user.reads('fi-date', 'July 2045');
    expect((await user.stored()).plans.map(({ name }) => name)).toEqual(['Usual', 'Careful']);
  },

  async 'three plans are switched, replaced, renamed and deleted'(user, expect) {
    await user.launchOn('Settings', THREE_PLANS);
    await user.open('Compare plans');
    await user.sees('Jun 2043');
    await user.tap('Count State pension in Careful');
    await user.sees('Sep 2046');
    // The plans now agree on it, and its row is still there. This one is in use.
    await user.tap('Count State pension in Stop fully');
    await user.sees('Mar 2048');
    await user.lacks('Your plan now');
    expect((await user.stored()).events[0].isCounted).toBe(false);

    await user.tap('Keep this plan');
    await user.type('Plan name', 'Again');
    await user.tap('Save');
    await user.sees('Choose one');
    await user.tap('Save more');
    await nameIt(user, 'Again');
    await user.lacks('Jun 2043');
    await user.tap('Rename or delete Careful');
    await nameIt(user, 'Slow');
    await user.tap('Rename or delete Again');
    await user.tap('Delete this plan');
    await user.tap('Delete');
    await user.lacks('Again');
    expect((await user.stored()).plans.map(({ name }) => name)).toEqual(['Stop fully', 'Slow']);
  },

  async 'someone who has stopped compares what they can spend, and no date'(user) {
    const saved = makeSaved({
      profile: { birthDate: '1967-01-06', stoppedOn: '2026-06-01' },
      account: { balance: 1000000 },
      plans: [makeKept({ assumptions: { withdrawalRatePct: 3.5 }, extraMonthlySaving: 500 })],
    });
    await user.launchOn('Settings', saved);
    await user.open('Compare plans');
    // 3.5% and 4% of 1,000,000.
    await user.sees('$35,000');
    await user.sees('$40,000');
    await user.sees('Lasts past 100');
    await user.lacks('Date');
    await user.lacks('Extra a month');
    await user.tap('Use Careful');
    await user.tap("Don't keep it");
    await user.lacks('Your plan now');
    await user.reads('plan-can-spend', '$35,000');
  },
};
