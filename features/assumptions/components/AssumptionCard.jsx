// One assumption: its numeric entry, its slider, a line of help, and Restore default.
import { StyleSheet, View } from 'react-native';
import { leverOf } from '@/engine';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Card from '@/shared/components/cards/Card';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import FieldNote from '@/shared/forms/fields/FieldNote';
import InputBox from '@/shared/forms/fields/InputBox';
import { useEntryField } from '@/shared/forms/fields/useEntryField';
import { UNSAVED } from '@/shared/forms/useSavedField';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { useAssumption } from '../hooks/useAssumption';
import LastedShare from './LastedShare';
import StopSlider from './StopSlider';

/** An assumption's numeric entry, which also shows its slider's value during a drag. */
function AssumptionInput({ form, name, field }) {
  const { inputProps } = useEntryField(form, name, field);
  const { mode, unit, isFixed, show, scale } = form.rules[name];

  return (
    <InputBox
      {...inputProps}
      liveText={({ plan }) => show(leverOf(plan, mode))}
      compactFor={show(scale.valueAt(Math.max(0, scale.lastIndex - 1)))}
      unit={unit}
      readOnly={isFixed}
    />
  );
}

const MOST_LINES = 3;

/** The line under a slider: its error, or help that follows the preview. */
function AssumptionNote({ help, error }) {
  const { textScale, lineOf } = useLook();
  const line = <LiveFigure wraps variant="caption" tone="muted" text={help} />;

  // Enlarged text, and errors, take as many lines as they need. The help has one to spare for a drag.
  return (
    <View style={styles.note}>
      <FieldNote error={error} />
      {!error && textScale > 1 && <View style={{ paddingBottom: lineOf('caption') }}>{line}</View>}
      {!error && textScale <= 1 && (
        <FixedBlock height={MOST_LINES * lineOf('caption')} style={styles.middle}>
          {line}
        </FixedBlock>
      )}
    </View>
  );
}

/**
 * @param {{ shown: number, stored?: number | null }} props.byDefault
 * @param {boolean} props.isDefault Whether the saved value is the default.
 * @param {string | null} [props.remark] A sentence of any length, under the help.
 * @param {number} props.interruptions A new count puts the slider back where it rests.
 */
export default function AssumptionCard({
  form,
  name,
  byDefault,
  isDefault,
  remark,
  interruptions,
  onLayout,
}) {
  const { label, scale, unit, help, isFixed, hasNoDefault, hasOdds, show } = form.rules[name];
  const { field, error, thumbValue, ...slider } = useAssumption(form, name, byDefault);
  const { retry } = field;

  return (
    <Card testID={`assumption-${name}`} style={styles.card} onLayout={onLayout}>
      <WrapRow style={styles.top}>
        <AppText id={`${name}-label`} variant="label">
          {label}
        </AppText>
        <AssumptionInput form={form} name={name} field={field} />
      </WrapRow>
      {scale.lastIndex > 0 && (
        <StopSlider
          key={interruptions}
          label={label}
          scale={scale}
          value={thumbValue}
          valueText={`${show(thumbValue)}${unit ?? ''}`}
          {...slider}
        />
      )}
      <WrapRow>
        <AssumptionNote help={help} error={error ?? (retry ? UNSAVED : undefined)} />
        {retry && <LinkButton title="Try again" variant="tag" onPress={retry} />}
        {!retry && !isFixed && !hasNoDefault && (
          <LinkButton
            title="Restore default"
            variant="tag"
            accessibilityHint={label}
            aria-describedby={`${name}-label`}
            disabled={isDefault && thumbValue === byDefault.shown && !error}
            onPress={() => slider.onCommit(byDefault.shown)}
          />
        )}
      </WrapRow>
      <FieldNote help={remark} style={styles.remark} />
      {hasOdds && <LastedShare testID={`lasted-${name}`} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  remark: { paddingBottom: SPACE.mid },
  middle: { justifyContent: 'center' },
  card: { paddingTop: SPACE.mid, paddingBottom: SPACE.xs },
  top: { rowGap: SPACE.xs },
});
