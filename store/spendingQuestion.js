// A yearly spending of under a tenth of the last, or less than the payments that it includes, is usually
// a slip, and can turn a plan to "Reached".
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { yearlyAmountOf } from '@/engine/events';
import { leverOf } from '@/engine/levers';
import { ask } from '@/shared/services/questions';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { applyEdit, isSetUp } from './plan';

/** The doubt about a plan's lower spending, as `{ next, reason }`; or nothing. */
function doubtAbout(before, after, { money }) {
  const payments = after.events
    .filter(({ kind, isCounted }) => isCounted && kind === 'paymentEnds')
    .reduce((sum, event) => sum + yearlyAmountOf(event), 0);
  for (const [last, next] of [
    [before.profile.annualSpending, after.profile.annualSpending],
    [leverOf(before, 'spending'), after.assumptions.retirementSpending ?? Infinity],
  ]) {
    if (next < last / 10)
      return {
        next,
        reason: `That is less than a tenth of your ${money(last)}. Check that no digit is missing, and that it is for a whole year.`,
      };
    if (next < last && next < payments)
      return {
        next,
        reason: `That is less than the ${money(payments)} of payments in your events. It should include them, since they are taken off when they end.`,
      };
  }
  return null;
}

/** Asks the user if an edit makes such a cut, and resolves to their answer; else returns null. */
export function askAboutSpending(state, edit) {
  if (!isSetUp(state.plan)) return null;
  const format = createNumberFormat({ ...state.region, symbol: state.plan.profile.currency });
  const doubt = doubtAbout(state.plan, applyEdit(state, edit).plan, format);
  return (
    doubt &&
    ask({
      icon: CircleQuestionMark,
      tone: 'caution',
      title: `Spend ${format.money(doubt.next)} a year?`,
      text: doubt.reason,
      confirmLabel: 'Yes, save it',
    })
  );
}
