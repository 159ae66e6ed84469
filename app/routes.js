// Every route. One with an `icon` is in the drawer.
import Flag from 'lucide-react-native/icons/flag';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import AccountEditScreen from '../features/accounts/screens/AccountEditScreen';
import AccountsScreen from '../features/accounts/screens/AccountsScreen';
import BalancesScreen from '../features/accounts/screens/BalancesScreen';
import AssumptionsScreen from '../features/assumptions/screens/AssumptionsScreen';
import BreakdownScreen from '../features/dashboard/screens/BreakdownScreen';
import DashboardScreen from '../features/dashboard/screens/DashboardScreen';
import MilestonesScreen from '../features/milestones/screens/MilestonesScreen';
import ProfileScreen from '../features/profile/screens/ProfileScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';

/**
 * `screen` is a function, so that a screen's code first runs when it is opened. A route that `stays`
 * remains mounted while hidden and keeps its scroll position; the others start afresh each time.
 * `isInner` routes have a Back button, and neither the menu nor the bottom bar.
 */
export const ROUTES = {
  Dashboard: { screen: () => DashboardScreen, icon: LayoutDashboard, isTab: true, stays: true },
  Accounts: { screen: () => AccountsScreen, icon: Wallet, isTab: true, stays: true },
  Assumptions: { screen: () => AssumptionsScreen, icon: SlidersHorizontal, isTab: true },
  Milestones: { screen: () => MilestonesScreen, icon: Flag, isTab: true },
  Profile: { screen: () => ProfileScreen, icon: UserRound, isInner: true },
  Settings: { screen: () => SettingsScreen, icon: Settings },
  AccountEdit: { screen: () => AccountEditScreen, isInner: true },
  Balances: { screen: () => BalancesScreen, isInner: true },
  Breakdown: { screen: () => BreakdownScreen, isInner: true },
};

export const routesWith = (field) => Object.entries(ROUTES).filter(([, route]) => route[field]);
