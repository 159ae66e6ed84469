// The form of one event, over the date that it would give.
import { useMemo } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import {
  isCountedBy,
  kindOf,
  monthAtAge,
  ownerAgeOf,
  statusOf,
  timelineOf,
  workOf,
} from '@/engine';
import Page from '@/shared/components/layout/Page';
import Caption from '@/shared/components/text/Caption';
import { sentences } from '@/shared/constants/wording';
import EditHeader from '@/shared/forms/EditHeader';
import ChoiceField from '@/shared/forms/fields/ChoiceField';
import EntryField from '@/shared/forms/fields/EntryField';
import OwnerField from '@/shared/forms/fields/OwnerField';
import SwitchRow from '@/shared/forms/fields/SwitchRow';
import FormScroll from '@/shared/forms/FormScroll';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { eventNames } from '@/shared/utils/resultWords';
import { putEvent } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { previewOf } from '@/store/preview';
import { useDraft, useFormat, useSavedPlan } from '@/store/selectors';
import { askToDelete } from '../services/deleteEvent';
import { newEvent } from '../services/eventChoices';
import { draftNote } from '../services/eventEffect';
import { eventFrom, eventRules, fieldsOf } from '../services/eventForm';
import { fixedWorthText } from '../services/eventWords';
import TimingFields from './TimingFields';

const PERIODS = [
  { value: 'month', label: 'A month' },
  { value: 'year', label: 'A year' },
];

/** The amount is in today's money if it rises with inflation, and otherwise is what will be paid. */
function AmountField({ form, choice, timeline, editFor }) {
  const state = usePlanStore();
  const format = useFormat();
  const { values, errors } = form.readAll(useWatch({ control: form.methods.control }));

  /** Counted from this month. Null while it is not known. */
  function startMonth() {
    const { starts, fromAge } = values;
    if (starts === 'age') return fromAge ? monthAtAge(fromAge, ownerAgeOf(values, timeline)) : null;
    if (starts === 'now' || timeline.stoppedIn !== null) return 0;
    if (errors.amount || errors.untilAge || errors.forYears) return null;
    const { fiAge } = previewOf(state, editFor(values)).projection;
    return fiAge && monthAtAge(fiAge, timeline.ageMonths);
  }

  function fixedHelp() {
    const { inflationPct } = state.plan.assumptions;
    const worth = fixedWorthText(values, startMonth(), inflationPct, format);
    return worth ? `${choice.fixedHelp} ${worth}` : choice.fixedHelp;
  }

  const isFixed = values.risesWithInflation === false && choice.fixedHelp;
  const usualHelp = (timeline.stoppedIn !== null && choice.stoppedHelp) || choice.amountHelp;
  return (
    <EntryField form={form} name="amount" help={isFixed ? fixedHelp() : usualHelp}>
      {form.rules.per && <ChoiceField segmented form={form} name="per" options={PERIODS} />}
    </EntryField>
  );
}

function RisesField({ form, help }) {
  const { label } = form.rules.risesWithInflation;
  return (
    <Controller
      control={form.methods.control}
      name="risesWithInflation"
      render={({ field }) => (
        <SwitchRow title={label} help={help} isOn={field.value} onChange={field.onChange} />
      )}
    />
  );
}

export default function EventForm({ choice, event: opened, isNew, onBack }) {
  const { plan, projection: saved, today, format } = useSavedPlan();
  const { events, profile } = plan;
  const leave = useLeave();
  const timeline = useMemo(() => timelineOf(profile, today), [profile, today]);
  const event = (!isNew && events.find(({ id }) => id === opened.id)) || opened;
  const rules = useMemo(
    () => eventRules(format, event, isNew ? null : event, { timeline, plan, today }),
    [event, format, isNew, plan, timeline, today],
  );
  const form = useEntryForm(
    rules,
    useMemo(
      () => fieldsOf(event, !isNew && statusOf(event, timeline) !== 'ahead'),
      [event, isNew, timeline],
    ),
  );
  const editFor = (values) => putEvent(eventFrom(event, values, timeline));
  const draft = useDraft(editFor);
  const noteOn = (preview) => draftNote(event.id, preview, { saved, today, format });

  const counting = usePlanStore((state) => state.plans).filter((kept) => isCountedBy(kept, event));

  async function onDelete() {
    const edit = await askToDelete(event, counting.length > 0);
    if (edit && (await save(edit))) leave();
  }

  /** The name and ages that a new event suggests follow its owner, until they are typed over. */
  function chooseOwner(isPartners) {
    const { getValues, setValue } = form.methods;
    const suggested = (owner) =>
      fieldsOf(newEvent(event.id, choice, { profile, today, isPartners: owner }));
    const [before, after] = [getValues('isPartners'), isPartners].map(suggested);
    for (const name of ['name', 'fromAge', 'untilAge']) {
      if (isNew && rules[name] && getValues(name) === rules[name].write(before[name]))
        setValue(name, rules[name].write(after[name]));
    }
    setValue('isPartners', isPartners);
  }

  const footnote = sentences(
    !event.isCounted && 'This event is switched off, so your plan leaves it out.',
    kindOf(event).isOnce &&
      counting.length > 0 &&
      `A change here also changes ${eventNames(counting)}.`,
    workOf(event) && !profile.stoppedOn && 'It starts on your date, whenever that is.',
    !rules.isPartners &&
      "All ages are your own. To use a partner's, add their birth date in Profile.",
  );

  return (
    <Page footer={<SaveFooter form={form} draft={draft} noteOn={noteOn} onSaved={leave} />}>
      <EditHeader
        title={choice.title}
        hasEdits={form.hasEdits}
        onLeave={onBack}
        onDelete={!isNew && onDelete}
      />
      <FormScroll>
        <EntryField form={form} name="name" next="amount" />
        {rules.isPartners && !workOf(event) && <OwnerField form={form} onChange={chooseOwner} />}
        <AmountField form={form} choice={choice} timeline={timeline} editFor={editFor} />
        {rules.risesWithInflation && <RisesField form={form} help={choice.risesHelp} />}
        <TimingFields form={form} event={event} />
        <Caption>{footnote}</Caption>
      </FormScroll>
    </Page>
  );
}
