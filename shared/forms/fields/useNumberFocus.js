// What is selected as a number's field takes focus and drops its grouping. A tap among an amount's
// digits keeps its place among them. Any other focus selects the number, so that typing replaces it.
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { keepPastedLinesApart, select, watchTaps } from './numberInput';

/** Where an offset in the text at rest falls in the text to edit, which is that text with parts left out. */
function offsetIn(plain, shown, offset) {
  let place = 0;
  for (let at = 0; at < offset; at++) if (shown[at] === plain[place]) place++;
  return place;
}

/**
 * @param {'amount' | 'figure'} [kind] A figure is a rate or an age, which is short enough to retype.
 * @param {() => void} [onEdit] Switches `value` to the text to edit.
 * @returns Props for the input, of which `onFocus` and `onBlur` must be called.
 */
export function useNumberFocus(input, kind, value, onEdit) {
  const [taps] = useState(watchTaps);
  /** `{ shown, selection }` from the moment that editing begins. */
  const [start, setStart] = useState(null);
  const now = useRef({ value, focusCount: 0 });
  useLayoutEffect(() => {
    now.current.value = value;
  });
  useEffect(() => kind && keepPastedLinesApart(input.current), [input, kind]);

  // After the render that takes out the grouping, and never again while the caret is in the field.
  useLayoutEffect(() => {
    if (!start) return;
    const plain = now.current.value;
    const { start: from = 0, end: to = Infinity } = start.selection ?? {};
    const [first, last] = [from, Math.min(to, start.shown.length)].map((offset) =>
      offsetIn(plain, start.shown, offset),
    );
    const isPlaced = start.selection && first < plain.length && plain !== '0';
    select(input.current, isPlaced ? first : 0, isPlaced ? last : plain.length);
  }, [input, start]);

  if (!kind) return { onFocus: onEdit };
  return {
    ...taps.props,
    onFocus() {
      const count = ++now.current.focusCount;
      function begin(selection) {
        // The user may have typed, or left, in the meantime.
        if (now.current.focusCount !== count || now.current.value !== value) return;
        onEdit();
        setStart({ shown: value, selection: kind === 'amount' ? selection : null });
      }
      if (!taps.afterTap(begin)) begin(null);
    },
    onBlur: () => now.current.focusCount++,
  };
}
