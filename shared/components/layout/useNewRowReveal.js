// Scrolls a list to a row that was added at its end, once its screen is in view again.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { BOTTOM_BAR_HEIGHT, SPACE } from '@/shared/constants/theme';
import { useBarLift } from './useScrollProps';

const TRY_EVERY_MS = 50;
// Rows above are still being measured when the new one first shows, and can push it out again.
const HOLDS_AT_END = 10;
const ANY_PART = { itemVisiblePercentThreshold: 1 };
// A scroll view stops at its end. The list's own `scrollToEnd` goes by a guess that falls short.
const PAST_THE_END = 1e6;

const toEnd = (list) => list.current.scrollToOffset({ offset: PAST_THE_END, animated: false });

/**
 * Rows differ in height, so the list knows a row's place only once it has drawn those above. It is
 * sent to the end of what it has drawn, again and again, until the new row is among them.
 * @returns Props for the FlatList.
 */
export function useNewRowReveal(rowCount) {
  const list = useRef(null);
  const seenCount = useRef(rowCount);
  /** The index of the new row, until it has come into view or the user has taken over. */
  const wanted = useRef(null);
  const lastInView = useRef(null);
  const isFocused = useIsFocused();
  const viewOffset = -(SPACE.sm + BOTTOM_BAR_HEIGHT + useBarLift());

  useEffect(() => {
    if (!isFocused) return undefined;
    wanted.current = rowCount > Math.max(1, seenCount.current) ? rowCount - 1 : null;
    seenCount.current = rowCount;
    let holds = 0;
    const timer = setInterval(() => {
      const index = wanted.current;
      if (index === null) return clearInterval(timer);
      if (holds === 0 && lastInView.current !== index)
        return list.current.scrollToIndex({ index, viewPosition: 1, viewOffset, animated: false });
      // The list's own record of a row's place can be out of date, and the end cannot.
      if (++holds === HOLDS_AT_END) wanted.current = null;
      toEnd(list);
    }, TRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [isFocused, rowCount, viewOffset]);

  const stop = () => (wanted.current = null);
  return {
    ref: list,
    viewabilityConfig: ANY_PART,
    onViewableItemsChanged: useCallback(
      ({ viewableItems }) => (lastInView.current = viewableItems.at(-1)?.index),
      [],
    ),
    onScrollToIndexFailed: () => toEnd(list),
    onTouchStart: stop,
    onWheel: stop,
  };
}
