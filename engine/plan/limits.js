// Every limit and default, for forms, sliders and loading alike.
import { addDays } from 'date-fns/addDays';
import { completedYears, localDayOf, localNoonOf, shiftMonths } from './calendar';

export const MAX_AMOUNT = 1e10;
export const MAX_ACCOUNTS = 500;
/** The ledger's time grows with the number of accounts that behave differently. */
export const MAX_POOLS = 40;
export const MAX_EVENTS = 100;
export const MAX_KEPT_PLANS = 3;
export const MAX_NAME_LENGTH = 40;
export const MAX_SYMBOL_LENGTH = 6;
export const FINAL_AGE = 100;
export const USUAL_RETIREMENT_AGE = 65;
export const DEFAULT_SYMBOL = '$';

export const ACCOUNT_TYPES = ['pretax', 'roth', 'hsa', 'brokerage', 'cash', 'other'];

/** Both ends are allowed. */
export const LIMITS = {
  amount: { min: 0, max: MAX_AMOUNT },
  spending: { min: 0.01, max: MAX_AMOUNT },
  nominalReturnPct: { min: -5, max: 15 },
  inflationPct: { min: 0, max: 15 },
  withdrawalRatePct: { min: 2, max: 10 },
  savingGrowthPct: { min: 0, max: 10 },
  retirementTaxPct: { min: 0, max: 50 },
  taxedPct: { min: 0, max: 100 },
  stockSharePct: { min: 0, max: 100 },
  feePct: { min: 0, max: 3 },
  crashCutPct: { min: 0, max: 50 },
  opensYearsAfterStop: { min: 0, max: 10 },
  forYears: { min: 0.25, max: 60 },
  age: { min: 16, max: 90 },
  lockedUntilAge: { min: 16, max: FINAL_AGE },
};

export const isWithin = (value, { min, max }) =>
  typeof value === 'number' && value >= min && value <= max;

export const clampTo = (value, { min, max }) => Math.min(max, Math.max(min, value));

export const roundToCents = (amount) => Math.round(amount * 100) / 100;

/** From the next birthday to 90. At 90 and over, that leaves 90 alone. */
export function coastAgeLimit(birthDate, today) {
  const { max } = LIMITS.age;
  return { min: clampTo(completedYears(birthDate, today) + 1, LIMITS.age), max };
}

/** The first and last birth dates that make someone 16 to 90 today. */
export function birthDateLimit(today) {
  const tooOld = shiftMonths(today, -12 * (LIMITS.age.max + 1));
  return {
    min: localDayOf(addDays(localNoonOf(tooOld), 1)),
    max: shiftMonths(today, -12 * LIMITS.age.min),
  };
}

/** `birthDate` is null until Setup is saved. */
export function defaultAssumptions(birthDate, today) {
  return {
    nominalReturnPct: 7,
    inflationPct: 3,
    withdrawalRatePct: 4,
    retirementSpending: null,
    coastAge: birthDate
      ? clampTo(USUAL_RETIREMENT_AGE, coastAgeLimit(birthDate, today))
      : USUAL_RETIREMENT_AGE,
  };
}
