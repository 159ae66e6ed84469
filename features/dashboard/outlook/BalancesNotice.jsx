// One line under the date that asks for balances: fresh ones, or the first for a plan of events alone.
import { StyleSheet } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { BALANCES_REASONS, MILESTONE_NAMES } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { countOf } from '@/shared/utils/timeFormat';
import { usePlanStore } from '@/store/planStore';
import {
  selectBalancesReason,
  selectEstimateCount,
  selectHasSavings,
  selectNeedsAccount,
} from '@/store/selectors';
import NoticeTile from './NoticeTile';

const UPDATE = { action: 'Update balances', route: 'Balances' };
const SET_UP = {
  notice: 'Only your events count so far',
  action: 'Add an account to complete Setup',
  route: ['AccountEdit', { id: null }],
  brief: { text: 'No account yet', action: 'Complete Setup' },
};

/** What to ask for, in full and in `brief`; or null. */
export function useBalancesRequest() {
  const isEventsAlone = usePlanStore(
    (state) => selectHasSavings(state) && selectNeedsAccount(state),
  );
  const reason = usePlanStore(selectBalancesReason);
  const count = usePlanStore(selectEstimateCount);
  if (isEventsAlone) return SET_UP;
  if (!reason) return null;

  const asking = (notice, text) => ({ ...UPDATE, notice, brief: { text, action: UPDATE.action } });
  if (reason !== 'stale')
    return asking(BALANCES_REASONS[reason], `${MILESTONE_NAMES[reason]} is due`);
  if (count === 0) return asking(BALANCES_REASONS.stale, 'Out of date');
  const estimates = count === 1 ? '1 balance is an estimate' : `${count} balances are estimates`;
  return asking(estimates, countOf(count, 'estimate'));
}

export function BalancesTile({ width }) {
  const { notice, route, brief } = useBalancesRequest();
  return (
    <NoticeTile
      label={`${notice}.`}
      read={() => ({ text: brief.text, isWarning: true })}
      action={brief.action}
      to={route}
      width={width}
    />
  );
}

export default function BalancesNotice() {
  const { colors } = useLook();
  const request = useBalancesRequest();
  if (!request) return null;

  const { notice, action, route } = request;
  return (
    <Touchable
      label={`${notice}. ${action}`}
      to={route}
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
