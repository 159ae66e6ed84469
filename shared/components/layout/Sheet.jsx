// A sheet that rises from the foot of the screen. Render it only while it is open.
import { useEffect, useImperativeHandle } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PAGE_WIDTH, RADIUS, SPACE, FIRM_SPRING } from '@/shared/constants/theme';
import { useFieldReveal } from '@/shared/forms/useFieldReveal';
import { useLook } from '@/shared/hooks/useLook';
import { aloud } from '@/shared/utils/numberFormat';
import TapShield from './TapShield';

const RISE = 120;

/** A `footer` stays in view while the rest scrolls. `onTapOutside` is for a sheet that such a tap must not close. */
export default function Sheet({
  label,
  onClose,
  onTapOutside = onClose,
  footer,
  scrollRef,
  children,
}) {
  const { colors } = useLook();
  const foot = { paddingBottom: useSafeAreaInsets().bottom + SPACE.lg };
  const revealProps = useFieldReveal();
  useImperativeHandle(scrollRef, () => revealProps.ref.current);
  const translateY = useSharedValue(RISE);
  useEffect(() => {
    Keyboard.dismiss();
    translateY.set(withSpring(0, FIRM_SPRING));
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={aloud(label)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: colors.scrim }]}
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        <Animated.View
          style={[styles.sheet, { backgroundColor: colors.card, transform: [{ translateY }] }]}
        >
          <ScrollView
            {...revealProps}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, footer ? styles.aboveFooter : foot]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.content, foot]}>{footer}</View>}
        </Animated.View>
        <Pressable role="button" aria-label="Close" style={styles.outside} onPress={onTapOutside} />
        <TapShield />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that focus starts in the sheet and not on the space above it.
  scrim: { flex: 1, flexDirection: 'column-reverse' },
  outside: { flex: 1 },
  sheet: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    maxHeight: '90%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  aboveFooter: { paddingBottom: SPACE.md },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.lg },
});
