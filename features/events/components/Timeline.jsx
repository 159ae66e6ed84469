// The counted events by age: green for money in, amber for money out, and a line where work stops.
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { clampTo } from '@/engine/limits';
import AxisLabel from '@/shared/components/charts/AxisLabel';
import { fontStack } from '@/shared/components/text/typography';
import { FONTS, SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { layOutTimeline } from '../services/timelineLayout';

const LABEL = TYPE.tab.line + SPACE.xs;
const LANE = 14;
const LANES_HEIGHT = { min: 2 * LANE, max: 6 * LANE };
const MARGIN = SPACE.mid;
const STOP_LABEL_REACH = 26;

export default function Timeline({ events, age, stopAge }) {
  const { colors, cardWidth: width } = useLook();
  const { first, last, laneCount, marks } = layOutTimeline(events, age, stopAge);
  const lanesHeight = clampTo(laneCount * LANE, LANES_HEIGHT);
  const lane = Math.min(LANE, lanesHeight / laneCount);
  const thickness = lane * 0.65;
  const axis = LABEL + lanesHeight + SPACE.sm;
  const xOf = (at) => MARGIN + ((width - 2 * MARGIN) * (at - first)) / (last - first);
  const decades = Array.from({ length: 10 }, (_, index) => last - 10 * index).filter(
    (at) => at >= first,
  );

  const stop = stopAge === null ? '' : `, and you stop at ${Math.floor(stopAge)}`;
  return (
    <View
      testID="timeline"
      accessible
      role="img"
      aria-label={`Timeline from age ${first} to ${last}: ${marks.length} of your events still to come or running${stop}.`}
    >
      <Svg aria-hidden width={width} height={axis + LABEL}>
        <Line
          x1={xOf(first)}
          x2={xOf(last)}
          y1={axis}
          y2={axis}
          stroke={colors.tintBorder}
          strokeWidth={1.5}
        />
        {decades.map((at) => (
          <AxisLabel key={at} x={xOf(at)} y={axis + LABEL - 2}>
            {at}
          </AxisLabel>
        ))}
        {marks.map(({ id, isIn, isOnce, from, to, lane: index }) => (
          <Rect
            key={id}
            x={xOf(from) - (isOnce ? thickness / 2 : 0)}
            y={axis - SPACE.xs - (index + 1) * lane}
            width={Math.max(thickness, xOf(to) - xOf(from))}
            height={thickness}
            rx={thickness / 2}
            fill={isIn ? colors.progress : colors.cautionLine}
          />
        ))}
        {stopAge !== null && (
          <>
            <Line
              x1={xOf(stopAge)}
              x2={xOf(stopAge)}
              y1={LABEL}
              y2={axis}
              stroke={colors.accent}
              strokeWidth={1.5}
              strokeDasharray="3,3"
            />
            <AxisLabel
              x={clampTo(xOf(stopAge), { min: STOP_LABEL_REACH, max: width - STOP_LABEL_REACH })}
              y={LABEL - SPACE.xs}
              fill={colors.accent}
              fontFamily={fontStack(FONTS.semibold)}
            >
              You stop
            </AxisLabel>
          </>
        )}
      </Svg>
    </View>
  );
}
