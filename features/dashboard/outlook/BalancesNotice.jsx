// One line under the date that asks for balances: fresh ones, or the first for a plan of events alone.
import { StyleSheet } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { BALANCES_REASONS } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import { usePlanStore } from '@/store/planStore';
import {
  selectBalancesReason,
  selectEstimateCount,
  selectHasSavings,
  selectNeedsAccount,
} from '@/store/selectors';

const UPDATE = { action: 'Update balances', route: 'Balances' };
const SET_UP = {
  notice: 'Only your events count so far',
  action: 'Add an account to complete Setup',
  route: ['AccountEdit', { id: null }],
};

export default function BalancesNotice() {
  const { colors } = useLook();
  const isEventsAlone = usePlanStore(
    (state) => selectHasSavings(state) && selectNeedsAccount(state),
  );
  const reason = usePlanStore(selectBalancesReason);
  const count = usePlanStore(selectEstimateCount);
  const estimates = count === 1 ? '1 balance is an estimate' : `${count} balances are estimates`;
  const update = {
    ...UPDATE,
    notice: reason === 'stale' && count > 0 ? estimates : BALANCES_REASONS[reason],
  };
  const { notice, action, route } = isEventsAlone ? SET_UP : update;
  if (!notice) return null;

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
