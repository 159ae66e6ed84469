// A slider's stops. The slider itself works in whole indexes, which a scale turns into values: given
// fractions it reports them with rounding errors, and each of its renders allocates an entry per step.
import { clampTo, LIMITS, roundToCents } from '@/engine';

const MOST_STOPS = 160;

export function scaleOver({ min, max }, step) {
  const lastIndex = Math.round((max - min) / step);
  return {
    lastIndex,
    valueAt: (index) => roundToCents(min + index * step),
    indexOf: (value) => clampTo(Math.round((value - min) / step), { min: 0, max: lastIndex }),
  };
}

/** Round amounts from about a quarter to three times current spending, which is itself a stop. */
export function spendingScale(annualSpending) {
  const least = (annualSpending * 2.75) / MOST_STOPS;
  const power = 10 ** Math.floor(Math.log10(least));
  const step = Math.max(0.01, power * [1, 2, 5, 10].find((times) => power * times >= least));
  const stopNear = (amount) => clampTo(Math.round(amount / step) * step, LIMITS.spending);
  const round = scaleOver(
    { min: stopNear(annualSpending / 4), max: stopNear(annualSpending * 3) },
    step,
  );
  const current = round.indexOf(annualSpending);
  return {
    ...round,
    valueAt: (index) => (index === current ? annualSpending : round.valueAt(index)),
  };
}
