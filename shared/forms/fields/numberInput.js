// What a number's input needs from a phone beyond its props.

// A tap's caret is reported just after its focus.
const CARET_DELAY_MS = 60;
const LONGEST_PRESS_MS = 1500;

/**
 * `selectTextOnFocus` will not do on phones: Android selects at the next layout, which can come
 * mid-word, and iOS may not select on a tap.
 */
export const select = (input, start, end) => input.setSelection(start, end);

/**
 * @returns `props` for the input, and `afterTap(onCaret)`, which is false unless a tap gave the input
 *   its focus. Else it calls `onCaret` with the `{ start, end }` that the tap left, if it is known.
 */
export function watchTaps() {
  let [pressedAt, selection] = [0, null];
  return {
    props: {
      onPressIn: () => ([pressedAt, selection] = [Date.now(), null]),
      onSelectionChange: ({ nativeEvent }) => (selection = nativeEvent.selection),
    },
    afterTap(onCaret) {
      const isTap = Date.now() - pressedAt < LONGEST_PRESS_MS;
      pressedAt = 0;
      if (isTap) setTimeout(() => onCaret(selection), CARET_DELAY_MS);
      return isTap;
    },
  };
}

/** A phone's input gives the app no say in a paste. */
export const keepPastedLinesApart = () => undefined;
