// The providers around everything.
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import LookProvider from '../shared/components/LookProvider';
import MessageHost from '../shared/components/MessageHost';
import TapShield from '../shared/components/TapShield';
import FaultBoundary from './FaultBoundary';
import LaunchGate from './LaunchGate';
import QuestionHost from './QuestionHost';

export default function App() {
  return (
    <GestureHandlerRootView>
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
