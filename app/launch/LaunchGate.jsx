// Loads the fonts and the saved data, then shows the part of the app that the data calls for.
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { hide as hideSplash } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useLook } from '@/shared/hooks/useLook';
import { deleteExports } from '@/shared/services/exportedFiles';
import { dropQuestion } from '@/shared/services/questions';
import { watchStorage } from '@/store/otherTabs';
import { isSetUp } from '@/store/plan';
import { follow, followRestore, load, refreshToday, usePlanStore } from '@/store/planStore';
import Later from './Later';
import { loadFonts } from './loadFonts';

// A launch needs one of these, so each is loaded when it is called for.
const STAGES = {
  welcome: () => require('@/features/onboarding/screens/WelcomeScreen'),
  main: () => require('../navigation/AppDrawer'),
  unreadable: () => require('./UnreadableScreen'),
  newer: () => require('./UnreadableScreen'),
};

// Begun at once, so that the files arrive while React starts. Without them the app still works, in the
// system's font.
const fontsSettled = Promise.allSettled([loadFonts()]);

function selectStage({ status, plan }) {
  if (status !== 'ready') return status;
  if (!plan.profile) return 'welcome';
  return isSetUp(plan) ? 'main' : 'setup';
}

/** Keeps the store's `today` right: at midnight, and on coming to the foreground. */
function useFreshToday() {
  useEffect(() => {
    let timer;
    function refresh() {
      refreshToday();
      clearTimeout(timer);
      timer = setTimeout(refresh, startOfTomorrow() - Date.now());
    }
    refresh();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}

export default function LaunchGate() {
  const { colors } = useLook();
  const [areFontsLoading, setFontsLoading] = useState(true);
  const stage = usePlanStore(selectStage);
  const isWaiting = stage === 'loading' || areFontsLoading;

  // The app opens on Accounts straight after Setup, and on the Dashboard after a launch or a restore.
  const restoreCount = usePlanStore((state) => state.restoreCount);
  const [countAtSetup, setCountAtSetup] = useState(null);
  if (stage === 'setup' && countAtSetup !== restoreCount) setCountAtSetup(restoreCount);
  const firstRoute = countAtSetup === restoreCount ? 'Accounts' : 'Dashboard';

  useFreshToday();
  useEffect(() => {
    load();
    fontsSettled.then(() => setFontsLoading(false));
    // A file that cannot be deleted is tried again at the next launch, and on Erase, which reports it.
    deleteExports().catch(() => {});
    return watchStorage(follow, followRestore);
  }, []);
  useEffect(() => {
    // A question was about the plan that has just gone, as when another tab restores or erases.
    dropQuestion();
  }, [stage, restoreCount]);
  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors]);
  useEffect(() => {
    if (!isWaiting) hideSplash();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (stage === 'setup') return <Later key={restoreCount} screen="Setup" />;
  const Stage = STAGES[stage]().default;
  return <Stage key={restoreCount} firstRoute={firstRoute} />;
}
