// The edits of kept plans, in the form of `edits.js`.
import { choicesOf, isCountedBy, isInUse, nameProblem, withKept } from '@/engine';

/** Keeps the present plan under a name: last, or in the place of the one with that id. */
export const keepPlan = (id, name) => (saved) => {
  const kept = { id, name, ...choicesOf(saved) };
  const isThere = saved.plans.some((one) => one.id === id);
  return {
    plans: isThere
      ? saved.plans.map((one) => (one.id === id ? kept : one))
      : [...saved.plans, kept],
  };
};

const changePlan = (id, fieldsOf) => (saved) => ({
  plans: saved.plans.map((kept) => (kept.id === id ? { ...kept, ...fieldsOf(kept, saved) } : kept)),
});

export const renamePlan = (id, name) => changePlan(id, () => ({ name }));

/** It also drops the ids of events that are gone. */
export const setCountedIn = (id, eventId, isCounted) =>
  changePlan(id, ({ eventIds }, { events }) => ({
    eventIds: events
      .map((event) => event.id)
      .filter((one) => (one === eventId ? isCounted : eventIds.includes(one))),
  }));

export const removePlan =
  (id) =>
  ({ plans }) => ({ plans: plans.filter((kept) => kept.id !== id) });

/** Makes a kept plan the present one. Its amounts are not newly typed, so they bring up no review. */
export const adoptPlan = (id) => (saved) => {
  const kept = saved.plans.find((one) => one.id === id);
  if (!kept || isInUse(kept, saved)) return {};
  const { profile, assumptions, events } = withKept(saved, kept);
  return { profile, assumptions, events, isNudge: true, isKeptPlan: true };
};

export const setSpendingIn = (id, retirementSpending) =>
  changePlan(id, ({ assumptions }) => ({ assumptions: { ...assumptions, retirementSpending } }));

/** Gives the kept plans that count an event a copy of it as it `was`, named after them if there is room. */
export const leaveCopy =
  (was, id) =>
  ({ events, plans }) => {
    const counting = plans.filter((kept) => isCountedBy(kept, was));
    const name = `${was.name} (${counting.map((kept) => kept.name).join(', ')})`;
    const copy = { ...was, id, isCounted: false, ...(!nameProblem(name) && { name }) };
    const toCopy = (kept) => ({
      ...kept,
      eventIds: kept.eventIds.map((one) => (one === was.id ? id : one)),
    });
    return { events: [...events, copy], plans: plans.map(toCopy) };
  };
