// A number is selected whole as its field takes focus, so that typing replaces it, and a second tap
// places the caret. The first tap's place cannot be trusted: iOS moves it to the edge of the word.
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { TAP_PROPS, keepPastedLinesApart, selectAll } from './numberInput';

/** @returns Props for the input. */
export function useNumberFocus(input, { isNumber, isFocused, text }) {
  useEffect(() => (isNumber ? keepPastedLinesApart(input.current) : undefined), [input, isNumber]);

  // After the render that takes out the grouping, and never again while the caret is in the field.
  const selectText = useEffectEvent(() => selectAll(input.current, text));
  useLayoutEffect(() => {
    if (isNumber && isFocused) selectText();
  }, [isNumber, isFocused]);

  return isNumber && TAP_PROPS;
}
