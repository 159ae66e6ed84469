// A label above a control, and help or an error below it.
import { StyleSheet } from 'react-native';
import Stack from '@/shared/components/layout/Stack';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import FieldNote from './FieldNote';

export default function FieldFrame({ label, help, error, children }) {
  return (
    <Stack gap={SPACE.xs + 2}>
      {label && (
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
      )}
      {children}
      <FieldNote help={help} error={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { textAlign: 'left' } });
