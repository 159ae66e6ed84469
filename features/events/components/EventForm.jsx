// The form of one event, over the date that it would give.
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { ageInMonths, kindOf } from '@/engine';
import Page from '@/shared/components/layout/Page';
import Caption from '@/shared/components/text/Caption';
import { quotedName } from '@/shared/constants/wording';
import EditHeader from '@/shared/forms/EditHeader';
import ChoiceField from '@/shared/forms/fields/ChoiceField';
import EntryField from '@/shared/forms/fields/EntryField';
import FieldFrame from '@/shared/forms/fields/FieldFrame';
import SwitchRow from '@/shared/forms/fields/SwitchRow';
import FormScroll from '@/shared/forms/FormScroll';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { ask } from '@/shared/services/questions';
import { monthAtAgeText } from '@/shared/utils/timeFormat';
import { putEvent, removeEvent } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { previewOf } from '@/store/preview';
import { useDraft, useFormat, useSavedPlan } from '@/store/selectors';
import { draftNote } from '../services/eventEffect';
import { eventFrom, eventRules, fieldsOf } from '../services/eventForm';
import { fixedWorthText } from '../services/eventWords';

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));
const PERIODS = optionsOf({ month: 'A month', year: 'A year' });
const STARTS = optionsOf({ now: 'Now', age: 'At an age', stop: 'When I stop' });

/** A choice of when, and the age if it is at one. */
function Timing({ form, name, options, ageProps }) {
  const isAtAge = useWatch({ control: form.methods.control, name }) === 'age';
  return (
    <FieldFrame label={form.rules[name].label}>
      <ChoiceField segmented form={form} name={name} options={options} />
      {isAtAge && <EntryField {...ageProps} hidesLabel />}
    </FieldFrame>
  );
}

/** The amount is in today's money if it rises with inflation, and otherwise is what will be paid. */
function AmountField({ form, choice, ageMonths, editFor }) {
  const state = usePlanStore();
  const format = useFormat();
  const { values, errors } = form.readAll(useWatch({ control: form.methods.control }));

  function startAge() {
    if (values.starts !== 'stop') return values.starts === 'now' ? ageMonths / 12 : values.fromAge;
    if (errors.amount || errors.untilAge) return null;
    return previewOf(state, editFor(values)).projection.fiAge;
  }

  function fixedHelp() {
    const { inflationPct } = state.plan.assumptions;
    const draft = { ...values, startAge: startAge() };
    const worth = fixedWorthText(draft, { ageMonths, inflationPct }, format);
    return worth ? `${choice.fixedHelp} ${worth}` : choice.fixedHelp;
  }

  const help = values.risesWithInflation === false ? fixedHelp() : choice.amountHelp;
  return (
    <EntryField form={form} name="amount" help={help}>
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
  const { birthDate } = profile;
  const leave = useLeave();
  const ageMonths = ageInMonths(birthDate, today);
  const event = (!isNew && events.find(({ id }) => id === opened.id)) || opened;
  const rules = useMemo(
    () => eventRules(format, event, isNew ? null : event, { ageMonths, plan }),
    [ageMonths, event, format, isNew, plan],
  );
  const form = useEntryForm(
    rules,
    useMemo(() => fieldsOf(event), [event]),
  );
  const now = +(ageMonths / 12).toFixed(2);
  const editFor = (values) => putEvent(eventFrom(event, values, now));
  const draft = useDraft(editFor);
  const noteOn = (preview) => draftNote(event.id, preview, { saved, today, format });

  async function askToDelete() {
    const isConfirmed = await ask({
      icon: Trash,
      title: 'Delete this event?',
      text: `${quotedName(event.name)} will be removed from your plan. To try life without it, you can switch it off instead.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed && (await save(removeEvent(event.id)))) leave();
  }

  const { needsWork } = kindOf(event);
  const ageField = (name) => ({
    form,
    name,
    placeholder: 'Your age',
    help: (age) => age && monthAtAgeText(birthDate, age),
  });
  const ends = optionsOf({ never: needsWork ? 'When I stop' : 'Never', age: 'At an age' });

  return (
    <Page footer={<SaveFooter form={form} draft={draft} noteOn={noteOn} onSaved={leave} />}>
      <EditHeader
        title={choice.title}
        hasEdits={form.hasEdits}
        onLeave={onBack}
        onDelete={!isNew && askToDelete}
      />
      <FormScroll>
        <EntryField form={form} name="name" next="amount" />
        <AmountField form={form} choice={choice} ageMonths={ageMonths} editFor={editFor} />
        {rules.risesWithInflation && <RisesField form={form} help={choice.risesHelp} />}
        {rules.starts ? (
          <>
            <Timing
              form={form}
              name="starts"
              options={needsWork ? STARTS.slice(0, 2) : STARTS}
              ageProps={ageField('fromAge')}
            />
            <Timing form={form} name="ends" options={ends} ageProps={ageField('untilAge')} />
          </>
        ) : (
          <EntryField {...ageField('fromAge')} />
        )}
        <Caption>
          {`${event.isCounted ? '' : 'This event is switched off, so it does not move your date. '}All ages are your own. If this is your partner's, enter how old you will be then.`}
        </Caption>
      </FormScroll>
    </Page>
  );
}
