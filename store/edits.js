// Every change that a user can save. Each returns a function from the saved data
// (`{ profile, accounts, assumptions, events, milestones, history, plans, today, now }`) to the parts
// that change. It may add `entered`, `settlesAll`, `moved`, `answers`, `early`, `isNudge` and `priceDays`,
// for the engine's `applyChange`.
import { defaultAssumptions, hasPast, inOwnAges, LEVERS, withoutEntry, withTotals } from '@/engine';

/** The same record if `fields` change nothing, so that nothing is written. */
const withFields = (record, fields, stamp) =>
  Object.keys(fields).every((name) => fields[name] === record[name])
    ? record
    : { ...record, ...fields, ...stamp };

const changedProfile = ({ profile, now }, fields) =>
  withFields(profile, fields, { updatedAt: now });

/** The one edit that needs no profile. */
export function startProfile(currency) {
  const blank = {
    birthDate: null,
    annualIncome: null,
    annualSpending: null,
    extraMonthlySaving: 0,
  };
  const edit = ({ profile, now }) => ({
    profile: profile ?? { ...blank, currency, createdAt: now, updatedAt: now },
  });
  return Object.assign(edit, { startsAfresh: true });
}

/** Several edits as one, each of which sees what those before it changed. */
export const inOneEdit =
  (...edits) =>
  (saved) =>
    edits.reduce((parts, edit) => ({ ...parts, ...edit({ ...saved, ...parts }) }), {});

/** A retirement spending that is the same as current spending follows it from then on. */
export const setAssumptions =
  (fields) =>
  ({ assumptions, profile }) => {
    const follows = fields.retirementSpending === profile.annualSpending;
    return {
      assumptions: withFields(
        assumptions,
        follows ? { ...fields, retirementSpending: null } : fields,
      ),
    };
  };

/**
 * A coast age that is still at its default moves with the birth date. Removing the partner turns their ages
 * into the user's own, so that every date stays.
 */
export const setProfile = (fields, assumptions) => (saved) => {
  // An optional day that was never set stays absent.
  const given = Object.entries(fields).filter(
    ([name, value]) => value !== null || name in saved.profile,
  );
  const profile = changedProfile(saved, Object.fromEntries(given));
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

/** One lever of `engine/plan/levers.js`, at a value. */
export function setLever({ mode, value }) {
  const { part, field } = LEVERS[mode];
  const fields = { [field]: value };
  return (saved) => ({
    ...(part === 'profile'
      ? { profile: changedProfile(saved, fields) }
      : setAssumptions(fields)(saved)),
    isNudge: true,
  });
}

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

/**
 * Adds or replaces by id.
 * @param {boolean} [options.confirmsBalance] Makes a balance fresh though it is the same.
 * @param {boolean} [options.isMoved] For a new account: its money came from another one here.
 */
export const putAccount =
  (fields, { confirmsBalance, isMoved } = {}) =>
  (saved) => {
    const { accounts, history, today } = saved;
    const { id } = fields;
    const old = accounts.find((one) => one.id === id);
    const given = withoutUnset(fields, OPTIONAL_ACCOUNT_FIELDS, old);
    if (!old) {
      const joined = hasPast(saved, history, today) && {
        [isMoved ? 'movedInOn' : 'joinedOn']: today,
      };
      const account = { ...given, ...freshly(saved), ...joined };
      return { accounts: [...accounts, account], entered: [id], moved: isMoved ? [id] : [] };
    }
    const isEntered = confirmsBalance || old.balance !== fields.balance;
    const dates = isEntered ? freshly(saved) : { updatedAt: old.updatedAt };
    const account = { ...old, ...given, ...dates };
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
  });

/** `isMoved` means that its money went to another account here. */
export const removeAccount =
  (id, { isMoved } = {}) =>
  ({ accounts }) => ({
    accounts: accounts.filter((account) => account.id !== id),
    moved: isMoved ? [id] : [],
  });

/** @param {Map<string, number>} balances By account id. Any that it leaves out become estimates. */
export const setBalances = (balances) => (saved) => ({
  accounts: saved.accounts.map((account) =>
    balances.has(account.id)
      ? { ...account, balance: balances.get(account.id), ...freshly(saved) }
      : account,
  ),
  entered: saved.accounts.map(({ id }) => id).filter((id) => balances.has(id)),
  settlesAll: true,
});

/** An edit, with the user's answers to the review that it calls for. */
export const answered = (edit, answers) => inOneEdit(edit, () => ({ answers }));

/** An edit of balances, in which a one-off has happened before its month. */
export const withEarly = (edit, early) => inOneEdit(edit, () => ({ early }));

export const removeEntry =
  (day) =>
  ({ history }) => ({ history: withoutEntry(history, day) });

/** Months with a total only. One that the history has already is left alone, unless this `replaces`. */
export const putTotals =
  (totals, { replaces }) =>
  ({ history, today }) => ({ history: withTotals(history, totals, { replaces, today }) });

export const clearMilestone =
  (kind) =>
  ({ milestones }) => ({ milestones: milestones.filter((record) => record.kind !== kind) });

/** Adds or replaces by id. */
export const putEvent =
  (fields) =>
  ({ events }) => {
    const old = events.find(({ id }) => id === fields.id);
    const given = withoutUnset(fields, OPTIONAL_EVENT_FIELDS, old);
    if (!old) return { events: [...events, given] };
    const event = withFields(old, given);
    return { events: event === old ? events : events.map((one) => (one === old ? event : one)) };
  };

export const setEventCounted =
  (id, isCounted) =>
  ({ events }) => ({ events: events.map((one) => (one.id === id ? { ...one, isCounted } : one)) });

export const removeEvent =
  (id) =>
  ({ events }) => ({ events: events.filter((event) => event.id !== id) });
