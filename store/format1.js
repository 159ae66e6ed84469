// Storage format 1: what each key may hold. Nothing here depends on today's date, so that data
// never ages into being unreadable. Fields that the format does not name are kept as they are.
import { isDay } from '../engine/calendar';
import { ACCOUNT_TYPES, isWithin, LIMITS, MAX_ACCOUNTS } from '../engine/limits';
import { MILESTONE_KINDS } from '../engine/milestones';

export const SCHEMA_VERSION = 1;

const within = (limit) => (value) => isWithin(value, limit);
const oneOf = (values) => (value) => values.includes(value);
const orNull = (test) => (value) => value === null || test(value);
const isAmount = within(LIMITS.amount);
const isSpending = within(LIMITS.spending);
// The limits on typed text are tighter than they were, and what was stored must still open.
const isText = (text) => typeof text === 'string' && text.trim() !== '';
const isMoment = (text) =>
  typeof text === 'string' && isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text));

function recordOf(fields) {
  const tests = Object.entries(fields);
  return (value) =>
    typeof value === 'object' && value !== null && tests.every(([name, test]) => test(value[name]));
}

const listOf = (test, key, most) => (value) =>
  Array.isArray(value) &&
  value.length <= most &&
  value.every(test) &&
  new Set(value.map((item) => item[key])).size === value.length;

const isNull = oneOf([null]);
const isBeforeSetup = recordOf({ birthDate: isNull, annualIncome: isNull, annualSpending: isNull });
const isAfterSetup = recordOf({
  birthDate: isDay,
  annualIncome: isAmount,
  annualSpending: isSpending,
});
const hasProfileRest = recordOf({
  extraMonthlySaving: (value) => value === undefined || isAmount(value),
  currency: isText,
  createdAt: isMoment,
  updatedAt: isMoment,
});

const isAccount = recordOf({
  id: (id) => typeof id === 'string' && id !== '',
  name: isText,
  type: oneOf(ACCOUNT_TYPES),
  balance: isAmount,
  monthlyContribution: isAmount,
  updatedAt: isMoment,
});

const optional = (test) => (value) => value === undefined || test(value);
const isTotal = within({ min: 0, max: MAX_ACCOUNTS * LIMITS.amount.max });
const isMilestone = recordOf({
  kind: oneOf(MILESTONE_KINDS),
  firstReachedAt: orNull(isDay),
  total: optional(isTotal),
  earlier: optional(recordOf({ firstReachedAt: isDay, total: isTotal })),
});

/** A test for each key, in the order of Erase: `profile` is last, so a cut-short Erase shows. */
export const SHAPES = {
  milestones: listOf(isMilestone, 'kind', MILESTONE_KINDS.length),
  accounts: listOf(isAccount, 'id', MAX_ACCOUNTS),
  assumptions: recordOf({
    nominalReturnPct: within(LIMITS.nominalReturnPct),
    inflationPct: within(LIMITS.inflationPct),
    withdrawalRatePct: within(LIMITS.withdrawalRatePct),
    retirementSpending: orNull(isSpending),
    coastAge: within(LIMITS.age),
  }),
  schemaVersion: oneOf([SCHEMA_VERSION]),
  profile: (value) => hasProfileRest(value) && (isBeforeSetup(value) || isAfterSetup(value)),
};
