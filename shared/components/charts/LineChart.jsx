// Lines over months, as wide as a card. It is hidden from screen readers, so its card describes it.
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { emsOf } from '@/shared/components/text/textWidth';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LivePath from '@/shared/live/LivePath';
import AxisLabel from './AxisLabel';

const CEILING = SPACE.sm;
const DOT = 3.5;
const RING = 4.5;

const widthOf = (label) => emsOf(label) * TYPE.tab.size;

/** A place that is null breaks the line. */
const outlineOf = (places) =>
  places
    .map((place, at) =>
      place ? `${places[at - 1] ? 'L' : 'M'}${place.x.toFixed(1)},${place.y.toFixed(1)}` : '',
    )
    .join('');

/** The places at an end of the line, or far enough from a neighbour that their dots can be told apart. */
const dotsOf = (places) =>
  places.filter(
    (place, at) =>
      place &&
      [places[at - 1], places[at + 1]].some(
        (next) => !next || Math.abs(next.x - place.x) > 4 * DOT,
      ),
  );

/**
 * @typedef {{ at: number, label: string, textAnchor?: 'start' | 'end' }} Tick
 * @param {{ from: number, to: number, ticks: Tick[] }} props.across In months.
 * @param {Tick[]} props.levels The grid's lines, from the floor to the top.
 * @param props.lines Each has a `name`, a `tone`, a `strokeWidth` and `points` of `{ month, amount }`,
 *   and may have a `strokeDasharray`, `hasDots` and a `testID`. An amount of null breaks the line.
 *   One that follows a drag has `livePoints`, a function of the preview, in place of `points`.
 *   An unbroken one may have a `fillOpacity`, which shades what is under it.
 * @param {{ month: number, amount: number, tone: string }[]} [props.rings] Points to mark, over all lines.
 */
export default function LineChart({
  height,
  across: { from, to, ticks },
  levels,
  lines,
  rings = [],
}) {
  const { colors, cardWidth: width } = useLook();
  const labelWidth = Math.max(...levels.map(({ label }) => widthOf(label)));
  const [left, right] = [labelWidth + SPACE.sm, width - SPACE.mid];
  const floor = height - TYPE.tab.line - SPACE.xs;
  const [low, high] = [levels[0].at, levels.at(-1).at];
  const xOf = (month) => left + ((right - left) * (month - from)) / (to - from);
  const yOf = (amount) => floor - ((floor - CEILING) * (amount - low)) / (high - low || 1);
  const placeOf = ({ month, amount }) =>
    amount === null ? null : { x: xOf(month), y: yOf(amount) };

  return (
    <Svg aria-hidden width={width} height={height}>
      {levels.map(({ at, label }) => (
        <G key={at}>
          <Line x1={left} x2={right} y1={yOf(at)} y2={yOf(at)} stroke={colors.track} />
          <AxisLabel x={labelWidth} y={yOf(at) + SPACE.xs} textAnchor="end">
            {label}
          </AxisLabel>
        </G>
      ))}
      {ticks.map(({ at, label, textAnchor = 'middle' }) => (
        <AxisLabel key={at} x={xOf(at)} textAnchor={textAnchor} y={height - 3}>
          {label}
        </AxisLabel>
      ))}
      {lines.map(
        ({
          name,
          tone,
          points = [],
          livePoints,
          hasDots,
          testID,
          strokeWidth,
          strokeDasharray,
          fillOpacity,
        }) => {
          const places = points.map(placeOf);
          const stroke = {
            fill: 'none',
            stroke: colors[tone],
            strokeLinejoin: 'round',
            testID,
            strokeWidth,
            strokeDasharray,
          };
          return (
            <G key={name}>
              {fillOpacity > 0 && (
                <Path
                  d={`${outlineOf(places)}V${floor}H${places[0].x}Z`}
                  fill={colors[tone]}
                  fillOpacity={fillOpacity}
                />
              )}
              {livePoints ? (
                <LivePath
                  outline={(preview) => outlineOf(livePoints(preview).map(placeOf))}
                  {...stroke}
                />
              ) : (
                <Path d={outlineOf(places)} {...stroke} />
              )}
              {hasDots &&
                dotsOf(places).map(({ x, y }) => (
                  <Circle key={x} cx={x} cy={y} r={DOT} fill={colors[tone]} />
                ))}
            </G>
          );
        },
      )}
      {rings.map(({ month, amount, tone }) => (
        <Circle
          key={tone}
          cx={xOf(month)}
          cy={yOf(amount)}
          r={RING}
          fill={colors.card}
          stroke={colors[tone]}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
