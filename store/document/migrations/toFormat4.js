// From format 3 to 4: every day is written out, accounts get what their type implies, and the months' gaps
// become one standing.
import { validate } from '../validate';
import { balanceDayOf, dayAt, FORMAT_3_SCHEMAS, monthOf, USUAL_ASSUMPTIONS } from './olderFormats';

const TAXED_PCT = { pretax: 100, roth: 0, hsa: 0, brokerage: 50, cash: 0, other: 50 };

/**
 * Format 3 never raised an amount of 0, so its day can be years old. The dial keeps an amount's day, and what
 * it made of the 0 would then be raised for all those years.
 */
const dayUnlessZero = (amount, day, { annualSpending }) => (amount > 0 ? day : annualSpending);

/** The days of the two amounts that each plan has for itself. */
const daysOf = ({ pricedOn, extraMonthlySaving }, usual) => ({
  retirementSpending: pricedOn?.retirementSpending ?? usual.retirementSpending,
  extraMonthlySaving: dayUnlessZero(
    extraMonthlySaving,
    pricedOn?.extraMonthlySaving ?? usual.extraMonthlySaving,
    usual,
  ),
});

/** A tax rate that was set is an average over all accounts, so each must go on being taxed in full. */
function accountsOf({ accounts = [], assumptions, plans = [] }, days) {
  const hasTax = [assumptions, ...plans.map((kept) => kept.assumptions)].some(
    (one) => one?.retirementTaxPct > 0,
  );
  return accounts.map(({ growsFrom, joinedOn, movedInOn, ...account }) => ({
    ...account,
    balanceDay: balanceDayOf(account),
    pricedOn: dayUnlessZero(
      account.monthlyContribution,
      account.pricedOn ?? balanceDayOf(account),
      days,
    ),
    taxedPct: hasTax ? 100 : TAXED_PCT[account.type],
    isBeforePay: ['pretax', 'hsa'].includes(account.type),
  }));
}

/** Each check-in's standing is the sum of the gaps up to it, which is the figure that Progress showed. */
function historyOf({ history = [] }) {
  let ahead;
  return [...history]
    .sort((a, b) => (a.day < b.day ? -1 : 1))
    .map(({ gap, ...entry }) => {
      if (gap !== undefined) ahead = Math.round(((ahead ?? 0) + gap) * 100) / 100;
      return ahead === undefined || entry.fiNumber === undefined ? entry : { ...entry, ahead };
    });
}

/** A record that was withdrawn stays so: it may have come from a slip that was corrected. */
const recordOf = ({ isTentative, withdrawnOn, ...record }) => ({
  ...record,
  ...(isTentative && { isProvisional: true }),
});

/**
 * The books' balances, from the estimates that were stored for older accounts. Those left out the one-offs
 * that had come since the last check-in, so they are paid here. Other savings have the key ''.
 */
function balancesOf({ profile, accounts = [], events = [], assumptions = USUAL_ASSUMPTIONS }) {
  const { day, checkInDay, priceRise, balances } = profile.estimates;
  const least = profile.stoppedOn ? 0 : -Infinity;
  const expected = { '': Math.max(least, balances[''] ?? 0) };
  for (const { id, balance } of accounts) {
    const amount = Object.hasOwn(balances, id) ? balances[id] : balance;
    expected[id] = Math.max(0, amount);
    expected[''] += Math.max(least, Math.min(0, amount));
  }

  const monthAt = (age, { isPartners }) =>
    monthOf((isPartners && profile.partnerBirthDate) || profile.birthDate) + Math.round(age * 12);
  const open = accounts.filter((one) => monthAt(one.lockedUntilAge ?? 0, one) <= monthOf(day));
  const cash = open.filter(({ isCash }) => isCash);
  const invested = open.filter(({ isCash }) => !isCash);
  const heldBy = (some) => some.reduce((sum, { id }) => sum + expected[id], 0);
  const grown = (ratePct, months) => (1 + ratePct / 100) ** (months / 12);

  /** Shares a sum among some accounts by balance, and returns what they cannot take or give. */
  function share(some, sum) {
    const held = heldBy(some);
    if (held <= 0) return sum;
    const moved = Math.max(-held, sum);
    for (const { id } of some) expected[id] *= 1 + moved / held;
    return sum - moved;
  }

  const { inflationPct, nominalReturnPct } = assumptions;
  const oneOffs = {};
  for (const event of events.filter((one) => !one.per && one.isCounted && one.amount > 0)) {
    const month = monthAt(event.fromAge, event);
    const since = monthOf(day) - month;
    if (month <= monthOf(checkInDay) || since < 0) continue;
    const before = { ...expected };
    const sum =
      event.amount * grown(inflationPct, monthOf(day) - monthOf(event.pricedOn ?? checkInDay));
    // A purchase takes cash first. The rest has gained, or missed, the return since its month.
    const rest = event.kind === 'windfall' ? sum : share(cash, -sum);
    expected[''] += share(
      invested,
      (rest * grown(nominalReturnPct, since)) / grown(inflationPct, since),
    );
    oneOffs[event.id] = Object.fromEntries(
      Object.keys(before).map((key) => [key, (expected[key] - before[key]) / event.amount]),
    );
  }
  const estimated = Object.fromEntries(
    Object.entries(expected).map(([key, amount]) => [key, amount / priceRise]),
  );
  return { day, pricedOn: checkInDay, expected, estimated, oneOffs };
}

/** The planned balances are left null, for the total less the standing to be shared out when the plan opens. */
function booksOf(document, history, newest) {
  const { profile, assumptions, accounts = [] } = document;
  const checkIns = history.filter(({ fiNumber }) => fiNumber !== undefined);
  const last = checkIns.at(-1);
  const hasStanding = last?.ahead !== undefined;
  const days = [newest, ...accounts.map(balanceDayOf), ...checkIns.map(({ day }) => day)];
  const [startedOn] = [...days, ...(hasStanding ? [dayAt(profile.createdAt)] : [])].sort();
  // Saving growth had an anniversary for each account. The largest contribution's serves for all.
  const [largest] = [...accounts].sort((a, b) => b.monthlyContribution - a.monthlyContribution);
  return {
    day: newest,
    dayOfMonth: Number(newest.slice(8)),
    pricedOn: newest,
    startedOn,
    since: checkIns.findLast(({ ahead }) => ahead === undefined)?.day ?? startedOn,
    ...(assumptions?.savingGrowthPct > 0 && {
      growsFrom: largest
        ? (largest.growsFrom ?? largest.pricedOn ?? balanceDayOf(largest))
        : newest,
    }),
    expected: null,
    estimated: null,
    planned: null,
    standing: hasStanding ? { day: last.day, total: last.total, ahead: last.ahead } : null,
    unplaced: 0,
    oneOffs: {},
    ...(profile.estimates && profile.birthDate && balancesOf(document)),
  };
}

export function toFormat4(document) {
  validate(document, FORMAT_3_SCHEMAS);
  // With no profile there is either nothing, or damage, which opening will find.
  if (!document.profile) return document;
  const { spendingUpdatedAt, foldedSaving, estimates, ...profile } = document.profile;
  const profileDay = dayAt(spendingUpdatedAt ?? profile.updatedAt);
  const pricedOn = {};
  for (const field of [
    'annualIncome',
    'annualSpending',
    'retirementSpending',
    'extraMonthlySaving',
  ])
    pricedOn[field] = profile.pricedOn?.[field] ?? profileDay;

  const accounts = accountsOf(document, pricedOn);
  const history = historyOf(document);
  const newest = accounts.map(balanceDayOf).sort().at(-1) ?? profileDay;
  const parts = {
    profile: {
      extraMonthlySaving: 0,
      ...profile,
      pricedOn: { ...pricedOn, ...daysOf(profile, pricedOn) },
      books: booksOf(document, history, newest),
    },
    accounts,
    history,
    milestones: document.milestones?.map(recordOf),
    events: document.events?.map((event) => ({ ...event, pricedOn: event.pricedOn ?? newest })),
    plans: document.plans?.map((kept) => ({
      ...kept,
      pricedOn: daysOf(kept, pricedOn),
    })),
  };
  return {
    ...document,
    ...Object.fromEntries(Object.entries(parts).filter(([key]) => key in document)),
  };
}
