// What would help when a lock sets the date. Each remedy is an edit, with the preview of that very edit.
// A preview of a large plan takes milliseconds, so the search is a generator that yields before each.
import {
  addsTooManyPools,
  isSteady,
  leverOf,
  lockDelayOf,
  MAX_AMOUNT,
  moneyScaleOf,
  roundToCents,
  sumAccounts,
  unlockMonthOf,
} from '@/engine';
import { amendAccounts, inOneEdit, setLever } from '@/store/edits';
import { previewOf, savedPreview } from '@/store/preview';

/** The wait of a Roth conversion ladder, which is the commonest way in. */
export const EARLY_ACCESS_YEARS = 5;

const MOVING_STEP = 100;

/** Retirement accounts are no place for the money, even if the user has not locked them. */
const OUTSIDE_TYPES = ['brokerage', 'other'];

const byContribution = (a, b) => b.monthlyContribution - a.monthlyContribution;
const helps = ({ preview }) => ['earlier', 'gained'].includes(preview.shift?.kind);

/**
 * Of the remedies of size 1 to `most`, the smallest that does as much as a larger one, or wins back all of
 * the `delay`. Any gain beyond that is only less tax in retirement, bought with tax relief that the plan cannot see.
 */
function* smallestOf(most, delay, remedyOf) {
  yield;
  let best = remedyOf(most);
  let [tooSmall, enough] = [0, most];
  while (enough - tooSmall > 1) {
    yield;
    const size = Math.floor((tooSmall + enough) / 2);
    const remedy = remedyOf(size);
    const [date, bestDate] = [remedy, best].map(({ preview }) => preview.projection.fiDate);
    if (date && (!bestDate || date <= bestDate || date <= delay.date))
      [best, enough] = [remedy, size];
    else tooSmall = size;
  }
  return best;
}

/**
 * Moves an amount a month out of `sources`, emptying each in turn. With no account to take it, it becomes
 * extra saving, which is never locked.
 */
function move(state, sources, outside, amount) {
  const changes = [];
  let left = amount;
  for (const account of sources) {
    const was = account.monthlyContribution;
    const taken = Math.min(left, was);
    if (taken > 0) changes.push({ account, was, value: roundToCents(was - taken) });
    left = roundToCents(left - taken);
  }
  const was = outside?.monthlyContribution ?? leverOf(state.plan, 'extraMonthly');
  const into = { account: outside, was, value: roundToCents(was + amount) };
  const amend = amendAccounts(
    new Map(
      (outside ? [...changes, into] : changes).map(({ account, value }) => [
        account.id,
        { monthlyContribution: value },
      ]),
    ),
  );
  const edit = outside
    ? amend
    : inOneEdit(amend, setLever({ mode: 'extraMonthly', value: into.value }));
  return { kind: 'move', amount, from: changes, into, edit, preview: previewOf(state, edit) };
}

/** The least that gains the most; and before it half of that, if it takes most of the locked saving. */
function* moves(state, projection, delay, locked, holdsBack) {
  const { plan } = state;
  // Only invested money moves, and stays invested, so that no gain comes from taking more risk. What goes
  // into an account with a sum paid in can be taken out early already.
  const sources = locked
    .filter((account) => !isSteady(account) && typeof account.paidIn !== 'number')
    .sort((a, b) => holdsBack(b) - holdsBack(a) || byContribution(a, b));
  const [outside] = plan.accounts
    .filter((account) => OUTSIDE_TYPES.includes(account.type) && !isSteady(account))
    .filter((account) => unlockMonthOf(account, projection) <= 0)
    .sort(byContribution);
  const room = MAX_AMOUNT - (outside?.monthlyContribution ?? leverOf(plan, 'extraMonthly'));
  const most = Math.min(room, sumAccounts(sources).contributions);
  if (most === 0) return [];

  const step = MOVING_STEP * moneyScaleOf(plan);
  const moveOf = (steps) => move(state, sources, outside, Math.min(most, steps * step));
  const best = yield* smallestOf(Math.ceil(most / step), delay, moveOf);
  const half = Math.floor(best.amount / step / 2);
  yield;
  return best.amount > most / 2 && half > 0 ? [moveOf(half), best] : [best];
}

/** Early access, for as few accounts as it takes. Health savings and after-tax growth have no such way in. */
function* earlyAccess(state, projection, delay, locked) {
  const candidates = locked
    .filter(({ type }) => type !== 'hsa' && type !== 'roth')
    .filter(({ opensYearsAfterStop }) => (opensYearsAfterStop ?? Infinity) > EARLY_ACCESS_YEARS)
    .sort(
      (a, b) =>
        unlockMonthOf(a, projection) - unlockMonthOf(b, projection) || b.balance - a.balance,
    );
  if (candidates.length === 0) return [];
  return [
    yield* smallestOf(candidates.length, delay, (count) => {
      const accounts = candidates.slice(0, count);
      const fields = { opensYearsAfterStop: EARLY_ACCESS_YEARS };
      const edit = amendAccounts(new Map(accounts.map(({ id }) => [id, fields])));
      return { kind: 'earlyAccess', accounts, edit, preview: previewOf(state, edit) };
    }),
  ];
}

/**
 * @param {{ plan: object, today: string }} state
 * @returns {{ remedies: { kind: 'move' | 'earlyAccess', edit: Function, preview: object }[] }} Those that
 *   bring the date forward. A move has its `amount`, and `{ account, was, value }` for each that it is
 *   `from` and the one that it goes `into`. Early access has its `accounts`.
 */
export function* lockRemedies(state) {
  const { projection } = savedPreview(state.plan, state.today);
  const delay = lockDelayOf(projection);
  if (!delay) return { remedies: [] };
  const openingOf = (account) => unlockMonthOf(account, projection, delay.monthIndex);
  const locked = state.plan.accounts.filter((account) => openingOf(account) > delay.monthIndex);
  const remedies = [
    ...(yield* moves(
      state,
      projection,
      delay,
      locked,
      (account) => openingOf(account) >= delay.opensIn,
    )),
    ...(yield* earlyAccess(state, projection, delay, locked)),
  ];
  const fits = ({ preview }) => !addsTooManyPools(state.plan.accounts, preview.plan.accounts);
  return { remedies: remedies.filter(helps).filter(fits) };
}
