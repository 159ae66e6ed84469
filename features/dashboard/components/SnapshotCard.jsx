// The Dashboard of the saved plan, as it is exported.
import { StyleSheet, View } from 'react-native';
import AppText from '../../../shared/components/AppText';
import { SPACE } from '../../../shared/constants/theme';
import { APP_NAME, SHORT_DISCLAIMER } from '../../../shared/constants/wording';
import { useLook } from '../../../shared/hooks/useLook';
import { longDay } from '../../../shared/utils/timeFormat';
import { selectSaved, usePlan, useToday } from '../../../store/selectors';
import Outlook from './Outlook';

export default function SnapshotCard() {
  const { pageWidth } = useLook();
  const today = useToday();
  const balanceDay = usePlan().today;
  return (
    <View style={[styles.card, { width: pageWidth + 2 * SPACE.md }]}>
      <AppText variant="tag" tone="muted" center>
        {`${APP_NAME} · ${longDay(today)}`}
        {balanceDay !== today && `\nBalances from ${longDay(balanceDay)}`}
      </AppText>
      <Outlook select={selectSaved} />
      <AppText variant="caption" tone="muted" center>
        {SHORT_DISCLAIMER}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.md, gap: SPACE.sm } });
