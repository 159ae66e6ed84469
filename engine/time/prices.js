// Amounts keep up with prices. Each one that rises with inflation is in the money of the month in which
// it was typed or confirmed, and remembers that month.
import {
  clampTo,
  isOverBy,
  kindOf,
  loansOf,
  MAX_AMOUNT,
  monthsBetween,
  paymentsOf,
  roundToCents,
  spendingFieldOf,
  timelineOf,
} from '../plan';

/**
 * @typedef {object} Amount
 * @property {string} key Names it among all of a plan's amounts.
 * @property {'annualIncome' | 'annualSpending' | 'retirementSpending' | 'extraMonthlySaving' | 'monthlyContribution' | 'keepUpTo' | 'amount'} field
 * @property {number} value
 * @property {string} day The day whose prices it is in.
 * @property {object} [item] The account or event that it belongs to.
 */

/** How far prices rise from one day's month to another's. */
export const priceRise = ({ assumptions }, from, to) =>
  (1 + assumptions.inflationPct / 100) ** (monthsBetween(from, to) / 12);

const keyOf = (field, { id }) => `${field} ${id}`;

const dayFieldOf = (field) => (field === 'keepUpTo' ? 'limitPricedOn' : 'pricedOn');

/** @returns {Amount[]} */
export function amountsOf({ profile, assumptions: { retirementSpending }, accounts, events }) {
  const { annualIncome, annualSpending, extraMonthlySaving } = profile;
  const ofItem = (field) => (item) => ({
    key: keyOf(field, item),
    field,
    value: item[field],
    day: item[dayFieldOf(field)] ?? item.pricedOn,
    item,
  });
  return [
    ...Object.entries({ annualSpending, retirementSpending, extraMonthlySaving, annualIncome })
      .filter(([, value]) => value !== null)
      .map(([field, value]) => ({ key: field, field, value, day: profile.pricedOn[field] })),
    ...accounts.map(ofItem('monthlyContribution')),
    ...accounts.filter(({ keepUpTo }) => keepUpTo > 0).map(ofItem('keepUpTo')),
    ...events.filter((event) => event.risesWithInflation).map(ofItem('amount')),
  ];
}

/**
 * A plan with some amounts replaced.
 * @param {Map<string, number>} values By key.
 * @param {string} [day] The day whose prices they are in, if that changes.
 */
export function withAmounts(saved, values, day) {
  let { profile, assumptions } = saved;
  for (const field of Object.keys(profile.pricedOn).filter((one) => values.has(one))) {
    profile = { ...profile, pricedOn: { ...profile.pricedOn, ...(day && { [field]: day }) } };
    if (field in profile) profile[field] = values.get(field);
    else assumptions = { ...assumptions, [field]: values.get(field) };
  }

  function withField(items, field) {
    const changes = (item) => values.has(keyOf(field, item));
    const changed = (item) => ({
      ...item,
      [field]: values.get(keyOf(field, item)),
      ...(day && { [dayFieldOf(field)]: day }),
    });
    return items.some(changes)
      ? items.map((item) => (changes(item) ? changed(item) : item))
      : items;
  }

  const accounts = withField(withField(saved.accounts, 'monthlyContribution'), 'keepUpTo');
  return { ...saved, profile, assumptions, accounts, events: withField(saved.events, 'amount') };
}

/** The amounts that a change has made or altered. */
export function typedAmounts(before, after) {
  const olds = new Map(amountsOf(before).map((amount) => [amount.key, amount]));
  return amountsOf(after).filter(({ key, value, item }) => {
    const old = olds.get(key);
    return old?.value !== value || old.item?.per !== item?.per;
  });
}

export const valuesOf = (amounts) => new Map(amounts.map(({ key, value }) => [key, value]));

/** Months since saving growth began. Each twelfth brings a raise. */
export const monthsOfGrowth = ({ profile: { books } }, day) =>
  Math.max(0, monthsBetween(books.growsFrom ?? day, day));

/** How far saving growth raises a contribution from one day to another. */
export function savingRise(saved, from, to) {
  const [first, last] = [from, to].map((day) => Math.floor(monthsOfGrowth(saved, day) / 12));
  return (1 + (saved.assumptions.savingGrowthPct ?? 0) / 100) ** (last - first);
}

/** Every amount, with the `exact` figure that it comes to on a day. */
function amountsOn(saved, day) {
  // A fixed loan's payment is part of spending, but does not rise with the rest.
  const fixed = paymentsOf(loansOf(saved).filter((loan) => !loan.risesWithInflation));
  return amountsOf(saved).map((amount) => {
    const { field, value } = amount;
    const stays = field.endsWith('Spending') ? Math.min(value, fixed) : 0;
    const growth = field === 'monthlyContribution' ? savingRise(saved, amount.day, day) : 1;
    return {
      ...amount,
      exact: stays + (value - stays) * priceRise(saved, amount.day, day) * growth,
    };
  });
}

/** A plan with every amount in the prices of a day. */
export const atPricesOf = (saved, day) =>
  withAmounts(saved, new Map(amountsOn(saved, day).map(({ key, exact }) => [key, exact])), day);

/** Whole units, unless the amount is so small that its cents matter. */
const tidy = (value) => (value < 100 ? roundToCents(value) : Math.round(value));

const isOfWork = ({ field, item }) =>
  field === 'amount' ? kindOf(item).needsWork : !field.endsWith('Spending');

/** The amounts that are from an earlier month and still count, each with what it would be `raised` to. */
export function raisesOf(saved, today) {
  const timeline = timelineOf(saved.profile, today);
  // A one-off whose month has come may yet be put off.
  const isOver = (event) =>
    isOverBy(event, timeline, 0) && !Object.hasOwn(saved.profile.books.oneOffs, event.id);
  return amountsOn(saved, today)
    .filter(({ day }) => monthsBetween(day, today) > 0)
    .filter((amount) => !saved.profile.stoppedOn || !isOfWork(amount))
    .filter(({ field }) => field !== 'annualSpending' || field === spendingFieldOf(saved))
    .filter(({ field, item }) => field !== 'amount' || !isOver(item))
    .map(({ exact, ...amount }) => ({
      ...amount,
      raised:
        roundToCents(exact) === amount.value
          ? amount.value
          : clampTo(tidy(exact), { min: amount.value, max: MAX_AMOUNT }),
    }));
}
