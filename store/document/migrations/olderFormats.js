// What formats 1 to 3 may hold, and the days that they left to be worked out.
import { finite, literal, minValue, number, object, optional, picklist, pipe } from 'valibot';
import {
  accountsWith,
  amount,
  day,
  eventsWith,
  historyWith,
  moment,
  plansWith,
  profileWith,
  recordOf,
  recordsWith,
  SCHEMAS,
  signedSum,
  sum,
} from '../schema';

export const FORMAT_3_SCHEMAS = {
  schemaVersion: picklist([1, 2, 3]),
  profile: profileWith({
    extraMonthlySaving: optional(amount),
    spendingUpdatedAt: optional(moment),
    pricedOn: optional(recordOf(day)),
    estimates: optional(
      object({
        day,
        checkInDay: day,
        priceRise: pipe(number(), finite(), minValue(1)),
        balances: recordOf(signedSum),
      }),
    ),
  }),
  accounts: accountsWith({
    balanceDay: optional(day),
    pricedOn: optional(day),
    growsFrom: optional(day),
  }),
  assumptions: SCHEMAS.assumptions,
  milestones: recordsWith({ isTentative: optional(literal(true)), withdrawnOn: optional(day) }),
  events: eventsWith({ pricedOn: optional(day) }),
  history: historyWith('gap'),
  plans: plansWith(optional(recordOf(day))),
};

export const FORMAT_2_SCHEMAS = {
  ...FORMAT_3_SCHEMAS,
  milestones: recordsWith({
    total: optional(sum),
    earlier: optional(object({ firstReachedAt: day, total: sum })),
  }),
};

/** What those formats took absent assumptions to be. */
export const USUAL_ASSUMPTIONS = {
  nominalReturnPct: 7,
  inflationPct: 3,
  withdrawalRatePct: 4,
  coastAge: 65,
};

/** The day of a moment, in the device's own calendar. */
export function dayAt(text) {
  const date = new Date(text);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

export const balanceDayOf = (account) => account.balanceDay ?? dayAt(account.updatedAt);

export const monthOf = (text) => Number(text.slice(0, 4)) * 12 + Number(text.slice(5, 7));
