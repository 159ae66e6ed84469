// The savings left at each age, on the typical, the 1-in-10 and the worst path.
import { memo } from 'react';
import { ageAxis } from '@/shared/components/charts/ageAxis';
import LineChart from '@/shared/components/charts/LineChart';
import { roundAmountsTo } from '@/shared/components/charts/roundAmounts';
import { useFormat } from '@/store/selectors';

export const CHART_HEIGHT = 150;

/** Each has a stroke of its own, so that colour is not all that tells them apart. */
export const PATH_LINES = {
  typical: { name: 'Typical', tone: 'violet', strokeWidth: 3 },
  poor: { name: '1 in 10 did worse', tone: 'cautionLine', strokeWidth: 2, strokeDasharray: '5,4' },
  worst: { name: 'Worst', tone: 'bad', strokeWidth: 1.5 },
};

const peakOf = (path) => Math.max(0, ...(path ?? []).map(({ amount }) => amount));

/**
 * Round amounts from 0. The bad paths matter most, so the axis fits them, and a typical path that
 * grows far higher runs off the top.
 */
function amountTicks({ typical, poor, worst }) {
  const typicalShown = Math.min(peakOf(typical), typical[0].amount * 1.5);
  return roundAmountsTo(Math.max(typicalShown, peakOf(poor), peakOf(worst)) || peakOf(typical));
}

function PathsChart({ paths, ageMonths }) {
  const { shortMoney } = useFormat();
  const [from, to] = [paths.typical[0].month, paths.typical.at(-1).month];

  return (
    <LineChart
      height={CHART_HEIGHT}
      across={ageAxis(ageMonths, from, to)}
      levels={amountTicks(paths).map((at) => ({ at, label: shortMoney(at) }))}
      lines={Object.entries(PATH_LINES)
        .filter(([key]) => paths[key])
        .map(([key, line]) => ({ ...line, testID: `path-${key}`, points: paths[key] }))}
    />
  );
}

export default memo(PathsChart);
