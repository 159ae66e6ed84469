// A whole page that says what went wrong, with the ways on in its footer.
import { ScrollView } from 'react-native';
import Prompt from '@/shared/components/cards/Prompt';
import Page from '@/shared/components/layout/Page';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';

export default function ProblemPage({ header, footer, children, ...prompt }) {
  return (
    <Page footer={footer}>
      {header}
      <ScrollView tabIndex={0} {...useScrollProps()}>
        <Prompt isPage isCentred {...prompt}>
          {children}
        </Prompt>
      </ScrollView>
    </Page>
  );
}
