// Get there by an age: what each lever alone would have to be.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampTo, goalAgeLimit, monthAtAge, USUAL_RETIREMENT_AGE } from '@/engine';
import StepButton from '@/shared/components/buttons/StepButton';
import ValueRow from '@/shared/components/cards/ValueRow';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Figure from '@/shared/components/text/Figure';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { stepOf } from '@/shared/utils/dateMeaning';
import { capitalised } from '@/shared/utils/timeFormat';
import { useSavedPlan } from '@/store/selectors';
import { goalWords, TRY_HINT } from './goalWords';

/** Two years before the projected age; with none, a round age that is some way off. */
function suggestedAge({ fiAge, ageMonths }) {
  if (fiAge !== null) return Math.floor(fiAge) - 2;
  return Math.max(USUAL_RETIREMENT_AGE, Math.ceil(ageMonths / 60 + 1) * 5);
}

/** `chosen` is the user's own age, or null until they have one. */
export default function GoalAgeView({ chosen, onChoose, onTry }) {
  const { projection: saved, today, format } = useSavedPlan();
  const { plan } = saved;

  const { min, max } = goalAgeLimit(plan.profile, today);
  // A later age changes nothing for a plan that has reached its target.
  const limit = { min, max: saved.fiMonthIndex === 0 ? min : max };
  const age = clampTo(chosen ?? suggestedAge(saved), limit);
  const { lead, rows } = useMemo(
    () => goalWords(plan, saved, age, format),
    [plan, saved, age, format],
  );
  useAnnouncement(
    chosen && `By ${age}. ${lead} ${rows.map(({ text, value }) => `${text}: ${value}`).join('. ')}`,
  );

  // Trying a row fixes the age. Otherwise Apply would move the date, and the suggested age with it.
  function tryRow(dial) {
    onChoose(age);
    onTry(dial);
  }

  return (
    <>
      <WrapRow>
        <AppText variant="strong" style={styles.title}>
          {`${capitalised(stepOf(saved, monthAtAge(age, saved.ageMonths)).inFull)} by age`}
        </AppText>
        <View style={styles.stepper}>
          <StepButton
            label="A year younger"
            step={-1}
            disabled={age <= limit.min}
            onPress={() => onChoose(age - 1)}
          />
          <Figure testID="goal-age" role="status" variant="heading" center style={styles.age}>
            {`${age}`}
          </Figure>
          <StepButton
            label="A year older"
            step={1}
            disabled={age >= limit.max}
            onPress={() => onChoose(age + 1)}
          />
        </View>
      </WrapRow>
      <HelpText style={styles.lead}>{lead}</HelpText>
      <View role="status">
        {rows.map(({ dial, ...row }) => (
          <ValueRow key={dial.mode} {...row} hint={TRY_HINT} onPress={() => tryRow(dial)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  age: { minWidth: TOUCH_SIZE },
  lead: { marginTop: SPACE.xs, marginBottom: SPACE.mid },
});
