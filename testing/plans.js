// Plans for tests, browser runs and benchmarks. The default is the spec's known scenario.
export const TODAY = '2027-01-06';
export const NOW = '2027-01-06T18:00:00.000Z';

/** Its balance and its contribution are of the day of `updatedAt`, unless `fields` say otherwise. */
export const makeAccount = ({ updatedAt = NOW, ...fields } = {}) => ({
  id: `id-${fields.name ?? 'first'}`,
  name: 'Index funds',
  type: 'brokerage',
  balance: 100000,
  monthlyContribution: 2000,
  updatedAt,
  balanceDay: updatedAt.slice(0, 10),
  pricedOn: fields.balanceDay ?? updatedAt.slice(0, 10),
  ...fields,
});

/** `count` accounts that add up to the known scenario's one. */
export const manyAccounts = (count) =>
  Array.from({ length: count }, (_, index) =>
    makeAccount({
      name: `Account ${index + 1}`,
      type: ['pretax', 'roth', 'hsa', 'brokerage', 'cash', 'other'][index % 6],
      isCash: false,
      balance: 100000 / count,
      monthlyContribution: 2000 / count,
    }),
  );

/** A pension, unless `fields` say otherwise. */
export const makeEvent = (fields = {}) => ({
  id: `event-${fields.name ?? 'first'}`,
  name: 'State pension',
  kind: 'income',
  amount: 20000,
  per: 'year',
  fromAge: 67,
  untilAge: null,
  risesWithInflation: true,
  isCounted: true,
  pricedOn: TODAY,
  ...fields,
});

/** The known scenario as a kept plan. `assumptions` changes some of its own. */
export const makeKept = ({ name = 'Careful', assumptions, ...fields } = {}) => ({
  id: `plan-${name}`,
  name,
  assumptions: makeSaved({ assumptions }).assumptions,
  extraMonthlySaving: 0,
  eventIds: [],
  pricedOn: { retirementSpending: TODAY, extraMonthlySaving: TODAY },
  ...fields,
});

/** `count` monthly history entries, oldest first, that end in the month before `TODAY`. */
export const manyEntries = (count) =>
  Array.from({ length: count }, (_, index) => ({
    day: new Date(Date.UTC(2027, index - count, 6)).toISOString().slice(0, 10),
    total: Math.round((100000 * (index + 1)) / count),
    fiNumber: 1000000,
    fiDate: '2048-03-01',
  }));

/** A profile's days, for amounts of its `updatedAt` and books that are still to be worked out. */
function daysOf({ updatedAt = NOW } = {}, accounts, history = [], assumptions = {}) {
  const typedOn = updatedAt.slice(0, 10);
  const days = accounts.map(({ balanceDay = TODAY }) => balanceDay).sort();
  const day = days.at(-1) ?? typedOn;
  const checkIns = history.filter(({ fiNumber }) => fiNumber !== undefined);
  const [startedOn] = [...days, ...checkIns.map((entry) => entry.day), day].sort();
  const last = checkIns.at(-1);
  return {
    pricedOn: {
      annualIncome: typedOn,
      annualSpending: typedOn,
      retirementSpending: typedOn,
      extraMonthlySaving: typedOn,
    },
    books: {
      day,
      dayOfMonth: Number(day.slice(8)),
      pricedOn: day,
      startedOn,
      since: startedOn,
      ...(assumptions.savingGrowthPct > 0 && { growsFrom: days[0] ?? day }),
      expected: null,
      estimated: null,
      planned: null,
      standing:
        last?.ahead === undefined ? null : { day: last.day, total: last.total, ahead: last.ahead },
      unplaced: 0,
      oneOffs: {},
    },
  };
}

/**
 * What storage holds, by key. `account` changes the one account; `accounts` replaces the list.
 * `events`, `history` and `plans` are absent unless given.
 */
export const makeSaved = ({
  profile,
  assumptions,
  account,
  accounts = [makeAccount(account)],
  milestones = [],
  events,
  history,
  plans,
} = {}) => ({
  schemaVersion: 4,
  profile: {
    birthDate: '1997-01-06',
    annualIncome: 70000,
    annualSpending: 40000,
    extraMonthlySaving: 0,
    currency: '$',
    createdAt: NOW,
    updatedAt: NOW,
    ...daysOf(profile, accounts, history, assumptions),
    ...profile,
  },
  accounts,
  assumptions: {
    nominalReturnPct: 7,
    inflationPct: 3,
    withdrawalRatePct: 4,
    retirementSpending: null,
    coastAge: 65,
    ...assumptions,
  },
  milestones,
  ...(events && { events }),
  ...(history && { history }),
  ...(plans && { plans }),
});

/** A plan with balances of this month, as the first save stores it: with its books worked out. */
export function onceWritten(saved) {
  const balances = Object.fromEntries([
    ['', 0],
    ...saved.accounts.map(({ id, balance }) => [id, balance]),
    ...saved.accounts
      .filter((one) => 'paidIn' in one)
      .map((one) => [`paidIn ${one.id}`, one.paidIn]),
  ]);
  const books = {
    ...saved.profile.books,
    expected: balances,
    estimated: balances,
    planned: balances,
  };
  return { ...saved, profile: { ...saved.profile, books } };
}

export const makePlan = ({ today = TODAY, ...parts } = {}) => ({
  ...makeSaved(parts),
  today,
  startDay: today,
});

/** The known scenario, spread over four kinds of account. */
export const TYPICAL = makeSaved({
  accounts: [
    makeAccount({ name: 'Work plan', type: 'pretax', balance: 58000, monthlyContribution: 1000 }),
    makeAccount({ name: 'Roth IRA', type: 'roth', balance: 21000, monthlyContribution: 500 }),
    makeAccount({ name: 'HSA', type: 'hsa', balance: 6000, monthlyContribution: 200 }),
    makeAccount({ name: 'Index funds', balance: 15000, monthlyContribution: 300 }),
  ],
});

/** The largest figures and longest words, with an old balance and a lapsed milestone. */
export const EXTREME = makeSaved({
  profile: { annualIncome: 1e10, annualSpending: 1e10, extraMonthlySaving: 1e9, currency: 'CHF' },
  assumptions: { withdrawalRatePct: 2, retirementSpending: 1e10 },
  accounts: [
    makeAccount({ name: 'Wm'.repeat(20), balance: 1e10, monthlyContribution: 1e9 }),
    makeAccount({
      name: 'קרן פנסיה <b>💰',
      type: 'roth',
      balance: 9999999999.99,
      updatedAt: '2026-03-04T18:00:00.000Z',
    }),
  ],
  milestones: [{ kind: 'halfway', firstReachedAt: '2026-09-28' }],
});
