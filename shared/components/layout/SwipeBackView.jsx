// A view in which a swipe from the left edge does what its header's Back button does.
import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE } from '@/shared/constants/theme';

const SLOP = 12;
const FAR_ENOUGH = 80;
/** A flick adds the distance that it would cover in this time, so a flick to the left cancels. */
const COAST_SECONDS = 0.15;

const BackContext = createContext(null);

/** Makes `onBack` the action of the SwipeBackView around this component, if there is one. */
export const useSwipeBack = (onBack) => useImperativeHandle(useContext(BackContext), () => onBack);

export default function SwipeBackView(props) {
  const back = useRef(null);
  const swipe = Gesture.Pan()
    .withTestId('swipe-back')
    // It starts only in the page's margin, so it never takes a drag from a control.
    .hitSlop({ left: 0, width: SPACE.md })
    .activeOffsetX(SLOP)
    .failOffsetY([-SLOP, SLOP])
    .runOnJS(true)
    // eslint-disable-next-line react-hooks/refs -- The gesture calls this, and not the render.
    .onEnd(({ translationX, velocityX }, wasLifted) => {
      if (wasLifted && translationX + velocityX * COAST_SECONDS > FAR_ENOUGH) back.current?.();
    });

  return (
    <BackContext value={back}>
      <GestureDetector gesture={swipe}>
        <View {...props} />
      </GestureDetector>
    </BackContext>
  );
}
