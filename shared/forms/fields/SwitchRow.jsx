// A switch with its title, and any help, to the left.
import { StyleSheet, View } from 'react-native';
import Toggle from '@/shared/components/buttons/Toggle';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';

/** `label` is its accessible name where the title alone is not enough. */
export default function SwitchRow({ title, label = title, help, isBold = help, isOn, onChange }) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant={isBold ? 'label' : 'small'}>{title}</AppText>
        {help && <Caption>{help}</Caption>}
      </View>
      <Toggle label={label} isOn={isOn} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
