// The formulas with the user's own figures in them, and what the model leaves out.
import { StyleSheet, View } from 'react-native';
import { yearOf } from '@/engine/calendar';
import { inflatedTarget } from '@/engine/ledger';
import { leverOf } from '@/engine/levers';
import { isPastCoastAge, yearlyGrowthOf } from '@/engine/model';
import { isDue } from '@/engine/projection';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { BALANCES_REQUEST, NOT_REACHED } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { dayPhrase, longMonth, spanText } from '@/shared/utils/timeFormat';
import { useFormat, usePlan, useSavedProjection, useToday } from '@/store/selectors';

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

function outcomeOf(projection, today) {
  const { fiMonthIndex, fiDate } = projection;
  if (fiMonthIndex === null) return `The target is ${NOT_REACHED}.`;
  if (fiMonthIndex === 0) return `It meets the target ${dayPhrase(projection.today, today)}.`;
  const outcome = `It first meets the target after ${spanText(fiMonthIndex)}, in ${longMonth(fiDate)}.`;
  return isDue(projection, fiMonthIndex, today)
    ? `${outcome} That date has arrived, so ${BALANCES_REQUEST}.`
    : outcome;
}

function coastOf(plan, { coastNumber, fiNumber, ageMonths }, today, { neededMoney }) {
  const { coastAge } = plan.assumptions;
  const target = neededMoney(fiNumber);
  if (isPastCoastAge(plan, today))
    return `Your coast age is behind you, so Coast now needs the whole ${target}.`;
  return coastNumber < fiNumber
    ? `${neededMoney(coastNumber)} ${dayPhrase(plan.today, today)} would grow to ${target} in the ${spanText(coastAge * 12 - ageMonths)} until you are ${coastAge}, with nothing more put in.`
    : `With no real growth to come before ${coastAge}, Coast needs the whole ${target}.`;
}

function stepsOf(plan, projection, today, format) {
  const { money, neededMoney, percent, number } = format;
  const { nominalReturnPct, inflationPct, withdrawalRatePct } = plan.assumptions;
  const { fiNumber, fiMonthIndex, fiDate, total, monthlySaving, growth } = projection;
  const yearly = yearlyGrowthOf(nominalReturnPct, inflationPct);
  const target = neededMoney(fiNumber);
  const when = dayPhrase(plan.today, today);
  const factor = (ratePct) => number(1 + ratePct / 100);

  return [
    [
      'Target',
      `${money(leverOf(plan, 'spending'))} a year ÷ ${percent(withdrawalRatePct)} = ${target}`,
    ],
    [
      'Return after inflation',
      `${factor(nominalReturnPct)} ÷ ${factor(inflationPct)} − 1 = ${percent((yearly - 1) * 100, 2)} a year, or ${percent((growth - 1) * 100, 3)} a month`,
    ],
    [
      'Each month',
      `The balance starts at ${money(total)} ${when}, and becomes balance × ${number(growth, 6)} + ${money(monthlySaving)}. What you put in rises with inflation. ${outcomeOf(projection, today)}`,
    ],
    ['Coast', coastOf(plan, projection, today, format)],
    fiMonthIndex > 0 && [
      `In the money of ${yearOf(fiDate)}`,
      `After ${percent(inflationPct)} inflation a year, your target would read ${neededMoney(inflatedTarget(projection, inflationPct))} on a statement. It buys as much as ${target} ${when}.`,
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
        passages={stepsOf(usePlan(), useSavedProjection(), useToday(), useFormat())}
      />
      <Passages title="What this leaves out" passages={LEFT_OUT} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
  passage: { gap: 2, paddingVertical: SPACE.mid, borderTopWidth: 1 },
});
