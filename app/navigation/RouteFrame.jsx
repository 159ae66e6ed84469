// What surrounds each screen: its copy of the store, its fault boundary, and the bottom bar or the swipe back.
import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused, useNavigationState, useRoute } from '@react-navigation/native';
import { Fragment, useLayoutEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';
import AfterFirstFrame from '@/shared/components/layout/AfterFirstFrame';
import PageHeader from '@/shared/components/layout/PageHeader';
import SwipeBackView from '@/shared/components/layout/SwipeBackView';
import { APP_NAME } from '@/shared/constants/wording';
import { planStore, StoreContext } from '@/store/planStore';
import FaultBoundary from '../FaultBoundary';
import BottomBar from './BottomBar';
import { ROUTES } from './routes';

/**
 * A copy of the store that follows it only while the screen is shown, so a save costs a hidden screen
 * nothing. It catches up in a layout effect, which runs before the screen is painted.
 */
function useStoreWhileShown(isShown) {
  const [copy] = useState(() => createStore(planStore.getState));
  useLayoutEffect(() => {
    // "Hide amounts" cannot wait, or the hidden screen would still hold its sums.
    if (!isShown)
      return planStore.subscribe(({ hidesAmounts }) => {
        if (hidesAmounts !== copy.getState().hidesAmounts) copy.setState({ hidesAmounts });
      });
    const catchUp = () => copy.setState(planStore.getState(), true);
    catchUp();
    return planStore.subscribe(catchUp);
  }, [copy, isShown]);
  return copy;
}

/** `isFirst` marks the screen that the app opens on. Any other has its bar at once, or it would blink. */
export default function RouteFrame({ name, isFirst, children }) {
  const { stays, isInner } = ROUTES[name];
  const isFocused = useIsFocused();
  const isCovered = useDrawerStatus() === 'open';
  const copy = useStoreWhileShown(stays && isFocused);
  const { key } = useRoute();
  const isLeft = useNavigationState(
    ({ history }) => isInner && !history.some((step) => step.key === key),
  );
  if (!isFocused && (!stays || isLeft)) return null;

  // Android and browsers keep the screen's edge for a Back of their own.
  const Frame = isInner && Platform.OS === 'ios' ? SwipeBackView : View;
  const BarTiming = isFirst ? AfterFirstFrame : Fragment;
  return (
    <Frame style={styles.frame} inert={isCovered}>
      <StoreContext value={stays ? copy : planStore}>
        <FaultBoundary header={<PageHeader title={APP_NAME} />}>{children}</FaultBoundary>
      </StoreContext>
      <BarTiming>{!isInner && <BottomBar current={name} />}</BarTiming>
    </Frame>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
