// Will it last? The Dashboard's plan against market history, for any age of stopping.
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { FINAL_AGE, leverOf } from '@/engine';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import AddAccountPrompt from '@/shared/components/cards/AddAccountPrompt';
import Card from '@/shared/components/cards/Card';
import LinkCard from '@/shared/components/cards/LinkCard';
import InnerPage from '@/shared/components/layout/InnerPage';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { oddsNote } from '@/shared/utils/resultWords';
import { useFormat, useHasSavings, useToday } from '@/store/selectors';
import Findings from '../components/Findings';
import StopCard from '../components/StopCard';
import { useRateTrial } from '../hooks/useRateTrial';
import { recordCredit, trialSentence } from '../services/oddsWords';
import { firstStop, monthNow, stopOf } from '../services/stops';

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

function Odds({ trial, scroller }) {
  const format = useFormat();
  const today = useToday();
  const { preview } = trial;
  const { plan, projection } = preview;
  const now = monthNow(projection, today);
  const [chosen, setChosen] = useState(null);
  const month = Math.min(chosen ?? firstStop(projection, now), projection.lastMonthIndex);
  const stop = useMemo(() => stopOf(preview, month, today), [month, preview, today]);
  const animated = !useReducedMotion();
  const stockPct = leverOf(plan, 'stockSharePct');

  /** Null is the plan's own month. */
  function jumpTo(safeMonth) {
    setChosen(safeMonth);
    scroller.current.scrollTo({ y: 0, animated });
  }

  function tryRate(value) {
    trial.start(value);
    jumpTo(null);
  }

  return (
    <>
      <StopCard stop={stop} onStop={setChosen} />
      {trial.isOn && <TrialCard trial={trial} />}
      {month < projection.lastMonthIndex ? (
        <Findings stop={stop} onStop={jumpTo} onTryRate={tryRate} />
      ) : (
        <Card>
          <AppText variant="small">
            {`The plan ends at ${FINAL_AGE}, so there are no years left for the money to cover.`}
          </AppText>
        </Card>
      )}
      <LinkCard
        label={`${format.percent(stockPct)} stocks, ${format.percent(100 - stockPct)} bonds`}
        accessibilityHint="Changes the stock share"
        to={['Assumptions', { shows: 'stockSharePct' }]}
      />
      <Caption center>{oddsNote(plan, format)}</Caption>
      <Caption center>{recordCredit()}</Caption>
    </>
  );
}

export default function OddsScreen() {
  const hasSavings = useHasSavings();
  const trial = useRateTrial();
  const scroller = useRef(null);
  const note = trial.isOn ? 'Preview, not saved yet' : trial.hasDial && "With the dial's preview";

  return (
    <InnerPage title="Will it last?" note={note} scrollRef={scroller}>
      {hasSavings ? (
        <Odds trial={trial} scroller={scroller} />
      ) : (
        <AddAccountPrompt
          icon={Wallet}
          title="Add an account to find out"
          text="Then you can see how your savings would have lasted through 150 years of markets."
        />
      )}
    </InnerPage>
  );
}
