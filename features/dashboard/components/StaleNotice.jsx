// One line above the date, once any balance is over a month old.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Touchable from '../../../shared/components/Touchable';
import { RADIUS, SPACE } from '../../../shared/constants/theme';
import { useLook } from '../../../shared/hooks/useLook';

const NOTICE = 'Balances over a month old push this date later.';
const ACTION = 'Update balances';

export default function StaleNotice() {
  const navigation = useNavigation();
  const { colors } = useLook();
  return (
    <Touchable
      label={`${NOTICE} ${ACTION}`}
      onPress={() => navigation.navigate('Balances')}
      style={[styles.notice, { backgroundColor: colors.cautionTint }]}
    >
      <AppText variant="caption" tone="caution" center>
        {NOTICE}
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
