// A kept plan is one way to live with the accounts and events that all plans share.
import { countedEvents, kindOf } from './events';
import { leverOf, LEVERS } from './levers';

/**
 * @typedef {object} KeptPlan
 * @property {string} id
 * @property {string} name
 * @property {object} assumptions
 * @property {number} extraMonthlySaving
 * @property {string[]} eventIds The events that it counts. A loan is a fact, and counts in every plan.
 * @property {Record<string, string>} pricedOn By field, the day whose prices its two amounts are in.
 */

/** The levers that do nothing once work has stopped. */
const OF_WORK = ['extraMonthly', 'savingGrowthPct', 'coastAge'];

export const countedIdsOf = (saved) => countedEvents(saved).map(({ id }) => id);

export const isCountedBy = ({ eventIds }, event) =>
  kindOf(event).isLoan ? event.isCounted : eventIds.includes(event.id);

/** A saved plan with a kept plan's choices in place of its own. */
export function withKept(saved, kept) {
  const { assumptions, extraMonthlySaving } = kept;
  const pricedOn = { ...saved.profile.pricedOn, ...kept.pricedOn };
  const switched = (event) => ({ ...event, isCounted: isCountedBy(kept, event) });
  return {
    ...saved,
    profile: { ...saved.profile, extraMonthlySaving, pricedOn },
    assumptions,
    events: saved.events.map(switched),
  };
}

/** The levers on which some saved plans of one person differ. */
export const differingLevers = ([first, ...rest]) =>
  Object.keys(LEVERS)
    .filter((mode) => !first.profile.stoppedOn || !OF_WORK.includes(mode))
    .filter((mode) => rest.some((plan) => leverOf(plan, mode) !== leverOf(first, mode)));
