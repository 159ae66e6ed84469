// The dial's stops. Spending can have millions of them, so they are computed and never listed.
import { clampTo, isWithin, leverOf, LEVERS, LIMITS, roundToCents, spendingFloorOf } from '../plan';

export const DIAL_MODES = ['extraMonthly', 'returnPct', 'spending'];

const USUAL_SPENDING = 40000;

/**
 * Round amounts suit dollars. This is the one of 1, 10, 20, 50, 100, 200, 500… that makes them suit a
 * plan's own money.
 */
export function moneyScaleOf({ profile }) {
  const times = Math.floor(profile.annualSpending / USUAL_SPENDING);
  if (times < 10) return 1;
  const power = 10 ** (`${times}`.length - 1);
  return [5 * power, 2 * power, power].find((scale) => scale <= times);
}

const GRIDS = {
  extraMonthly: (_, scale) => ({ origin: 0, step: 50 * scale, min: 0, max: 5000 * scale }),
  returnPct: () => ({ origin: 0, step: 0.25, min: 0, max: 12 }),
  // Loans and cuts are part of spending, so it cannot go below them.
  spending: (baseline, scale, plan, day) => ({
    origin: baseline,
    step: 500 * scale,
    min: clampTo(spendingFloorOf(plan, day).amount, { min: baseline * 0.5, max: baseline }),
    max: clampTo(baseline * 1.5, LIMITS.spending),
  }),
};

/**
 * A mode's range (`min`, `max`), its saved value (`baseline`), and its stops, which are numbered
 * from 0 to `lastStop`.
 */
export function dialScale(plan, mode, day = plan.startDay) {
  const baseline = leverOf(plan, mode);
  const grid = GRIDS[mode](baseline, moneyScaleOf(plan), plan, day);
  const originStop = Math.floor((grid.origin - grid.min) / grid.step);
  const lastStop = originStop + Math.floor((grid.max - grid.origin) / grid.step);
  return { ...grid, mode, baseline, originStop, lastStop };
}

export const valueAtStop = ({ origin, originStop, step }, stop) =>
  stop === originStop ? origin : roundToCents(origin + (stop - originStop) * step);

/** Where a value lies, counted in stops. It can be between two, or beyond either end. */
export function positionOf(scale, value) {
  const position = scale.originStop + (value - scale.origin) / scale.step;
  const nearest = Math.round(position);
  return valueAtStop(scale, nearest) === value ? nearest : position;
}

/**
 * The stop that lies `steps` above a value (below, if negative), or null if none lies that way.
 * The dial's ends stop only a value that is inside them, and an infinite step goes to an end.
 */
export function nextStopValue(scale, value, steps) {
  const position = positionOf(scale, value);
  const from = steps > 0 ? Math.floor(position) : Math.ceil(position);
  const stop = clampTo(from + steps, {
    min: position < 0 && Number.isFinite(steps) ? -Infinity : 0,
    max: position > scale.lastStop && Number.isFinite(steps) ? Infinity : scale.lastStop,
  });
  const next = valueAtStop(scale, stop);
  const isOnward = (stop - position) * Math.sign(steps) > 0;
  return isOnward && isWithin(next, LEVERS[scale.mode].limit) ? next : null;
}
