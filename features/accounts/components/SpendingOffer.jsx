// Offers to raise spending that is over a year old. Either answer waits for the form's Save.
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE } from '@/shared/constants/theme';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { longMonth } from '@/shared/utils/timeFormat';
import { useFormat, usePlan } from '@/store/selectors';

/** `raise` is the engine's `spendingRaise`. Typing another amount in the form answers it too. */
export default function SpendingOffer({ form, raise: { since, raised }, isKept, onKeep }) {
  const { profile, assumptions } = usePlan();
  const { money, percent } = useFormat();
  const names = Object.keys(raised);
  const texts = useWatch({ control: form.methods.control, name: names });
  const [annual, retirement] = names.map((name, at) => form.read(name, texts[at]).value);
  const isChanged = annual !== undefined && annual !== profile.annualSpending;
  const answer =
    (isChanged || isKept) &&
    `When you save, spending ${isChanged ? 'becomes' : 'stays at'} ${money(annual ?? profile.annualSpending)} a year${retirement ? `, with ${money(retirement)} in retirement` : ''}.`;
  useAnnouncement(answer);

  function choose(keeps, textOf) {
    onKeep(keeps);
    if (textOf)
      for (const name of names) form.methods.setValue(name, textOf(name), { shouldValidate: true });
  }

  if (answer)
    return (
      <Card tinted testID="spending-offer" style={styles.answered}>
        <AppText variant="small" style={styles.answer}>
          {answer}
        </AppText>
        <LinkButton title="Undo" onPress={() => choose(false, (name) => form.written[name])} />
      </Card>
    );

  const inRetirement = raised.retirementSpending
    ? `, and your ${money(assumptions.retirementSpending)} in retirement is ${money(raised.retirementSpending)}`
    : '';
  return (
    <Card tinted testID="spending-offer" gap={SPACE.xs}>
      <AppText variant="strong">{`Raise your spending to ${money(raised.annualSpending)}?`}</AppText>
      <HelpText style={styles.reason}>
        {`With ${percent(assumptions.inflationPct)} inflation, that is what your ${money(profile.annualSpending)} from ${longMonth(since)} comes to now${inRetirement}. Old prices make your date look too early.`}
      </HelpText>
      <ButtonPair
        first={{ label: 'Keep it', onPress: () => choose(true) }}
        second={{
          label: 'Raise it',
          onPress: () => choose(false, (name) => form.rules[name].write(raised[name])),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  reason: { marginBottom: SPACE.sm },
  answered: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  answer: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
