// The amounts on a chart's axis.

/** About four round amounts, from `floor` or just under it to `peak` or just past it. */
export function roundAmountsTo(peak, floor = 0) {
  if (peak < 1) return [0];
  const least = (peak - floor) / 3;
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * [1, 2, 2.5, 5, 10].find((times) => power * times >= least);
  const first = Math.floor(floor / step);
  return Array.from(
    { length: Math.ceil(peak / step) - first + 1 },
    (_, index) => (first + index) * step,
  );
}
