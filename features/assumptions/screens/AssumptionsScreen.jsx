// The assumptions, under a result that follows every drag and keystroke.
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useMemo } from 'react';
import { defaultAssumptions } from '../../../engine/limits';
import { leverOf } from '../../../engine/levers';
import FormScroll from '../../../shared/components/FormScroll';
import NoteCard from '../../../shared/components/NoteCard';
import Page from '../../../shared/components/Page';
import PageHeader from '../../../shared/components/PageHeader';
import { SPACE } from '../../../shared/constants/theme';
import { useEntryForm } from '../../../shared/hooks/useEntryForm';
import { useSavedPlanNote } from '../../../store/notices';
import { usePlanStore } from '../../../store/planStore';
import { selectHasSavings, useFormat, usePlan, useToday } from '../../../store/selectors';
import AssumptionCard from '../components/AssumptionCard';

import PinnedResult from '../components/PinnedResult';
import { interruptDrag, useDraft } from '../hooks/useDraft';
import { assumptionFields } from '../services/assumptionFields';

export default function AssumptionsScreen({ navigation }) {
  const plan = usePlan();
  const { profile, assumptions } = plan;
  const today = useToday();
  const format = useFormat();
  const hasSavings = usePlanStore(selectHasSavings);
  const fields = useMemo(
    () => assumptionFields(format, profile, today, hasSavings),
    [format, hasSavings, profile, today],
  );
  const defaults = defaultAssumptions(profile.birthDate, today);

  const shown = useMemo(
    () => ({
      ...assumptions,
      retirementSpending: leverOf({ profile, assumptions }, 'spending'),
      coastAge: fields.coastAge.isFixed ? defaults.coastAge : assumptions.coastAge,
    }),
    [assumptions, defaults.coastAge, fields, profile],
  );
  const form = useEntryForm(fields, shown);
  const draft = useDraft(form, plan);

  return (
    <Page>
      <PageHeader title="Assumptions" note={useSavedPlanNote()} />
      <PinnedResult draft={draft} />
      <FormScroll
        testID="assumptions"
        hasBar
        gap={SPACE.sm}
        onScrollBeginDrag={() => interruptDrag(draft)}
      >
        {!hasSavings && (
          <NoteCard
            icon={Wallet}
            title="Add an account to see your date"
            text="These then move it as you change them."
            action={{
              label: 'Add account',
              onPress: () => navigation.navigate('AccountEdit', { id: null }),
            }}
          />
        )}
        {Object.keys(fields).map((name) => (
          <AssumptionCard
            key={name}
            form={form}
            name={name}
            draft={draft}
            byDefault={{
              stored: defaults[name],
              shown: defaults[name] ?? profile.annualSpending,
            }}
            isDefault={assumptions[name] === defaults[name]}
          />
        ))}
        <NoteCard
          icon={UserRound}
          title="About you"
          text="Your birth date, income and current spending."
          action={{ label: 'Edit profile', onPress: () => navigation.navigate('Profile') }}
        />
      </FormScroll>
    </Page>
  );
}
