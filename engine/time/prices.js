// Amounts keep up with prices. Each one that rises with inflation is in the money of the month in which
// it was typed or confirmed, and remembers that month.
import memoizeOne from 'memoize-one';
import {
  clampTo,
  isOverBy,
  kindOf,
  loansOf,
  localDayOf,
  MAX_AMOUNT,
  monthsBetween,
  paymentsOf,
  roundToCents,
  shiftMonths,
  timelineOf,
} from '../plan';
import { balanceDayOf, newestDayOf } from './balances';

/**
 * @typedef {object} Amount
 * @property {string} key Names it among all of a plan's amounts.
 * @property {'annualIncome' | 'annualSpending' | 'retirementSpending' | 'extraMonthlySaving' | 'monthlyContribution' | 'amount'} field
 * @property {number} value
 * @property {string} day The day whose prices it is in.
 * @property {object} [item] The account or event that it belongs to.
 */

export const priceRise = ({ assumptions }, months) =>
  (1 + assumptions.inflationPct / 100) ** (months / 12);

// Hermes is slow to find a local time, and a step of the dial asks for this one nine times.
const dayAt = memoizeOne((moment) => localDayOf(new Date(moment)));

// A day is stored only once it differs from the one that the record implies, as these give it.
const profileDayOf = (profile) => dayAt(profile.spendingUpdatedAt ?? profile.updatedAt);
export const contributionDayOf = (account) => account.pricedOn ?? balanceDayOf(account);
export const eventDayOf = (event, saved) =>
  event.pricedOn ?? newestDayOf(saved.accounts) ?? profileDayOf(saved.profile);
export const profileAmountDayOf = (profile, field) =>
  profile.pricedOn?.[field] ?? profileDayOf(profile);

/** Saving growth comes once a year, counted from the month in which the contribution was typed. */
export const growthDayOf = (account) => account.growsFrom ?? contributionDayOf(account);

export const keyOf = (field, { id }) => `${field} ${id}`;

function profileAmountsOf({ profile, assumptions: { retirementSpending } }) {
  const { annualIncome, annualSpending, extraMonthlySaving = 0 } = profile;
  return Object.entries({ annualSpending, retirementSpending, extraMonthlySaving, annualIncome })
    .filter(([, value]) => value !== null)
    .map(([field, value]) => ({
      key: field,
      field,
      value,
      day: profileAmountDayOf(profile, field),
    }));
}

/** @returns {Amount[]} */
export function amountsOf(saved) {
  const amountOf = (field, item, day) => ({
    key: keyOf(field, item),
    field,
    value: item[field],
    day,
    item,
  });
  return [
    ...profileAmountsOf(saved),
    ...saved.accounts.map((account) =>
      amountOf('monthlyContribution', account, contributionDayOf(account)),
    ),
    ...saved.events
      .filter((event) => event.risesWithInflation !== false)
      .map((event) => amountOf('amount', event, eventDayOf(event, saved))),
  ];
}

/**
 * A plan with some amounts replaced.
 * @param {Map<string, { value: number, day: string, growsFrom?: string }>} changes By key.
 */
export function withAmounts(saved, changes) {
  let { profile, assumptions } = saved;
  for (const { key, field } of profileAmountsOf(saved)) {
    if (!changes.has(key)) continue;
    const { value, day } = changes.get(key);
    profile = { ...profile, pricedOn: { ...profile.pricedOn, [field]: day } };
    if (field in profile) profile[field] = value;
    else if (value !== assumptions[field]) assumptions = { ...assumptions, [field]: value };
  }

  function withField(items, field) {
    if (!items.some((item) => changes.has(keyOf(field, item)))) return items;
    return items.map((item) => {
      const change = changes.get(keyOf(field, item));
      if (!change) return item;
      const { growsFrom, ...rest } = item;
      return {
        ...rest,
        [field]: change.value,
        pricedOn: change.day,
        ...(change.growsFrom && { growsFrom: change.growsFrom }),
      };
    });
  }

  const accounts = withField(saved.accounts, 'monthlyContribution');
  return { ...saved, profile, assumptions, accounts, events: withField(saved.events, 'amount') };
}

/** Lists the amounts that a change can have touched. Each step of a drag asks, and must not pay for each account. */
export const amountListerFor = (before, after) =>
  before.accounts === after.accounts && before.events === after.events && before.accounts.length > 0
    ? profileAmountsOf
    : amountsOf;

export const isAYearOld = (day, today) => monthsBetween(day, today) >= 12;

/**
 * The day of an amount that the dial has moved. The dial works from the figures on the screen, so it stays
 * in their prices: otherwise one step down, years later, would bring the date forward by years.
 */
function nudgedDayOf({ field }, { profile, assumptions }, today) {
  const isOwn = assumptions.retirementSpending !== null;
  const day = profileAmountDayOf(profile, isOwn ? 'retirementSpending' : 'annualSpending');
  return field === 'retirementSpending' || isAYearOld(day, today) ? day : today;
}

/**
 * The plan after a change, in which each amount that was typed is from today, and no other has moved.
 * @param {Record<string, string>} [change.priceDays] By key, for amounts that bring their own day.
 */
export function withPriceDays(before, after, today, { isNudge, priceDays } = {}) {
  // Saving growth that is switched on has no years behind it.
  const startsGrowing =
    !before.assumptions.savingGrowthPct && after.assumptions.savingGrowthPct > 0;
  const listOf = startsGrowing ? amountsOf : amountListerFor(before, after);
  const olds = new Map(listOf(before).map((amount) => [amount.key, amount]));
  const changes = new Map();
  for (const amount of listOf(after)) {
    const { key, field, value, day, item } = amount;
    const old = olds.get(key);
    const isTyped = old?.value !== value || old.item?.per !== item?.per;
    const newDay = priceDays?.[key] ?? (isNudge ? nudgedDayOf(amount, before, today) : today);
    const trueDay = isTyped ? newDay : old.day;
    let growsFrom = isTyped ? undefined : item?.growsFrom;
    if (startsGrowing && field === 'monthlyContribution' && monthsBetween(trueDay, today) > 0)
      growsFrom = today;
    if (monthsBetween(day, trueDay) !== 0 || growsFrom !== item?.growsFrom)
      changes.set(key, { value, day: trueDay, growsFrom });
  }
  return changes.size > 0 ? withAmounts(after, changes) : after;
}

/** Whole units, unless the amount is so small that its cents matter. */
const tidy = (value) => (value < 100 ? roundToCents(value) : Math.round(value));

const isOfWork = ({ field, item }) =>
  field === 'amount' ? kindOf(item).needsWork : !field.endsWith('Spending');

/**
 * The amounts that are from an earlier month and still count, each with what it comes to today: `raised`,
 * and for a contribution the day that its saving growth then `growsFrom`.
 * @param {object[]} [unsettled] One-offs whose month has come. They still count, since they may be put off.
 */
export function raisesOf(saved, today, unsettled = []) {
  const timeline = timelineOf(saved.profile, today);
  const growth = 1 + (saved.assumptions.savingGrowthPct ?? 0) / 100;
  // A fixed loan's payment is part of spending, but does not rise with the rest.
  const fixed = paymentsOf(loansOf(saved).filter((loan) => loan.risesWithInflation === false));

  function raise(amount) {
    const { field, value, day, item } = amount;
    const isGrowing = field === 'monthlyContribution' && growth > 1;
    const years = isGrowing ? Math.floor(monthsBetween(growthDayOf(item), today) / 12) : 0;
    const stays = field.endsWith('Spending') ? Math.min(value, fixed) : 0;
    const exact =
      stays + (value - stays) * priceRise(saved, monthsBetween(day, today)) * growth ** years;
    return {
      ...amount,
      raised: exact === value ? value : clampTo(tidy(exact), { min: value, max: MAX_AMOUNT }),
      growsFrom: isGrowing ? shiftMonths(growthDayOf(item), 12 * years) : undefined,
    };
  }

  const isOver = (event) =>
    isOverBy(event, timeline, 0) && !unsettled.some(({ id }) => id === event.id);
  return amountsOf(saved)
    .filter(({ value, day }) => value > 0 && monthsBetween(day, today) > 0)
    .filter((amount) => !saved.profile.stoppedOn || !isOfWork(amount))
    .filter(({ field, item }) => field !== 'amount' || !isOver(item))
    .map(raise);
}
