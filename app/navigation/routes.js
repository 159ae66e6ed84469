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
 * A route that `stays` remains mounted while hidden and keeps its scroll position; the others start afresh each time.
 * `isInner` routes have a Back button, and neither the menu nor the bottom bar. One of those stays
 * only while Back leads to it.
 */
export const ROUTES = {
  Dashboard: { icon: LayoutDashboard, isTab: true, stays: true },
  Accounts: { icon: Wallet, isTab: true, stays: true },
  Events: { icon: CalendarRange, isTab: true, stays: true },
  Assumptions: { icon: SlidersHorizontal, isTab: true },
  Milestones: { icon: Flag, isTab: true },
  Progress: { icon: TrendingUp, isInner: true, stays: true },
  Odds: { title: 'Will it last?', icon: Hourglass, isInner: true },
  Compare: { title: 'Compare plans', icon: Columns3, isInner: true },
  Profile: { icon: UserRound, isInner: true },
  Settings: { icon: Settings },
  AccountEdit: { isInner: true },
  EventEdit: { isInner: true },
  Balances: { isInner: true },
  MonthEdit: { isInner: true },
  Import: { isInner: true },
  Breakdown: { isInner: true },
};

export const routesWith = (field) => Object.entries(ROUTES).filter(([, route]) => route[field]);
