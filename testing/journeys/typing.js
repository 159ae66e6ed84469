// Journeys of people who correct a digit, paste, and change their minds.
import { makeSaved } from '../plans';

const openAccount = async (user, account) => {
  await user.launchOn('Accounts', makeSaved({ account }));
  await user.tap(/^Index funds,/);
};

async function openAssumptions(user, parts) {
  await user.launchOn('Assumptions', makeSaved(parts));
}

const ROUTES_TO = {
  profile: (user) => user.open('Profile'),
  async account(user) {
    await user.tap('Accounts');
    await user.tap(/^Index funds,/);
  },
  async balances(user) {
    await user.tap('Accounts');
    await user.tap('Update balances');
  },
  assumptions: (user) => user.tap('Assumptions'),
};

// Each plan is one wrong digit away from the known scenario, or from it with 100 extra a month.
const CORRECTIONS = [
  ['profile', 'Annual spending', { profile: { annualSpending: 50000 } }, 1, '4'],
  ['profile', 'Annual take-home income', { profile: { annualIncome: 79000 } }, 2, '0'],
  ['profile', 'Extra monthly saving', { profile: { extraMonthlySaving: 190 } }, 2, '0', 100],
  ['account', 'Balance', { account: { balance: 120000 } }, 2, '0'],
  ['account', 'Monthly contribution', { account: { monthlyContribution: 2500 } }, 2, '0'],
  ['balances', 'Index funds', { account: { balance: 107000 } }, 3, '0'],
  ['balances', 'Annual spending', { profile: { annualSpending: 48000 } }, 2, '0'],
  ['assumptions', 'Retirement spending', { assumptions: { retirementSpending: 45000 } }, 2, '0'],
];

const corrections = CORRECTIONS.map(([screen, label, parts, caret, digit, extra = 0]) => [
  `correcting a digit of ${label} in ${screen} gives the right date after a restart`,
  async (user, expect) => {
    await user.launch(makeSaved(parts));
    await ROUTES_TO[screen](user);
    await user.edit(label, caret, ['Backspace', digit]);
    await user.tap(screen === 'assumptions' ? 'Dashboard' : 'Save');
    await user.restart();
    await user.reads('fi-date', extra ? 'July 2047' : 'March 2048');
    expect(await user.stored()).toMatchObject({
      profile: { annualIncome: 70000, annualSpending: 40000, extraMonthlySaving: extra },
      accounts: [{ balance: 100000, monthlyContribution: 2000 }],
    });
  },
]);

const deletions = [
  [1250000, 1, '$250,000', true],
  [45000, [3, 5], '$450', true],
  [1234.5, 7, '$1,234.50'],
].map(([balance, selection, shown, isFarOff]) => [
  `Backspace at ${selection} of ${balance} saves ${shown}`,
  async (user) => {
    await openAccount(user, { balance });
    await user.edit('Balance', selection, ['Backspace']);
    await user.tap('Save');
    if (isFarOff) await user.tap('Yes, save it');
    await user.reads('accounts-total', shown);
  },
]);

export const typing = {
  ...Object.fromEntries([...corrections, ...deletions]),

  async 'a field drops its grouping and symbol on focus, and gets them back'(user) {
    await openAccount(user, { balance: 125000.5 });
    await user.holds('Balance', '$125,000.50');
    await user.edit('Balance', 2, ['Backspace', '3']);
    await user.holds('Balance', '135000.50');
    await user.leave('Balance');
    await user.holds('Balance', '$135,000.50');
  },

  async 'an unfinished group, two pasted cells and less than a cent are refused'(user, expect) {
    await openAccount(user);
    await user.edit('Balance', [0, 6], [...'400,000', 'Backspace']);
    await user.tap('Save');
    await user.sees('That could mean 400,000 or 400. Type 400000 or 400');
    for (const cells of ['500\t250', '500\r\n250\r\n']) {
      await user.type('Balance', '1');
      await user.paste('Balance', cells);
      await user.sees("Couldn't read “250”. Enter one number, such as 1,500");
    }
    await user.type('Balance', '0.004');
    await user.sees('That is less than $0.01, the smallest amount');
    expect(await user.stored()).toEqual(makeSaved());
  },

  async 'a spending of under a quarter asks first, and no leaves all as it was'(user, expect) {
    await openAssumptions(user);
    await user.enter('Retirement spending', '45,00');
    await user.sees('That could mean 45,000 or 45. Type 45000 or 45');
    await user.enter('Retirement spending', '4');
    await user.sees('Spend $4 a year?');
    await user.tap('Cancel');
    await user.holds('Retirement spending', '$40,000');

    await user.open('Profile');
    await user.type('Annual spending', '3999');
    await user.tap('Save');
    await user.tap('Cancel');
    expect(await user.stored()).toEqual(makeSaved());
    await user.tap('Save');
    await user.tap('Yes, save it');
    await user.holds('Retirement spending', '$3,999');
  },

  async 'following current spending waits for Save'(user, expect) {
    const saved = makeSaved({ assumptions: { retirementSpending: 55000 } });
    await user.launch(saved);
    await user.open('Profile');
    await user.tap(/Follow current spending$/);
    await user.tap('Back');
    await user.tap('Discard');
    await user.reads('target', '$1,375,000');
    expect(await user.stored()).toEqual(saved);
  },

  async 'retirement spending still follows after a change of mind'(user, expect) {
    const parts = { profile: { annualSpending: 41234 } };
    await openAssumptions(user, parts);
    await user.edit('Retirement spending', 5, ['7', 'Backspace']);
    await user.leave('Retirement spending');
    expect(await user.stored()).toEqual(makeSaved(parts));

    // The slider runs from 10,000 to 124,000.
    for (const path of [
      [31 / 114, 0.8],
      [0.8, 31 / 114],
    ])
      await (
        await user.holdSlider('Retirement spending', ...path)
      )();
    await user.sees('Follows your current spending');
    await user.holds('Retirement spending', '$41,234');
    expect((await user.stored()).assumptions.retirementSpending).toBeNull();
  },

  async 'a typed assumption is saved when another slider is dragged'(user, expect) {
    await openAssumptions(user);
    await user.type('Inflation', '2');
    await (
      await user.holdSlider('Annual return', 0.6, 0.7)
    )();
    await user.restart();
    expect((await user.stored()).assumptions).toMatchObject({
      inflationPct: 2,
      nominalReturnPct: 9,
    });
  },
};
