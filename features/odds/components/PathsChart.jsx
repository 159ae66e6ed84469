// The savings left at each age, on the typical, the 1-in-10 and the worst path.
import { memo } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';
import { emsOf } from '@/shared/components/text/textWidth';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useFormat } from '@/store/selectors';
import { ageTicks, amountTicks } from '../services/pathAxes';
import AxisLabel from './AxisLabel';

export const CHART_HEIGHT = 150;

/** Each has a stroke of its own, so that colour is not all that tells them apart. */
export const PATH_LINES = {
  typical: { name: 'Typical', tone: 'violet', strokeWidth: 3 },
  poor: { name: '1 in 10 did worse', tone: 'caution', strokeWidth: 2, strokeDasharray: '5,4' },
  worst: { name: 'Worst', tone: 'bad', strokeWidth: 1.5 },
};

const CEILING = SPACE.sm;
const FLOOR = CHART_HEIGHT - TYPE.tab.line - SPACE.xs;

function PathsChart({ paths, ageMonths }) {
  const { colors, cardWidth: width } = useLook();
  const { shortMoney } = useFormat();
  const amounts = amountTicks(paths);
  const [first, last] = [paths.typical[0].month, paths.typical.at(-1).month];
  const labelWidth = Math.max(...amounts.map(shortMoney).map(emsOf)) * TYPE.tab.size;
  const [left, right] = [labelWidth + SPACE.sm, width - SPACE.mid];
  const xOf = (month) => left + ((right - left) * (month - first)) / (last - first);
  const yOf = (amount) => FLOOR - ((FLOOR - CEILING) * amount) / (amounts.at(-1) || 1);
  const pointOf = ({ month, amount }) => `${xOf(month).toFixed(1)},${yOf(amount).toFixed(1)}`;

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      {amounts.map((amount) => (
        <G key={amount}>
          <Line x1={left} x2={right} y1={yOf(amount)} y2={yOf(amount)} stroke={colors.track} />
          <AxisLabel x={labelWidth} y={yOf(amount) + SPACE.xs} textAnchor="end">
            {shortMoney(amount)}
          </AxisLabel>
        </G>
      ))}
      {ageTicks((ageMonths + first) / 12).map((age, at, all) => (
        <AxisLabel key={age} x={xOf(age * 12 - ageMonths)} y={CHART_HEIGHT - 3}>
          {at === 0 && all.length > 1 ? `age ${age}` : age}
        </AxisLabel>
      ))}
      {Object.entries(PATH_LINES).map(
        ([key, { tone, strokeWidth, strokeDasharray }]) =>
          paths[key] && (
            <Path
              key={key}
              testID={`path-${key}`}
              d={`M${paths[key].map(pointOf).join('L')}`}
              fill="none"
              stroke={colors[tone]}
              strokeLinejoin="round"
              {...{ strokeWidth, strokeDasharray }}
            />
          ),
      )}
    </Svg>
  );
}

export default memo(PathsChart);
