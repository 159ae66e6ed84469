// The optional assumptions, under "More". It starts open if one is set, and always names those that are.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { leverOf } from '@/engine';
import Card from '@/shared/components/cards/Card';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { finishTyping } from '@/shared/forms/typing';
import { useLook } from '@/shared/hooks/useLook';
import { usePlan } from '@/store/selectors';

/** `defaultOf` and `cardFor` take a field's name. `wanted` names a field that must be in view. */
export default function MoreAssumptions({ form, defaultOf, cardFor, wanted }) {
  const { colors } = useLook();
  const plan = usePlan();
  const rows = Object.entries(form.rules)
    .filter(([, { isOptional }]) => isOptional)
    .map(([name, { mode, label, show, unit }]) => {
      const value = leverOf(plan, mode);
      const isSet = value !== defaultOf(name);
      return { name, label, isSet, text: isSet ? `${label} ${show(value)}${unit}` : label };
    });
  const [isOpen, setOpen] = useState(rows.some(({ name, isSet }) => isSet || name === wanted));
  // While open it leaves the values out: a longer summary could wrap, and push the sliders down.
  const summary = rows.map(({ label, text }) => (isOpen ? label : text)).join(' · ');
  const Chevron = isOpen ? ChevronUp : ChevronDown;

  /** Text that could not be saved must not go on moving the date from out of sight. */
  function close() {
    finishTyping();
    for (const { name } of rows) {
      form.methods.setValue(name, form.written[name]);
      form.methods.clearErrors(name);
    }
    setOpen(false);
  }

  return (
    <>
      <Card
        label="More"
        aria-expanded={isOpen}
        accessibilityHint={summary}
        aria-describedby="more-summary"
        onPress={isOpen ? close : () => setOpen(true)}
        style={styles.card}
      >
        <View style={styles.words}>
          <AppText variant="label">More</AppText>
          <Caption id="more-summary">{summary}</Caption>
        </View>
        <Chevron size={20} color={colors.muted} />
      </Card>
      {isOpen && rows.map(({ name }) => cardFor(name))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.mid },
  words: { flex: 1, gap: 2 },
});
