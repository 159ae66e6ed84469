// The counted events by name and age: green for money in, amber for money out, and a line where work stops.
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import { clampTo } from '@/engine';
import AxisLabel from '@/shared/components/charts/AxisLabel';
import Picture from '@/shared/components/charts/Picture';
import Caption from '@/shared/components/text/Caption';
import { fontStack } from '@/shared/components/text/typography';
import { FONTS, SPACE, TYPE } from '@/shared/constants/theme';
import { inSentence, listed } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { stepOf } from '@/shared/utils/dateMeaning';
import { layOutTimeline } from '../services/timelineLayout';

const LABEL = TYPE.tab.line + SPACE.xs;
const BAR = 7;
const LANE = TYPE.tab.line + BAR + SPACE.xs + 2;
const HALF_A_LETTER = 3.25;

export default function Timeline({ events, projection }) {
  const { ageMonths, partnerAgeMonths, stoppedIn, fiAge } = projection;
  const stopAge = stoppedIn === null ? fiAge : (ageMonths + stoppedIn) / 12;
  const showsStop = stoppedIn === null && fiAge !== null;
  const yearsYounger = (ageMonths - partnerAgeMonths) / 12;
  const { colors, cardWidth: width } = useLook();
  const layout = layOutTimeline(events, { age: ageMonths / 12, stopAge, width, yearsYounger });
  const { first, last, xOf, laneCount, marks, leftOut } = layout;
  const axis = LABEL + Math.max(1, laneCount) * LANE + SPACE.sm;
  const barTop = (lane) => axis - SPACE.sm - BAR - lane * LANE;
  const stopX = xOf(stopAge);
  // From the axis up, with a gap for each name that it would cross.
  const stopLine = marks
    .filter(({ labelX, labelWidth }) => stopX >= labelX && stopX <= labelX + labelWidth)
    .sort((a, b) => a.lane - b.lane)
    .map(({ lane }) => `V${barTop(lane)}m0 ${-TYPE.tab.line - 2}`)
    .join('');
  const decades = Array.from({ length: 10 }, (_, index) => last - 10 * index).filter(
    (at) => at >= first,
  );

  const names = marks.map(({ name }) => inSentence(name));
  const shown = listed(leftOut > 0 ? [...names, `${leftOut} more`] : names) || 'no events to come';
  const step = `You ${stepOf(projection).verb}`;
  const reach = step.length * HALF_A_LETTER;
  const stop = showsStop ? ` ${step} at ${Math.floor(stopAge)}.` : '';
  return (
    <Picture testID="timeline" label={`Timeline from age ${first} to ${last}: ${shown}.${stop}`}>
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
        {showsStop && (
          <>
            <Path
              d={`M${stopX} ${axis}${stopLine}V${LABEL}`}
              fill="none"
              stroke={colors.accent}
              strokeWidth={1.5}
              strokeDasharray="3,3"
            />
            <AxisLabel
              x={clampTo(stopX, { min: reach, max: width - reach })}
              y={LABEL - SPACE.xs}
              fill={colors.accent}
              fontFamily={fontStack(FONTS.semibold)}
            >
              {step}
            </AxisLabel>
          </>
        )}
        {marks.map(({ id, label, labelX, isIn, isOnce, from, to, lane }) => (
          <G key={id}>
            <Rect
              x={xOf(from) - (isOnce ? BAR / 2 : 0)}
              y={barTop(lane)}
              width={Math.max(BAR, xOf(to) - xOf(from))}
              height={BAR}
              rx={BAR / 2}
              fill={isIn ? colors.progress : colors.cautionLine}
            />
            <AxisLabel x={labelX} y={barTop(lane) - SPACE.xs} textAnchor="start" fill={colors.text}>
              {inSentence(label)}
            </AxisLabel>
          </G>
        ))}
      </Svg>
      {yearsYounger !== 0 && events.some(({ isPartners }) => isPartners) && (
        <Caption center>Drawn by your own age</Caption>
      )}
      {leftOut > 0 && <Caption center>{`${leftOut} more in the list below`}</Caption>}
    </Picture>
  );
}
