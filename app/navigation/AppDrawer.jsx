// The one navigator.
import { createDrawerNavigator } from '@react-navigation/drawer';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import DashboardScreen from '@/features/dashboard/screens/DashboardScreen';
import { SPACE } from '@/shared/constants/theme';
import { APP_NAME } from '@/shared/constants/wording';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useLook } from '@/shared/hooks/useLook';
import { resultPhrase } from '@/shared/utils/resultWords';
import { capitalised } from '@/shared/utils/timeFormat';
import { usePlanStore } from '@/store/planStore';
import { selectDialPreview, selectHasSavings } from '@/store/selectors';
import Later from '../launch/Later';
import DrawerMenu from './DrawerMenu';
import RouteFrame from './RouteFrame';
import { ROUTES } from './routes';

// Already so on phones. On the web it takes hidden screens out of layout and the tab order.
if (Platform.OS === 'web') enableScreens();

const Drawer = createDrawerNavigator();
const DOCUMENT_TITLE = { formatter: () => APP_NAME };

const LaterRoute = (props) => <Later screen={props.route.name} {...props} />;

const renderMenu = (props) => <DrawerMenu {...props} />;

/** Has a phone's screen reader say the date whenever a save or the dial has moved it. */
function ResultAnnouncer() {
  const projection = usePlanStore(
    (state) => selectHasSavings(state) && selectDialPreview(state).projection,
  );
  useAnnouncement(projection && capitalised(resultPhrase(projection)));
  return null;
}

export default function AppDrawer({ firstRoute }) {
  const { colors, scheme } = useLook();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [colors, scheme]);

  return (
    <NavigationContainer theme={theme} documentTitle={DOCUMENT_TITLE}>
      <Drawer.Navigator
        initialRouteName={firstRoute}
        backBehavior="history"
        drawerContent={renderMenu}
        screenLayout={({ route, children }) => (
          <RouteFrame name={route.name} isFirst={route.name === firstRoute}>
            {children}
          </RouteFrame>
        )}
        screenOptions={({ route }) => ({
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width: 280 },
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: 'Close menu',
          // No wider than the page's margin, so that it never takes a drag from a control.
          swipeEdgeWidth: SPACE.md,
          swipeEnabled: !ROUTES[route.name].isInner,
        })}
      >
        {Object.keys(ROUTES).map((name) => (
          <Drawer.Screen
            key={name}
            name={name}
            component={name === 'Dashboard' ? DashboardScreen : LaterRoute}
          />
        ))}
      </Drawer.Navigator>
      <ResultAnnouncer />
    </NavigationContainer>
  );
}
