// A screen's frame: clear of the system bars and the keyboard, with an optional pinned footer.
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_COLUMN, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

export default function Page({ footer, children }) {
  const { colors } = useLook();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.page,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };

  // Android draws edge to edge and does not resize for the keyboard, so both phones pad. The
  // keyboard covers the home bar, so the offset takes off the footer's padding for that bar.
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottom : 0}
      style={[styles.page, frame]}
    >
      {children}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  footer: { ...PAGE_COLUMN, gap: SPACE.sm, paddingTop: SPACE.sm },
});
