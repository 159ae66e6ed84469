// The ages along the foot of a chart that runs to the plan's end.

/** A `LineChart`'s `across` between two months, with at most six round ages. */
export function ageAxis(ageMonths, from, to) {
  const every = [1, 2, 5, 10, 20].find((years) => (to - from) / 12 / years < 6);
  const last = Math.floor((ageMonths + to) / 12 / every) * every;
  const count = Math.floor((last - (ageMonths + from) / 12) / every);
  const ticks = Array.from({ length: count + 1 }, (_, index) => {
    const age = last - (count - index) * every;
    return { at: age * 12 - ageMonths, label: index === 0 && count > 0 ? `age ${age}` : `${age}` };
  });
  return { from, to, ticks };
}
