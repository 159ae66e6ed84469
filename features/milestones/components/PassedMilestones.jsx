// For someone who has stopped: the milestones that they passed on the way, and none to come.
import { firstReachedOn, MILESTONE_KINDS } from '@/engine';
import Card from '@/shared/components/cards/Card';
import LinkCard from '@/shared/components/cards/LinkCard';
import ValueRow from '@/shared/components/cards/ValueRow';
import { MILESTONE_NAMES } from '@/shared/constants/wording';
import { longDay } from '@/shared/utils/timeFormat';
import { usePlanStore } from '@/store/planStore';
import { selectRecords } from '@/store/selectors';

export default function PassedMilestones({ stoppedOn }) {
  const records = usePlanStore(selectRecords);
  // A record from after work stopped only dates the day that the plan was entered or changed.
  const passed = MILESTONE_KINDS.filter((kind) => {
    const day = firstReachedOn(records, kind);
    return day !== null && day <= stoppedOn;
  });
  return (
    <>
      <Card
        testID="passed-milestones"
        title="You have stopped working"
        text="Milestones mark the way to stopping, so there are none ahead. What matters now is how long your money lasts."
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
