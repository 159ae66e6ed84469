// The ages along the foot of a chart that runs to 100.
import { FINAL_AGE } from '@/engine';

/** A `LineChart`'s `across` between two months, with at most six round ages. */
export function ageAxis(ageMonths, from, to) {
  const span = FINAL_AGE - (ageMonths + from) / 12;
  const every = [1, 2, 5, 10, 20].find((years) => span / years < 6);
  const count = Math.floor(span / every);
  const ticks = Array.from({ length: count + 1 }, (_, index) => {
    const age = FINAL_AGE - (count - index) * every;
    return { at: age * 12 - ageMonths, label: index === 0 && count > 0 ? `age ${age}` : `${age}` };
  });
  return { from, to, ticks };
}
