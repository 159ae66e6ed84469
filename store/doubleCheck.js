// Every save passes here first, whichever control it came from, so that no slip is stored in silence.
import { floorBreach, loansInDoubt, slipsBetween, withKept } from '@/engine';
import { tellProblem } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { earlyQuestion, floorRefusal, loanQuestion, slipQuestion } from '@/shared/utils/slipWords';
import { answered, inOneEdit, setAssumptions, withEarly } from './edits';
import { selectFormat } from './format';
import { applyEdit, isSetUp } from './plan';

/** A switch in Compare plans changes a kept plan alone. */
function breachIn(state, { plan, plans }) {
  const switched = plans.flatMap((kept) => {
    const old = state.plans.find(({ id }) => id === kept.id);
    const isSwitched = old && old.eventIds !== kept.eventIds;
    return isSwitched ? [[withKept(state.plan, old), withKept(plan, kept)]] : [];
  });
  return [[state.plan, plan], ...switched]
    .map(([before, after]) => floorBreach(before, after, state.today))
    .find(Boolean);
}

/** Resolves to the edit to save, which an answer may have added to; or to null for none. */
export async function doubleCheck(state, edit) {
  const { plan: before, today } = state;
  if (!isSetUp(before)) return edit;
  const format = selectFormat(state);
  let checked = edit;
  let result = applyEdit(state, edit);
  function amend(next) {
    checked = next;
    result = applyEdit(state, next);
  }

  // Before the review has raised or folded anything: those changes are the app's own.
  const typed = result.edited;

  // A kept plan must give the date in its column, and its spending was asked about when it was typed.
  const doubt = !result.isKeptPlan && loansInDoubt(before, typed);
  if (doubt) {
    const { retirementSpending } = typed.assumptions;
    const includesThem = await ask(loanQuestion(doubt, retirementSpending, format));
    if (includesThem === null) return null;
    const withLoans = { retirementSpending: retirementSpending + doubt.payments };
    if (!includesThem) amend(inOneEdit(edit, setAssumptions(withLoans)));
  }

  if (result.review && !result.isAnswered) {
    const answers = await ask({ review: result.review });
    if (!answers) return null;
    amend(answered(checked, answers));
  }

  const { mayHaveCome } = result;
  const hasCome = mayHaveCome && (await ask(earlyQuestion(mayHaveCome, before.profile, format)));
  if (hasCome === null) return null;
  if (hasCome) amend(withEarly(checked, mayHaveCome));

  const breach = breachIn(state, result);
  if (breach) {
    tellProblem('Not saved', floorRefusal(breach, format));
    return null;
  }

  // The dial has no digits to slip on.
  const slips = slipsBetween(before, result.plan, today).filter(
    ({ field }) =>
      !(hasCome && field === 'balance') &&
      !(result.isNudge && field === 'extraMonthlySaving') &&
      !(result.isKeptPlan && field === 'rate'),
  );
  return slips.length === 0 || (await ask(slipQuestion(slips, format))) ? checked : null;
}
