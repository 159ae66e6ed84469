// What a component inside a `LiveScope` can reach.
import { createContext, useContext, useId, useLayoutEffect } from 'react';

export const DragContext = createContext(null);
export const RestingContext = createContext(null);

/** For a control: the scope's drag, with `show`, `release` and `isHeld`. */
export const useDrag = () => useContext(DragContext);

/** The preview that React draws. It holds still under the finger. */
export const useResting = () => useContext(RestingContext);

/**
 * Makes a component a leaf of the readout. Its reading is `readout.get()[id]`, or else `resting`.
 * @param {(preview: object, isHeld: boolean) => *} read Gives a string, a number, or a flat object
 *   of them. It runs on the JS thread at each step.
 */
export function useLeaf(read) {
  const drag = useDrag();
  const id = useId();
  const resting = read(useResting(), false);
  useLayoutEffect(() => drag.addLeaf(id, read, resting));
  return { readout: drag.readout, id, resting };
}
