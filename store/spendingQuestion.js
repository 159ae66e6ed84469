// A yearly spending of under a tenth of the last is usually a slip, and can turn a plan to "Reached".
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { leverOf } from '@/engine/levers';
import { ask } from '@/shared/services/questions';
import { createNumberFormat } from '@/shared/utils/numberFormat';
import { applyEdit, isSetUp } from './plan';

/** Asks the user if an edit makes such a cut, and resolves to their answer; else returns null. */
export function askAboutSpending(state, edit) {
  const before = state.plan;
  if (!isSetUp(before)) return null;
  const { profile, assumptions } = applyEdit(state, edit).plan;
  const cut = [
    [before.profile.annualSpending, profile.annualSpending],
    [leverOf(before, 'spending'), assumptions.retirementSpending ?? Infinity],
  ].find(([last, next]) => next < last / 10);
  if (!cut) return null;

  const [last, next] = cut.map(
    createNumberFormat({ ...state.region, symbol: profile.currency }).money,
  );
  return ask({
    icon: CircleQuestionMark,
    tone: 'caution',
    title: `Spend ${next} a year?`,
    text: `That is less than a tenth of your ${last}. Check that no digit is missing, and that it is for a whole year.`,
    confirmLabel: 'Yes, save it',
  });
}
