// One milestone: what it means, its status, its date and age, and the amount needed.
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import Mountain from 'lucide-react-native/icons/mountain';
import Sailboat from 'lucide-react-native/icons/sailboat';
import { StyleSheet, View } from 'react-native';
import {
  ageInMonths,
  firstReachedOn,
  hasMovingTarget,
  milestoneOf,
  milestoneStatus,
} from '@/engine';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Card from '@/shared/components/cards/Card';
import IconDisc from '@/shared/components/cards/IconDisc';
import ValueRow from '@/shared/components/cards/ValueRow';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import HelpText from '@/shared/components/text/HelpText';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { MILESTONE_NAMES, NOT_REACHED } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { ask } from '@/shared/services/questions';
import { ageAt, longDay, longMonth, spanText } from '@/shared/utils/timeFormat';
import { clearMilestone } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { selectRecords, useHasSavings, useSavedPlan } from '@/store/selectors';
import { MEANINGS } from '../services/meanings';

const ICONS = { coast: Sailboat, halfway: Mountain, full: Flag };

const STATUSES = {
  reached: { text: 'reached', tone: 'good', fill: 'goodTint' },
  previous: { text: 'previously reached', tone: 'caution', fill: 'cautionTint' },
  projected: { text: 'projected', tone: 'accent', fill: 'tint' },
  due: { text: 'due', tone: 'caution', fill: 'cautionTint' },
  never: { text: NOT_REACHED, tone: 'muted', fill: 'inset' },
  unknown: { text: 'no date yet', tone: 'muted', fill: 'inset' },
};

export default function MilestoneCard({ kind }) {
  const { colors } = useLook();
  const { plan, projection, today, format } = useSavedPlan();
  const hasSavings = useHasSavings();
  const records = usePlanStore(selectRecords);

  const { monthIndex, date, amount } = milestoneOf(projection, kind);
  const status = milestoneStatus(projection, records, kind);
  const { text, tone, fill } = STATUSES[status === 'never' && !hasSavings ? 'unknown' : status];
  const isReached = status === 'reached';
  const reachedOn = firstReachedOn(records, kind) ?? (isReached && date);
  const reachedAge =
    reachedOn && spanText(Math.max(1, ageInMonths(plan.profile.birthDate, reachedOn)));
  // With no date, a target that moves is the one for stopping now.
  const isAmountForNow =
    kind === 'coast' || (projection.fiMonthIndex === null && hasMovingTarget(projection));

  async function askToClear() {
    const isConfirmed = await ask({
      icon: Eraser,
      title: 'Clear this record?',
      text: `This removes the note that you reached ${MILESTONE_NAMES[kind]} on ${longDay(reachedOn)}. Do this if a typo caused it.`,
      confirmLabel: 'Clear',
    });
    if (isConfirmed) save(clearMilestone(kind));
  }

  return (
    <Card testID={`milestone-${kind}`} endsInRow>
      <View style={styles.top}>
        <IconDisc icon={isReached ? Check : ICONS[kind]} tone={isReached ? 'good' : 'accent'} />
        <WrapRow style={styles.name}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {MILESTONE_NAMES[kind]}
          </AppText>
          <AppText
            variant="tag"
            tone={tone}
            style={[styles.badge, { backgroundColor: colors[fill] }]}
          >
            {text}
          </AppText>
        </WrapRow>
      </View>
      <HelpText style={styles.meaning}>
        {MEANINGS[kind]({ plan, projection, today, format })}
      </HelpText>
      {reachedOn && <ValueRow text={`Reached at ${reachedAge}`} value={longDay(reachedOn)} />}
      {monthIndex > 0 && (
        <ValueRow
          text={`${reachedOn ? 'Again at' : 'At'} age ${ageAt(projection, monthIndex)}`}
          value={longMonth(date)}
        />
      )}
      {reachedOn && hasSavings && monthIndex === null && (
        <ValueRow text="Again" value={NOT_REACHED} />
      )}
      <ValueRow
        text={isAmountForNow ? 'Amount needed today' : 'Amount needed'}
        value={format.neededMoney(amount)}
      />
      {status === 'previous' && <LinkButton title="Clear this record" onPress={askToClear} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.mid },
  name: { flex: 1 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm + 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  meaning: { marginVertical: SPACE.sm },
});
