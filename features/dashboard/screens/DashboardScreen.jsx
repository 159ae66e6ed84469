// The date, the chart, the dial, and what explains them.
import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, useState } from 'react';
import { ScrollView } from 'react-native';
import AddAccountPrompt from '@/shared/components/cards/AddAccountPrompt';
import Page from '@/shared/components/layout/Page';
import Stack from '@/shared/components/layout/Stack';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import LiveScope from '@/shared/live/LiveScope';
import { preview, usePlanStore } from '@/store/planStore';
import { selectDialPreview, useHasSavings, useHasStopped } from '@/store/selectors';
import DialCard from '../dial/DialCard';
import { useDialReveal } from '../dial/useDialReveal';
import OddsScope, { useOdds } from '../odds/OddsScope';
import DashboardHeader from '../outlook/DashboardHeader';
import Outlook, { LowChips } from '../outlook/Outlook';

const HEADLINE_HIDDEN_AT = 16;

const FIRST_STEP = {
  working: {
    title: 'Complete Setup to see your date',
    text: 'Add an account with what you have saved, and what you put in each month.',
  },
  stopped: {
    title: 'Complete Setup to see what you can spend',
    text: 'Add an account with what you have saved.',
  },
};

// A component of its own, so that a new preview renders only what reads it.
function DialScope({ children }) {
  return (
    <LiveScope resting={usePlanStore(selectDialPreview)}>
      <OddsScope>{children}</OddsScope>
    </LiveScope>
  );
}

/**
 * The cards below the dial, whose code first runs when they are drawn. They all wait for the odds,
 * which come after the first frame: a card drawn sooner would be pushed down by the odds' own.
 */
function Cards(props) {
  const hasStopped = useHasStopped();
  if (!useOdds()) return null;
  const { default: Shown } = hasStopped
    ? require('../stopped/SpendingCards')
    : require('../insights/Insights');
  return <Shown {...props} />;
}

export default function DashboardScreen({ navigation, route }) {
  const hasSavings = useHasSavings();
  const hasStopped = useHasStopped();
  const [isScrolled, setScrolled] = useState(false);
  const { scrollerProps, onTopLayout, reveal } = useDialReveal(navigation, route);

  const tryOnDial = useCallback(
    (dial) => {
      preview(dial);
      reveal();
    },
    [reveal],
  );

  return (
    <Page>
      <DialScope>
        <DashboardHeader hasDate={hasSavings} isScrolled={isScrolled} />
        <ScrollView
          testID="dashboard"
          {...useScrollProps({ hasBar: true })}
          {...scrollerProps}
          onScroll={({ nativeEvent }) =>
            setScrolled(nativeEvent.contentOffset.y > HEADLINE_HIDDEN_AT)
          }
          scrollEventThrottle={32}
        >
          <Stack onLayout={onTopLayout}>
            <Outlook isDateInHeader={isScrolled} />
            {hasSavings && <DialCard />}
          </Stack>
          {hasSavings && !hasStopped && <LowChips />}
          {hasSavings ? (
            <Cards onTry={tryOnDial} />
          ) : (
            <AddAccountPrompt
              icon={Wallet}
              {...(hasStopped ? FIRST_STEP.stopped : FIRST_STEP.working)}
            />
          )}
        </ScrollView>
      </DialScope>
    </Page>
  );
}
