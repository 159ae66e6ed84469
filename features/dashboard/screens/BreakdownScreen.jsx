// Year by year, and how it's worked out.
import { ScrollView } from 'react-native';
import Page from '../../../shared/components/Page';
import PageHeader from '../../../shared/components/PageHeader';
import { useLeave } from '../../../shared/hooks/useLeave';
import { useScrollProps } from '../../../shared/hooks/useScrollProps';
import { useSavedPlanNote } from '../../../store/notices';
import Workings from '../components/Workings';
import YearTable from '../components/YearTable';

export default function BreakdownScreen() {
  return (
    <Page>
      <PageHeader title="Year by year" note={useSavedPlanNote()} onBack={useLeave()} />
      <ScrollView tabIndex={0} {...useScrollProps({ hasBar: true })}>
        <YearTable />
        <Workings />
      </ScrollView>
    </Page>
  );
}
