// The amounts on a chart's axis.

/** At most four round amounts, from 0 to `peak` or just past it. */
export function roundAmountsTo(peak) {
  if (peak < 1) return [0];
  const power = 10 ** Math.floor(Math.log10(peak / 3));
  const step = power * [1, 2, 2.5, 5, 10].find((times) => power * times >= peak / 3);
  return Array.from({ length: Math.ceil(peak / step) + 1 }, (_, index) => index * step);
}
