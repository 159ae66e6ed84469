// What each milestone means, in words that are true of the plan.
import {
  covers,
  hasLocks,
  hasLocksUntil,
  hasMovingTarget,
  isPastCoastAge,
  lockDelayOf,
  monthAtAge,
} from '@/engine';
import { lockSentence } from '@/shared/utils/resultWords';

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

function full({ projection, format }) {
  const source = needsNoSavings(projection) ? 'the money that comes in' : 'your savings';
  const meaning = `When ${source} can pay for your spending, and work becomes a choice.`;
  const delay = lockDelayOf(projection);
  return delay ? `${meaning} ${lockSentence(delay, format)}` : meaning;
}

/** By kind, each a function of `{ plan, projection, today, format }`. */
export const MEANINGS = { coast, halfway, full };
