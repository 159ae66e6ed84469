// The providers around everything.
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import TapShield from '@/shared/components/layout/TapShield';
import { dismissNews } from '@/shared/services/messages';
import { lengthenSlices, shortenSlices } from '@/shared/utils/slices';
import FaultBoundary from './FaultBoundary';
import LookProvider from './hosts/LookProvider';
import MessageHost from './hosts/MessageHost';
import QuestionHost from './hosts/QuestionHost';
import LaunchGate from './launch/LaunchGate';

function onTouchStart() {
  dismissNews();
  shortenSlices();
}

export default function App() {
  return (
    <GestureHandlerRootView
      onTouchStart={onTouchStart}
      onTouchEnd={lengthenSlices}
      onTouchCancel={lengthenSlices}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <LookProvider>
          <StatusBar style="auto" />
          <FaultBoundary>
            <LaunchGate />
          </FaultBoundary>
          <QuestionHost />
          <TapShield />
          <MessageHost />
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
