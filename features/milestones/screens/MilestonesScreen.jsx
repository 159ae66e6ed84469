// Coast, Halfway and Full.
import { ScrollView } from 'react-native';
import { MILESTONE_KINDS } from '../../../engine/milestones';
import Page from '../../../shared/components/Page';
import PageHeader from '../../../shared/components/PageHeader';
import { useScrollProps } from '../../../shared/hooks/useScrollProps';
import MilestoneCard from '../components/MilestoneCard';

export default function MilestonesScreen() {
  return (
    <Page>
      <PageHeader title="Milestones" />
      <ScrollView tabIndex={0} {...useScrollProps({ hasBar: true })}>
        {MILESTONE_KINDS.map((kind) => (
          <MilestoneCard key={kind} kind={kind} />
        ))}
      </ScrollView>
    </Page>
  );
}
