// Every save passes here first, whichever control it came from. The app never guesses what a figure means:
// it asks, and stores no slip in silence.
import { randomUUID } from 'expo-crypto';
import {
  currentSpendingOf,
  floorBreach,
  isCountedBy,
  isWithin,
  kindOf,
  kindsMetBy,
  LIMITS,
  loansInDoubt,
  MAX_ACCOUNTS,
  MAX_EVENTS,
  missedOneOffs,
  runningEvents,
  savingMoveOf,
  settleOneOffs,
  slipsBetween,
  spendingFieldOf,
  withKept,
  yearlyAmountOf,
} from '@/engine';
import { tellProblem } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import * as words from '@/shared/utils/saveWords';
import { slipQuestion } from '@/shared/utils/slipWords';
import {
  answered,
  clearMilestone,
  inOneEdit,
  setAssumptions,
  setBalances,
  setEventCounted,
  setSpending,
} from './edits';
import { selectFormat } from './format';
import { leaveCopy, setCountedIn, setSpendingIn } from './keptEdits';
import { applyEdit, isSetUp } from './plan';

// Each check gets the `edit` so far, its `result`, the plan `before` it with its kept `plans` and `milestones`,
// and the `format`. It resolves to the edit to go on with, or to null if there is to be no save.

function refuse(text) {
  tellProblem('Not saved', text);
  return null;
}

/** Resolves to `yes` or `no` as the user answers, and to null if they do not. */
async function either(question, yes, no) {
  const answer = await ask(question);
  return answer === null ? null : answer ? yes : no;
}

/** Asks some `[question, amend]` in turn. `amend` makes a new edit of the last one, given the answer. */
async function askEach(edit, questions) {
  for (const [question, amend] of questions) {
    const answer = await ask(question);
    if (answer === null) return null;
    edit = amend(edit, answer);
  }
  return edit;
}

const differsInMoney = (one, other) =>
  Object.keys(other).some(
    (field) => field !== 'name' && (one[field] ?? null) !== (other[field] ?? null),
  );

async function whichPlans({ edit, result: { eventId, edited }, before, plans }) {
  const [was, is] = [before, edited].map(({ events }) => events.find(({ id }) => id === eventId));
  const event = is ?? was;
  if (!event || plans.length === 0 || kindOf(event).isLoan) return edit;
  if (!was) {
    const everywhere = inOneEdit(edit, ...plans.map(({ id }) => setCountedIn(id, eventId, true)));
    return either(words.plansQuestion('add', event, plans), everywhere, edit);
  }

  const counting = plans.filter((kept) => isCountedBy(kept, was));
  if (counting.length === 0) return edit;
  if (!is)
    return either(
      words.plansQuestion('delete', was, counting),
      edit,
      setEventCounted(eventId, false),
    );
  // A copy of a one-off could happen twice.
  if (kindOf(was).isOnce || !differsInMoney(was, is)) return edit;
  return either(
    words.plansQuestion('change', was, counting),
    edit,
    inOneEdit(edit, leaveCopy(was, randomUUID())),
  );
}

function loansInSpending({ edit, result: { edited, isKeptPlan }, before, plans, format }) {
  // A kept plan must give the date in its column, and its spending was asked about when it was typed.
  if (isKeptPlan) return edit;
  const questions = [null, ...plans].flatMap((kept) => {
    const [was, is] = [before, edited].map((plan) => (kept ? withKept(plan, kept) : plan));
    const doubt = loansInDoubt(was, is);
    if (!doubt) return [];
    const { retirementSpending: spending } = is.assumptions;
    const retirementSpending = spending + doubt.payments;
    const addBack = kept
      ? setSpendingIn(kept.id, retirementSpending)
      : setAssumptions({ retirementSpending });
    const amend = (last, includesThem) => (includesThem ? last : inOneEdit(last, addBack));
    return [[words.loanQuestion(doubt, spending, kept, format), amend]];
  });
  return askEach(edit, questions);
}

async function otherEndOfMove({ edit, result: { movedId, edited }, before }) {
  if (!movedId) return edit;
  const others = edited.accounts.filter(({ id }) => id !== movedId);
  const isLeaving = edited.accounts.length < before.accounts.length;
  const movedWith =
    others.length === 1 ? others[0].id : await ask(words.moveQuestion(others, isLeaving));
  return movedWith ? answered(edit, { movedWith }) : null;
}

async function review({ edit, result }) {
  if (!result.review) return edit;
  const { movedWith, notYet } = result.answers ?? {};
  const reply = await ask({ review: { ...result.review, movedWith, notYet } });
  return (
    reply && answered(inOneEdit(edit, setBalances(reply.balances, randomUUID())), reply.answers)
  );
}

/** Spending must leave out a running cost or cut, since the plan puts that on top. */
async function eventsInSpending({
  edit,
  result: { edited, today, answers, isNudge, isKeptPlan },
  before,
  format,
}) {
  const { prices } = answers ?? {};
  const field = spendingFieldOf(edited);
  const isInReview = prices?.corrected?.[field] !== undefined;
  const spending = isInReview ? prices.corrected[field] : currentSpendingOf(edited);
  const events = runningEvents(edited, today).filter(
    (event) => kindOf(event).changes === 'spending',
  );
  const isTyped =
    !isNudge && !isKeptPlan && spending !== { ...before.profile, ...before.assumptions }[field];
  if (!isTyped || events.length === 0) return edit;
  const usual = events.reduce(
    (sum, event) => sum + kindOf(event).sign * yearlyAmountOf(event),
    spending,
  );
  // A figure that is less than the costs cannot have them in it.
  if (!isWithin(usual, LIMITS.spending)) return edit;
  const question = words.spendingQuestion(events, spending, usual, format);
  const amended = isInReview
    ? answered(edit, { prices: { ...prices, corrected: { ...prices.corrected, [field]: usual } } })
    : inOneEdit(edit, setSpending(usual));
  return either(question, edit, amended);
}

async function eventsInSaving({
  edit,
  result: { plan, today, isKeptPlan, movedId },
  before,
  format,
}) {
  if (isKeptPlan || movedId) return edit;
  const { amount, events } = savingMoveOf(before, plan, today);
  for (const event of events) {
    const isItsMoney = await ask(words.savingQuestion(event, amount, format));
    if (isItsMoney !== false) return isItsMoney && answered(edit, { savingEventId: event.id });
  }
  return edit;
}

function earlyOneOff({ edit, result: { mayHaveCome }, before, format }) {
  if (!mayHaveCome) return edit;
  const question = words.earlyQuestion(mayHaveCome, before.profile, format);
  return either(question, answered(edit, { earlyId: mayHaveCome.id }), edit);
}

function limits({ edit, result: { plan, today, ...result }, before, plans, format }) {
  if (plan.events.length > MAX_EVENTS) return refuse(words.limitRefusal(MAX_EVENTS, 'events'));
  if (plan.accounts.length > MAX_ACCOUNTS)
    return refuse(words.limitRefusal(MAX_ACCOUNTS, 'accounts'));
  const [missed] = missedOneOffs(plan, before, today);
  if (missed) return refuse(words.missedRefusal(missed));

  const breach = floorBreach(before, plan, today);
  if (breach) return refuse(words.floorRefusal(breach, format));
  for (const kept of result.plans) {
    const old = plans.find(({ id }) => id === kept.id);
    const keptBreach = old && floorBreach(withKept(before, old), withKept(plan, kept), today);
    if (keptBreach) return refuse(words.floorRefusal(keptBreach, format, kept));
  }
  return edit;
}

async function slips({ edit, result, before, milestones, format }) {
  const { plan, today, isNudge, isKeptPlan, answers = {} } = result;
  // The dial and a kept plan have no digits to slip on. A move, or an early one-off, explains a balance.
  const isExplained = ({ field, id }) =>
    (isNudge && ['extraMonthlySaving', 'contribution'].includes(field)) ||
    (field === 'balance' && (id === answers.movedWith || answers.earlyId));
  const settled = settleOneOffs(before, answers.notYet ?? [], today);
  const found = isKeptPlan
    ? []
    : slipsBetween(settled, plan, today).filter((slip) => !isExplained(slip));
  if (found.length === 0) return edit;

  const { met } = kindsMetBy(plan, today);
  const undone = milestones
    .filter(
      ({ kind, firstReachedAt, isProvisional }) =>
        firstReachedAt === today && !isProvisional && !met.includes(kind),
    )
    .map(({ kind }) => kind);
  const answer = await ask(slipQuestion(found, undone, format));
  return answer?.isSwitchedOn ? inOneEdit(edit, clearMilestone(...undone)) : answer && edit;
}

function corrections({ edit, result: { mayBeCorrected = [] } }) {
  const ids = [];
  const amendFor =
    ({ id }) =>
    (last, isCorrection) => {
      if (isCorrection) ids.push(id);
      return answered(last, { corrections: ids });
    };
  return askEach(
    edit,
    mayBeCorrected.map((account) => [words.correctionQuestion(account), amendFor(account)]),
  );
}

const CHECKS = [
  whichPlans,
  loansInSpending,
  otherEndOfMove,
  review,
  eventsInSpending,
  eventsInSaving,
  earlyOneOff,
  limits,
  slips,
  corrections,
];

/** Resolves to the edit to save, which the answers may have added to; or to null for none. */
export async function doubleCheck(state, edit) {
  const { plan: before, plans, milestones } = state;
  if (!isSetUp(before)) return edit;
  const format = selectFormat(state);
  let result = applyEdit(state, edit);
  for (const check of CHECKS) {
    const next = await check({ edit, result, before, plans, milestones, format });
    if (!next) return null;
    if (next !== edit) [edit, result] = [next, applyEdit(state, next)];
  }
  return edit;
}
