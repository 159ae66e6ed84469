// One line above the date, once a balance is over a month old or a date has arrived.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import AppText from '@/shared/components/text/AppText';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useBalancesNotice } from '@/store/notices';

const ACTION = 'Update balances';

export default function BalancesNotice() {
  const navigation = useNavigation();
  const { colors } = useLook();
  const notice = useBalancesNotice();
  if (!notice) return null;

  return (
    <Touchable
      label={`${notice}. ${ACTION}`}
      onPress={() => navigation.navigate('Balances')}
      style={[styles.notice, { backgroundColor: colors.cautionTint }]}
    >
      <AppText variant="caption" tone="caution" center>
        {notice}
      </AppText>
      <AppText variant="tag" tone="accent" center>
        {ACTION}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.control },
});
