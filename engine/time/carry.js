// Carries each account from its last known balance to a later month, by the projection's own rules. The
// results are what a statement of that month should show, so they have inflation in them.
import {
  countedEvents,
  kindOf,
  leverOf,
  monthNumberOf,
  stoppedFlowsOf,
  unlockMonthOf,
  yearlyAmountOf,
} from '../plan';
import { withTax } from '../projection';
import { calendarMonthsOf, calendarOf } from './arrivals';
import { balanceDayOf, checkInDayOf } from './balances';
import {
  contributionDayOf,
  eventDayOf,
  growthDayOf,
  priceRise,
  profileAmountDayOf,
} from './prices';

/** The id that holds extra saving and events for a plan with no open invested account. */
export const NO_ACCOUNT = '';

/**
 * @typedef {object} Holding An account on its way.
 * @property {number} amount
 * @property {number} knownIn The month of its balance or last estimate.
 * @property {boolean} [isAhead] Whether that is later than the step at hand, whose money is then in it already.
 * @property {number} opensIn
 */

function holdingsOf(saved) {
  const { profile, accounts } = saved;
  const { day, balances = {} } = profile.estimates ?? {};
  const calendar = calendarOf(profile);
  const holdings = accounts.map((account) => {
    const isEstimated = Object.hasOwn(balances, account.id);
    return {
      id: account.id,
      isCash: Boolean(account.isCash),
      amount: isEstimated ? balances[account.id] : account.balance,
      knownIn: monthNumberOf(isEstimated ? day : balanceDayOf(account)),
      opensIn: unlockMonthOf(account, calendar),
      contribution: account.monthlyContribution,
      pricedIn: monthNumberOf(contributionDayOf(account)),
      growsFrom: monthNumberOf(growthDayOf(account)),
    };
  });
  const knownIn = Math.max(...holdings.map((holding) => holding.knownIn));
  const unheld = {
    id: NO_ACCOUNT,
    isCash: false,
    amount: balances[NO_ACCOUNT] ?? 0,
    knownIn,
    opensIn: 0,
    contribution: 0,
  };
  return [...holdings, unheld];
}

const taxOf = (saved) => leverOf(saved, 'retirementTaxPct') / 100;

const heldBy = (holdings) => holdings.reduce((sum, { amount }) => sum + Math.max(0, amount), 0);

/** Adds a sum to holdings, each taking the share that its balance has of theirs. */
export function share(holdings, sum) {
  const held = heldBy(holdings);
  for (const holding of holdings) {
    const part = held > 0 ? Math.max(0, holding.amount) / held : 1 / holdings.length;
    if (!holding.isAhead) holding.amount += sum * part;
  }
}

/**
 * Money that belongs to no account goes where the projection puts it: into open investments, and out of
 * them before cash, except that a purchase takes cash first. Giving cash a share of extra saving would
 * stop that part growing, and the date would slip at every check-in.
 */
function allot(holdings, sum, { month, takesCashFirst = false }) {
  const open = holdings.filter(({ opensIn }) => opensIn <= month);
  const cash = open.filter(({ isCash }) => isCash);
  const invested = open.filter(({ id, isCash }) => !isCash && id !== NO_ACCOUNT);
  const unheld = open.filter(
    ({ id, amount }) => id === NO_ACCOUNT && (amount !== 0 || invested.length === 0),
  );
  const investments = [...invested, ...unheld];

  const spentFirst = takesCashFirst ? 0 : heldBy(investments);
  const fromCash = Math.min(heldBy(cash), Math.max(0, -sum - spentFirst));
  if (fromCash > 0) share(cash, -fromCash);
  share(investments, sum + fromCash);
}

/** What an event's amount has become by a month, signed. */
function amountIn(event, saved, month) {
  const { sign, isLoan } = kindOf(event);
  const { from } = calendarMonthsOf(event, saved);
  // A fixed payment that has ended is saved from then on, and saving rises with prices.
  const fixedSince = isLoan ? from : month - 1;
  const since =
    event.risesWithInflation === false ? fixedSince : monthNumberOf(eventDayOf(event, saved));
  return sign * yearlyAmountOf(event) * priceRise(saved, month - since);
}

const hasStoppedBefore = ({ profile: { stoppedOn } }, month) =>
  Boolean(stoppedOn) && monthNumberOf(stoppedOn) < month;

/** The recurring events that are paid in the step that ends in a month, for someone who works. */
const paidIn = (saved, month) =>
  countedEvents(saved).filter((event) => {
    const { from, until } = calendarMonthsOf(event, saved);
    return !kindOf(event).isOnce && event.fromAge !== 'stop' && from < month && month <= until;
  });

/** Extra saving and some events, in the step that ends in a month. A career break pauses all saving. */
function savedIn(saved, month, events, isOnBreak) {
  const { profile } = saved;
  const extraDay = profileAmountDayOf(profile, 'extraMonthlySaving');
  let sum = isOnBreak
    ? 0
    : (profile.extraMonthlySaving ?? 0) * priceRise(saved, month - monthNumberOf(extraDay));
  for (const event of events) {
    const { needsWork, pausesSaving } = kindOf(event);
    if (!isOnBreak || !needsWork || pausesSaving) sum += amountIn(event, saved, month) / 12;
  }
  return sum;
}

/** What someone who has stopped draws in the step that ends in a month, tax included. */
function drawnIn(saved, month) {
  const { profile, assumptions } = saved;
  const field = assumptions.retirementSpending === null ? 'annualSpending' : 'retirementSpending';
  const riseSince = (day) => priceRise(saved, month - monthNumberOf(day));
  const spendingRise = riseSince(profileAmountDayOf(profile, field));
  let yearly = leverOf(saved, 'spending') * spendingRise;
  for (const event of countedEvents(saved)) {
    // A fixed loan leaves spending at the prices that spending is in.
    const rise =
      event.risesWithInflation === false ? spendingRise : riseSince(eventDayOf(event, saved));
    for (const flow of stoppedFlowsOf(event, calendarOf(profile)))
      if (flow.from < month && month <= flow.until)
        yearly -= flow.yearly * (flow.isFixed ? priceRise(saved, 1) : rise);
  }
  return withTax(yearly / 12, taxOf(saved));
}

/** Someone who has stopped has no later pay to make up a shortfall from: the money is simply gone. */
function stopAtZero(holdings) {
  for (const holding of holdings) holding.amount = Math.max(0, holding.amount);
}

/** Pays a one-off in a month that may be after its own, with the growth that it has missed since. */
export function payOneOff(holdings, event, saved, month) {
  const { from } = calendarMonthsOf(event, saved);
  const cashGrowth = priceRise(saved, month - from);
  const growth = (1 + saved.assumptions.nominalReturnPct / 100) ** ((month - from) / 12);
  const amount = amountIn(event, saved, from) * cashGrowth;
  const sum = hasStoppedBefore(saved, from) ? -withTax(-amount, taxOf(saved)) : amount;
  const cash = heldBy(holdings.filter(({ isCash, opensIn }) => isCash && opensIn <= month));
  const fromCash = Math.min(cash, Math.max(0, -sum));
  allot(holdings, ((sum + fromCash) * growth) / cashGrowth - fromCash, {
    month,
    takesCashFirst: true,
  });
  if (hasStoppedBefore(saved, month)) stopAtZero(holdings);
}

function step(holdings, saved, month) {
  const { nominalReturnPct, savingGrowthPct = 0 } = saved.assumptions;
  const growth = (1 + nominalReturnPct / 100) ** (1 / 12);
  const prices = priceRise(saved, 1);
  const hasStopped = hasStoppedBefore(saved, month);
  const events = hasStopped ? [] : paidIn(saved, month);
  const isOnBreak = events.some((event) => kindOf(event).pausesSaving);
  for (const holding of holdings) {
    const { amount, isCash, knownIn, contribution, pricedIn, growsFrom } = holding;
    holding.isAhead = knownIn >= month;
    if (holding.isAhead) continue;
    holding.amount *= isCash || amount < 0 ? prices : growth;
    if (contribution === 0 || hasStopped || isOnBreak) continue;
    const years = Math.max(0, Math.floor((month - 1 - growsFrom) / 12));
    holding.amount +=
      contribution * priceRise(saved, month - pricedIn) * (1 + savingGrowthPct / 100) ** years;
  }
  if (hasStopped) {
    // Each open account pays its share, which keeps the share of cash as the projection does.
    const open = holdings.filter(
      ({ id, amount, opensIn }) => opensIn <= month && (id !== NO_ACCOUNT || amount !== 0),
    );
    share(open.length > 0 ? open : holdings.slice(-1), -drawnIn(saved, month));
    stopAtZero(holdings);
    return;
  }
  const sum = savedIn(saved, month, events, isOnBreak);
  if (sum !== 0) allot(holdings, sum, { month });
}

/**
 * @param {number} lastMonth As `monthNumberOf` gives it.
 * @param {object[]} happened Those of `arrivedOneOffs` to count. A stored estimate holds none of them,
 *   since the user has yet to say whether they happened.
 * @returns {Holding[]} One for each account, and one for `NO_ACCOUNT`.
 */
export function carry(saved, lastMonth, happened = []) {
  const holdings = holdingsOf(saved);
  const firstMonth = Math.min(...holdings.map(({ knownIn }) => knownIn));
  const checkInMonth = monthNumberOf(checkInDayOf(saved));
  const monthOf = (event) => calendarMonthsOf(event, saved).from;
  // One from before the last check-in is in the newer balances, and still missing from any older one.
  const earlier = countedEvents(saved).filter(
    (event) => kindOf(event).isOnce && monthOf(event) <= checkInMonth,
  );

  for (const event of happened)
    if (monthOf(event) <= firstMonth) payOneOff(holdings, event, saved, firstMonth);
  for (let month = firstMonth + 1; month <= lastMonth; month++) {
    step(holdings, saved, month);
    for (const event of [...earlier, ...happened])
      if (monthOf(event) === month) payOneOff(holdings, event, saved, month);
  }
  return holdings.map(({ id, amount, isCash, opensIn }) => ({ id, amount, isCash, opensIn }));
}
