// The dial's part of the store: which lever it drives, and the value that it is trying.
import { leverOf } from '../engine/levers';

/** Any saved change drops the preview. */
export const AT_REST = { dial: null, heldDial: null, isDragging: false };

export const previewState = (set, get) => ({
  dialMode: 'extraMonthly',
  /**
   * `dial` is the preview, `{ mode, value }`, or null at the baseline. During a drag, `heldDial`
   * is what it was when the finger came down.
   */
  ...AT_REST,

  setDialMode: (dialMode) => dialMode !== get().dialMode && set({ dialMode, ...AT_REST }),

  /** Previews a value exactly, in its own mode. */
  preview: (dial) =>
    set({
      dialMode: dial.mode,
      dial: dial.value === leverOf(get().plan, dial.mode) ? null : dial,
    }),

  resetDial: () => set(AT_REST),

  setDragging: (isDragging) => set({ isDragging, heldDial: isDragging ? get().dial : null }),
});
