// Every save passes here first, whichever control it came from, so that no slip is stored in silence.
import { loansInDoubt, newLoanExcess, slipsBetween } from '@/engine';
import { tellProblem } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { loanQuestion, loanRefusal, slipQuestion } from '@/shared/utils/slipWords';
import { inOneEdit, setLever } from './edits';
import { applyEdit, isSetUp } from './plan';

/** Resolves to the edit to save, which an answer may have added to; or to null for none. */
export async function doubleCheck(state, edit) {
  const { plan: before, region, today } = state;
  if (!isSetUp(before)) return edit;
  const format = createNumberFormat({ ...region, symbol: before.profile.currency });
  const after = applyEdit(state, edit).plan;
  let checked = edit;

  const doubt = loansInDoubt(before, after);
  if (doubt) {
    const { retirementSpending } = after.assumptions;
    const includesThem = await ask(loanQuestion(doubt, retirementSpending, format));
    if (includesThem === null) return null;
    const withLoans = { mode: 'spending', value: retirementSpending + doubt.payments };
    if (!includesThem) checked = inOneEdit(edit, setLever(withLoans));
  }

  const excess = newLoanExcess(before, checked === edit ? after : applyEdit(state, checked).plan);
  if (excess) {
    tellProblem(...loanRefusal(excess, format));
    return null;
  }

  const slips = slipsBetween(before, after, today);
  return slips.length === 0 || (await ask(slipQuestion(slips, format))) ? checked : null;
}
