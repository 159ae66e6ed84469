// Saving that the user has moved the same way as a running event moves it, and that may be the same money.
import {
  clampTo,
  isCountedBy,
  kindOf,
  LIMITS,
  monthsOf,
  roundToCents,
  runningEvents,
  timelineOf,
  yearlyAmountOf,
} from '../plan';
import { amountsOf, raisesOf, typedAmounts, valuesOf, withAmounts } from './prices';

const SAVING_FIELDS = ['monthlyContribution', 'extraMonthlySaving'];

/**
 * How far a change has moved monthly saving, beyond keeping up with prices.
 * @returns {{ amount: number, largest?: import('./prices').Amount, events: object[] }} With the figure that
 *   moved most that way, and the running `events` that could be behind it.
 */
export function savingMoveOf(before, after, today) {
  const olds = valuesOf(amountsOf(before));
  const raises = new Map(raisesOf(before, today).map(({ key, raised }) => [key, raised]));
  const moves = typedAmounts(before, after)
    .filter(({ field }) => SAVING_FIELDS.includes(field))
    .map((figure) => {
      // Anything from the old figure to what prices make of it is no move.
      const min = olds.get(figure.key) ?? 0;
      const max = figure.day === today ? (raises.get(figure.key) ?? min) : min;
      return { ...figure, by: figure.value - clampTo(figure.value, { min, max }) };
    });
  const amount = roundToCents(moves.reduce((sum, { by }) => sum + by, 0));
  const sign = Math.sign(amount);
  const [largest] = moves.sort((a, b) => sign * (b.by - a.by));
  const running = after.profile.stoppedOn ? [] : runningEvents(after, today);
  const moved = (event) =>
    kindOf(event).sign === sign && (event.amount > 0 || kindOf(event).pausesSaving);
  return { amount, largest, events: running.filter(moved) };
}

/**
 * The `plan` and the kept `plans` once the user has said that such a move is an event's money. A change in
 * saving with no end shrinks by it. Any other event goes on counting it, so it comes back off the figure.
 */
export function countedOnce(before, after, plans, today, eventId) {
  const { amount, largest, events } = savingMoveOf(before, after, today);
  const event = events.find(({ id }) => id === eventId);
  if (!event) return { plan: after, plans };
  const { sign, changes, pausesSaving } = kindOf(event);
  const monthly = pausesSaving ? Infinity : yearlyAmountOf(event) / 12;
  const same = Math.min(Math.abs(amount), monthly);
  const within = (value) => clampTo(roundToCents(value), LIMITS.amount);

  const isLasting = monthsOf(event, timelineOf(after.profile, today)).until === Infinity;
  if (changes !== 'saving' || pausesSaving || !isLasting)
    return {
      plan: withAmounts(after, new Map([[largest.key, within(largest.value - sign * same)]])),
      plans,
    };

  const left = roundToCents(event.amount * (1 - same / monthly));
  const shrunk = (one) => (one !== event ? one : left > 0 ? { ...event, amount: left } : []);
  // Contributions are shared, but each kept plan has its own extra saving.
  const keptAfter = (kept) =>
    !largest.item && isCountedBy(kept, event)
      ? { ...kept, extraMonthlySaving: within(kept.extraMonthlySaving + sign * same) }
      : kept;
  return { plan: { ...after, events: after.events.flatMap(shrunk) }, plans: plans.map(keptAfter) };
}
