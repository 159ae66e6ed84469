// The one way in which a saved plan changes, for forms, previews and the check-in alike.
import { localDayOf, monthNumberOf, monthsBetween } from '../plan';
import { arrivedOneOffs, movedTo, oneOffBehind } from './arrivals';
import { isFromBefore, presentDayOf } from './balances';
import { NO_ACCOUNT } from './carry';
import { compareBalances, expectedBalances } from './expected';
import { typedIn } from './fold';
import { isCheckIn } from './history';
import { keptPlansAfter } from './keptPlans';
import { withPriceDays } from './prices';
import { reviewOf, settled } from './review';
import { estimatesOn, withEstimates, withoutLaterEstimates } from './standing';

/** Fields that the projection does not read. */
const IDLE_FIELDS = [
  'name',
  'type',
  'currency',
  'annualIncome',
  'updatedAt',
  'stockSharePct',
  'feePct',
  'crashCutPct',
];

function differs(before, after) {
  if (before === after) return false;
  if (Array.isArray(before))
    return before.length !== after.length || before.some((item, at) => differs(item, after[at]));
  return Object.keys({ ...before, ...after }).some(
    (field) => !IDLE_FIELDS.includes(field) && before[field] !== after[field],
  );
}

const bearsOnDate = (before, after) =>
  ['profile', 'assumptions', 'accounts', 'events'].some((part) =>
    differs(before[part], after[part]),
  );

/** Whether a plan goes back before this month, so that there is something to be ahead of or behind. */
export const hasPast = ({ accounts }, history, today) =>
  accounts.some(isFromBefore(today)) ||
  history
    .filter(isCheckIn)
    .some(({ day, gap }) => gap !== undefined || monthsBetween(day, today) > 0);

/** The estimates without those of accounts that are gone; or undefined if that leaves none. */
function forAccounts(estimates, accounts) {
  const ids = new Set(accounts.map(({ id }) => id));
  const kept = Object.entries(estimates.balances).filter(
    ([id]) => id === NO_ACCOUNT || ids.has(id),
  );
  if (!kept.some(([id]) => id !== NO_ACCOUNT)) return undefined;
  return { ...estimates, balances: Object.fromEntries(kept) };
}

/**
 * What a change puts the plan ahead by, or undefined if it says nothing of that. Money that only joined or
 * left the plan is no gain, and nor is a correction to an account in the month that it joined. Money that
 * `moved` counts, so that it cancels out against the account at the other end.
 */
function gapOf(before, after, today, { gaps, moved: saidToMove }) {
  if (gaps.size === 0 && before.accounts === after.accounts) return undefined;
  const isThisMonth = (day) => day && monthsBetween(day, today) === 0;
  const justJoined = new Set(
    before.accounts
      .filter(({ joinedOn, balance }) => isThisMonth(joinedOn) && balance > 0)
      .map(({ id }) => id),
  );
  const parts = [...gaps].filter(([id]) => !justJoined.has(id)).map(([, gap]) => gap);
  // Deleting an account in the month that money moved into it takes that move back.
  const takenBack = before.accounts.filter(
    ({ id, movedInOn }) => isThisMonth(movedInOn) && !after.accounts.some((one) => one.id === id),
  );
  const moved = new Set([...saidToMove, ...takenBack.map(({ id }) => id)]);
  for (const id of moved) {
    const arrived = after.accounts.find((account) => account.id === id);
    parts.push(arrived ? arrived.balance : -(expectedBalances(before, today).get(id) ?? 0));
  }
  return parts.length > 0 ? parts.reduce((sum, part) => sum + part) : undefined;
}

/**
 * The plan as it was lived up to today. Unlike other changes, a day of stopping can be in the past, and
 * estimates that ran beyond it are then worked out again. Taking it back in the same month undoes that.
 */
function withStopOf(edited, before, today) {
  const { stoppedOn: was = null, estimates, updatedAt } = before.profile;
  const { stoppedOn = null } = edited.profile;
  const isBackAtWork = !stoppedOn && monthsBetween(localDayOf(new Date(updatedAt)), today) > 0;
  if (stoppedOn === was || isBackAtWork) return before;
  const isOutrun =
    estimates && [was, stoppedOn].some((day) => day && monthsBetween(day, estimates.day) > 0);
  return withEstimates(
    { ...before, profile: { ...before.profile, stoppedOn } },
    isOutrun ? undefined : estimates,
  );
}

/**
 * `compareBalances` for an edit's entered balances, with the one-off that they suggest `mayHaveCome` early.
 * @param {object} [change.early] A one-off that the user says has.
 */
function checkIn(before, edited, today, { entered, moved, answers, early }) {
  const ids = new Set(entered);
  const balances = new Map(
    edited.accounts.filter(({ id }) => ids.has(id)).map(({ id, balance }) => [id, balance]),
  );
  const happened = arrivedOneOffs(before, today).filter(({ id }) => !answers.notYet?.includes(id));
  if (early) happened.push(movedTo(early, before, monthNumberOf(today)));
  const { gaps, estimates } = compareBalances(before, today, balances, { happened, moved });

  const joining = [...balances].filter(([id]) => !gaps.has(id) && !moved.includes(id));
  const surprise = [...gaps, ...joining].reduce((sum, [, amount]) => sum + amount, 0);
  const mayHaveCome =
    before.accounts.length > 0 ? oneOffBehind(before, today, surprise) : undefined;
  return { gaps, estimates, mayHaveCome };
}

/**
 * Brings the rules of time to bear on an edit from one saved plan to another.
 * @param {string[]} [change.entered] The ids of the accounts whose balances were entered or confirmed.
 * @param {boolean} [change.settlesAll] Whether the user has seen all that time has brought, as they have
 *   with any balance, and in Update balances even with none.
 * @param {string[]} [change.moved] Those added or deleted whose money came from, or went to, another here.
 * @param {object} [change.early] A one-off that has happened before its month, and so leaves the plan.
 * @param {boolean} [change.isNudge] Whether it is the dial's or a kept plan's, and so has no typed amount.
 * @param {Record<string, string>} [change.priceDays] A kept plan's `pricedOn`.
 * @param {object[]} [change.plans] The kept plans.
 * @param {import('./review').Answers} [change.answers]
 * @returns {{ plan: object, plans: object[], review: object | null, gap?: number, mayHaveCome?: object }}
 *   The plan and the kept plans to save, what there is to ask about, and how far this puts it ahead.
 */
export function applyChange(
  stored,
  edited,
  realToday,
  {
    entered = [],
    settlesAll = entered.length > 0,
    moved = [],
    answers = {},
    early,
    isNudge,
    priceDays,
    plans = [],
  },
) {
  const today = presentDayOf(stored, realToday);
  const before = withoutLaterEstimates(stored, today);
  const typed = withPriceDays(before, edited, today, { isNudge, priceDays });
  const isIdle = entered.length === 0 && !bearsOnDate(stored, edited);
  const review =
    isNudge || (isIdle && !settlesAll)
      ? null
      : reviewOf(before, typed, today, { hasBalances: settlesAll, moved, plans });
  if (isIdle && !review) return { plan: typed, plans, review };

  let plan = review ? settled(typed, review, answers, today) : typed;
  if (early) plan = { ...plan, events: plan.events.filter(({ id }) => id !== early.id) };
  let [gaps, estimates, mayHaveCome] = [new Map(), null];
  if (entered.length > 0 || review?.oneOffs.length > 0) {
    ({ gaps, estimates, mayHaveCome } = checkIn(before, edited, today, {
      entered,
      moved,
      answers,
      early,
    }));
  } else {
    estimates = estimatesOn(withStopOf(edited, before, today), today);
    if (estimates && edited.accounts.length < before.accounts.length)
      estimates = forAccounts(estimates, edited.accounts);
    // The amounts are in today's prices now, as the estimates are.
    if (estimates && review?.prices) estimates = { ...estimates, priceRise: 1 };
  }
  const keptFollow = plans.length > 0 && (review || entered.length > 0);
  return {
    plan: withEstimates(plan, estimates),
    plans: keptFollow
      ? keptPlansAfter(plans, {
          edited: typed,
          settled: plan,
          review,
          typed: typedIn(before, typed, today, moved),
          keepsUp: answers.keepsUp ?? true,
          today,
        })
      : plans,
    review,
    mayHaveCome,
    gap: gapOf(before, edited, today, { gaps: entered.length > 0 ? gaps : new Map(), moved }),
  };
}
