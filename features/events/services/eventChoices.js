// The plain choices that an event starts from: each one's words, icon and first values.
import Briefcase from 'lucide-react-native/icons/briefcase';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { FINAL_AGE } from '@/engine';

const USUAL_PENSION_AGE = 67;

/**
 * `start` gives the first values for someone of `age` who could stop at `stopAge` and saves `saving` a
 * month outside locked accounts. `amountHelp` goes under the amount, and `fixedHelp` takes its place
 * for one that does not rise with inflation.
 */
export const EVENT_CHOICES = {
  pension: {
    label: 'Pension or other income',
    examples: 'A state or work pension, an annuity, rent',
    title: 'Pension or income',
    icon: Landmark,
    amountHelp: "In today's money",
    fixedHelp: 'The figure that will really be paid to you.',
    risesHelp: 'Most state pensions do',
    start: ({ age }) => ({
      name: 'Pension',
      kind: 'income',
      per: 'year',
      fromAge: Math.max(USUAL_PENSION_AGE, age + 1),
    }),
  },
  partTime: {
    label: 'Part-time work after stopping',
    examples: 'Some pay for the first years',
    title: 'Part-time work',
    icon: Briefcase,
    amountHelp: "Your take-home pay, in today's money",
    fixedHelp: 'The take-home pay that you will really get.',
    risesHelp: 'Pay usually does',
    start: ({ stopAge }) => ({
      name: 'Part-time work',
      kind: 'income',
      per: 'year',
      fromAge: 'stop',
      untilAge: stopAge + 5,
    }),
  },
  loan: {
    label: 'A mortgage or loan that ends',
    examples: 'A payment that you make now, and will stop making',
    title: 'Mortgage or loan',
    icon: House,
    amountHelp:
      "Today's spending should include this payment. Once it ends, the plan saves that money instead.",
    start: ({ age }) => ({
      name: 'Mortgage',
      kind: 'paymentEnds',
      per: 'month',
      fromAge: age + 15,
    }),
  },
  cost: {
    label: 'A cost for some years',
    examples: 'Children, university, health cover, care',
    title: 'A cost for a while',
    icon: GraduationCap,
    amountHelp: "On top of your usual spending, in today's money",
    fixedHelp: 'The figure that you will really pay, on top of your usual spending.',
    risesHelp: 'Most costs do',
    start: ({ age }) => ({
      name: 'Extra cost',
      kind: 'cost',
      per: 'year',
      fromAge: age + 1,
      untilAge: age + 5,
    }),
  },
  saveMore: {
    label: 'Saving more',
    examples: 'After a raise, or once childcare is over',
    title: 'Saving more',
    icon: TrendingUp,
    amountHelp: "On top of what you save now, in today's money, for as long as you work",
    start: ({ age }) => ({ name: 'Saving more', kind: 'saveMore', per: 'month', fromAge: age + 1 }),
  },
  careerBreak: {
    label: 'A career break',
    examples: 'Time off, or a spell of saving less',
    title: 'Saving less',
    icon: TreePalm,
    amountHelp:
      'How much less you will save. If you will live off your savings, add your spending too. Locked accounts keep their contributions.',
    start: ({ age, saving }) => ({
      name: 'Career break',
      kind: 'saveLess',
      amount: saving || undefined,
      per: 'month',
      fromAge: age + 1,
      untilAge: age + 2,
    }),
  },
  purchase: {
    label: 'A big purchase',
    examples: 'A deposit, a car, a new roof',
    title: 'A big purchase',
    icon: ShoppingBag,
    amountHelp: "In today's money. It comes out of your cash first.",
    start: ({ age }) => ({ name: 'Big purchase', kind: 'purchase', per: null, fromAge: age + 5 }),
  },
  windfall: {
    label: 'A windfall',
    examples: 'An inheritance, a bonus, selling a home',
    title: 'A windfall',
    icon: Gift,
    amountHelp: "In today's money",
    start: ({ age }) => ({ name: 'Windfall', kind: 'windfall', per: null, fromAge: age + 10 }),
  },
};

const CHOICE_OF_KIND = { income: 'pension', paymentEnds: 'loan', saveLess: 'careerBreak' };

/** The choice that a stored event reads as. */
export function choiceOf({ kind, fromAge }) {
  const isPartTime = kind === 'income' && fromAge === 'stop';
  return EVENT_CHOICES[isPartTime ? 'partTime' : (CHOICE_OF_KIND[kind] ?? kind)];
}

/** A new event. Its amount is still to be typed, unless its choice suggests one. */
export function newEvent(id, choice, person) {
  const event = {
    id,
    untilAge: null,
    risesWithInflation: true,
    isCounted: true,
    ...choice.start(person),
  };
  const within = (age) => (typeof age === 'number' ? Math.min(FINAL_AGE, age) : age);
  return { ...event, fromAge: within(event.fromAge), untilAge: within(event.untilAge) };
}
