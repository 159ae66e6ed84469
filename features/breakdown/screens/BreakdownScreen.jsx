// Year by year, and how it's worked out.
import Card from '@/shared/components/cards/Card';
import LinkCard from '@/shared/components/cards/LinkCard';
import InnerPage from '@/shared/components/layout/InnerPage';
import { stepOf } from '@/shared/utils/dateMeaning';
import { endText } from '@/shared/utils/endWords';
import { useHasPreview, useHasStopped, useSavedPlan } from '@/store/selectors';
import Passage from '../components/Passage';
import TargetSum from '../components/TargetSum';
import YearTable from '../components/YearTable';
import { leftOutOf, workingsOf } from '../services/passages';

const toPassage = ([name, text]) => <Passage key={name} name={name} text={text} />;

/** The formulas with the user's own figures in them, and what the model leaves out. */
function Workings() {
  const facts = useSavedPlan();
  return (
    <>
      <Card testID="workings" title="How it's worked out" endsInRow>
        <TargetSum {...facts} />
        {workingsOf(facts).map(toPassage)}
      </Card>
      <Card title="What this leaves out" endsInRow>
        {leftOutOf(facts).map(toPassage)}
      </Card>
    </>
  );
}

export default function BreakdownScreen() {
  const { projection } = useSavedPlan();
  const hasStopped = useHasStopped();

  return (
    <InnerPage title="Year by year" omitsPreview={useHasPreview()}>
      {!hasStopped && <YearTable />}
      {(hasStopped || projection.fiMonthIndex !== null) && (
        <LinkCard
          label={
            hasStopped
              ? `The years ahead, up to ${endText(projection)}`
              : `The years after you ${stepOf(projection).verb}`
          }
          to={['Odds', { view: 'assumed' }]}
        />
      )}
      <Workings />
    </InnerPage>
  );
}
