// Changes the event with the route's `id`, or adds one, from the route's `choice` or from a list of them.
import { randomUUID } from 'expo-crypto';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';
import { completedYears, isStillLocked, MAX_EVENTS, roundToCents, sumAccounts } from '@/engine';
import NoteCard from '@/shared/components/cards/NoteCard';
import Prompt from '@/shared/components/cards/Prompt';
import InnerPage from '@/shared/components/layout/InnerPage';
import { useSavedPlan } from '@/store/selectors';
import EventForm from '../components/EventForm';
import { choiceOf, EVENT_CHOICES, newEvent } from '../services/eventChoices';

function ChoiceList({ isFull, onChoose }) {
  return (
    <InnerPage title="Add an event">
      {isFull ? (
        <Prompt
          icon={CalendarRange}
          title={`${MAX_EVENTS} events is the limit`}
          text="Combine or delete some to add another."
        />
      ) : (
        Object.values(EVENT_CHOICES).map((choice) => (
          <NoteCard
            key={choice.label}
            icon={choice.icon}
            title={choice.label}
            text={choice.examples}
            action={{ onPress: () => onChoose(choice) }}
          />
        ))
      )}
    </InnerPage>
  );
}

export default function EventEditScreen({ route: { params } }) {
  const { plan, projection, today } = useSavedPlan();
  const { accounts, events, profile } = plan;
  const { fiAge } = projection;
  const age = completedYears(profile.birthDate, today);
  const open = accounts.filter((one) => !isStillLocked(one, profile, today));
  const isFull = events.length >= MAX_EVENTS;

  // A new event has its id from the start, so that saving twice cannot make two.
  function start(choice) {
    const person = {
      age,
      stopAge: Math.ceil(Math.max(age, fiAge)),
      saving: roundToCents(sumAccounts(open).contributions + profile.extraMonthlySaving),
    };
    return { choice, event: newEvent(randomUUID(), choice, person), isNew: true };
  }
  const [opened, setOpened] = useState(() => {
    const event = events.find(({ id }) => id === params.id);
    if (event) return { choice: choiceOf(event), event, isNew: false };
    return params.choice && !isFull ? start(EVENT_CHOICES[params.choice]) : null;
  });

  if (!opened)
    return <ChoiceList isFull={isFull} onChoose={(choice) => setOpened(start(choice))} />;
  const cameFromList = opened.isNew && !params.choice;
  return <EventForm {...opened} onBack={cameFromList ? () => setOpened(null) : undefined} />;
}
