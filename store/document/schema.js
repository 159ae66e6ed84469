// Storage format 3: what each key may hold.
//
// The ranges and choices are literals, so that tightening a form's limit cannot make stored data
// unreadable. Nothing depends on today's date, so data cannot age into being unreadable either.
import memoizeOne from 'memoize-one';
import {
  array,
  boolean,
  check,
  checkItems,
  custom,
  finite,
  forward,
  integer,
  literal,
  maxEntries,
  maxLength,
  maxValue,
  minValue,
  nonEmpty,
  null_,
  nullable,
  number,
  object,
  optional,
  picklist,
  pipe,
  record,
  string,
  union,
  variant,
} from 'valibot';
import { isDay } from '@/engine';

export const SCHEMA_VERSION = 3;

export const isRecord = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const between = (min, max) => pipe(number(), minValue(min), maxValue(max));
const stringThat = (test, message) => pipe(string(), check(test, message));

// The length is checked before any item, since a small file can hold millions of bad ones.
const upTo = (most, item) => pipe(custom(Array.isArray), maxLength(most), array(item));
const recordOf = (value) => pipe(custom(isRecord), maxEntries(1000), record(string(), value));

/** A list of at most `most` items, no two of which share what `identify` returns. */
function listOf(item, most, identify) {
  const firstPlaces = memoizeOne(
    (items) => new Map(items.map((one, at) => [identify(one), at]).reverse()),
  );
  return pipe(
    upTo(most, item),
    checkItems((one, at, items) => firstPlaces(items).get(identify(one)) === at, 'It is repeated'),
  );
}

const id = pipe(string(), nonEmpty());
const amount = between(0, 1e10);
const spending = between(0.01, 1e10);
/** A total or a target, which can be many times the largest amount. */
const sum = pipe(number(), finite(), minValue(0));
/** Looser than the rules for typing, since 1.0 stored names that those refuse. */
const text = stringThat((value) => value.trim() !== '', 'The text is blank');
const day = stringThat(isDay, 'Not a calendar day');
const moment = stringThat(
  (value) => isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)),
  'Not an ISO moment',
);

const signedSum = pipe(number(), finite());

const estimates = object({
  day,
  checkInDay: day,
  priceRise: pipe(number(), finite(), minValue(1)),
  balances: recordOf(signedSum),
  oneOffs: optional(object({ shares: recordOf(signedSum), min: signedSum, max: signedSum })),
});

const profileWith = (setupFields) =>
  object({
    ...setupFields,
    extraMonthlySaving: optional(amount),
    currency: text,
    createdAt: moment,
    updatedAt: moment,
    partnerBirthDate: optional(nullable(day)),
    stoppedOn: optional(nullable(day)),
    spendingUpdatedAt: optional(moment),
    pricedOn: optional(recordOf(day)),
    foldedSaving: optional(object({ amount: sum, day })),
    estimates: optional(estimates),
  });

const profile = variant('birthDate', [
  profileWith({ birthDate: null_(), annualIncome: null_(), annualSpending: null_() }),
  profileWith({ birthDate: day, annualIncome: amount, annualSpending: spending }),
]);

const account = object({
  id,
  name: text,
  type: picklist(['pretax', 'roth', 'hsa', 'brokerage', 'cash', 'other']),
  balance: amount,
  monthlyContribution: amount,
  updatedAt: moment,
  balanceDay: optional(day),
  pricedOn: optional(day),
  growsFrom: optional(day),
  joinedOn: optional(day),
  movedInOn: optional(day),
  isCash: optional(boolean()),
  returnPct: optional(nullable(between(-5, 15))),
  keepUpTo: optional(nullable(amount)),
  taxedPct: optional(between(0, 100)),
  paidIn: optional(nullable(amount)),
  isBeforePay: optional(boolean()),
  lockedUntilAge: optional(nullable(between(16, 100))),
  opensYearsAfterStop: optional(nullable(pipe(between(0, 10), integer()))),
  isPartners: optional(boolean()),
});

const assumptions = object({
  nominalReturnPct: between(-5, 15),
  inflationPct: between(0, 15),
  withdrawalRatePct: between(2, 10),
  retirementSpending: nullable(spending),
  coastAge: between(16, 90),
  savingGrowthPct: optional(between(0, 10)),
  retirementTaxPct: optional(between(0, 50)),
  stockSharePct: optional(between(0, 100)),
  feePct: optional(between(0, 3)),
  crashCutPct: optional(between(0, 50)),
});

const recordsWith = (fields) =>
  listOf(
    object({
      kind: picklist(['coast', 'halfway', 'full']),
      firstReachedAt: nullable(day),
      ...fields,
    }),
    3,
    (one) => one.kind,
  );

const age = between(0, 100);
const per = picklist(['month', 'year']);
const eventOf = (kinds, timing) =>
  object({
    id,
    name: text,
    kind: picklist(kinds),
    amount,
    ...timing,
    risesWithInflation: boolean(),
    isCounted: boolean(),
    isPartners: optional(boolean()),
    pricedOn: optional(day),
  });

const event = variant('kind', [
  eventOf(['income', 'cost'], {
    per,
    fromAge: nullable(union([age, literal('stop')])),
    untilAge: nullable(age),
    forYears: optional(nullable(between(0.25, 60))),
  }),
  eventOf(['paymentEnds'], { per, fromAge: age, untilAge: null_() }),
  eventOf(['saveMore', 'saveLess', 'careerBreak'], {
    per,
    fromAge: nullable(age),
    untilAge: nullable(age),
  }),
  eventOf(['spendLess'], { per, fromAge: age, untilAge: nullable(age) }),
  eventOf(['windfall', 'purchase'], { per: null_(), fromAge: age, untilAge: null_() }),
]);

/** A check-in has a target and a date. A month that was added later has a total and nothing more. */
const historyEntry = pipe(
  object({
    day,
    total: sum,
    fiNumber: optional(sum),
    fiDate: optional(nullable(day)),
    gap: optional(signedSum),
    hasEstimates: optional(literal(true)),
  }),
  forward(
    check(
      ({ fiNumber, fiDate, gap }) =>
        fiNumber !== undefined || (fiDate === undefined && gap === undefined),
      'Missing',
    ),
    ['fiNumber'],
  ),
  forward(
    check(({ fiNumber, fiDate }) => fiNumber === undefined || fiDate !== undefined, 'Missing'),
    ['fiDate'],
  ),
);

const keptPlan = object({
  id,
  name: text,
  assumptions,
  extraMonthlySaving: amount,
  eventIds: upTo(100, id),
  pricedOn: optional(recordOf(day)),
});

/** The schema of each key of the document. Any key may be absent. */
export const SCHEMAS = {
  schemaVersion: literal(SCHEMA_VERSION),
  profile,
  accounts: listOf(account, 500, (one) => one.id),
  assumptions,
  milestones: recordsWith({ isTentative: optional(literal(true)), withdrawnOn: optional(day) }),
  events: listOf(event, 100, (one) => one.id),
  history: listOf(historyEntry, 1200, (one) => one.day.slice(0, 7)),
  plans: listOf(keptPlan, 3, (one) => one.id),
};

/** What the step to format 3 relies on. */
export const FORMAT_2_SCHEMAS = {
  ...SCHEMAS,
  schemaVersion: picklist([1, 2]),
  milestones: recordsWith({
    total: optional(sum),
    earlier: optional(object({ firstReachedAt: day, total: sum })),
  }),
};

export const DOCUMENT_KEYS = Object.keys(SCHEMAS);
