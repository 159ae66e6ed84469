// Props for a form's ScrollView or FlatList that keep the focused field above the keyboard.
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

const ROOM_FOR_NOTE = 56;

export function useFieldReveal() {
  const ref = useRef(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const reveal = useCallback(() => {
    const scroller = ref.current.getNativeScrollRef();
    TextInput.State.currentlyFocusedInput()?.measureLayout(scroller, (_x, top, _width, height) => {
      const y = top + height + ROOM_FOR_NOTE - viewport.current.height;
      if (y > viewport.current.offset) scroller.scrollTo({ y: Math.min(y, top) });
    });
  }, []);

  // The page shrinks before the keyboard event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  }, [reveal]);

  return {
    ref,
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      if (Keyboard.isVisible()) reveal();
    },
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 50,
  };
}
