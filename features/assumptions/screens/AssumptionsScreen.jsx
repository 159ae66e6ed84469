// The assumptions, under a result that follows every drag and keystroke.
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo } from 'react';
import { defaultAssumptions } from '../../../engine/limits';
import FormScroll from '../../../shared/components/FormScroll';
import NoteCard from '../../../shared/components/NoteCard';
import Page from '../../../shared/components/Page';
import PageHeader from '../../../shared/components/PageHeader';
import { SPACE } from '../../../shared/constants/theme';
import { useEntryForm } from '../../../shared/hooks/useEntryForm';
import { useFormat, usePlan } from '../../../store/selectors';
import AssumptionCard from '../components/AssumptionCard';
import DraftProvider from '../components/DraftProvider';
import PinnedResult from '../components/PinnedResult';
import { assumptionFields } from '../services/assumptionFields';

export default function AssumptionsScreen({ navigation }) {
  const { profile, assumptions, today } = usePlan();
  const format = useFormat();
  const fields = useMemo(() => assumptionFields(format, profile, today), [format, profile, today]);
  const defaults = defaultAssumptions(profile.birthDate, today);

  const shown = useMemo(
    () => ({
      ...assumptions,
      retirementSpending: assumptions.retirementSpending ?? profile.annualSpending,
      coastAge: fields.coastAge.isFixed ? defaults.coastAge : assumptions.coastAge,
    }),
    [assumptions, defaults.coastAge, fields, profile],
  );
  const form = useEntryForm(fields, shown);

  return (
    <Page>
      <PageHeader title="Assumptions" />
      <DraftProvider form={form}>
        <PinnedResult />
        <FormScroll hasBar gap={SPACE.sm}>
          {Object.keys(fields).map((name) => (
            <AssumptionCard
              key={name}
              form={form}
              name={name}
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
      </DraftProvider>
    </Page>
  );
}
