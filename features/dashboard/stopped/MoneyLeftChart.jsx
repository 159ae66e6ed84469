// The money from now to the plan's end. The axes hold still under the finger, and refit on release.
import { balanceAt, hasLocks } from '@/engine';
import { ageAxis } from '@/shared/components/charts/ageAxis';
import LineChart from '@/shared/components/charts/LineChart';
import LineKeys from '@/shared/components/charts/LineKeys';
import Picture from '@/shared/components/charts/Picture';
import { roundAmountsTo } from '@/shared/components/charts/roundAmounts';
import { useResting } from '@/shared/live/useLive';
import { lastingWords, yearsAhead } from '@/shared/utils/stoppedWords';
import { useSavedPlan } from '@/store/selectors';
import { within } from '../chart/chartFrame';
import { outcomeText } from './spendingWords';

const HEIGHT = 150;
const MONTHS_A_POINT = 3;

const ALL = {
  name: 'All your money',
  part: 'balances',
  testID: 'live-line',
  tone: 'violet',
  strokeWidth: 3,
};
const OPEN = {
  name: 'Not locked',
  part: 'open',
  tone: 'good',
  strokeWidth: 1.5,
  strokeDasharray: '5,4',
};

/** @param {'balances' | 'open'} part All the money, or what is not locked. */
function pointsOf(projection, part, top) {
  const points = yearsAhead(projection)[part].flatMap((amount, month, all) =>
    month % MONTHS_A_POINT === 0 || month === all.length - 1 ? { month, amount } : [],
  );
  return within(top, points).map(({ month, amount, isAbove }) => ({
    month,
    amount: isAbove ? null : amount,
  }));
}

export default function MoneyLeftChart({ mostHeight }) {
  const { projection: saved, format } = useSavedPlan();
  const resting = useResting().projection;
  const amounts = roundAmountsTo(
    Math.max(...[saved, resting].flatMap((one) => yearsAhead(one).balances)),
  );
  const top = amounts.at(-1);
  const savedLine = {
    name: 'Saved',
    tone: 'faint',
    strokeWidth: 1.5,
    points: pointsOf(saved, 'balances', top),
  };
  const liveLines = (hasLocks(saved) ? [OPEN, ALL] : [ALL]).map((line) => ({
    ...line,
    livePoints: ({ projection }) => pointsOf(projection, line.part, top),
  }));
  const summary = `Chart: your money starts at ${format.wholeMoney(balanceAt(resting, 0))} and ${lastingWords(resting).text}, ${outcomeText(resting, format)}.`;

  return (
    <Picture testID="chart" label={summary}>
      <LineChart
        height={Math.min(HEIGHT, mostHeight)}
        across={ageAxis(saved.ageMonths, 0, Math.max(1, saved.endMonthIndex))}
        levels={amounts.map((at) => ({ at, label: at === 0 ? '0' : format.shortMoney(at) }))}
        lines={[savedLine, ...liveLines]}
      />
      {hasLocks(saved) && <LineKeys lines={liveLines} />}
    </Picture>
  );
}
