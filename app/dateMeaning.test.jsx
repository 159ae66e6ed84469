// Part-time work, coasting, loans, a date that is held back, and life after stopping.
import { screen } from '@testing-library/react-native';
import { readEveryScreen } from '@/testing/everyScreen';
import { settle, user } from '@/testing/phoneUser';
import { makeAccount, makeEvent, makeKept, makeSaved, TODAY } from '@/testing/plans';

const pay = (fields) =>
  makeEvent({
    name: 'Shifts',
    choice: 'partTime',
    amount: 30000,
    fromAge: 'stop',
    forYears: 20,
    ...fields,
  });
const COUPLE = { partnerBirthDate: '1995-01-06' };

async function startEvent(choice, saved = makeSaved()) {
  await user.launchOn('Events', saved);
  await user.tap('Add event');
  await user.tap(choice);
}

describe('no screen says that work has ended when it has not, or the reverse', () => {
  // Coast is of the coast age, at which nobody works. A form's choices name the rule, and claim nothing.
  const WORK_IS_OVER =
    /stop working(?! at 65)|(?<!When I |after I )\bstop(ping)?\b(?! (saving|working at 65))|independen|becomes a choice/i;
  const WORK_GOES_ON =
    /(could|can|you|to) (stop\b|go part-time)|your date|independen|becomes a choice/i;
  const matching = (seen, pattern) => seen.filter(({ text }) => pattern.test(text));
  const routesWith = (seen, pattern) => matching(seen, pattern).map(({ route }) => route);
  const EXPLAINING = ['Dashboard', 'Milestones', 'Odds', 'Breakdown'];
  const locked = makeAccount({
    name: 'Work plan',
    type: 'pretax',
    lockedUntilAge: 59.5,
    opensYearsAfterStop: 5,
  });

  test.each([
    ['for 20 years', { events: [pay()], plans: [makeKept()] }, 63],
    ['that could start today', { events: [pay()], account: { balance: 900000 } }, 50],
    [
      'until 60, with a lock',
      { events: [pay({ forYears: null, untilAge: 60 })], accounts: [makeAccount(), locked] },
      60,
    ],
  ])('part-time %s', async (_, parts, age) => {
    const seen = await readEveryScreen(makeSaved(parts));
    expect(
      matching(seen, WORK_IS_OVER).filter(({ text }) => !text.startsWith('To stop at 65')),
    ).toEqual([]);
    expect(routesWith(seen, new RegExp(`You work part-time until ${age}`))).toEqual(
      expect.arrayContaining(EXPLAINING),
    );
  });

  test('a partner who works on', async () => {
    const theirs = pay({ choice: 'partnerWorks', isPartners: true, forYears: null, untilAge: 60 });
    const seen = await readEveryScreen(makeSaved({ profile: COUPLE, events: [theirs] }));
    expect(
      matching(seen, /(could|you|to) go part-time|part-time (in|until)|becomes a choice/),
    ).toEqual([]);
    expect(routesWith(seen, /Your partner works until they are 60/)).toEqual(
      expect.arrayContaining(EXPLAINING),
    );
  });

  test.each([
    [
      'coasting',
      makeEvent({
        name: 'Coasting',
        kind: 'careerBreak',
        choice: 'coasting',
        amount: 0,
        fromAge: 40,
      }),
    ],
    ['an annuity for ten years from stopping', pay({ choice: 'pension', forYears: 10 })],
  ])('%s is a full stop on the date', async (_, event) => {
    const seen = await readEveryScreen(makeSaved({ events: [event] }));
    expect(
      matching(seen, /(could|you|to) go part-time|part-time (in|until)|You have stopped/),
    ).toEqual([]);
    expect(routesWith(seen, /You could stop working in/)).toContain('Dashboard');
  });

  test('someone who has stopped', async () => {
    const profile = { birthDate: '1965-01-06', stoppedOn: TODAY };
    const seen = await readEveryScreen(
      makeSaved({
        profile,
        account: { balance: 700000 },
        events: [makeEvent()],
        plans: [makeKept()],
      }),
    );
    expect(matching(seen, WORK_GOES_ON)).toEqual([]);
    expect(routesWith(seen, /You have stopped working/)).toContain('Milestones');
  });

  test('someone who has stopped, and works part-time', async () => {
    const seen = await readEveryScreen(
      makeSaved({ profile: { stoppedOn: TODAY }, events: [pay()] }),
    );
    expect(matching(seen, /You have stopped working/)).toEqual([]);
    expect(routesWith(seen, /You work part-time until 50/)).toEqual(
      expect.arrayContaining(['Dashboard', 'Milestones', 'Odds']),
    );
  });

  test('the age goal and Compare go by part-time work too', async () => {
    await user.launch(makeSaved({ events: [pay()], plans: [makeKept()] }));
    user.reads('fi-date', 'July 2040');
    await user.tap('Get there by an age');
    user.sees('Go part-time by age');
    await user.open('Compare plans');
    expect(screen.getAllByTestId('plan-part-time').map(({ props }) => props.children)).toEqual([
      '–',
      '63',
    ]);
  });
});

describe('events', () => {
  test('part-time work has no start to choose, and reopens as itself after stopping', async () => {
    await startEvent(/^Part-time work/, makeSaved({ profile: { stoppedOn: TODAY } }));
    user.lacks('Starts');
    await user.type(/^Amount/, '10,000');
    await user.tap('Save');
    expect(user.stored().events).toMatchObject([{ fromAge: 'stop', untilAge: 35 }]);
    await user.tap(/^Part-time work,/);
    user.sees("Take-home pay, in today's money");
  });

  test("an older partner's pension asks whether it is in take-home, and then counts from stopping", async () => {
    await startEvent(/^Pension/, makeSaved({ profile: { partnerBirthDate: '1957-01-06' } }));
    await user.choose('Whose is it?', /partner/i);
    user.holds('Name', "Partner's pension");
    await user.type(/^Amount/, '20,000');
    user.lacks('Is it part of your take-home income?');
    await user.enter('Starts at age', '67');
    await user.tap('Save');
    expect(user.stored().events).toBeUndefined();

    await user.tap('Yes');
    await user.tap('Save');
    expect(user.stored().events).toMatchObject([{ fromAge: 'stop', choice: 'pension' }]);
    await user.tap('Dashboard');
    // Half the spending is left, so the date is that of the spec's Halfway.
    user.reads('target', '$500,000');
    user.reads('fi-date', monthText(monthsTo(500000)));
  });

  test('stopping saving at 40 leaves the rest to growth', async () => {
    await startEvent(/^Stop saving from an age/);
    await user.enter('Starts at age', '40');
    await user.tap('Save');
    user.reads('events-date', monthText(monthsTo(1000000, 120)));
    await user.tap(/^Coasting,/);
    user.sees('Stop saving');
  });

  test.each([
    ["Yes, it's paid off", 28000, [{ kind: 'saveMore', amount: 1000, fromAge: 30 }]],
    ['No, just delete it', 40000, []],
  ])('deleting a loan: %s', async (answer, spending, events) => {
    const loan = {
      name: 'Mortgage',
      kind: 'paymentEnds',
      amount: 1000,
      per: 'month',
      fromAge: 45,
      risesWithInflation: false,
    };
    await user.launchOn('Events', makeSaved({ events: [makeEvent(loan)] }));
    await user.tap(/^Mortgage,/);
    await user.tap(/^Delete/);
    await user.tap(answer);
    expect(user.stored()).toMatchObject({ profile: { annualSpending: spending }, events });
  });
});

/** The spec's loop for the known scenario, which saves for some months or for all. */
function monthsTo(target, savingMonths = Infinity) {
  let [balance, month] = [100000, 0];
  while (balance < target)
    balance = balance * (1.07 / 1.03) ** (1 / 12) + (month++ < savingMonths ? 2000 : 0);
  return month;
}

const monthText = (month) =>
  new Date(2027, month, 15).toLocaleDateString('en-US', { month: 'long', year: 'numeric' });

describe('what holds the date back', () => {
  const boat = makeEvent({
    name: 'Boat',
    kind: 'purchase',
    amount: 300000,
    per: null,
    fromAge: 32,
  });
  const allLocked = { type: 'pretax', balance: 1200000, lockedUntilAge: 59.5 };

  test.each([
    // 9½ years of 40,000, on top of what is locked.
    [
      { profile: { birthDate: '1977-01-06' }, account: allLocked },
      '$1,580,000',
      '75%',
      'Locked accounts hold your date back.',
    ],
    [
      { account: { balance: 1100000 }, events: [{ ...boat, fromAge: 31 }] },
      '$1,300,000',
      '84%',
      'Your date waits for “Boat”.',
    ],
  ])(
    'the meter shows what today would take, and why (%#)',
    async (parts, target, progress, cause) => {
      await user.launch(makeSaved(parts));
      user.reads('target', target);
      user.reads('progress', progress);
      user.reads('held-back', cause);
    },
  );

  test('balances from before a purchase are not shown above the target', async () => {
    const account = { type: 'cash', isCash: true, balance: 1050000 };
    await user.launch(makeSaved({ account, events: [{ ...boat, fromAge: 30.25 }] }));
    await user.comeBackAt('2027-06-06T18:00:00Z');
    user.reads('total', 'about $760,000');
    user.reads('progress', '76%');
  });

  test.each([
    [allLocked, /by \$300,000: the rest is locked\.$/],
    [{ type: 'cash', isCash: true }, /by \$152,000\.$/],
  ])('a shortfall says when locks cause it (%#)', async (account, sentence) => {
    await user.launch(makeSaved({ account, events: [boat] }));
    user.reads('shortfall-line', sentence);
  });

  test('someone of 72 is told of a sooner stop that lasted, and someone of 30 of none', async () => {
    await user.launch(
      makeSaved({ profile: { birthDate: '1955-01-06' }, account: { balance: 250000 } }),
    );
    await settle(2000);
    user.reads('odds-sooner', /^(9[5-9]|100)%$/);
    await user.launch(makeSaved());
    await settle(2000);
    user.reads('odds', /%$/);
    user.lacks(/^Even stopping/);
  });
});

describe('after stopping', () => {
  const stopped = (birthDate, account, { profile, ...parts } = {}) =>
    makeSaved({ profile: { birthDate, stoppedOn: TODAY, ...profile }, account, ...parts });

  test('Setup offers it only to someone who spends more than they take home, or is 55', async () => {
    await user.launch();
    await user.tap('Start');
    await user.pickBirthDate('1972-01-07');
    await user.type('Annual take-home income', '70,000');
    await user.type('Annual spending', '40,000');
    user.lacks('I have stopped working');
    await user.type('Annual take-home income', '0');
    user.sees('I have stopped working');
    await user.type('Annual take-home income', '');
    await user.pickBirthDate('1972-01-06');
    await user.tap('I have stopped working');
    await user.tap('Save');
    expect(user.stored().profile).toMatchObject({ stoppedOn: TODAY, annualIncome: 0 });

    await user.tap('Add account');
    await user.type('Name', 'Funds');
    await user.tap('Brokerage');
    await user.type('Balance', '700,000');
    await user.tap('Save');
    await user.restart();
    user.reads('can-spend', '$28,000');
  });

  test('an income that was typed in Setup is still there after switching back', async () => {
    await user.launch();
    await user.tap('Start');
    await user.pickBirthDate('1962-01-06');
    await user.type('Annual take-home income', '18,000');
    await user.type('Annual spending', '40,000');
    await user.tap('I have stopped working');
    await user.tap('Save');
    await user.open('Profile');
    await user.tap('I have stopped working');
    user.holds('Annual take-home income', '$18,000');
  });

  test('savings that cannot even pay a loan support no spending', async () => {
    // Spending under the loan's 18,000 would have the user live on less than nothing.
    const loan = makeEvent({ kind: 'paymentEnds', amount: 18000, fromAge: 40 });
    await user.launch(
      makeSaved({ profile: { stoppedOn: TODAY }, account: { balance: 50000 }, events: [loan] }),
    );
    await settle(2000);
    user.reads('can-spend', '$0');
    user.reads('safe-spending', 'No spending lasted in 95% of past markets');
    user.reads('risk', 'Your spending is risky: 0% lasted');
    user.reads('odds', '0%');
  });

  test('a Dashboard that says Reached leads to it', async () => {
    await user.launch(makeSaved({ account: { balance: 1000000 } }));
    await user.tap(/^Have you stopped working/);
    user.sees('I have stopped working');
  });

  test('what can be spent lasts: 1,150,000 in cash over 38 years', async () => {
    await user.launch(stopped('1965-01-06', { type: 'cash', isCash: true, balance: 1150000 }));
    await settle(2000);
    user.reads('can-spend', '$30,263');
    user.reads('safe-spending', '$30,263 lasted in 95% of past markets');
    user.reads('spending-margin', '$9,737 over');
  });

  test('a return on the dial that runs out leaves nothing to spare', async () => {
    await user.launch(stopped('1965-01-06', { balance: 1150000 }));
    user.reads('spending-margin', '$6,000 to spare');
    await user.tap('Return');
    const lift = await user.holdDial(7 / 12, 3 / 12);
    user.lacks(/to spare/);
    await lift();
    user.reads('dial-value', '2.75%');
    // An annuity of 456 months at 1.0275 ÷ 1.03 a year.
    user.reads('can-spend', '$28,884');
    user.lacks(/to spare/);
  });

  test('at 85, 50,000 of 1,000,000 is not over', async () => {
    await user.launch(
      stopped('1942-01-06', { balance: 1000000 }, { profile: { annualSpending: 50000 } }),
    );
    await settle(2000);
    user.reads('can-spend', '$40,000');
    user.reads('spending-margin', 'Fine in past markets');
  });

  test('the dial, Profile and the check-in change one spending', async () => {
    await user.launch(stopped('1965-01-06', { balance: 1150000 }));
    await user.tap('Step up');
    await user.tap('Apply');
    await user.tap('Assumptions');
    await user.tap(/Edit profile/);
    user.holds('Annual spending', '$40,500');
    user.lacks(/different figure/);
    await user.type('Annual spending', '42,000');
    await user.tap('Save');

    await user.tap('Accounts');
    await user.tap(/Update balances$/);
    user.holds('Annual spending', '$42,000');
    await user.type('Annual spending', '43,000');
    await user.tap('Save');
    await user.tap('Dashboard');
    user.reads('spending', '$43,000');

    await user.comeBackAt('2028-01-06T18:00:00Z');
    await user.tap('Accounts');
    await user.tap(/Update balances$/);
    user.sees(/44,290/);
    user.lacks(/Retirement spending|41,200/);
  });
});
