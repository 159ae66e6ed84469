// One assumption: its numeric entry, its slider, a line of help, and Restore default.
import { StyleSheet } from 'react-native';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import LinkButton from '../../../shared/components/LinkButton';
import Spread from '../../../shared/components/Spread';
import { SPACE } from '../../../shared/constants/theme';
import { UNSAVED } from '../../../shared/hooks/useSavedField';
import { useAssumption } from '../hooks/useAssumption';
import AssumptionInput from './AssumptionInput';
import AssumptionNote from './AssumptionNote';
import StopSlider from './StopSlider';

/**
 * @param {{ shown: number, stored: number | null }} props.byDefault
 * @param {boolean} props.isDefault Whether the saved value is the default.
 * @param {number} props.interruptions A new count puts the slider back where it rests.
 */
export default function AssumptionCard({ form, name, byDefault, isDefault, interruptions }) {
  const { label, scale, unit, help, isFixed, show } = form.rules[name];
  const { field, error, thumbValue, preview, commit, cancel } = useAssumption(
    form,
    name,
    byDefault,
  );
  const { retry } = field;

  return (
    <Card testID={`assumption-${name}`} style={styles.card}>
      <Spread style={styles.top}>
        <AppText id={`${name}-label`} variant="label">
          {label}
        </AppText>
        <AssumptionInput form={form} name={name} field={field} />
      </Spread>
      {scale.lastIndex > 0 && (
        <StopSlider
          key={interruptions}
          label={label}
          scale={scale}
          value={thumbValue}
          valueText={`${show(thumbValue)}${unit ?? ''}`}
          onPreview={preview}
          onCommit={commit}
          onCancel={cancel}
        />
      )}
      <Spread>
        <AssumptionNote help={help} error={error ?? (retry ? UNSAVED : undefined)} />
        {retry && <LinkButton title="Try again" variant="tag" onPress={retry} />}
        {!retry && !isFixed && (
          <LinkButton
            title="Restore default"
            variant="tag"
            accessibilityHint={label}
            aria-describedby={`${name}-label`}
            disabled={isDefault && thumbValue === byDefault.shown && !error}
            onPress={() => commit(byDefault.shown)}
          />
        )}
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.md - SPACE.xs, paddingBottom: SPACE.xs },
  top: { rowGap: SPACE.xs },
});
