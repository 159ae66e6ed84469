// The twelve acceptance checks. They run on both Jest phone presets and in Chromium, on 6 January 2027.
import { makeAccount, makeSaved, TODAY } from '../plans';
import { addAccount, changeBalance, completeSetup, dragDial } from './steps';

const PLUS_100 = 100 / 5000;

export const acceptance = {
  async '1. First launch'(user, expect) {
    await user.launch();
    await user.sees('Start');
    await user.sees(/educational planning tool, not financial, tax or investment advice/);
    await user.sees(/stays on this device, with no sign-in, tracking or ads/);
    expect(await user.stored()).toEqual({});
  },

  async '2. Target amount'(user) {
    await user.launch();
    await completeSetup(user);
    await user.tap('Dashboard');
    await user.reads('target', '$1,000,000');
  },

  async '3. Known scenario'(user) {
    await user.launch();
    await completeSetup(user);
    await addAccount(user, 'Index funds', '100,000', '2,000');
    await user.tap('Dashboard');
    await user.reads('fi-age', 'Age 51 y 2 m');

    await user.restart();
    await user.reads('fi-date', 'March 2048');
    await user.reads('fi-age', 'Age 51 y 2 m');
    await user.reads('countdown', '21 y 1 m 24 d to go');
    await user.reads('total', '$100,000');
    await user.reads('progress', '10%');
    await user.reads('chip-coast', /Dec 2034/);
    await user.reads('chip-halfway', /Jul 2038/);
  },

  async '4. Dial preview'(user, expect) {
    await user.launch(makeSaved());
    await dragDial(user, 0, PLUS_100);
    await user.reads('dial-value', '+$100');
    await user.reads('fi-date', 'July 2047');
    await user.reads('dial-delta', '−8 m');
    expect(await user.stored()).toEqual(makeSaved());
  },

  async '5. Dial apply'(user, expect) {
    await user.launch(makeSaved());
    await dragDial(user, 0, PLUS_100);
    await user.tap('Apply');
    await user.sees('Applied');

    await user.restart();
    await user.reads('fi-date', 'July 2047');
    await user.reads('dial-value', '+$100');
    await user.reads('dial-delta', '');
    const { accounts, profile } = await user.stored();
    expect(accounts).toEqual(makeSaved().accounts);
    expect(profile.extraMonthlySaving).toBe(100);
  },

  async '6. Account total'(user) {
    const accounts = [
      makeAccount({ name: 'One', balance: 10000 }),
      makeAccount({ name: 'Two', balance: 15000 }),
    ];
    await user.launch(makeSaved({ accounts }));
    await user.tap('Accounts');
    await addAccount(user, 'Three', '5,000');
    await user.reads('accounts-total', '$30,000');
  },

  async '7. Delete confirmation'(user, expect) {
    await user.launch(makeSaved());
    await user.tap('Accounts');
    await user.swipeRow(/^Index funds,/);
    await user.tap('Delete');
    await user.sees('Delete this account?');
    expect((await user.stored()).accounts).toHaveLength(1);

    await user.tap('Delete');
    await user.sees('Add your first account');
    await user.tap('Dashboard');
    await user.sees('Complete Setup to see your date');
  },

  async '8. Withdrawal rate validation'(user, expect) {
    await user.launch(makeSaved());
    await user.tap('Assumptions');
    await user.enter('Withdrawal rate', '1');
    await user.sees('Enter a rate from 2% to 10%');
    expect(await user.stored()).toEqual(makeSaved());
  },

  async '9. Unreachable target'(user) {
    await user.launch();
    await completeSetup(user);
    await addAccount(user, 'Empty', '0', '0');
    await user.tap('Dashboard');
    await user.reads('fi-date', 'Not reached by 100');
  },

  async '10. Offline'(user) {
    await user.launch();
    await user.goOffline();
    await user.restart();
    await completeSetup(user);
    await addAccount(user, 'Index funds', '100k', '2k');
    await user.tap('Assumptions');
    await user.enter('Annual return', '9');
    await user.tap('Dashboard');
    await user.reads('fi-date', 'October 2044');
    await dragDial(user, 0, PLUS_100);
    await user.tap('Apply');
    await user.tap(/^Year by year/);
    await user.sees("How it's worked out");
    await user.tap('Back');
    await user.tap('Milestones');
    await user.reads('milestone-full', /projected/);
    await user.open('Settings');
    await user.tap('€');
    await user.exportSnapshot();
    await user.tap('Erase all data');
    await user.tap('Erase');
    await user.sees('Start');
  },

  async '11. Erase'(user, expect) {
    await user.launch(makeSaved({ account: { balance: 2000000 } }));
    await user.open('Settings');
    await user.tap('Erase all data');
    await user.tap('Erase');
    await user.sees('Start');
    expect(await user.stored()).toEqual({});
  },

  async '12. Already reached'(user, expect) {
    await user.launch(makeSaved());
    await changeBalance(user, '2,000,000', { isAskedAbout: true });
    await user.tap('Dashboard');
    await user.reads('fi-date', 'Reached');
    await user.reads('countdown', '0 days to go');
    await user.reads('progress', '100%');

    const kinds = ['coast', 'halfway', 'full'];
    for (const kind of kinds) await user.reads(`chip-${kind}`, /reached\s6 Jan 2027/);
    await user.tap('Milestones');
    for (const kind of kinds) await user.reads(`milestone-${kind}`, /reached.*6 January 2027/);
    expect((await user.stored()).milestones).toEqual(
      kinds.map((kind) => ({ kind, firstReachedAt: TODAY })),
    );
  },
};
