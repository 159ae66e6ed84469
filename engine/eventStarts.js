// Where a plan's events fall in its projection, for the chart's marks and the table's rows.
import { EVENT_KINDS, monthsOf } from './events';

/**
 * The counted events that are not over, each with the month in which it starts: 0 for one that is
 * under way, and the date for one that starts on stopping.
 * @returns {{ event: object, monthIndex: number }[]}
 */
export const eventStarts = (events, { ageMonths, fiMonthIndex }) =>
  events.flatMap((event) => {
    const { from, until } = monthsOf(event, ageMonths);
    const monthIndex = event.fromAge === 'stop' ? fiMonthIndex : Math.max(0, from);
    const isOver = EVENT_KINDS[event.kind].isOnce ? from <= 0 : until <= monthIndex;
    return event.isCounted === false || monthIndex === null || isOver
      ? []
      : [{ event, monthIndex }];
  });
