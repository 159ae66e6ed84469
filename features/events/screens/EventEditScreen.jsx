// Changes the event with the route's `id`, or adds one, from the route's `choice` or from a list of them.
import { randomUUID } from 'expo-crypto';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { MAX_EVENTS } from '@/engine';
import Prompt from '@/shared/components/cards/Prompt';
import InnerPage from '@/shared/components/layout/InnerPage';
import { usePlan, useToday } from '@/store/selectors';
import ChoiceGroup from '../components/ChoiceGroup';
import EventForm from '../components/EventForm';
import { choiceGroupsFor, choiceOf, EVENT_CHOICES, newEvent } from '../services/eventChoices';

function ChoiceList({ isFull, onChoose }) {
  const { profile } = usePlan();
  return (
    <InnerPage title="Add an event">
      {isFull ? (
        <Prompt
          icon={CalendarRange}
          title={`${MAX_EVENTS} events is the limit`}
          text="Combine or delete some to add another."
        />
      ) : (
        choiceGroupsFor(profile).map((group) => (
          <ChoiceGroup key={group.title} {...group} onChoose={onChoose} />
        ))
      )}
    </InnerPage>
  );
}

export default function EventEditScreen({ route: { params } }) {
  const { events, profile } = usePlan();
  const today = useToday();
  const isFull = events.length >= MAX_EVENTS;

  // A new event has its id from the start, so that saving twice cannot make two.
  const start = (choice) => ({
    choice,
    event: newEvent(randomUUID(), choice, { profile, today }),
    isNew: true,
  });
  const open = (event) => ({ choice: choiceOf(event), event, isNew: false });
  const [opened, setOpened] = useState(() => {
    const event = events.find(({ id }) => id === params.id);
    if (event) return open(event);
    return params.choice && !isFull ? start(EVENT_CHOICES[params.choice]) : null;
  });

  // A loan that ends, or is paid off, becomes an event of another kind, whose form has other fields.
  const changed = events.find(
    ({ id, kind }) => id === opened?.event.id && kind !== opened.event.kind,
  );
  if (changed) setOpened(open(changed));

  if (!opened)
    return <ChoiceList isFull={isFull} onChoose={(choice) => setOpened(start(choice))} />;
  const cameFromList = opened.isNew && !params.choice;
  return (
    <EventForm
      key={opened.event.kind}
      {...opened}
      onBack={cameFromList ? () => setOpened(null) : undefined}
    />
  );
}
