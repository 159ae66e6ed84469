// Advice that the dial cannot preview: it says what would change and the date that gives, and asks first.
import { NOT_REACHED } from '@/shared/constants/wording';
import { tellSuccess } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { stepOf } from '@/shared/utils/dateMeaning';
import { longMonth } from '@/shared/utils/timeFormat';
import { save } from '@/store/planStore';

export const OFFER_HINT = 'Shows what would change, and asks first';

function resultOf(projection) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return `Your target is then ${NOT_REACHED}.`;
  return fiMonthIndex === 0
    ? `You could ${stepOf(projection).verb} now.`
    : `Your date would be ${longMonth(fiDate)}.`;
}

/** `projection` is that of the `edit`. */
export async function offerChange(edit, projection, { icon, title, change, caveat }) {
  const text = `${change}\n\n${resultOf(projection)} ${caveat}`;
  const isConfirmed = await ask({ icon, tone: 'accent', title, text, confirmLabel: 'Change it' });
  if (isConfirmed && (await save(edit))) tellSuccess('Your plan is changed');
}
