// A label above a control, and help or an error below it.
import { StyleSheet, View } from 'react-native';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import FieldNote from './FieldNote';

export default function FieldFrame({ label, help, error, children }) {
  return (
    <View style={styles.frame}>
      {label && (
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      <FieldNote help={help} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACE.xs + 2 }, label: { textAlign: 'left' } });
