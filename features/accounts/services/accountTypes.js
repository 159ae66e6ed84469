// How each account type is named and drawn.
import Banknote from 'lucide-react-native/icons/banknote';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Shapes from 'lucide-react-native/icons/shapes';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const TYPE_LOOKS = {
  pretax: { label: 'Retirement pre-tax', icon: Landmark },
  roth: { label: 'Retirement after-tax', icon: PiggyBank },
  hsa: { label: 'Health savings', icon: HeartPulse },
  brokerage: { label: 'Brokerage', icon: TrendingUp },
  cash: { label: 'Cash', icon: Banknote },
  other: { label: 'Other', icon: Shapes },
};
