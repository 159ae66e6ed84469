// Every route. One with an `icon` is in the drawer, under its `title` or else its name.
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Settings from 'lucide-react-native/icons/settings';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';

/**
 * `screen` is a function, so that a screen's code first runs when it is opened. A route that `stays`
 * remains mounted while hidden and keeps its scroll position; the others start afresh each time.
 * `isInner` routes have a Back button, and neither the menu nor the bottom bar. One of those stays
 * only while Back leads to it.
 */
export const ROUTES = {
  Dashboard: {
    screen: () => require('@/features/dashboard/screens/DashboardScreen').default,
    icon: LayoutDashboard,
    isTab: true,
    stays: true,
  },
  Accounts: {
    screen: () => require('@/features/accounts/screens/AccountsScreen').default,
    icon: Wallet,
    isTab: true,
    stays: true,
  },
  Events: {
    screen: () => require('@/features/events/screens/EventsScreen').default,
    icon: CalendarRange,
    isTab: true,
    stays: true,
  },
  Assumptions: {
    screen: () => require('@/features/assumptions/screens/AssumptionsScreen').default,
    icon: SlidersHorizontal,
    isTab: true,
  },
  Milestones: {
    screen: () => require('@/features/milestones/screens/MilestonesScreen').default,
    icon: Flag,
    isTab: true,
  },
  Progress: {
    screen: () => require('@/features/progress/screens/ProgressScreen').default,
    icon: TrendingUp,
    isInner: true,
    stays: true,
  },
  Odds: {
    screen: () => require('@/features/odds/screens/OddsScreen').default,
    title: 'Will it last?',
    icon: Hourglass,
    isInner: true,
  },
  Compare: {
    screen: () => require('@/features/compare/screens/CompareScreen').default,
    title: 'Compare plans',
    icon: Columns3,
    isInner: true,
  },
  Profile: {
    screen: () => require('@/features/profile/components/ProfileForm').default,
    icon: UserRound,
    isInner: true,
  },
  Settings: {
    screen: () => require('@/features/settings/screens/SettingsScreen').default,
    icon: Settings,
  },
  AccountEdit: {
    screen: () => require('@/features/accounts/screens/AccountEditScreen').default,
    isInner: true,
  },
  EventEdit: {
    screen: () => require('@/features/events/screens/EventEditScreen').default,
    isInner: true,
  },
  Balances: {
    screen: () => require('@/features/accounts/screens/BalancesScreen').default,
    isInner: true,
  },
  MonthEdit: {
    screen: () => require('@/features/progress/past/MonthEditScreen').default,
    isInner: true,
  },
  Import: {
    screen: () => require('@/features/progress/past/ImportScreen').default,
    isInner: true,
  },
  Breakdown: {
    screen: () => require('@/features/breakdown/screens/BreakdownScreen').default,
    isInner: true,
  },
};

export const routesWith = (field) => Object.entries(ROUTES).filter(([, route]) => route[field]);
