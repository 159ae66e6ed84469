// The history in words: a summary of each chart, and the lines of an entry.
import { isReached, moveBetween, shownShare } from '@/engine';
import { NOT_REACHED } from '@/shared/constants/wording';
import { describeShift, entryTotal, shiftPhrase, standingText } from '@/shared/utils/resultWords';
import {
  capitalised,
  countOf,
  longDay,
  longMonth,
  shortMonth,
  unbroken,
} from '@/shared/utils/timeFormat';

/** "12% of $1,000,000", rounded as on the Dashboard. */
export function shareText(entry, { neededMoney }) {
  const { total, fiNumber } = entry;
  const share = shownShare(total, fiNumber, isReached(entry) && !entry.isUnconfirmed);
  return `${share}% of ${neededMoney(fiNumber)}`;
}

/** The books' standing, as the props of a `HeroCard`. */
export const standingWords = ({ standing, since }, format) => ({
  name: `Against your plan, since ${longMonth(since)}`,
  figure: capitalised(standingText(standing, format)),
  text: `As of ${longDay(standing.day)}`,
});

/** The planned total of an entry's day, and whether its own is partly an estimate; or ''. */
export const entryNote = ({ ahead, total, hasEstimates }, { wholeMoney }) =>
  [
    ahead !== undefined && `Planned: ${wholeMoney(Math.max(0, total - ahead))}`,
    hasEstimates && 'Partly estimated',
  ]
    .filter(Boolean)
    .join(' · ');

export function totalSummary(entries, format, { hasTarget }) {
  const [first, last] = [entries[0], entries.at(-1)].map(
    (entry) => `${entryTotal(entry, format)} in ${longMonth(entry.day)}`,
  );
  const share = hasTarget ? `, which is ${shareText(entries.at(-1), format)}` : '';
  return `From ${first} to ${last}${share}.`;
}

function dateOf(entry) {
  if (isReached(entry)) return entry.isUnconfirmed ? 'due' : 'reached';
  return entry.fiDate ? longMonth(entry.fiDate) : NOT_REACHED;
}

export function dateSummary(first, last) {
  const move = moveBetween(first, last);
  const { kind, months } = move;
  const [then, was, is] = [longMonth(first.day), dateOf(first), dateOf(last)];
  if (kind === 'same') return `Your date is ${is}, just as it was in ${then}.`;
  if (kind === 'kept' && was === is) return `Your target is ${is}, as it was in ${then}.`;
  if (kind === 'never') return `Your target isn't within reach yet.`;
  if (months)
    return `Since ${then}, your date has moved ${shiftPhrase(move, countOf)}, from ${was} to ${is}.`;
  return `In ${then}, your date was ${was}. Now it is ${is}.`;
}

/** An entry's date, and how it moved from the one `before`, if that is a number of months. Only then is it `spoken` differently. */
export function dateLine(entry, before) {
  if (entry.fiDate === null || isReached(entry))
    return {
      text: capitalised(dateOf(entry)),
      tone: dateOf(entry) === 'reached' ? 'good' : 'muted',
    };
  const text = `Date: ${shortMonth(entry.fiDate)}`;
  const move = before && moveBetween(before, entry);
  if (!move?.months) return { text, tone: 'muted' };
  const shift = describeShift(move);
  return {
    text: `${text} (${unbroken(shift.text)})`,
    spoken: `${text} (${shift.spoken})`,
    tone: shift.tone,
  };
}
