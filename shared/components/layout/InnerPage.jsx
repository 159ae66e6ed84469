// A page with a Back button and no fields. A browser's keyboard can focus its body, and so scroll it.
import { ScrollView } from 'react-native';
import { useLeave } from '@/shared/hooks/useLeave';
import Page from './Page';
import PageHeader from './PageHeader';
import { useScrollProps } from './useScrollProps';

export default function InnerPage({ footer, children, ...header }) {
  return (
    <Page footer={footer}>
      <PageHeader onBack={useLeave()} {...header} />
      <ScrollView tabIndex={0} {...useScrollProps({ reachesFoot: !footer })}>
        {children}
      </ScrollView>
    </Page>
  );
}
