// Storage format 4: what each key may hold.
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

export const SCHEMA_VERSION = 4;

export const isRecord = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const between = (min, max) => pipe(number(), minValue(min), maxValue(max));
const stringThat = (test, message) => pipe(string(), check(test, message));

// The length is checked before any item, since a small file can hold millions of bad ones.
const upTo = (most, item) => pipe(custom(Array.isArray), maxLength(most), array(item));
export const recordOf = (value) =>
  pipe(custom(isRecord), maxEntries(2000), record(string(), value));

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
export const amount = between(0, 1e10);
const spending = between(0.01, 1e10);
/** A total or a target, which can be many times the largest amount. */
export const sum = pipe(number(), finite(), minValue(0));
/** Looser than the rules for typing, since 1.0 stored names that those refuse. */
const text = stringThat((value) => value.trim() !== '', 'The text is blank');
export const day = stringThat(isDay, 'Not a calendar day');
export const moment = stringThat(
  (value) => isDay(value.slice(0, 10)) && !Number.isNaN(Date.parse(value)),
  'Not an ISO moment',
);

export const signedSum = pipe(number(), finite());

const daysOf = (...fields) => object(Object.fromEntries(fields.map((field) => [field, day])));

const balances = recordOf(signedSum);
const booksFields = {
  day,
  dayOfMonth: between(1, 31),
  pricedOn: day,
  startedOn: day,
  since: day,
  growsFrom: optional(day),
  expected: nullable(balances),
  estimated: nullable(balances),
  planned: nullable(balances),
  standing: nullable(object({ day, total: sum, ahead: signedSum })),
  unplaced: sum,
  oneOffs: recordOf(balances),
};

export function profileWith(fields) {
  const stage = (setupFields) =>
    object({
      ...setupFields,
      currency: text,
      createdAt: moment,
      updatedAt: moment,
      partnerBirthDate: optional(nullable(day)),
      stoppedOn: optional(nullable(day)),
      ...fields,
    });
  return variant('birthDate', [
    stage({ birthDate: null_(), annualIncome: null_(), annualSpending: null_() }),
    stage({ birthDate: day, annualIncome: amount, annualSpending: spending }),
  ]);
}

const byId = (one) => one.id;

export const accountsWith = (fields) =>
  listOf(
    object({
      id,
      name: text,
      type: picklist(['pretax', 'roth', 'hsa', 'brokerage', 'cash', 'other']),
      balance: amount,
      monthlyContribution: amount,
      updatedAt: moment,
      isCash: optional(boolean()),
      lockedUntilAge: optional(nullable(between(16, 100))),
      opensYearsAfterStop: optional(nullable(pipe(between(0, 10), integer()))),
      isPartners: optional(boolean()),
      ...fields,
    }),
    500,
    byId,
  );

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

export const recordsWith = (fields) =>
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

export function eventsWith(fields) {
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
      ...fields,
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
  return listOf(event, 100, byId);
}

/** A check-in has a target, a date and perhaps a standing. A month that was added later has only a total. */
export function historyWith(standing) {
  const entry = pipe(
    object({
      day,
      total: sum,
      fiNumber: optional(sum),
      fiDate: optional(nullable(day)),
      [standing]: optional(signedSum),
      hasEstimates: optional(literal(true)),
    }),
    forward(
      check(
        (one) =>
          one.fiNumber !== undefined || (one.fiDate === undefined && one[standing] === undefined),
        'Missing',
      ),
      ['fiNumber'],
    ),
    forward(
      check(({ fiNumber, fiDate }) => fiNumber === undefined || fiDate !== undefined, 'Missing'),
      ['fiDate'],
    ),
  );
  return listOf(entry, 1200, (one) => one.day.slice(0, 7));
}

export const plansWith = (pricedOn) =>
  listOf(
    object({
      id,
      name: text,
      assumptions,
      extraMonthlySaving: amount,
      eventIds: upTo(100, id),
      pricedOn,
    }),
    3,
    byId,
  );

const flag = optional(literal(true));

/** The schema of each key of the document. Any key may be absent. */
export const SCHEMAS = {
  schemaVersion: literal(SCHEMA_VERSION),
  profile: profileWith({
    extraMonthlySaving: amount,
    pricedOn: daysOf('annualIncome', 'annualSpending', 'retirementSpending', 'extraMonthlySaving'),
    books: object({ ...booksFields, whileWorking: optional(object(booksFields)) }),
  }),
  accounts: accountsWith({
    balanceDay: day,
    pricedOn: day,
    isUnchecked: flag,
    returnPct: optional(nullable(between(-5, 15))),
    keepUpTo: optional(nullable(amount)),
    limitPricedOn: optional(day),
    taxedPct: optional(between(0, 100)),
    paidIn: optional(nullable(amount)),
    isBeforePay: optional(boolean()),
  }),
  assumptions,
  milestones: recordsWith({ isProvisional: flag, isHidden: flag }),
  events: eventsWith({
    pricedOn: day,
    was: optional(picklist(['paymentEnds', 'spendLess'])),
    choice: optional(picklist(['pension', 'partTime', 'partnerWorks', 'coasting', 'careerBreak'])),
  }),
  history: historyWith('ahead'),
  plans: plansWith(daysOf('retirementSpending', 'extraMonthlySaving')),
};

export const DOCUMENT_KEYS = Object.keys(SCHEMAS);
