// Where each counted event lies on the timeline of ages.
import { EVENT_KINDS } from '@/engine/events';
import { FINAL_AGE } from '@/engine/limits';

const USUAL_LAST_AGE = 80;

/**
 * @param {number} age The user's age now, and `stopAge` when they could stop, or null.
 * @returns {{ first: number, last: number, laneCount: number, marks: object[] }} Each mark runs `from`
 *   one age `to` another in its `lane`, counted from the axis up, and lanes hold no overlap.
 */
export function layOutTimeline(events, age, stopAge) {
  const named = events.flatMap(({ fromAge, untilAge }) => [fromAge, untilAge]);
  const oldest = Math.max(age, stopAge, ...named.filter((one) => typeof one === 'number'));
  const last = Math.min(FINAL_AGE, Math.max(USUAL_LAST_AGE, Math.ceil((oldest + 3) / 10) * 10));
  const first = Math.min(Math.floor(age), last - 10);

  const marks = events
    .map(({ id, kind, fromAge, untilAge }) => {
      const { sign, isOnce, needsWork } = EVENT_KINDS[kind];
      const start = fromAge === 'stop' ? (stopAge ?? last) : (fromAge ?? age);
      const end = Math.min(untilAge ?? last, needsWork ? (stopAge ?? last) : last);
      return {
        id,
        isIn: sign > 0,
        isOnce,
        from: isOnce ? start : Math.max(age, start),
        to: isOnce ? start : end,
      };
    })
    .filter(({ isOnce, from, to }) => (isOnce ? from > age : to > from))
    .sort((a, b) => a.from - b.from);

  const gap = (last - first) / 20;
  const laneEnds = [];
  for (const mark of marks) {
    const free = laneEnds.findIndex((end) => end + gap <= mark.from);
    mark.lane = free < 0 ? laneEnds.length : free;
    laneEnds[mark.lane] = mark.to;
  }
  return { first, last, laneCount: laneEnds.length, marks };
}
