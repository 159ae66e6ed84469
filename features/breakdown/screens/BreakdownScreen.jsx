// Year by year, and how it's worked out.
import { ScrollView } from 'react-native';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import { useLeave } from '@/shared/hooks/useLeave';
import { useHasPreview } from '@/store/selectors';
import Workings from '../components/Workings';
import YearTable from '../components/YearTable';

export default function BreakdownScreen() {
  return (
    <Page>
      <PageHeader title="Year by year" omitsPreview={useHasPreview()} onBack={useLeave()} />
      <ScrollView tabIndex={0} {...useScrollProps({ reachesFoot: true })}>
        <YearTable />
        <Workings />
      </ScrollView>
    </Page>
  );
}
