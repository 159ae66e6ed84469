// What each milestone means, in words that are true of the plan.
import { covers, hasLocks, hasMovingTarget, isPastCoastAge, lockDelayOf } from '@/engine';
import { lockSentence } from '@/shared/utils/resultWords';

const needsNoSavings = ({ fiNumber }) => covers(0, fiNumber);

function coast({ plan, projection, today }) {
  if (isPastCoastAge(plan, today))
    return 'When growth alone would reach your target by your coast age. That age is behind you, so Coast comes with Full.';
  const { coastMonthIndex, fiMonthIndex, total, coastNumber } = projection;
  const { coastAge } = plan.assumptions;
  const meaning = hasMovingTarget(projection)
    ? `When you can stop saving, and still have enough to stop working at ${coastAge}.`
    : `When growth alone, with no more saving, would reach your target by ${coastAge}.`;

  if (fiMonthIndex === 0 && !covers(total, coastNumber))
    return `${meaning} You can stop already, so Coast comes with Full.`;
  if (coastMonthIndex > 0 && coastMonthIndex === fiMonthIndex)
    return `${meaning} This plan leaves no room for that, so Coast comes with Full.`;
  return hasLocks(projection) ? `${meaning} It counts locked accounts too.` : meaning;
}

const halfway = ({ projection }) =>
  needsNoSavings(projection)
    ? 'Your other income covers your spending, so there is no target to halve. Halfway comes with Full.'
    : 'When your savings are half of your target.';

function full({ projection, today, format }) {
  const source = needsNoSavings(projection) ? 'the money that comes in' : 'your savings';
  const meaning = `When ${source} can pay for your spending, and work becomes a choice.`;
  const delay = lockDelayOf(projection);
  return delay ? `${meaning} ${lockSentence(delay, today, format)}` : meaning;
}

/** By kind, each a function of `{ plan, projection, today, format }`. */
export const MEANINGS = { coast, halfway, full };
