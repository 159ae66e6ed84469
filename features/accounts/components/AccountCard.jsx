// An account's name, type, balance and monthly contribution, and any lock, steady growth or limit.
import { StyleSheet, View } from 'react-native';
import { isSteady } from '@/engine';
import Card from '@/shared/components/cards/Card';
import IconDisc from '@/shared/components/cards/IconDisc';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { stepOf } from '@/shared/utils/dateMeaning';
import { shortDay } from '@/shared/utils/timeFormat';
import { usePlanStore } from '@/store/planStore';
import { selectSaved, useFormat } from '@/store/selectors';
import { TYPE_LOOKS } from '../services/accountTypes';
import { lockSummary } from '../services/lockWords';

const MIN_WIDTH_FOR_ICON = 280;

function traitsOf(account, lock, { money, percent }) {
  const { isCash, returnPct = null, keepUpTo = null, paidIn = null } = account;
  return [
    lock,
    lock && paidIn !== null && `${money(paidIn)} paid in`,
    returnPct === null
      ? isCash && 'Keeps pace with inflation'
      : `Earns ${percent(returnPct)} a year`,
    isSteady(account) && keepUpTo !== null && `Up to ${money(keepUpTo)}`,
  ].filter(Boolean);
}

export default function AccountCard({ account, isStale, ...button }) {
  const format = useFormat();
  const { cardWidth, textScale } = useLook();
  const { label: type, icon } = TYPE_LOOKS[account.type];
  const balance = format.money(account.balance);
  const isWorking = usePlanStore(({ plan }) => !plan.profile.stoppedOn);
  const monthly =
    isWorking &&
    `${account.monthlyContribution > 0 ? '+' : ''}${format.money(account.monthlyContribution)} a month`;
  const age = isStale && `Over a month old: from ${shortDay(account.balanceDay)}`;
  const lock = usePlanStore((state) =>
    lockSummary(account, state.plan.profile, state.today, format, stepOf(selectSaved(state)).verb),
  );
  const traits = traitsOf(account, lock, format);
  const label = [account.name, type, balance, monthly, ...traits, age].filter(Boolean).join(', ');

  return (
    <Card label={label} style={styles.card} {...button}>
      {cardWidth / textScale >= MIN_WIDTH_FOR_ICON && <IconDisc icon={icon} />}
      <View style={styles.lines}>
        <WrapRow>
          <AppText variant="strong" style={styles.words}>
            {account.name}
          </AppText>
          <Figure>{balance}</Figure>
        </WrapRow>
        <WrapRow>
          <Caption style={styles.words}>{type}</Caption>
          {monthly && (
            <Figure variant="caption" tone="muted">
              {monthly}
            </Figure>
          )}
        </WrapRow>
        {traits.length > 0 && <AppText variant="caption">{traits.join(' · ')}</AppText>}
        <Caption tone="caution">{age}</Caption>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.mid },
  lines: { flex: 1, gap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '45%', minWidth: 0, textAlign: 'left' },
});
