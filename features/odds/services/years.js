// The years after a stop at the plan's own return, and their words.
import { changesAfter, covers, drawdownOf, FINAL_AGE, retirementOf } from '@/engine';
import { inSentence, listed } from '@/shared/constants/wording';
import { agesNote, ageText, endText } from '@/shared/utils/endWords';
import { moneyWords } from '@/shared/utils/resultWords';
import { countOf, monthAt } from '@/shared/utils/timeFormat';
import { ownReturnPct } from './mixWords';

const MONTHS_A_POINT = 6;
const VERBS = { starts: ' starts', ends: ' ends', opens: ' opens', once: '' };

export const yearsAfter = ({ plan, projection, monthIndex }) => ({
  projection,
  life: drawdownOf(projection, monthIndex),
  changes: changesAfter(plan, projection, monthIndex),
});

/** How long the money lasts, as a `headline` and a line of `detail`. */
export function lastsWords({ projection, life }, { roughMoney }) {
  const { runsOutMonthIndex: runsOut, lockedOutMonthIndex: lockedOut, left } = life;
  const at = (month) => ageText(projection, month);
  const ending = `${roughMoney(Math.max(0, left))} left at ${endText(projection)}`;
  if (runsOut !== null)
    return {
      headline: `It runs out at ${at(runsOut)}`,
      detail:
        lockedOut === null
          ? `That is in ${monthAt(projection, runsOut)}.`
          : `You fall short sooner, at ${at(lockedOut)}, while the rest is locked.`,
    };
  if (lockedOut !== null)
    return {
      headline: `It falls short at ${at(lockedOut)}`,
      detail: `That is only until a locked account opens. If you can bridge the gap, you'd have ${ending}.`,
    };
  return { headline: `It lasts past ${FINAL_AGE}`, detail: `You'd have ${ending}.` };
}

/** The `total` and the `open` money as a chart's points: twice a year, and on each side of a jump. */
export function chartPoints({ life: { monthIndex, balances, open }, changes }) {
  const steps = new Set([balances.length - 1]);
  for (let step = 0; step < balances.length; step += MONTHS_A_POINT) steps.add(step);
  for (const change of changes)
    steps.add(change.monthIndex - monthIndex).add(change.monthIndex - monthIndex + 1);
  const inOrder = [...steps].filter((step) => step < balances.length).sort((a, b) => a - b);
  const pointsOf = (amounts) =>
    inOrder.map((step) => ({ month: monthIndex + step, amount: Math.max(0, amounts[step]) }));
  return { total: pointsOf(balances), open: pointsOf(open) };
}

export const hasLockedMoney = ({ balances, open }) => !covers(open[0], balances[0]);

/** How low the money that can be reached gets just before a lock opens. Nothing if it does not fall. */
function lowestSentence({ projection, life, changes }, { roughMoney }) {
  const { monthIndex, open, lockedOutMonthIndex, runsOutMonthIndex } = life;
  if (lockedOutMonthIndex !== null || runsOutMonthIndex !== null) return '';
  const lowest = open.reduce((least, amount) => Math.min(least, amount));
  const opening = changes.find(
    (change) => change.kind === 'opens' && open[change.monthIndex - monthIndex] === lowest,
  );
  if (!opening || lowest === open[0]) return '';
  return ` Money you can reach is lowest at ${ageText(projection, opening.monthIndex)}, just before ${inSentence(opening.item.name)} opens: ${roughMoney(lowest)}.`;
}

export function chartNote(years, format) {
  const { projection, life } = years;
  const { steady } = retirementOf(projection.run, life.monthIndex);
  const parts = Object.entries({
    'in cash': steady.cashShare,
    'at its own rate': steady.share - steady.cashShare,
  })
    .filter(([, share]) => share >= 0.005)
    .map(([name, share]) => `${format.percent(share * 100, 0)} ${name}`);
  const held = parts.length > 0 ? ` with ${listed(parts)}` : '';
  const rate = format.percent(ownReturnPct(projection.plan, steady), 1);
  return `At ${rate} a year after inflation${held}, in ${moneyWords(projection)}.${agesNote(projection)}${lowestSentence(years, format)}`;
}

/** The drawdown's rows, each with a `note` of what starts, ends or opens in it, and a `warning`. */
export function yearRows({ projection, life, changes }, { wholeMoney }) {
  return life.rows.map((row) => {
    const { from, to, unpaid } = row;
    const isIn = (month) => month !== null && month > from && month <= to;
    const notes = [
      to - from < 12 && `${countOf(to - from, 'month')} only`,
      ...changes
        .filter(({ monthIndex }) => isIn(monthIndex + 1))
        .map(({ kind, item }) => inSentence(item.name) + VERBS[kind]),
    ];
    const warnings = [
      isIn(life.lockedOutMonthIndex) &&
        `Money you can reach runs out in ${monthAt(projection, life.lockedOutMonthIndex)}`,
      isIn(life.runsOutMonthIndex) &&
        `The money runs out in ${monthAt(projection, to)}, ${wholeMoney(Math.max(1, unpaid))} short`,
    ];
    const [note, warning] = [notes, warnings].map((some) => some.filter(Boolean).join(' · '));
    return { ...row, note, warning };
  });
}
