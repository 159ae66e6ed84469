// What must be drawn from savings once work has stopped.
import { leverOf } from './levers';
import { firstPassing } from './model';
import { fixedWorthIn } from './schedule';

/**
 * @typedef {object} Spell Steps from month `from` to month `to` whose need keeps its sign. The first
 *   needs `level + fading`, and `fading` shrinks with inflation from step to step.
 * @property {object} locked The pool of accounts that cannot pay for it.
 *
 * @typedef {{ spells: Spell[], fade: number, yearlyAfter: number }} Needs `fade` is what is left of
 *   `fading` after one step, and `yearlyAfter` is the need that goes on for ever after the last.
 */

/** @returns {Needs} */
export function needsOf(schedule, plan) {
  const spending = leverOf(plan, 'spending');
  const kept = 1 - leverOf(plan, 'retirementTaxPct') / 100;
  const fixedIn = ({ stoppedFixed }, month) =>
    stoppedFixed && stoppedFixed * fixedWorthIn(schedule, month);
  /** Before tax, in the step that starts in `month`. */
  const yearlyIn = (stretch, month) => spending - 12 * (stretch.stopped + fixedIn(stretch, month));
  const keptOf = (yearly) => (yearly > 0 ? kept : 1);

  const spells = [];
  function addRegular(stretch, from, to) {
    const isDrawing = (month) => yearlyIn(stretch, month) > 0;
    const turn = stretch.stoppedFixed
      ? firstPassing(from, to - 1, (month) => isDrawing(month) !== isDrawing(from))
      : null;
    const share = keptOf(yearlyIn(stretch, from));
    const level = (spending - 12 * stretch.stopped) / share / 12;
    spells.push({
      from,
      to: turn ?? to,
      level,
      fading: -fixedIn(stretch, from) / share,
      locked: stretch.locked,
    });
    if (turn !== null) addRegular(stretch, turn, to);
  }

  for (const stretch of schedule.stretches) {
    const { from, to, windfall, purchase, locked } = stretch;
    const last = windfall || purchase ? to - 1 : to;
    if (last > from) addRegular(stretch, from, last);
    if (last === to) continue;
    const yearly = yearlyIn(stretch, last);
    const level = yearly / keptOf(yearly) / 12 + purchase / kept - windfall;
    spells.push({ from: last, to, level, fading: 0, locked });
  }

  const yearlyAfter = Math.max(0, yearlyIn(schedule.after, schedule.lastMonth)) / kept;
  return { spells, fade: fixedWorthIn(schedule, 1), yearlyAfter };
}
