// The assumptions, under a result that follows every drag and keystroke.
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { defaultAssumptions, leverOf } from '@/engine';
import NoteCard from '@/shared/components/cards/NoteCard';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import { useScrollProps } from '@/shared/components/layout/useScrollProps';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useFieldReveal } from '@/shared/forms/useFieldReveal';
import LiveScope from '@/shared/live/LiveScope';
import { useDrag } from '@/shared/live/useLive';
import { spendingNote } from '@/shared/utils/countedNotes';
import { usePlanStore } from '@/store/planStore';
import { useHasPreview, useHasSavings, useSavedPlan } from '@/store/selectors';
import AssumptionCard from '../components/AssumptionCard';
import MoreAssumptions from '../components/MoreAssumptions';
import PinnedResult from '../components/PinnedResult';
import { assumptionFields } from '../services/assumptionFields';
import { formPreview } from '../services/formPreview';

// A component of its own, so that a keystroke renders only what reads the preview.
function FormScope({ form, children }) {
  const texts = useWatch({ control: form.methods.control });
  return <LiveScope resting={formPreview(usePlanStore(), form, texts)}>{children}</LiveScope>;
}

function Cards({ form, defaults, navigation, route }) {
  // The field that another screen sent the user to.
  const wanted = route.params?.shows;
  const { plan, today } = useSavedPlan();
  const hasSavings = useHasSavings();
  const drag = useDrag();
  const [interruptions, setInterruptions] = useState(0);
  const scrollProps = useScrollProps({ hasBar: true });
  const revealProps = useFieldReveal();

  function showWanted({ nativeEvent }) {
    revealProps.ref.current.scrollTo({ y: nativeEvent.layout.y, animated: false });
    navigation.setParams({ shows: undefined });
  }

  /** A drag that turns out to be a scroll is dropped. */
  function interruptDrag() {
    if (!drag.isHeld()) return;
    drag.release();
    setInterruptions(interruptions + 1);
  }

  const defaultOf = (name) => leverOf({ ...plan, assumptions: defaults }, form.rules[name].mode);

  const cardFor = (name) => (
    <AssumptionCard
      key={name}
      form={form}
      name={name}
      byDefault={{ stored: defaults[name], shown: defaultOf(name) }}
      isDefault={plan.assumptions[name] === defaults[name]}
      remark={name === 'retirementSpending' ? spendingNote(plan, today) : null}
      interruptions={interruptions}
      onLayout={name === wanted ? showWanted : undefined}
    />
  );

  return (
    <ScrollView
      testID="assumptions"
      {...scrollProps}
      {...revealProps}
      onScrollBeginDrag={interruptDrag}
    >
      {!hasSavings && (
        <NoteCard
          icon={Wallet}
          title={`Add an account to see ${plan.profile.stoppedOn ? 'what you can spend' : 'your date'}`}
          text="Then you can watch it move as you change these."
          action={{ label: 'Add account', to: ['AccountEdit', { id: null }] }}
        />
      )}
      {Object.keys(form.rules)
        .filter((name) => !form.rules[name].isOptional)
        .map(cardFor)}
      <MoreAssumptions form={form} defaultOf={defaultOf} cardFor={cardFor} wanted={wanted} />
      <NoteCard
        icon={UserRound}
        title="About you"
        text={`Your birth date${plan.profile.stoppedOn ? '' : ', income'} and current spending.`}
        action={{ label: 'Edit profile', to: 'Profile' }}
      />
    </ScrollView>
  );
}

export default function AssumptionsScreen({ navigation, route }) {
  const { plan, today, format } = useSavedPlan();
  const { profile } = plan;
  const hasSavings = useHasSavings();
  const fields = useMemo(
    () => assumptionFields(format, profile, today, hasSavings),
    [format, hasSavings, profile, today],
  );
  const defaults = useMemo(() => defaultAssumptions(profile.birthDate, today), [profile, today]);

  const shown = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(fields).map(([name, { mode, isFixed }]) => [
          name,
          isFixed ? defaults[name] : leverOf(plan, mode),
        ]),
      ),
    [defaults, fields, plan],
  );
  const form = useEntryForm(fields, shown);

  return (
    <Page>
      <PageHeader title="Assumptions" omitsPreview={useHasPreview()} />
      <FormScope form={form}>
        <PinnedResult />
        <Cards form={form} defaults={defaults} navigation={navigation} route={route} />
      </FormScope>
    </Page>
  );
}
