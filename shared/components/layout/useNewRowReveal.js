// Scrolls a list to a row that was added at its end, once its screen is in view again.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { BOTTOM_BAR_HEIGHT, SPACE } from '@/shared/constants/theme';
import { useBarLift } from './useScrollProps';

const TRY_EVERY_MS = 50;
// Rows are measured a moment after they are drawn, so the first scroll that works can fall short.
const SETTLING_TRIES = 4;
// A scroll view stops at its end. The list's own `scrollToEnd` goes by a guess that falls short.
const PAST_THE_END = 1e6;

/**
 * Rows differ in height, so the list knows a row's place only once it has drawn those above. It is
 * sent to the end of what it has drawn, again and again, until the new row is among them.
 * @returns Props for the FlatList.
 */
export function useNewRowReveal(rowCount) {
  const list = useRef(null);
  const seenCount = useRef(rowCount);
  const triesLeft = useRef(0);
  const isFocused = useIsFocused();
  const viewOffset = -(SPACE.sm + BOTTOM_BAR_HEIGHT + useBarLift());

  useEffect(() => {
    if (!isFocused) return undefined;
    triesLeft.current = rowCount > seenCount.current ? SETTLING_TRIES : 0;
    seenCount.current = rowCount;
    const timer = setInterval(() => {
      if (triesLeft.current-- <= 0) return clearInterval(timer);
      const index = rowCount - 1;
      list.current.scrollToIndex({ index, viewPosition: 1, viewOffset, animated: false });
    }, TRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [isFocused, rowCount, viewOffset]);

  return {
    ref: list,
    onScrollToIndexFailed() {
      triesLeft.current = SETTLING_TRIES;
      list.current.scrollToOffset({ offset: PAST_THE_END, animated: false });
    },
    onTouchStart() {
      triesLeft.current = 0;
    },
  };
}
