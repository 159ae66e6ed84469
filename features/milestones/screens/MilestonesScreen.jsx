// Coast, Halfway and Full.
import { ScrollView } from 'react-native';
import { MILESTONE_KINDS } from '@/engine';
import AddAccountPrompt from '@/shared/components/cards/AddAccountPrompt';
import BalancesRequest from '@/shared/components/cards/BalancesRequest';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import { usePlanStore } from '@/store/planStore';
import { selectBalancesReason, useHasPreview, useHasSavings, usePlan } from '@/store/selectors';
import MilestoneCard from '../components/MilestoneCard';
import PassedMilestones from '../components/PassedMilestones';

export default function MilestonesScreen() {
  const hasSavings = useHasSavings();
  const { stoppedOn } = usePlan().profile;
  const balancesReason = usePlanStore(selectBalancesReason);

  return (
    <Page>
      <PageHeader title="Milestones" omitsPreview={useHasPreview()} />
      <ScrollView tabIndex={0} {...useScrollProps({ hasBar: true })}>
        {!hasSavings && !stoppedOn && (
          <AddAccountPrompt
            title="See when you get there"
            text="Add an account with what you have saved, and each milestone gets its date."
          />
        )}
        {balancesReason && <BalancesRequest reason={balancesReason} />}
        {stoppedOn ? (
          <PassedMilestones stoppedOn={stoppedOn} />
        ) : (
          MILESTONE_KINDS.map((kind) => <MilestoneCard key={kind} kind={kind} />)
        )}
      </ScrollView>
    </Page>
  );
}
