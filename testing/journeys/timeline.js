// Journeys through the dial, the assumptions and the cards that explain the date.
import { makeEvent, makeSaved, TODAY } from '../plans';
import { changeBalance, dragDial } from './steps';

export const timeline = {
  async 'the date and chips follow the finger, and Reset returns them'(user) {
    await user.launch(makeSaved());
    const lift = await user.holdDial(0, 0.1);
    await user.reads('fi-date', 'June 2045');
    await user.reads('dial-delta', '−2 y 9 m');
    await user.reads('chip-coast', /Mar 2033/);
    await user.reads('chip-halfway', /Nov 2036/);
    await lift();
    await user.tap('Reset');
    await user.reads('fi-date', 'March 2048');
  },

  async 'a slider previews while held, and saves on release'(user, expect) {
    await user.launchOn('Assumptions', makeSaved());
    const lift = await user.holdSlider('Annual return', 0.6, 0.7);
    await user.holds('Annual return', '9');
    await user.reads('pinned-result', /Age 47 y 9 m.*October 2044.*\$1,000,000/);
    expect((await user.stored()).assumptions.nominalReturnPct).toBe(7);
    await lift();
    expect((await user.stored()).assumptions.nominalReturnPct).toBe(9);
  },

  async 'previews and half-typed numbers record no milestone'(user, expect) {
    const saved = makeSaved({ assumptions: { nominalReturnPct: 6 } });
    await user.launch(saved);
    await user.tap('Return');
    await dragDial(user, 0.5, 1);
    await user.reads('chip-coast', /reached/);

    await user.tap('Assumptions');
    await user.type('Retirement spending', '4');
    await user.reads('pinned-result', /Reached/);
    expect(await user.stored()).toEqual(saved);
    await user.enter('Retirement spending', '40000');
    await user.holdSlider('Annual return', 0.55, 1);
    await user.sees(/Coast: stop saving from today/);
    expect((await user.stored()).milestones).toEqual([]);
  },

  async 'a recorded date survives a drop and a restart, until it is cleared'(user, expect) {
    await user.launch(makeSaved({ account: { balance: 300000 } }));
    await changeBalance(user, '100000');
    await user.restart();
    await user.reads('chip-coast', /previously\sreached/);
    expect((await user.stored()).milestones).toEqual([{ kind: 'coast', firstReachedAt: TODAY }]);

    await user.tap('Milestones');
    await user.reads(
      'milestone-coast',
      /previously reached.*6 January 2027.*December 2034.*\$263,555/,
    );
    await user.tap('Clear this record');
    await user.tap('Clear');
    await user.reads('milestone-coast', /projected/);
    expect((await user.stored()).milestones).toEqual([]);
  },

  async 'the cards give the known figures, and a row goes to the dial exactly'(user, expect) {
    await user.launch(makeSaved());
    await user.reads(
      'movers',
      /\$100 more a month−8 m.*−1 y 11 m.*\+2 y 4 m.*\$2,000 less in retirement−10 m/,
    );
    await user.tap('Get there by an age');
    await user.reads('goal-age', '49');
    for (let year = 0; year < 4; year++) await user.tap('A year younger');
    await user.reads('goal', /45Any one.*\$1,395.*\$26,477.*11\.32%/);

    await user.tap(/^Earn a yearly return/);
    await user.reads('dial-value', '11.32%');
    await user.reads('fi-age', 'Age 45 y');
    for (let year = 0; year < 10; year++) await user.tap('A year older');
    await user.reads('goal', /55You have room to spare.*\$50,422.*5\.48%/);

    await user.tap(/^Retirement spending could rise/);
    await user.tap('Apply');
    await user.sees('Applied');
    expect((await user.stored()).assumptions).toMatchObject({
      retirementSpending: 50422,
      nominalReturnPct: 7,
    });
  },

  async 'the table agrees with the headline'(user) {
    await user.launch(makeSaved());
    await user.tap(/^Year by year/);
    await user.reads('year-Jan 2028', /31.*\$24,000.*\$128,308/);
    await user.reads('year-Jan 2028', /\$4,308/);
    await user.reads('year-Mar 2048', /Full: March 2048/);
    await user.sees('$40,000 a year ÷ 4% = $1,000,000');
    // 1,000,000 × 1.03^(254 ÷ 12)
    await user.sees(/would read \$1,869,482/);
  },

  async 'the target is built from its parts, and the table shows events'(user) {
    const events = [
      makeEvent(),
      makeEvent({ name: 'Roof', kind: 'purchase', amount: 30000, per: null, fromAge: 60 }),
      makeEvent({ name: 'Rent', amount: 500, per: 'month', fromAge: 58.5, untilAge: 61 }),
    ];
    await user.launch(
      makeSaved({ profile: { birthDate: '1969-01-06' }, account: { balance: 900000 }, events }),
    );
    await user.tap(/^Year by year/);
    // The pension covers 192 of the 300 months that are weighed, and the rent 30.
    await user.reads(
      'target-parts',
      '25 × spending of $40,000$1,000,000State pension−$320,000Roof+$30,000Rent−$15,000Your target$695,000',
    );

    // The table ends on the date, so it takes a plan with some years of work ahead.
    await user.tap('Back');
    await user.tap('Assumptions');
    await user.enter('Retirement spending', '80000');
    await user.tap('Dashboard');
    await user.tap(/^Year by year/);
    await user.reads('year-Jan 2028', /\+\$3,000.*Rent starts/);
    await user.reads('year-Jan 2029', /−\$24,000.*Roof/);
  },

  async 'a date that arrives with no new balance is due, until balances confirm it'(user) {
    // 990,000 becomes 995,148 in November and 1,000,313 in December.
    await user.launch(
      makeSaved({ account: { balance: 990000, updatedAt: '2026-10-15T18:00:00.000Z' } }),
    );
    await user.reads('fi-date', 'Due now');
    await user.reads('countdown', 'update your balances');
    await user.reads('chip-full', /due now/);
    await user.tap('Milestones');
    await user.reads('milestone-full', /^Fulldue/);
    await user.tap('Accounts');
    await user.sees(/target due now, so update your balances$/);

    await user.tap(/^Your date has arrived.*Update balances$/);
    await user.type('Index funds', '1,002,000');
    await user.tap('Save');
    await user.tap('Dashboard');
    await user.reads('fi-date', 'Reached');
    await user.lacks('Your date has arrived');
  },

  async 'every view of the saved plan says so during a preview'(user) {
    const note = 'Your saved plan, not the preview';
    await user.launch(makeSaved());
    await user.lacks(note);
    await user.tap('Step up');
    await user.reads('movers', new RegExp(note));
    for (const screen of [/^Year by year/, 'Milestones', 'Accounts']) {
      await user.tap(screen);
      await user.sees(note);
      if (screen instanceof RegExp) await user.tap('Back');
    }
    await user.tap('Dashboard');
    await user.tap('Reset');
    await user.lacks(note);
  },
};
