// What the savings hold and how they grow, in words.
import { ALL_INVESTED, blendedGrowth, leverOf, marketReturnPct, monthlyGrowthOf } from '@/engine';

/** "50% stocks, 17% bonds, 33% cash": what a backtest with that `steady` part held, in shares that make 100. */
export function mixWords(plan, { percent }, steady = ALL_INVESTED) {
  const [held, cash] = [steady.share, steady.cashShare].map((share) => Math.round(share * 100));
  const stockPct = leverOf(plan, 'stockSharePct');
  const stocks = held === 0 ? stockPct : Math.round((stockPct * (100 - held)) / 100);
  return Object.entries({
    stocks,
    bonds: 100 - held - stocks,
    cash,
    'at its own rate': held - cash,
  })
    .filter(([, pct]) => pct > 0)
    .map(([name, pct]) => `${percent(pct, 2)} ${name}`)
    .join(', ');
}

/** The plan's own yearly return after inflation, on savings with a `steady` part. */
export function ownReturnPct({ assumptions: { nominalReturnPct, inflationPct } }, steady) {
  return (blendedGrowth(steady, monthlyGrowthOf(nominalReturnPct, inflationPct)) ** 12 - 1) * 100;
}

/** History's return against the plan's own. `steady` is the backtest's. */
export function oddsNote(plan, format, steady = ALL_INVESTED) {
  const feePct = leverOf(plan, 'feePct');
  const [past, own] = [
    marketReturnPct(leverOf(plan, 'stockSharePct'), feePct, steady),
    ownReturnPct(plan, steady),
  ].map((pct) => format.percent(pct, 1));
  const fees = feePct > 0 ? ' and fees' : '';
  const assumed = steady.share > 0 ? `at your own return it grows ${own}` : `you assume ${own}`;
  return `This is US history, and no promise. Your mix (${mixWords(plan, format, steady)}) grew ${past} a year after inflation${fees}, and ${assumed}.`;
}
