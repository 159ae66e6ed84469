// Get there by age: what each lever alone would have to be.
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampTo, goalAgeLimit, USUAL_RETIREMENT_AGE } from '@/engine';
import StepButton from '@/shared/components/buttons/StepButton';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { usePlanFromNow, useSavedPlan } from '@/store/selectors';
import { goalWords, TRY_HINT } from './goalWords';
import SavedPlanNote from './SavedPlanNote';

/** Two years before the projected age; with none, a round age that is some way off. */
function suggestedAge({ fiAge, ageMonths }) {
  if (fiAge !== null) return Math.floor(fiAge) - 2;
  return Math.max(USUAL_RETIREMENT_AGE, Math.ceil(ageMonths / 60 + 1) * 5);
}

export default function GoalAgeCard({ onTry }) {
  const { projection: saved, today, format } = useSavedPlan();
  const plan = usePlanFromNow();
  const [chosen, setChosen] = useState(null);

  const { min, max } = goalAgeLimit(plan.profile, today);
  // A later age changes nothing for a plan that has reached its target.
  const limit = { min, max: saved.fiMonthIndex === 0 ? min : max };
  const age = clampTo(chosen ?? suggestedAge(saved), limit);
  const { lead, rows } = useMemo(
    () => goalWords(plan, saved, age, format),
    [plan, saved, age, format],
  );
  useAnnouncement(
    chosen && `By ${age}. ${rows.map(({ text, value }) => `${text}: ${value}`).join('. ')}`,
  );

  // Trying a row fixes the age. Otherwise Apply would move the date, and the suggested age with it.
  function tryRow(dial) {
    setChosen(age);
    onTry(dial);
  }

  return (
    <Card testID="goal" style={styles.card}>
      <WrapRow>
        <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
          Get there by age
        </AppText>
        <View style={styles.stepper}>
          <StepButton
            label="A year younger"
            step={-1}
            disabled={age <= limit.min}
            onPress={() => setChosen(age - 1)}
          />
          <Figure testID="goal-age" role="status" variant="heading" center style={styles.age}>
            {`${age}`}
          </Figure>
          <StepButton
            label="A year older"
            step={1}
            disabled={age >= limit.max}
            onPress={() => setChosen(age + 1)}
          />
        </View>
      </WrapRow>
      <Caption style={styles.lead}>{lead}</Caption>
      <SavedPlanNote />
      <View role="status">
        {rows.map(({ dial, ...row }) => (
          <ValueRow
            key={dial.mode}
            {...row}
            hint={TRY_HINT}
            onPress={dial.value !== null && (() => tryRow(dial))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.mid, paddingBottom: SPACE.xs },
  title: { flexShrink: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  age: { minWidth: TOUCH_SIZE },
  lead: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
});
