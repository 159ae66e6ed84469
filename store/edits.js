// Every change that a user can save. Each returns a function from the saved data
// (`{ profile, accounts, assumptions, events, milestones, history, today, now }`) to the parts
// that change. One that changes the total also returns `balances`, for the history: 'saved' if the
// user entered any, and 'removed' if an account left.
import { defaultAssumptions, foldedIn, isDueToFold, LEVERS, spendingMomentOf } from '@/engine';

/** The same record if `fields` change nothing, so that nothing is written. */
const withFields = (record, fields, stamp) =>
  Object.keys(fields).every((name) => fields[name] === record[name])
    ? record
    : { ...record, ...fields, ...stamp };

/** Spending is dated when it changes or is confirmed. Any other change keeps the date that it had. */
function changedProfile({ profile, now }, fields, confirmsSpending = false) {
  const { annualSpending = profile.annualSpending } = fields;
  if (confirmsSpending || annualSpending !== profile.annualSpending)
    return { ...profile, ...fields, updatedAt: now, spendingUpdatedAt: now };
  return withFields(profile, fields, {
    updatedAt: now,
    spendingUpdatedAt: spendingMomentOf(profile),
  });
}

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

/** A coast age that is still at its default moves with the birth date. */
export const setProfile = (fields, assumptions) => (saved) => {
  const profile = changedProfile(saved, fields);
  const [before, after] = [saved.profile, profile].map(
    ({ birthDate }) => defaultAssumptions(birthDate, saved.today).coastAge,
  );
  const follows = saved.assumptions.coastAge === before;
  return {
    profile,
    ...setAssumptions({ ...assumptions, ...(follows && { coastAge: after }) })(saved),
  };
};

/** One lever of `engine/levers.js`, at a value. */
export function setLever({ mode, value }) {
  const { part, field } = LEVERS[mode];
  const fields = { [field]: value };
  return part === 'profile'
    ? (saved) => ({ profile: changedProfile(saved, fields) })
    : setAssumptions(fields);
}

/** An account's fields, less the optional ones that have never been set. */
function withoutUnset({ isCash, lockedUntilAge, ...fields }, old = {}) {
  const isSet = (value, was) => value !== undefined && Boolean(value || was);
  return {
    ...fields,
    ...(isSet(isCash, old.isCash) && { isCash }),
    ...(isSet(lockedUntilAge, old.lockedUntilAge) && { lockedUntilAge }),
  };
}

/** Adds or replaces by id. `updatedAt` dates the balance, so other changes leave it alone. */
export const putAccount =
  (fields) =>
  ({ accounts, now }) => {
    const old = accounts.find(({ id }) => id === fields.id);
    const isNewBalance = old?.balance !== fields.balance;
    const updatedAt = isNewBalance ? now : old.updatedAt;
    const account = { ...old, ...withoutUnset(fields, old), updatedAt };
    return {
      accounts: old ? accounts.map((one) => (one === old ? account : one)) : [...accounts, account],
      ...(isNewBalance && { balances: 'saved' }),
    };
  };

export const removeAccount =
  (id) =>
  ({ accounts }) => ({
    accounts: accounts.filter((account) => account.id !== id),
    balances: 'removed',
  });

/**
 * A check-in. Spending that is left as it was stays as old as it was, unless `confirmsSpending`.
 * @param {Map<string, number>} balances By account id.
 */
export const setBalances = (
  balances,
  annualSpending,
  { retirementSpending, confirmsSpending } = {},
) =>
  inOneEdit(
    (saved) => ({
      accounts: saved.accounts.map((account) =>
        balances.has(account.id)
          ? { ...account, balance: balances.get(account.id), updatedAt: saved.now }
          : account,
      ),
      profile: changedProfile(saved, { annualSpending }, confirmsSpending),
      balances: 'saved',
    }),
    setAssumptions(retirementSpending ? { retirementSpending } : {}),
  );

export const removeEntry =
  (day) =>
  ({ history }) => ({ history: history.filter((entry) => entry.day !== day) });

export const clearMilestone =
  (kind) =>
  ({ milestones }) => ({ milestones: milestones.filter((record) => record.kind !== kind) });

/** Adds or replaces by id. */
export const putEvent =
  (fields) =>
  ({ events }) => {
    const old = events.find(({ id }) => id === fields.id);
    if (!old) return { events: [...events, fields] };
    const event = withFields(old, fields);
    return { events: event === old ? events : events.map((one) => (one === old ? event : one)) };
  };

export const setEventCounted =
  (id, isCounted) =>
  ({ events }) => ({ events: events.map((one) => (one.id === id ? { ...one, isCounted } : one)) });

/** Moves an event that time has reached into the plan's own figures. A second tap finds it gone. */
export const foldEvent = (id) => (saved) => {
  const event = saved.events.find((one) => one.id === id);
  return event && isDueToFold(event, saved.profile, saved.today) ? foldedIn(saved, event) : {};
};

export const removeEvent =
  (id) =>
  ({ events }) => ({ events: events.filter((event) => event.id !== id) });
