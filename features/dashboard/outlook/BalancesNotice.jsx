// One line under the date that tells of a loan's end, or asks for balances: fresh ones, or the first.
import { StyleSheet } from 'react-native';
import { currentSpendingOf } from '@/engine';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { BALANCES_REASONS, MILESTONE_NAMES } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { tellNews } from '@/shared/services/messages';
import { eventNames } from '@/shared/utils/resultWords';
import { countOf } from '@/shared/utils/timeFormat';
import { dismissEndings } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import {
  selectBalancesReason,
  selectEstimateCount,
  selectHasSavings,
  selectNeedsAccount,
  useFormat,
  usePlan,
} from '@/store/selectors';
import NoticeTile from './NoticeTile';

const UPDATE = { action: 'Update balances', to: 'Balances' };
const SET_UP = {
  notice: 'Only your events count so far',
  action: 'Add an account to complete Setup',
  to: ['AccountEdit', { id: null }],
  brief: { text: 'No account yet', action: 'Complete Setup' },
};

/** Tells once of the loans and cuts that have taken effect by themselves. */
function endingNotice(plan, { money }) {
  const ended = plan.events.filter(({ was }) => was);
  if (ended.length === 0) return null;
  const verb = ended.every(({ was }) => was === 'paymentEnds') ? 'ended' : 'took effect';
  const notice = `${eventNames(ended, 1)} ${verb}, so you now spend ${money(currentSpendingOf(plan))} a year`;
  const dismiss = () => save(dismissEndings());
  const explain = async () => (await dismiss()) && tellNews('Spending fell', `${notice}.`);
  return {
    notice,
    action: 'Got it',
    onPress: dismiss,
    brief: { text: 'Spending fell', action: 'See why', onPress: explain },
  };
}

/** What to ask for, in full and in `brief`; or null. */
export function useBalancesRequest() {
  const isEventsAlone = usePlanStore(
    (state) => selectHasSavings(state) && selectNeedsAccount(state),
  );
  const reason = usePlanStore(selectBalancesReason);
  const count = usePlanStore(selectEstimateCount);
  const ending = endingNotice(usePlan(), useFormat());
  if (ending) return ending;
  if (isEventsAlone) return SET_UP;
  if (!reason) return null;

  const asking = (notice, text) => ({ ...UPDATE, notice, brief: { text, action: UPDATE.action } });
  if (reason !== 'stale')
    return asking(BALANCES_REASONS[reason], `${MILESTONE_NAMES[reason]} is due`);
  const estimates = count === 1 ? '1 balance is an estimate' : `${count} balances are estimates`;
  return asking(estimates, countOf(count, 'estimate'));
}

export function BalancesTile({ width }) {
  const { notice, to, brief } = useBalancesRequest();
  return (
    <NoticeTile
      label={`${notice}.`}
      read={() => ({ text: brief.text, isWarning: true })}
      action={brief.action}
      onPress={brief.onPress}
      {...{ to, width }}
    />
  );
}

export default function BalancesNotice() {
  const { colors } = useLook();
  const request = useBalancesRequest();
  if (!request) return null;

  const { notice, action, to, onPress } = request;
  return (
    <Touchable
      label={`${notice}. ${action}`}
      {...{ to, onPress }}
      style={[styles.notice, { backgroundColor: colors.cautionTint }]}
    >
      <Caption tone="caution" center>
        {notice}
      </Caption>
      <AppText variant="tag" tone="accent" center>
        {action}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.control },
});
