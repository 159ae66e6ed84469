// Scrolls the Dashboard so that the dial is in view, on request from here or from another screen.
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useBarLift } from '@/shared/components/layout/useScrollProps';
import { BOTTOM_BAR_HEIGHT, SPACE } from '@/shared/constants/theme';

/** A view's last real height. While its screen is hidden it measures 0, which is ignored. */
function useHeight() {
  const [height, setHeight] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height);
  return [height, onLayout];
}

/** `onTopLayout` goes on a view that runs from the top of the page to the foot of the dial. */
export function useDialReveal(navigation, route) {
  const scroller = useRef(null);
  const [viewport, onViewportLayout] = useHeight();
  const [dialFoot, onTopLayout] = useHeight();
  const animated = !useReducedMotion();
  const y = Math.max(0, dialFoot + SPACE.sm + BOTTOM_BAR_HEIGHT + useBarLift() - viewport);
  const reveal = useCallback(() => scroller.current.scrollTo({ y, animated }), [animated, y]);

  const isRequested = Boolean(route.params?.showsDial) && viewport > 0 && dialFoot > 0;
  useEffect(() => {
    if (!isRequested) return;
    reveal();
    navigation.setParams({ showsDial: false });
  }, [isRequested, navigation, reveal]);

  return { scrollerProps: { ref: scroller, onLayout: onViewportLayout }, onTopLayout, reveal };
}
