import { project } from '@/engine';
import cases from '@/testing/cases/lives.json';
import { balancePoints, targetPoints } from './chartFrame';

/** The height of a drawn line in a month. */
function heightIn(month, points) {
  const at = points.findIndex((point) => point.month >= month);
  const [from, to] = [points[Math.max(0, at - 1)], points[at]];
  const share = (month - from.month) / (to.month - from.month || 1);
  return from.amount + share * (to.amount - from.amount);
}

const dated = cases.filter(({ expected }) => expected.fiMonthIndex > 0);

test.each(dated)('the lines first cross at the date: $name', ({ input, expected }) => {
  const projection = project(input);
  const frame = { lastMonth: projection.lastMonthIndex, top: 1e9 };
  const [balance, target] = [balancePoints, targetPoints].map((of) => of(frame, projection));
  const months = Array.from({ length: frame.lastMonth + 1 }, (_, month) => month);
  const crossing = months.find(
    (month) => heightIn(month, balance) + 0.01 >= heightIn(month, target),
  );
  // A plain plan is drawn through its yearly points alone, which can cut a corner by a month.
  const isPlain = input.events.length === 0 && !input.accounts.some((one) => one.lockedUntilAge);
  expect(Math.abs(crossing - expected.fiMonthIndex)).toBeLessThanOrEqual(isPlain ? 1 : 0);
});
