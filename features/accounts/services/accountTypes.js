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
    examples: 'a pension pot that is taxed when you draw it',
    usExamples: 'a 401(k) or traditional IRA',
    asksLock: true,
  },
  roth: {
    label: 'Retirement after-tax',
    icon: PiggyBank,
    examples: 'investments that you can draw tax-free',
    usExamples: 'a Roth IRA or Roth 401(k)',
    asksLock: true,
  },
  hsa: {
    label: 'Health savings',
    icon: HeartPulse,
    examples: 'a tax-free account for medical costs',
    usExamples: 'an HSA',
    asksLock: true,
  },
  brokerage: {
    label: 'Brokerage',
    icon: TrendingUp,
    examples: 'funds or shares whose gains are taxed',
  },
  cash: { label: 'Cash', icon: Banknote, examples: 'a savings account' },
  other: { label: 'Other', icon: Shapes, examples: 'company shares or gold' },
};

export function typeHelp(type, { isUS }) {
  if (!type) return 'It sets how the account grows and is taxed.';
  const { examples, usExamples = examples } = TYPE_LOOKS[type];
  return `Such as ${isUS ? usExamples : examples}.`;
}
