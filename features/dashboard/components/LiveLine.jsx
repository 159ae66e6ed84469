// The part of the chart that moves with the dial: the balance, the target and the crossing.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { FONTS } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';
import { fontStack } from '../../../shared/services/typography';
import { usePlanStore } from '../../../store/planStore';
import { AXIS_FONT_SIZE, crossingOn, pointsWithin } from '../services/chartFrame';
import { TARGET_DASHES } from './SavedPlanChart';

const ring = (radius) =>
  `m${-radius},0a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0z`;
const ARROWS = { right: 'm-4,-7l11,7l-11,7z', top: 'm-7,4l7,-11l7,11z' };

const markerAt = (crossing, radius) =>
  crossing ? `M${crossing.x},${crossing.y}${ARROWS[crossing.beyond] ?? ring(radius)}` : 'M0,0';

const TargetLine = memo(function TargetLine({ frame, target }) {
  const { colors } = useLook();
  const y = frame.yOf(Math.min(target, frame.top));
  const isAbove = target > frame.top;
  return (
    <>
      {!isAbove && (
        <Path
          d={`M${frame.left},${y}H${frame.right}`}
          stroke={colors.good}
          strokeWidth={1.5}
          strokeDasharray={TARGET_DASHES}
        />
      )}
      <Text
        x={frame.left + 12}
        y={y - 5}
        fill={colors.good}
        fontSize={AXIS_FONT_SIZE}
        fontFamily={fontStack(FONTS.semibold)}
      >
        {isAbove ? 'Target ↑' : 'Target'}
      </Text>
    </>
  );
});

const SavedCrossing = memo(function SavedCrossing({ frame, saved }) {
  return <Path d={markerAt(crossingOn(frame, saved), 3.5)} fill={useLook().colors.faint} />;
});

export default function LiveLine({ frame, saved, select }) {
  const { colors } = useLook();
  const projection = usePlanStore(select);
  const points = pointsWithin(frame, projection);
  const line = `M${points.map(({ month, balance }) => `${frame.xOf(month).toFixed(1)},${frame.yOf(balance).toFixed(1)}`).join('L')}`;
  const crossing = crossingOn(frame, projection);
  const edge = frame.xOf(Math.min(frame.lastMonth, projection.lastMonthIndex));

  return (
    <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <Path
        d={`${line}H${edge}V${frame.floor}H${frame.left}z`}
        fill={colors.violet}
        fillOpacity={0.12}
      />
      <TargetLine frame={frame} target={projection.fiNumber} />
      <SavedCrossing frame={frame} saved={saved} />
      <Path
        testID="live-line"
        d={line}
        fill="none"
        stroke={colors.violet}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        testID={`crossing-${crossing ? (crossing.beyond ?? 'within') : 'none'}`}
        d={markerAt(crossing, 6)}
        fill={crossing?.beyond ? colors.violet : colors.card}
        stroke={colors.violet}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
