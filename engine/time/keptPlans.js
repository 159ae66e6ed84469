// Kept plans as time passes. They keep up with prices when the saved plan does, so on plan each one's date holds.
import { countedIdsOf, differingLevers, isOverBy, kindOf, timelineOf, withKept } from '../plan';
import { hasCome } from './oneOffs';

/** All that a kept plan holds of a saved one. */
export function choicesOf(saved) {
  const { retirementSpending, extraMonthlySaving } = saved.profile.pricedOn;
  return {
    assumptions: saved.assumptions,
    extraMonthlySaving: saved.profile.extraMonthlySaving,
    eventIds: countedIdsOf(saved),
    pricedOn: { retirementSpending, extraMonthlySaving },
  };
}

/** The `levers` and the `eventIds` on which some saved plans of one person differ. A spell that is over is no difference. */
export function differencesOf(plans) {
  const [{ profile, events: firsts }] = plans;
  const timeline = timelineOf(profile, profile.books.day);
  const isOver = (event) => !kindOf(event).isOnce && isOverBy(event, timeline, 0);
  const differs = (event, at) =>
    plans.some(({ events }) => events[at].isCounted !== event.isCounted) && !isOver(event);
  return {
    levers: differingLevers(plans),
    eventIds: firsts.filter(differs).map(({ id }) => id),
  };
}

/** Whether using a kept plan would change nothing. */
export function isInUse(kept, saved) {
  const { levers, eventIds } = differencesOf([saved, withKept(saved, kept)]);
  return levers.length + eventIds.length === 0;
}

/**
 * The one-offs that `plan` counts, though their month went by while the `saved` plan did not. They are in
 * neither the balances nor the future, so a house would look free.
 */
export const missedOneOffs = (plan, saved, today) =>
  plan.events.filter(
    (event) =>
      event.isCounted &&
      hasCome(event, plan, today) &&
      !Object.hasOwn(saved.profile.books.oneOffs, event.id) &&
      saved.events.some(({ id, isCounted }) => id === event.id && !isCounted),
  );
