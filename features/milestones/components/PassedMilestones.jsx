// For someone who has stopped: the milestones that they passed on the way, and none to come.
import { firstReachedOn, MILESTONE_KINDS } from '@/engine';
import Card from '@/shared/components/cards/Card';
import LinkCard from '@/shared/components/cards/LinkCard';
import ValueRow from '@/shared/components/cards/ValueRow';
import { MILESTONE_NAMES, sentences } from '@/shared/constants/wording';
import { stepOf, workSentence } from '@/shared/utils/dateMeaning';
import { longDay } from '@/shared/utils/timeFormat';
import { usePlanStore } from '@/store/planStore';
import { selectRecords, selectSaved } from '@/store/selectors';

export default function PassedMilestones({ stoppedOn }) {
  const records = usePlanStore(selectRecords);
  const saved = usePlanStore(selectSaved);
  // A record from after work stopped only dates the day that the plan was entered or changed.
  const passed = MILESTONE_KINDS.filter((kind) => {
    const day = firstReachedOn(records, kind);
    return day !== null && day <= stoppedOn;
  });
  return (
    <>
      <Card
        testID="passed-milestones"
        title={stepOf(saved, 0).isPartTime ? 'You have gone part-time' : 'You have stopped working'}
        text={sentences(
          workSentence(saved, 0),
          'There are no milestones ahead. What matters now is how long your money lasts.',
        )}
        endsInRow
      >
        {passed.map((kind) => (
          <ValueRow
            key={kind}
            text={`Reached ${MILESTONE_NAMES[kind]}`}
            value={longDay(firstReachedOn(records, kind))}
          />
        ))}
      </Card>
      <LinkCard label="Will it last?" to={['Odds', { view: 'assumed' }]} />
    </>
  );
}
