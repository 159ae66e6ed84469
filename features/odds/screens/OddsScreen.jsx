// Will it last? Any age of stopping, at the plan's own return and against market history.
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { clampTo } from '@/engine';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import AddAccountPrompt from '@/shared/components/cards/AddAccountPrompt';
import Card from '@/shared/components/cards/Card';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import Choices from '@/shared/forms/fields/Choices';
import { useFieldReveal } from '@/shared/forms/useFieldReveal';
import { useLeave } from '@/shared/hooks/useLeave';
import { endText } from '@/shared/utils/endWords';
import { useFormat, useHasSavings } from '@/store/selectors';
import AssumedView from '../components/AssumedView';
import MarketsView from '../components/MarketsView';
import { useRateTrial } from '../hooks/useRateTrial';
import { trialSentence } from '../services/oddsWords';
import { firstStop, stopOf } from '../services/stops';

const VIEWS = [
  { value: 'assumed', label: 'As you assume' },
  { value: 'markets', label: 'In past markets' },
];

/** What a withdrawal rate that is being tried does to the plan, with Reset and Apply. */
function TrialCard({ trial }) {
  const format = useFormat();
  return (
    <Card gap={SPACE.mid}>
      <AppText testID="trial" variant="small">
        {trialSentence(trial, format)}
      </AppText>
      <ButtonPair
        first={{ label: 'Reset', onPress: trial.reset }}
        second={{ label: 'Apply', onPress: trial.apply }}
      />
    </Card>
  );
}

/** The stop that both views show, and how to choose its month. Null is the plan's own month. */
function useStop(preview) {
  const { projection } = preview;
  const { ageMonths, lastMonthIndex, stoppedIn } = projection;
  // Kept as an age, since a new month moves the month that the projection counts from.
  const [age, setAge] = useState(null);
  const chosen = age === null ? firstStop(projection) : age - ageMonths;
  const month = stoppedIn === null ? clampTo(chosen, { min: 0, max: lastMonthIndex }) : 0;
  return [
    useMemo(() => stopOf(preview, month), [month, preview]),
    (next) => setAge(next === null ? null : ageMonths + next),
  ];
}

function Views({ view, trial, scroller }) {
  const [stop, onStop] = useStop(trial.preview);
  const animated = !useReducedMotion();
  const hasYears = stop.monthIndex < stop.projection.endMonthIndex;

  function onJump(month) {
    onStop(month);
    scroller.current.scrollTo({ y: 0, animated });
  }

  function onTryRate(value) {
    trial.start(value);
    onJump(null);
  }

  const Shown = view === 'markets' ? MarketsView : AssumedView;
  return (
    <Shown {...{ stop, hasYears, onStop, onJump, onTryRate }}>
      {trial.isOn && <TrialCard trial={trial} />}
      {!hasYears && (
        <Card>
          <AppText variant="small">
            {`The plan ends at ${endText(stop.projection)}, so there are no years left for the money to cover.`}
          </AppText>
        </Card>
      )}
    </Shown>
  );
}

/** The route's `view` is one of `VIEWS`, and its `rate` a withdrawal rate to try. */
export default function OddsScreen({ navigation, route }) {
  const view = route.params?.view ?? 'assumed';
  const hasSavings = useHasSavings();
  const rate = route.params?.rate;
  const trial = useRateTrial(rate);
  // A route keeps its parameters, so coming back here would try the rate again.
  useEffect(() => {
    if (rate) navigation.setParams({ rate: undefined });
  }, [navigation, rate]);
  const revealProps = useFieldReveal();
  const note = trial.isOn ? 'Preview, not saved yet' : trial.hasDial && "With the dial's preview";

  return (
    <Page>
      <PageHeader title="Will it last?" note={note} onBack={useLeave()} />
      <ScrollView tabIndex={0} {...useScrollProps({ reachesFoot: true })} {...revealProps}>
        {hasSavings ? (
          <>
            <Choices
              segmented
              label="View"
              options={VIEWS}
              value={view}
              onChange={(next) => navigation.setParams({ view: next })}
            />
            <Views view={view} trial={trial} scroller={revealProps.ref} />
          </>
        ) : (
          <AddAccountPrompt
            icon={Wallet}
            title="Add an account to find out"
            text="Then you can see how long your savings would last, as you assume and through 150 years of markets."
          />
        )}
      </ScrollView>
    </Page>
  );
}
