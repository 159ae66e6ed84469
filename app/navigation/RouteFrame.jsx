// What surrounds each screen: its fault boundary, and the bottom bar or the swipe back.
import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import PageHeader from '@/shared/components/layout/PageHeader';
import SwipeBackView from '@/shared/components/layout/SwipeBackView';
import { APP_NAME } from '@/shared/constants/wording';
import FaultBoundary from '../FaultBoundary';
import BottomBar from './BottomBar';
import { ROUTES } from './routes';

export default function RouteFrame({ name, children }) {
  const { stays, isInner } = ROUTES[name];
  const isFocused = useIsFocused();
  const isCovered = useDrawerStatus() === 'open';
  if (!isFocused && !stays) return null;

  // Android and browsers keep the screen's edge for a Back of their own.
  const Frame = isInner && Platform.OS === 'ios' ? SwipeBackView : View;
  return (
    <Frame style={styles.frame} inert={isCovered}>
      <FaultBoundary header={<PageHeader title={APP_NAME} />}>{children}</FaultBoundary>
      {!isInner && <BottomBar current={name} />}
    </Frame>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
