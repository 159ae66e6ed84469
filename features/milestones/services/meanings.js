// What each milestone means, in words that are true of the plan.
import {
  covers,
  hasLocks,
  hasLocksUntil,
  hasMovingTarget,
  holdBackOf,
  isPastCoastAge,
  lockDelayOf,
  monthAtAge,
} from '@/engine';
import { sentences } from '@/shared/constants/wording';
import { workEndsOf, workSentence } from '@/shared/utils/dateMeaning';
import { holdBackSentence, lockSentence } from '@/shared/utils/resultWords';

const needsNoSavings = ({ fiNumber }) => covers(0, fiNumber);

function coast({ plan, projection, today }) {
  if (isPastCoastAge(plan, today))
    return 'When growth alone would reach your target by your coast age. That age is behind you, so Coast comes with Full.';
  const { coastMonthIndex, fiMonthIndex, ageMonths } = projection;
  const { coastAge } = plan.assumptions;
  const meaning = hasMovingTarget(projection)
    ? `When you can stop saving, and still have enough to stop working at ${coastAge}.`
    : `When growth alone, with no more saving, would reach your target by ${coastAge}.`;

  if (coastMonthIndex > 0 && coastMonthIndex === fiMonthIndex)
    return `${meaning} This plan leaves no room for that, so Coast comes with Full.`;
  if (hasLocksUntil(projection, monthAtAge(coastAge, ageMonths) + 1))
    return `When you can stop saving, and still have a big enough total at ${coastAge}. Some of it is locked for longer, so you may not be able to stop working then.`;
  return hasLocks(projection) ? `${meaning} It counts locked accounts too.` : meaning;
}

function halfway({ projection }) {
  if (needsNoSavings(projection))
    return 'Your other income covers your spending, so there is no target to halve. Halfway comes with Full.';
  const meaning = 'When your savings are half of your target';
  return hasLocks(projection) ? `${meaning}, locked accounts included.` : `${meaning}.`;
}

function fullMeaning(projection) {
  const { own, partner } = workEndsOf(projection);
  if (own) return 'When your savings and part-time pay can cover your spending.';
  if (partner) return "When your savings and your partner's pay can cover your spending.";
  const source = needsNoSavings(projection) ? 'the money that comes in' : 'your savings';
  return `When ${source} can pay for your spending, and work becomes a choice.`;
}

function full({ projection, format }) {
  const delay = lockDelayOf(projection);
  const holdBack = !delay && holdBackOf(projection);
  return sentences(
    fullMeaning(projection),
    projection.fiMonthIndex !== null && workSentence(projection),
    delay && lockSentence(delay, format),
    holdBack && `You have this amount already. ${holdBackSentence(holdBack)}`,
  );
}

/** By kind, each a function of `{ plan, projection, today, format }`. */
export const MEANINGS = { coast, halfway, full };
