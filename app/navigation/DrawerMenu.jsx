// The drawer: a brand block, then a row for each screen.
import { useDrawerStatus } from '@react-navigation/drawer';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Touchable from '@/shared/components/buttons/Touchable';
import BrandMark from '@/shared/components/cards/BrandMark';
import AppText from '@/shared/components/text/AppText';
import HelpText from '@/shared/components/text/HelpText';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { APP_NAME } from '@/shared/constants/wording';
import { useFirstFrameDone } from '@/shared/hooks/useFirstFrameDone';
import { useLook } from '@/shared/hooks/useLook';
import { routesWith } from './routes';

export default function DrawerMenu({ state, navigation }) {
  const { colors } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const isClosed = useDrawerStatus() === 'closed';
  if (!useFirstFrameDone()) return null;

  return (
    <ScrollView
      role="navigation"
      aria-label="Menu"
      aria-hidden={isClosed}
      inert={isClosed}
      contentContainerStyle={[
        styles.menu,
        { paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.md },
      ]}
    >
      <View style={styles.brand}>
        <BrandMark size={56} />
        <View>
          <AppText variant="title">{APP_NAME}</AppText>
          <HelpText>Private, and on this device</HelpText>
        </View>
      </View>
      {routesWith('icon').map(([name, { icon: Icon, title = name }]) => {
        const isCurrent = name === state.routeNames[state.index];
        return (
          <Touchable
            key={name}
            label={title}
            aria-current={isCurrent ? 'page' : undefined}
            accessibilityState={{ selected: isCurrent }}
            onPress={() => {
              navigation.navigate(name);
              navigation.closeDrawer();
            }}
            style={[styles.row, isCurrent && { backgroundColor: colors.tint }]}
          >
            <Icon size={22} color={isCurrent ? colors.accent : colors.muted} />
            <AppText
              variant={isCurrent ? 'strong' : 'body'}
              tone={isCurrent ? 'accent' : 'text'}
              style={styles.name}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
  brand: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  name: { flex: 1 },
});
