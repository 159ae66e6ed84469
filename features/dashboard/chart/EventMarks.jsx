// A dot on the chart's floor where each counted event starts: one colour for money in, one for out.
import { EVENT_KINDS, eventStarts } from '@/engine';
import { useLook } from '@/shared/hooks/useLook';
import LivePath from '@/shared/live/LivePath';
import { usePlan } from '@/store/selectors';
import { eventDots, NOTHING } from './chartOutlines';

const DIRECTIONS = [
  { name: 'in', sign: 1, tone: 'progress' },
  { name: 'out', sign: -1, tone: 'caution' },
];

const startsOnStopping = ({ fromAge }) => fromAge === 'stop';

export default function EventMarks({ frame, saved }) {
  const { colors } = useLook();
  const { events } = usePlan();
  const dotsOf = (some, projection) => eventDots(frame, eventStarts(some, projection));

  return DIRECTIONS.map(({ name, sign, tone }) => {
    const own = events.filter(({ kind }) => EVENT_KINDS[kind].sign === sign);
    if (own.length === 0) return null;
    // Only those that start on stopping move with the dial, so a step redraws no others.
    const moving = own.filter(startsOnStopping);
    const still = dotsOf(
      own.filter((event) => !startsOnStopping(event)),
      saved,
    );
    return (
      <LivePath
        key={name}
        testID={`live-events-${name}`}
        outline={({ projection }) => still + dotsOf(moving, projection) || NOTHING}
        fill={colors[tone]}
        stroke={colors.card}
        strokeWidth={1}
      />
    );
  });
}
