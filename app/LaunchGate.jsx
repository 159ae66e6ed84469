// Loads the fonts and the saved data, then shows the part of the app that the data calls for.

import { hide as hideSplash } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { useLook } from '../shared/hooks/useLook';
import { deleteSnapshots } from '../shared/services/snapshotFiles';
import { shieldTaps } from '../shared/services/tapShield';
import { watchStorage } from '../store/otherTabs';
import { isSetUp } from '../store/plan';
import { follow, load, usePlanStore } from '../store/planStore';

import { loadFonts } from './loadFonts';

import { useFreshToday } from './useFreshToday';

// A launch needs one of these, so each is loaded when it is called for.
const STAGES = {
  welcome: () => require('../features/onboarding/screens/WelcomeScreen'),
  setup: () => require('../features/onboarding/screens/SetupScreen'),
  main: () => require('./AppDrawer'),
  unreadable: () => require('./UnreadableScreen'),
  newer: () => require('./NewerDataScreen'),
};

function selectStage({ status, plan }) {
  if (status !== 'ready') return status;
  if (!plan.profile) return 'welcome';
  return isSetUp(plan) ? 'main' : 'setup';
}

export default function LaunchGate() {
  const { colors } = useLook();
  const [areFontsDue, setFontsDue] = useState(true);
  const stage = usePlanStore(selectStage);
  const isWaiting = stage === 'loading' || areFontsDue;

  const [firstRoute, setFirstRoute] = useState('Dashboard');
  if (stage === 'setup' && firstRoute !== 'Accounts') setFirstRoute('Accounts');

  useFreshToday();
  useEffect(() => {
    load();
    // Without its fonts the app still works, in the system's.
    Promise.allSettled([loadFonts()]).then(() => setFontsDue(false));
    // One that will not go is tried again at the next launch, and on Erase, which reports it.
    deleteSnapshots().catch(() => {});
    return watchStorage(follow);
  }, []);
  useEffect(shieldTaps, [stage]);
  useEffect(() => {
    setBackgroundColorAsync(colors.page);
  }, [colors]);
  useEffect(() => {
    if (!isWaiting) hideSplash();
  }, [isWaiting]);

  if (isWaiting) return null;
  const Stage = STAGES[stage]().default;
  return <Stage firstRoute={firstRoute} />;
}
