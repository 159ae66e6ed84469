// The form of one event, over the date that it would give.
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { EVENT_KINDS } from '@/engine/events';
import { ageInMonths } from '@/engine/model';
import Toggle from '@/shared/components/buttons/Toggle';
import Page from '@/shared/components/layout/Page';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import EditHeader from '@/shared/forms/EditHeader';
import ChoiceField from '@/shared/forms/fields/ChoiceField';
import EntryField from '@/shared/forms/fields/EntryField';
import FieldFrame from '@/shared/forms/fields/FieldFrame';
import FormScroll from '@/shared/forms/FormScroll';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { ask } from '@/shared/services/questions';
import { monthAtAgeText } from '@/shared/utils/timeFormat';
import { putEvent, removeEvent } from '@/store/edits';
import { save } from '@/store/planStore';
import { useFormat, usePlan, useToday } from '@/store/selectors';
import { useDraftResult } from '@/store/useDraftResult';
import { eventFrom, eventRules, fieldsOf } from '../services/eventForm';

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

function RisesField({ form, help }) {
  const { label } = form.rules.risesWithInflation;
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" tone="muted">
          {help}
        </AppText>
      </View>
      <Controller
        control={form.methods.control}
        name="risesWithInflation"
        render={({ field }) => (
          <Toggle label={label} isOn={field.value} onChange={field.onChange} />
        )}
      />
    </View>
  );
}

export default function EventForm({ choice, event: opened, isNew, onBack }) {
  const { events, profile, today: balanceDay } = usePlan();
  const { annualSpending } = profile;
  const format = useFormat();
  const leave = useLeave();
  const ageMonths = ageInMonths(profile.birthDate, useToday());
  const event = (!isNew && events.find(({ id }) => id === opened.id)) || opened;
  const rules = useMemo(
    () => eventRules(format, event, isNew ? null : event, { ageMonths, annualSpending }),
    [ageMonths, annualSpending, event, format, isNew],
  );
  const form = useEntryForm(
    rules,
    useMemo(() => fieldsOf(event), [event]),
  );
  // A null start counts from the newest balance, which for old balances would be months too soon.
  const isBackdated =
    event.fromAge !== null && ageInMonths(profile.birthDate, balanceDay) < ageMonths;
  const now = isBackdated ? +(ageMonths / 12).toFixed(2) : null;
  const draft = useDraftResult((values) => putEvent(eventFrom(event, values, now)));

  async function askToDelete() {
    const isConfirmed = await ask({
      icon: Trash,
      title: 'Delete this event?',
      text: `“${event.name}” will be removed from your plan. To try life without it, you can switch it off instead.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed && (await save(removeEvent(event.id)))) leave();
  }

  const { needsWork } = EVENT_KINDS[event.kind];
  const ageField = (name) => ({
    form,
    name,
    placeholder: 'Your age',
    help: (age) => age && monthAtAgeText(profile.birthDate, age),
  });
  const ends = optionsOf({ never: needsWork ? 'When I stop' : 'Never', age: 'At an age' });

  return (
    <Page footer={<SaveFooter form={form} {...draft} onSaved={leave} />}>
      <EditHeader
        title={choice.title}
        hasEdits={form.hasEdits}
        onLeave={onBack}
        action={!isNew && { label: 'Delete', icon: Trash, tone: 'bad', onPress: askToDelete }}
      />
      <FormScroll>
        <EntryField form={form} name="name" next="amount" />
        <EntryField form={form} name="amount" help={choice.amountHelp}>
          {rules.per && <ChoiceField segmented form={form} name="per" options={PERIODS} />}
        </EntryField>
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
        {rules.risesWithInflation && <RisesField form={form} help={choice.risesHelp} />}
        <AppText variant="caption" tone="muted">
          {`${event.isCounted ? '' : 'This event is switched off, so it does not move your date. '}All ages are your own. If this is your partner's, enter how old you will be then.`}
        </AppText>
      </FormScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
