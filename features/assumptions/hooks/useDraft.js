// A store of the assumptions as the screen shows them, saved or not, and the projection that they
// give. It is worked out once per drag step or keystroke. A field with an error counts as saved.
import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';
import { leverOf } from '../../../engine/levers';
import { project } from '../../../engine/projection';

function draftOf(plan, typed, dragged) {
  const assumptions = { ...plan.assumptions, ...typed, ...dragged };
  // Showing current spending in the field is not the same as setting it.
  if (assumptions.retirementSpending === leverOf(plan, 'spending')) {
    assumptions.retirementSpending = plan.assumptions.retirementSpending;
  }
  return { plan, typed, dragged, assumptions, projection: project({ ...plan, assumptions }) };
}

/** `dragged` is `{ [name]: value }` while a slider is held, and `{}` otherwise. */
export const setDragged = (draft, dragged) =>
  draft.setState(({ plan, typed }) => draftOf(plan, typed, dragged));

/** A drag that turns out to be a scroll is dropped, and its slider is put back by a new key. */
export function interruptDrag(draft) {
  const { dragged, interruptions } = draft.getState();
  if (Object.keys(dragged).length === 0) return;
  setDragged(draft, {});
  draft.setState({ interruptions: interruptions + 1 });
}

/** @returns A zustand store of `{ assumptions, projection, dragged, interruptions }`. */
export function useDraft({ methods, readAll }, plan) {
  const [draft] = useState(() =>
    createStore(() => ({ ...draftOf(plan, {}, {}), interruptions: 0 })),
  );

  useLayoutEffect(() => {
    const follow = () =>
      draft.setState(({ dragged }) => draftOf(plan, readAll(methods.getValues()).values, dragged));
    follow();
    return methods.subscribe({ formState: { values: true }, callback: follow });
  }, [draft, methods, plan, readAll]);

  return draft;
}
