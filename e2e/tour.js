// Walks through every screen and sheet, and calls `look` with a name at each.
import { busyLife } from '../testing/lives';
import { makeAccount, makeEvent, makeKept, makeSaved, manyEntries } from '../testing/plans';

export async function tourFirstRun(user, look) {
  await user.launch();
  await look('welcome');
  await user.tap('Start');
  await user.pickBirthDate('1997-01-06');
  await user.type('Annual take-home income', '70000');
  await user.enter('Annual spending', '0');
  await look('setup');
  await user.type('Annual spending', '40k');
  await user.tap('Save');
  await user.sees('Add your first account');
  await look('accounts-empty');
  await user.tap('Dashboard');
  await look('dashboard-empty');
  await user.open('Will it last?');
  await look('odds-empty');
  await user.tap('Back');
  await user.tap('Add account');
  await user.tap('Save');
  await look('account-errors');
  await user.tap('Back');
  await user.tap('Events');
  await look('events-empty');
  await user.tap('Add event');
  await look('event-choices');
  await user.tap(/^A cost/);
  await user.type('Ends at age', '20');
  await user.tap('Save');
  await look('event-errors');
}

export async function tourPlan(user, saved, look) {
  await user.launch(saved);
  await look('dashboard');
  const lift = await user.holdDial(0, 0.1);
  await lift();
  await look('dial');
  await user.tap('Reset');
  await user.page.getByText("In today's money. For").evaluate((node) => node.scrollIntoView());
  await look('insights');
  await user.tap(/^Year by year/);
  await look('table');
  await user.page
    .getByText("How it's worked out", { exact: true })
    .evaluate((node) => node.scrollIntoView());
  await look('workings');
  await user.tap('Back');

  await user.tap('Accounts');
  await look('accounts');
  await user.tap(/Update balances$/);
  await look('balances');
  await user.tap('Back');
  const row = new RegExp(`^${saved.accounts[0].name},`);
  await user.swipeRow(row);
  await look('swiped');
  await user.tap('Delete');
  await look('confirm');
  await user.tap('Cancel');
  await user.settle();
  await user.tap(row);
  await look('account');
  await user.type('Balance', '-5');
  await look('debt');
  await user.tap('Retirement after-tax');
  await user.tap('From an age');
  await look('account-lock');
  if (!(await user.field('Taxed share').isVisible())) await user.tap('More');
  await user.tap('Its own rate');
  await look('account-more');
  await user.tap('Back');
  await user.tap('Discard');

  for (const tab of ['Assumptions', 'Milestones']) {
    await user.tap(tab);
    await look(tab.toLowerCase());
  }
  await user.open('Will it last?');
  await look('years');
  await user.tap('In past markets');
  await look('odds');
  await user.tap(/^\d+% stocks, /);
  await look('stock-share');
  await user.open('Settings');
  await look('settings');
  await user.tap(/Privacy policy$/);
  await look('privacy');
  await user.tap('Done');
  await user.tap('Open menu');
  await look('drawer');
  await user.tap('Profile');
  await look('profile');
}

/** A plan with events, cash and locked accounts, one payment of which has ended. */
export async function tourLife(user, saved, look) {
  const { accounts, events } = busyLife(8, 6);
  const ended = makeEvent({
    name: 'Wm'.repeat(20),
    kind: 'paymentEnds',
    amount: 3600,
    fromAge: 29,
  });
  await user.launch({
    ...saved,
    accounts: [...accounts, makeAccount({ type: 'cash' })],
    events: [...events, ended],
  });
  await look('life');
  await user.tap(/^Year by year/);
  await look('life-table');
  await user.tap('Back');
  await user.open('Will it last?');
  await user.tap('Stop earlier');
  await look('life-years');
  await user.tap('In past markets');
  await look('life-odds');
  await user.tap('Back');
  await user.tap('Accounts');
  await look('life-accounts');
  await user.tap('Events');
  await look('events');
  await user.tap(/^Event 1,/);
  await look('event');
  await user.tap('Back');
  await user.tap('Assumptions');
  await user.tap('More');
  await look('more');
}

/** A check-in after more than a year away, and Progress with many entries, one and none. */
export async function tourCheckIn(user, saved, look) {
  const total = saved.accounts.reduce((sum, { balance }) => sum + balance, 0);
  const history = manyEntries(2).map((entry) => ({ ...entry, total, fiNumber: total * 10 }));
  const events = [
    makeEvent({ name: 'Wm'.repeat(20), kind: 'purchase', amount: 12000, per: null, fromAge: 31 }),
    makeEvent({ name: 'Car loan', kind: 'paymentEnds', amount: 3600, fromAge: 30.5 }),
  ];
  await user.launch({ ...saved, history, events });
  await user.comeBackAt('2028-03-06T18:00:00.000Z');
  await user.tap('Accounts');
  await user.tap('Add account');
  await user.type('Balance', '5000');
  await user.tap('Moved from another account here');
  await look('account-source');
  await user.tap('Back');
  await user.tap('Discard');

  await user.tap(new RegExp(`^${saved.accounts[0].name},`));
  await user.tap('Delete');
  await look('account-destination');
  await user.tap('Cancel');
  await user.tap('No change in Balance');
  await user.tap('Save');
  await look('review');
  await user.tap('Cancel');
  await user.tap('Back');
  await user.tap('Discard');

  await user.tap(/Update balances$/);
  await look('check-in');
  await user.tap('It happened');
  for (const { name } of saved.accounts) await user.tap(`No change in ${name}`);
  await user.tap(/^Into /);
  await look('check-in-prices');
  await user.tap('Save');
  await user.sees('Balances saved');
  await look('check-in-saved');
  await user.restart();
  await user.open('Progress');
  await look('progress');
  for (const month of ['March 2028', 'December 2026', 'November 2026']) {
    if (month === 'November 2026') await look('progress-one');
    await user.tap(`Delete ${month}`);
    if (month === 'March 2028') await look('progress-delete');
    await user.tap('Delete');
    await user.lacks(month);
  }
  await look('progress-empty');
}

/** Nine months away, in which a loan ends and a purchase comes; and all that a Save can then ask. */
export async function tourQuestions(user, saved, look) {
  const oneOff = (name, fromAge, fields) =>
    makeEvent({ name, kind: 'purchase', amount: 12000, per: null, fromAge, ...fields });
  const events = [
    oneOff('New roof', 30.25),
    oneOff('Wedding', 30.92),
    oneOff('House', 30.5, { isCounted: false }),
    makeEvent({ name: 'Car loan', kind: 'paymentEnds', amount: 3600, fromAge: 30.5 }),
    makeEvent({ name: 'Daycare', kind: 'cost', amount: 6000, fromAge: 30, untilAge: 34 }),
  ];
  const savings = { name: 'Savings', type: 'cash', isCash: true, monthlyContribution: 0 };
  await user.launch({
    ...saved,
    ...makeSaved({
      accounts: [makeAccount({ isUnchecked: true }), makeAccount({ ...savings, balance: 30000 })],
      events,
      history: manyEntries(2),
      plans: [makeKept({ name: 'Buy', eventIds: events.map(({ id }) => id) })],
    }),
  });
  await user.comeBackAt('2027-10-06T18:00:00.000Z');
  await look('loan-ended');
  await user.tap(/^“Car loan” ended/);
  await user.sees(/estimates$/);
  await look('estimates');
  await user.tap(/^Year by year/);
  await look('estimates-table');
  await user.tap('Back');
  await user.open('Will it last?');
  await user.tap('Now');
  await look('estimates-now');
  await user.tap('Back');
  await user.open('Compare plans');
  await look('needs-date');
  await user.tap('Back');

  async function answer(screen, button) {
    await (await user.control(button)).waitFor();
    await look(screen);
    await user.tap(button);
    await user.settle();
  }
  await user.tap('Accounts');
  await user.tap(/Update balances$/);
  await look('needs-all');
  await user.tap('It happened');
  await user.type('Index funds', '108000');
  await user.type('Annual spending', '45000');
  await user.tap('Save');
  await user.sees('Cancel');
  await look('needed-balances');
  await user.page.getByRole('dialog').getByLabel('Savings', { exact: true }).fill('18400');
  await user.tap('Save');
  await answer('ask-spending', 'Yes, save it');
  await answer('ask-early', 'Not yet');
  await answer('ask-correction', 'No, it changed');
  await answer('behind', 'See your progress');
  await answer('standing', 'Measure from today');
  await answer('ask-measure', 'Cancel');
  await user.tap('Back');

  await user.tap(/^Index funds,/);
  await user.type('Monthly contribution', '2300');
  await user.tap('Save');
  await answer('ask-saving', 'Yes');
  await user.tap('Add account');
  await user.type('Name', 'Bonds');
  await user.tap('Brokerage');
  await user.type('Balance', '5000');
  await user.tap('Moved from another account here');
  await user.tap('Save');
  await answer('ask-move', 'Savings');
  await user.tap('Next');
  await user.type('Savings', '13400');
  await answer('after-move', 'Save');
  await user.tap('Events');
  await user.tap(/^Daycare,/);
  await user.type('Ends at age', '35');
  await user.tap('Save');
  await answer('ask-plans', 'In every plan');
}

/** A target that only estimates meet; then a slip that makes records, and its correction. */
export async function tourDue(user, saved, look) {
  await user.launch({ ...saved, ...makeSaved({ account: { balance: 990000 } }) });
  await user.comeBackAt('2027-09-06T18:00:00.000Z');
  await look('due');
  await user.tap('Milestones');
  await look('due-milestones');
  await user.tap('Accounts');
  for (const balance of ['9800000', '980000']) {
    await user.tap(/^Index funds,/);
    await user.type('Balance', balance);
    await user.tap('Save');
    if (balance === '980000') await look('clear-records');
    await user.tap('Yes, save it');
    await user.settle();
  }
}

/** Extra saving with no open account to go to. */
export async function tourOtherSavings(user, saved, look) {
  const parts = { account: { lockedUntilAge: 59.5 }, profile: { extraMonthlySaving: 1000 } };
  await user.launch({ ...saved, ...makeSaved(parts) });
  await user.comeBackAt('2027-04-06T18:00:00.000Z');
  await user.tap(/Update balances$/);
  await user.sees('Other savings');
  await look('other-savings');
}

/** A month typed in, and a file with questions, a bad row and a month that differs. */
export async function tourPast(user, saved, look) {
  await user.launch({ ...saved, history: manyEntries(2) });
  await user.open('Progress');
  await user.tap('Add or correct a month');
  await user.tap('Save');
  await look('month-errors');
  await user.tap('Back');

  const rows = ['Date,Saved,Total', '1/10/2026,5,9999999999', '1/11/2026,5,7', '1/12/2026,5,?'];
  await user.pickFile('Import history', rows.join('\n'));
  await look('import-questions');
  await user.tap(/^Day first/);
  await user.sees(/^You have another total/);
  await look('import');
  await user.tap('Back');

  await user.pickFile(
    'Import history',
    'Date,Funds,House,Mortgage\n2026-08-31,90000,400000,250000\n2026-09-30,91000,,249000',
  );
  await user.tap(/^A debt/);
  await user.sees(/is carried forward$/);
  await look('import-accounts');
}

export async function tourProblems(user, look) {
  await user.launch({ ...makeSaved(), accounts: '{' });
  await look('unreadable');
  await user.page.evaluate(() => (localStorage.schemaVersion = '99'));
  await user.restart();
  await look('newer');
}

/** Sets the browser's text size, as a share of the usual. */
export const setTextScale = (user, scale) =>
  user.devtools.send('Page.setFontSizes', {
    fontSizes: { standard: 16 * scale, fixed: 13 * scale },
  });

export async function tourStopped(user, saved, look) {
  const [first, ...others] = saved.accounts;
  await user.launch({
    ...saved,
    profile: { ...saved.profile, stoppedOn: '2026-06-30', partnerBirthDate: '1999-03-04' },
    accounts: [{ ...first, lockedUntilAge: 59.5 }, ...others],
  });
  await look('stopped-dashboard');
  await user.tap('Assumptions');
  await look('stopped-assumptions');
  await user.open('Profile');
  await look('stopped-profile');
}

/** Compare plans with none kept, and with three beside a present plan that is none of them. */
export async function tourCompare(user, saved, look) {
  const pension = makeEvent();
  const plans = [
    makeKept({ name: saved.accounts[0].name, eventIds: [pension.id], extraMonthlySaving: 500 }),
    makeKept({ name: 'Careful', assumptions: { nominalReturnPct: -5 } }),
    makeKept({ name: 'Part-time' }),
  ];
  await user.launch(saved);
  await user.open('Compare plans');
  await look('compare-empty');
  await user.page.evaluate((keys) => Object.assign(localStorage, keys), {
    events: JSON.stringify([pension]),
    plans: JSON.stringify(plans),
  });
  await user.restart();
  await user.open('Compare plans');
  await look('compare');
  await user.tap('Rename or delete Careful');
  await look('compare-rename');
  await user.tap('Cancel');
  await user.tap('Use Careful');
  await look('compare-question');
  await user.tap('Keep it');
  await look('compare-replace');
}
