// The floating pill of tabs. It drives the drawer's routes, and hides while the keyboard is up.
import { memo, useSyncExternalStore } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import Touchable from '@/shared/components/buttons/Touchable';
import { useBarLift } from '@/shared/components/layout/useScrollProps';
import AppText from '@/shared/components/text/AppText';
import { BOTTOM_BAR_HEIGHT, RADIUS, SHADOW, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { routesWith } from './routes';

// VoiceOver has no trait for a tab, and would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// On a narrower page, only the current tab keeps its label.
const MIN_WIDTH_FOR_LABELS = 340;

function watchKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function BottomBar({ current }) {
  const { colors, pageWidth } = useLook();
  const bottom = useBarLift();
  const isTyping = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  if (isTyping) return null;

  const pill = { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View role="navigation" aria-label="Tabs" style={[styles.dock, { bottom, width: pageWidth }]}>
      <View style={[styles.curtain, { bottom: -bottom, backgroundColor: colors.page }]} />
      <View role="tablist" style={[styles.pill, pill]}>
        {routesWith('isTab').map(([name, { icon: Icon }]) => {
          const isCurrent = name === current;
          const tone = isCurrent ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              label={name}
              aria-selected={isCurrent}
              to={name}
              style={[styles.tab, isCurrent && { backgroundColor: colors.tint }]}
            >
              <Icon size={21} color={colors[tone]} strokeWidth={isCurrent ? 2.2 : 1.7} />
              {(isCurrent || pageWidth >= MIN_WIDTH_FOR_LABELS) && (
                <AppText variant="tab" tone={tone}>
                  {name}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export default memo(BottomBar);

const styles = StyleSheet.create({
  dock: { position: 'absolute', alignSelf: 'center' },
  // Hides what scrolls past below the pill.
  curtain: { position: 'absolute', top: BOTTOM_BAR_HEIGHT / 2, left: 0, right: 0 },
  pill: {
    ...SHADOW.floating,
    flexDirection: 'row',
    height: BOTTOM_BAR_HEIGHT,
    padding: SPACE.xs + 1,
    borderRadius: RADIUS.round,
    borderWidth: 1,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, borderRadius: RADIUS.round },
});
