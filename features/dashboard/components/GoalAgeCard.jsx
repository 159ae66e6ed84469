// Get there by age: what each lever alone would have to be.
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampTo, defaultAssumptions, LIMITS } from '../../../engine/limits';
import { goalAgeLimit, solveForAge } from '../../../engine/solvers';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import Figure from '../../../shared/components/Figure';
import IconButton from '../../../shared/components/IconButton';
import Spread from '../../../shared/components/Spread';
import { SPACE, TOUCH_SIZE } from '../../../shared/constants/theme';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { useFormat, usePlan, useSavedProjection } from '../../../store/selectors';
import TryRow from './TryRow';

const leverWords = (format) => ({
  extraMonthly: {
    short: 'Save extra each month',
    spare: 'Extra saving needed',
    write: format.money,
    never: 'too soon for saving',
  },
  spending: {
    short: 'Spend a year in retirement',
    spare: 'Yearly spending could rise to',
    write: format.money,
    never: 'no cut is enough',
  },
  returnPct: {
    short: 'Earn a yearly return of',
    spare: 'Return could fall to',
    write: format.percent,
    never: `even ${format.percent(LIMITS.nominalReturnPct.max)} falls short`,
  },
});

/** A round age five years or more before the projected one; with none, one that is some way off. */
function suggestedAge({ fiAge, ageMonths }) {
  if (fiAge !== null) return Math.floor(fiAge / 5 - 1) * 5;
  return Math.max(defaultAssumptions(null).coastAge, Math.ceil(ageMonths / 60 + 1) * 5);
}

function leadOf({ fiMonthIndex }, hasSpare) {
  if (fiMonthIndex === 0) return 'You are there already';
  return hasSpare
    ? 'You have room to spare. Any one of these still gets you there'
    : 'Any one of these is enough';
}

export default function GoalAgeCard({ onTry }) {
  const format = useFormat();
  const plan = usePlan();
  const saved = useSavedProjection();
  const [chosen, setChosen] = useState(null);

  const limit = goalAgeLimit(plan);
  const age = clampTo(chosen ?? suggestedAge(saved), limit);
  const solved = solveForAge(plan, age);
  const hasSpare = saved.fiAge !== null && saved.fiAge <= age;

  const rows = Object.entries(leverWords(format)).map(([mode, { short, spare, write, never }]) => ({
    dial: { mode, value: solved[mode] },
    text: hasSpare ? spare : short,
    value: solved[mode] === null ? never : write(solved[mode]),
    tone: solved[mode] === null ? 'muted' : 'text',
  }));
  // Any return keeps a target that is met today, so the solver's answer is only its lower limit.
  if (saved.fiMonthIndex === 0)
    Object.assign(rows.at(-1), { text: 'Growth needed', value: 'none' });
  useAnnouncement(
    chosen && `By ${age}. ${rows.map(({ text, value }) => `${text}: ${value}`).join('. ')}`,
  );

  // The age holds once a row is tried, or applying it would move the suggestion on.
  function tryRow(dial) {
    setChosen(age);
    onTry(dial);
  }

  const { extraMonthlySaving } = plan.profile;
  const applied =
    extraMonthlySaving > 0
      ? `. The saving is in place of your extra ${format.money(extraMonthlySaving)}`
      : '';

  return (
    <Card testID="goal" style={styles.card}>
      <Spread>
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          Get there by age
        </AppText>
        <View style={styles.stepper}>
          <IconButton
            label="A year younger"
            icon={Minus}
            disabled={age <= limit.min}
            onPress={() => setChosen(age - 1)}
          />
          <Figure testID="goal-age" role="status" variant="heading" center style={styles.age}>
            {`${age}`}
          </Figure>
          <IconButton
            label="A year older"
            icon={Plus}
            disabled={age >= limit.max}
            onPress={() => setChosen(age + 1)}
          />
        </View>
      </Spread>
      <AppText variant="caption" tone="muted" style={styles.lead}>
        {leadOf(saved, hasSpare) + applied}
      </AppText>
      <View role="status">
        {rows.map((row) => (
          <TryRow key={row.dial.mode} {...row} onTry={tryRow} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md - SPACE.xs, paddingBottom: SPACE.xs },
  title: { flexShrink: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  age: { minWidth: TOUCH_SIZE },
  lead: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
});
