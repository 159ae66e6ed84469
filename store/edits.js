// Every change that a user can save. Each returns a function from the saved data
// (`{ profile, accounts, assumptions, events, milestones, history, plans, today, now }`) to the parts
// that change. It may add `entered`, `answers` and `isNudge`, for the engine's `applyChange`; and for
// `doubleCheck.js`, the `eventId` that it edits or the `movedId` of an account whose money moved.
import {
  ageOfMonths,
  defaultAssumptions,
  inOwnAges,
  LEVERS,
  measuredFrom,
  newBooks,
  OTHER,
  OTHER_SAVINGS,
  ownerAgeOf,
  spendingFieldOf,
  timelineOf,
  withoutEntry,
  withStanding,
  withTotals,
} from '@/engine';
import { OTHER_SAVINGS_NAME } from '@/shared/constants/wording';

/** The same record if `fields` change nothing, so that nothing is written. */
const withFields = (record, fields, stamp) =>
  Object.keys(fields).every((name) => fields[name] === record[name])
    ? record
    : { ...record, ...fields, ...stamp };

const changedProfile = ({ profile, now }, fields) =>
  withFields(profile, fields, { updatedAt: now });

/** The days of a plan that starts today. */
const startingOn = (today) => ({
  pricedOn: {
    annualIncome: today,
    annualSpending: today,
    retirementSpending: today,
    extraMonthlySaving: today,
  },
  books: newBooks(today),
});

/** The one edit that needs no profile. */
export function startProfile(currency) {
  const blank = {
    birthDate: null,
    annualIncome: null,
    annualSpending: null,
    extraMonthlySaving: 0,
  };
  const edit = ({ profile, now, today }) => ({
    profile: profile ?? {
      ...blank,
      ...startingOn(today),
      currency,
      createdAt: now,
      updatedAt: now,
    },
  });
  return Object.assign(edit, { startsAfresh: true });
}

/** Several edits as one, each of which sees what those before it changed. */
export const inOneEdit =
  (...edits) =>
  (saved) =>
    edits.reduce((parts, edit) => ({ ...parts, ...edit({ ...saved, ...parts }) }), {});

/** While working, a retirement spending that is the same as current spending follows it from then on. */
export const setAssumptions =
  (fields) =>
  ({ assumptions, profile }) => {
    const follows = fields.retirementSpending === profile.annualSpending && !profile.stoppedOn;
    return {
      assumptions: withFields(
        assumptions,
        follows ? { ...fields, retirementSpending: null } : fields,
      ),
    };
  };

/**
 * A coast age that is still at its default moves with the birth date. Removing the partner turns their ages
 * into the user's own, so that every lock and event keeps its month.
 */
export const setProfile = (fields, assumptions) => (saved) => {
  // An optional day that was never set stays absent.
  const given = Object.entries(fields).filter(
    ([name, value]) => value !== null || name in saved.profile,
  );
  const isSetup = saved.profile.birthDate === null;
  const profile = changedProfile(saved, {
    ...Object.fromEntries(given),
    ...(isSetup && startingOn(saved.today)),
  });
  const { partnerBirthDate } = saved.profile;
  const losesPartner = partnerBirthDate && !profile.partnerBirthDate;
  const [before, after] = [saved.profile, profile].map(
    ({ birthDate }) => defaultAssumptions(birthDate, saved.today).coastAge,
  );
  const follows = saved.assumptions.coastAge === before;
  return {
    profile,
    ...(losesPartner && inOwnAges(saved, { ...profile, partnerBirthDate })),
    ...setAssumptions({ ...assumptions, ...(follows && { coastAge: after }) })(saved),
  };
};

/** One lever of `engine/plan/levers.js`, at a value. It is in the prices of the figure that it moves. */
export const setLever =
  ({ mode, value }) =>
  (saved) => {
    const { part, field } = LEVERS[mode];
    const fields = { [field]: value };
    if (part === 'profile') return { profile: changedProfile(saved, fields), isNudge: true };

    const { profile } = saved;
    const { assumptions } = setAssumptions(fields)(saved);
    const stopsFollowing = assumptions.retirementSpending && !saved.assumptions.retirementSpending;
    const pricedOn = { ...profile.pricedOn, retirementSpending: profile.pricedOn.annualSpending };
    return {
      profile: stopsFollowing ? { ...profile, pricedOn } : profile,
      assumptions,
      isNudge: true,
    };
  };

/** What is being spent now, in whichever field holds it. */
export const setSpending = (amount) => (saved) =>
  spendingFieldOf(saved) === 'annualSpending'
    ? setProfile({ annualSpending: amount })(saved)
    : setAssumptions({ retirementSpending: amount })(saved);

const OPTIONAL_ACCOUNT_FIELDS = [
  'isCash',
  'returnPct',
  'keepUpTo',
  'paidIn',
  'lockedUntilAge',
  'opensYearsAfterStop',
  'isPartners',
];
const OPTIONAL_EVENT_FIELDS = ['forYears', 'isPartners'];

/** 0 is set: an account can open 0 years after stopping. */
const isSet = (value) => Boolean(value) || value === 0;

/** `fields`, less the `optional` ones that are not set, and were not in the `old` record either. */
function withoutUnset(fields, optional, old = {}) {
  const isKept = ([name, value]) =>
    !optional.includes(name) || isSet(value) || (value !== undefined && isSet(old[name]));
  return Object.fromEntries(Object.entries(fields).filter(isKept));
}

/** `updatedAt` and `balanceDay` date the balance, so other changes leave them alone. */
const freshly = ({ now, today }) => ({ updatedAt: now, balanceDay: today });

const withBalance = ({ isUnchecked, ...account }, balance, saved) => ({
  ...account,
  balance,
  ...freshly(saved),
});

/**
 * Adds or replaces by id.
 * @param {boolean} [options.confirmsBalance] Makes a balance fresh though it is the same.
 * @param {boolean} [options.isMoved] For a new account: its money came from another one here.
 */
export const putAccount =
  (fields, { confirmsBalance, isMoved } = {}) =>
  (saved) => {
    const { accounts, today } = saved;
    const { id } = fields;
    const old = accounts.find((one) => one.id === id);
    const given = withoutUnset(fields, OPTIONAL_ACCOUNT_FIELDS, old);
    if (!old) {
      const account = { ...given, ...freshly(saved), pricedOn: today, isUnchecked: true };
      return { accounts: [...accounts, account], entered: [id], movedId: isMoved ? id : undefined };
    }
    const isEntered = confirmsBalance || old.balance !== fields.balance;
    const { updatedAt, balanceDay, pricedOn } = old;
    const changed = { ...old, ...given, updatedAt, balanceDay, pricedOn };
    const account = isEntered ? withBalance(changed, fields.balance, saved) : changed;
    return {
      accounts: accounts.map((one) => (one === old ? account : one)),
      entered: isEntered ? [id] : [],
    };
  };

/** @param {Map<string, object>} changes Fields other than the balance, by account id. */
export const amendAccounts =
  (changes) =>
  ({ accounts }) => ({
    accounts: accounts.map((account) => withFields(account, changes.get(account.id) ?? {})),
    isNudge: true,
  });

/** `isMoved` means that its money went to another account here. */
export const removeAccount =
  (id, { isMoved } = {}) =>
  ({ accounts }) => ({
    accounts: accounts.filter((account) => account.id !== id),
    movedId: isMoved ? id : undefined,
  });

/**
 * @param {Map<string, number>} balances By account id. Any that it leaves out stay estimates. A figure above
 *   0 for `OTHER` makes other savings an account, with the id `otherId`.
 */
export const setBalances = (balances, otherId) => (saved) => {
  if (balances.size === 0) return {};
  const accounts = saved.accounts.map((account) =>
    balances.has(account.id) ? withBalance(account, balances.get(account.id), saved) : account,
  );
  const ids = [OTHER, ...accounts.map(({ id }) => id)].filter((id) => balances.has(id));
  const entered = [...(saved.entered ?? []), ...ids];
  if (!(balances.get(OTHER) > 0)) return { accounts, entered };

  const fields = {
    ...OTHER_SAVINGS,
    id: otherId,
    name: OTHER_SAVINGS_NAME,
    type: 'other',
    isBeforePay: false,
    pricedOn: saved.today,
  };
  const account = withBalance(fields, balances.get(OTHER), saved);
  return { accounts: [...accounts, account], entered: [...entered, otherId], otherId };
};

/** An edit, with more of the user's answers to what it raises. */
export const answered = (edit, answers) =>
  inOneEdit(edit, (saved) => ({ answers: { ...saved.answers, ...answers } }));

export const measureFromToday = () => (saved) => ({
  profile: withStanding(measuredFrom(saved, saved.today), saved.today).profile,
});

/** The Dashboard has told of the loans and cuts that have taken effect. */
export const dismissEndings =
  () =>
  ({ events }) => ({ events: events.map(({ was, ...event }) => event) });

export const removeEntry =
  (day) =>
  ({ history }) => ({ history: withoutEntry(history, day) });

/** Months with a total only. One that the history has already is left alone, unless this `replaces`. */
export const putTotals =
  (totals, { replaces }) =>
  ({ history, today }) => ({ history: withTotals(history, totals, { replaces, today }) });

export const clearMilestone =
  (...kinds) =>
  ({ milestones }) => ({ milestones: milestones.filter(({ kind }) => !kinds.includes(kind)) });

/** Adds or replaces by id. */
export const putEvent =
  (fields) =>
  ({ events, today }) => {
    const old = events.find(({ id }) => id === fields.id);
    const given = withoutUnset(fields, OPTIONAL_EVENT_FIELDS, old);
    if (!old) return { events: [...events, { ...given, pricedOn: today }], eventId: fields.id };
    const event = withFields(old, given);
    return event === old
      ? {}
      : { events: events.map((one) => (one === old ? event : one)), eventId: old.id };
  };

export const setEventCounted =
  (id, isCounted) =>
  ({ events }) => ({ events: events.map((one) => (one.id === id ? { ...one, isCounted } : one)) });

export const removeEvent =
  (id) =>
  ({ events }) => ({ events: events.filter((event) => event.id !== id), eventId: id });

/** Ends a loan in this month, so that its payment comes off spending at once. */
export const payOffLoan = (loan) => (saved) => {
  const fromAge = ageOfMonths(ownerAgeOf(loan, timelineOf(saved.profile, saved.today)));
  return { ...putEvent({ ...loan, fromAge })(saved), answers: { paidOffId: loan.id } };
};
