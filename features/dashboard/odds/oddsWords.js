// The odds in the few words that the Dashboard has room for.
import { dayOfMonthIndex, yearOf } from '@/engine';
import { lastedPctOf } from '@/store/odds';

const RISKY_BELOW_PCT = 75;

// It says "in any one year" because far fewer than 8 in 10 outcomes stay inside the band throughout.
export const BAND_WORDS = "In any one year, 8 in 10 outcomes fall inside the chart's band.";

/** "2041 to 2053", for a sooner and a later month of a projection, either of which may be never. */
export function yearsBetween({ startDay }, sooner, later) {
  if (sooner === null) return 'not by 100';
  if (later === 0) return 'already there';
  const yearIn = (month) => (month === 0 ? 'now' : `${yearOf(dayOfMonthIndex(startDay, month))}`);
  if (later === null) return `${yearIn(sooner)}, or not by 100`;
  return [...new Set([sooner, later].map(yearIn))].join(' to ');
}

/**
 * A warning for the headline, or null if the plan lasted often enough or has no date. For someone who has
 * stopped it names their spending, or it would seem to be about the figure that they can spend.
 */
export function riskWords(backtest, hasStopped) {
  if (!backtest || lastedPctOf(backtest) >= RISKY_BELOW_PCT) return null;
  const share = `${lastedPctOf(backtest)}%`;
  return hasStopped
    ? `Your spending is risky: ${share} lasted`
    : `Risky: lasted in ${share} of past markets`;
}
