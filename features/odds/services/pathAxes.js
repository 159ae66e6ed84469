// The amounts and ages on the axes of the paths' chart.
import { FINAL_AGE } from '@/engine';
import { roundAmountsTo } from '@/shared/components/charts/roundAmounts';

const peakOf = (path) => Math.max(0, ...(path ?? []).map(({ amount }) => amount));

/**
 * Round amounts from 0. The bad paths are the point, so a typical one that grows far past them
 * leaves through the top.
 */
export function amountTicks({ typical, poor, worst }) {
  const typicalShown = Math.min(peakOf(typical), typical[0].amount * 1.5);
  return roundAmountsTo(Math.max(typicalShown, peakOf(poor), peakOf(worst)) || peakOf(typical));
}

/** At most six round ages, from `firstAge` or after it to 100. */
export function ageTicks(firstAge) {
  const span = FINAL_AGE - firstAge;
  const every = [1, 2, 5, 10, 20].find((years) => span / years < 6);
  const count = Math.floor(span / every);
  return Array.from({ length: count + 1 }, (_, index) => FINAL_AGE - (count - index) * every);
}
