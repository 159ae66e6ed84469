// Life events: the date with them, and a row for each.
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { kindOf } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Prompt from '@/shared/components/cards/Prompt';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import RowList from '@/shared/components/layout/RowList';
import Caption from '@/shared/components/text/Caption';
import { sentences } from '@/shared/constants/wording';
import { useHasPreview, usePlan } from '@/store/selectors';
import EventRow from '../components/EventRow';
import EventsResult from '../components/EventsResult';

const WORDS = {
  working: {
    invitation:
      "Add money that starts or stops at an age: a pension, a mortgage that ends, children's costs, a career break or a big purchase. You will see what each does to your date.",
    footnote: 'Each figure is how far that event moves your date.',
  },
  stopped: {
    invitation:
      'Add money that starts or stops at an age: a pension, a mortgage that ends, care or a big purchase. You will see what each does to what you can spend.',
    footnote: 'Each figure is how that event changes what you can spend.',
  },
};

export default function EventsScreen({ navigation }) {
  const { events, profile } = usePlan();
  const words = WORDS[profile.stoppedOn ? 'stopped' : 'working'];
  const open = useCallback(({ id }) => navigation.navigate('EventEdit', { id }), [navigation]);
  const add = { label: 'Add event', to: ['EventEdit', {}] };
  const hasEvents = events.length > 0;

  const empty = (
    <Prompt
      icon={CalendarRange}
      title="What will change along the way?"
      text={words.invitation}
      isCentred
    >
      <ActionButton {...add} />
    </Prompt>
  );

  const hasSwitch = events.some((event) => !kindOf(event).isLoan);
  const footnote = (
    <Caption center>
      {sentences(words.footnote, hasSwitch && 'A switch tries life without one.')}
    </Caption>
  );

  return (
    <Page>
      <PageHeader
        title="Life events"
        omitsPreview={useHasPreview()}
        action={hasEvents && { ...add, icon: Plus, filled: true }}
      />
      <RowList
        testID="events"
        rows={events}
        renderItem={({ item }) => <EventRow event={item} onOpen={open} />}
        // Each row projects the plan without its event, so few are drawn beyond the screen.
        windowSize={3}
        ListHeaderComponent={hasEvents ? <EventsResult /> : null}
        ListEmptyComponent={empty}
        ListFooterComponent={hasEvents ? footnote : null}
      />
    </Page>
  );
}
