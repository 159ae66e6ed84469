// What past markets were tested with: the mix, a cut in a crash, and fees. None of them moves the date.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { downMonthsIn, leverOf, LIMITS, loansOf } from '@/engine';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Why from '@/shared/components/text/Why';
import { SPACE } from '@/shared/constants/theme';
import FieldNote from '@/shared/forms/fields/FieldNote';
import InputBox from '@/shared/forms/fields/InputBox';
import { useEntryField } from '@/shared/forms/fields/useEntryField';
import { percentRule } from '@/shared/forms/rules/entryRules';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { UNSAVED, useSavedField } from '@/shared/forms/useSavedField';
import { useLook } from '@/shared/hooks/useLook';
import { endText } from '@/shared/utils/endWords';
import { setAssumptions } from '@/store/edits';
import { lastedPctOf } from '@/store/odds';
import { save } from '@/store/planStore';
import { useFormat, usePlan } from '@/store/selectors';
import { mixWords } from '../services/mixWords';
import { crashWords } from '../services/oddsWords';

const FEES_HELP =
  'What your funds and any adviser charge. It changes these odds only: your own return should be after fees.';

/** A rate that is saved as it is typed, and stored only while it is not 0. */
function RateField({ form, name, text, unit, help, children }) {
  const { colors } = useLook();
  const field = useSavedField(form, name, (value) =>
    save(setAssumptions({ [name]: value || undefined })),
  );
  const { inputProps, error } = useEntryField(form, name, field);
  return (
    <View style={[styles.field, { borderColor: colors.border }]}>
      <WrapRow>
        <AppText variant="small" style={styles.text}>
          {text}
        </AppText>
        <InputBox {...inputProps} unit={unit} compactFor="00.00" />
      </WrapRow>
      <FieldNote help={help} error={error ?? (field.retry ? UNSAVED : undefined)} />
      {field.retry && <LinkButton title="Try again" onPress={field.retry} />}
      {children}
    </View>
  );
}

export default function TestedCard({ stop: { projection, monthIndex, result }, isStale }) {
  const format = useFormat();
  const plan = usePlan();
  const [crashCutPct, feePct] = [leverOf(plan, 'crashCutPct'), leverOf(plan, 'feePct')];
  const rules = useMemo(
    () => ({
      crashCutPct: percentRule(format, "In a crash I'd spend less by", LIMITS.crashCutPct),
      feePct: percentRule(format, 'Fees', LIMITS.feePct),
    }),
    [format],
  );
  const form = useEntryForm(
    rules,
    useMemo(() => ({ crashCutPct, feePct }), [crashCutPct, feePct]),
  );
  const months = projection.endMonthIndex - monthIndex;
  const down = useMemo(() => downMonthsIn(months), [months]);
  const mix = mixWords(plan, format, result.steady);

  return (
    <Card title="What was tested" endsInRow>
      <ValueRow
        text={mix}
        label={mix}
        value="Change"
        tone="accent"
        hint="Changes the stock share"
        to={['Assumptions', { shows: 'stockSharePct' }]}
      />
      <RateField
        form={form}
        name="crashCutPct"
        text="In a crash I'd spend"
        unit="% less"
        help="A crash lasts while stocks are over a fifth below their peak."
      >
        <Why about="How long crashes last">
          {crashWords(down, months, loansOf(projection.plan).length > 0)}
        </Why>
      </RateField>
      <RateField form={form} name="feePct" text="Fees, each year" unit="%" help={FEES_HELP} />
      <View testID="lasted-as-tested">
        <ValueRow
          text={`Lasted to ${endText(projection)} with these`}
          value={isStale ? 'working…' : format.percent(lastedPctOf(result))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '30%' },
  field: { gap: SPACE.xs, paddingVertical: SPACE.mid, borderTopWidth: 1 },
});
