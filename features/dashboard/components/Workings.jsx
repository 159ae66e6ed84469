// The formulas with the user's own figures in them, and what the model leaves out.
import { StyleSheet, View } from 'react-native';
import { yearOf } from '../../../engine/calendar';
import { inflatedTarget } from '../../../engine/ledger';
import { leversOf, yearlyGrowthOf } from '../../../engine/model';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import { SPACE } from '../../../shared/constants/theme';
import { NOT_REACHED } from '../../../shared/constants/wording';
import { useLook } from '../../../shared/hooks/useLook';
import { longMonth, spanText } from '../../../shared/utils/timeFormat';
import { useFormat, usePlan, useSavedProjection } from '../../../store/selectors';

const LEFT_OUT = [
  [
    'Tax',
    'None is taken from growth or withdrawals. Add what you expect to pay to your retirement spending.',
  ],
  [
    'Early-withdrawal rules',
    'Every account counts in full, even one that you cannot draw on until later.',
  ],
  [
    'Market swings',
    'Every account, cash too, earns the same steady return. Real returns rise and fall, and bad early years matter most.',
  ],
];

function outcomeOf({ fiMonthIndex, fiDate }) {
  if (fiMonthIndex === null) return `The target is ${NOT_REACHED}.`;
  return fiMonthIndex === 0
    ? 'It meets the target today.'
    : `It first meets the target after ${spanText(fiMonthIndex)}, in ${longMonth(fiDate)}.`;
}

function stepsOf(plan, projection, { money, wholeMoney, percent, number }) {
  const { nominalReturnPct, inflationPct, withdrawalRatePct, coastAge } = plan.assumptions;
  const { fiNumber, fiMonthIndex, fiDate, coastNumber, ageMonths, total, monthlySaving, growth } =
    projection;
  const yearly = yearlyGrowthOf(nominalReturnPct, inflationPct);
  const target = wholeMoney(fiNumber);
  const factor = (ratePct) => number(1 + ratePct / 100);

  return [
    [
      'Target',
      `${money(leversOf(plan).spending)} a year ÷ ${percent(withdrawalRatePct)} = ${target}`,
    ],
    [
      'Return after inflation',
      `${factor(nominalReturnPct)} ÷ ${factor(inflationPct)} − 1 = ${percent((yearly - 1) * 100, 2)} a year, or ${percent((growth - 1) * 100, 3)} a month`,
    ],
    [
      'Each month',
      `The balance starts at ${money(total)}, and becomes balance × ${number(growth, 6)} + ${money(monthlySaving)}. What you put in rises with inflation. ${outcomeOf(projection)}`,
    ],
    [
      'Coast',
      coastNumber < fiNumber
        ? `${wholeMoney(coastNumber)} today would grow to ${target} in the ${spanText(coastAge * 12 - ageMonths)} until you are ${coastAge}, with nothing more put in.`
        : `With no real growth to come before ${coastAge}, Coast needs the whole ${target}.`,
    ],
    fiMonthIndex > 0 && [
      `In the money of ${yearOf(fiDate)}`,
      `After ${percent(inflationPct)} inflation a year, your target would read ${wholeMoney(inflatedTarget(projection, inflationPct))} on a statement. It buys what ${target} does today.`,
    ],
  ].filter(Boolean);
}

function Passages({ title, passages }) {
  const { colors } = useLook();
  return (
    <Card title={title} style={styles.card}>
      {passages.map(([name, text]) => (
        <View key={name} accessible style={[styles.passage, { borderColor: colors.border }]}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="small" tone="muted">
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export default function Workings() {
  return (
    <>
      <Passages
        title="How it's worked out"
        passages={stepsOf(usePlan(), useSavedProjection(), useFormat())}
      />
      <Passages title="What this leaves out" passages={LEFT_OUT} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  passage: { gap: 2, paddingVertical: SPACE.md - SPACE.xs, borderTopWidth: 1 },
});
