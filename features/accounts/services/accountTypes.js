// How each account type is named, drawn and explained.
import Banknote from 'lucide-react-native/icons/banknote';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Shapes from 'lucide-react-native/icons/shapes';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const TYPE_LOOKS = {
  pretax: {
    label: 'Retirement pre-tax',
    icon: Landmark,
    examples: 'a 401(k), traditional IRA or SIPP',
    isForRetirement: true,
  },
  roth: {
    label: 'Retirement after-tax',
    icon: PiggyBank,
    examples: 'a Roth IRA or Roth 401(k)',
    isForRetirement: true,
  },
  hsa: { label: 'Health savings', icon: HeartPulse, examples: 'an HSA' },
  brokerage: {
    label: 'Brokerage',
    icon: TrendingUp,
    examples: 'index funds or a stocks and shares ISA',
  },
  cash: { label: 'Cash', icon: Banknote, examples: 'a savings account or cash ISA' },
  other: { label: 'Other', icon: Shapes, examples: 'company shares or gold' },
};
