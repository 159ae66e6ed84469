// The plain choices that an event starts from: each one's words, icon and first values.
import Armchair from 'lucide-react-native/icons/armchair';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sailboat from 'lucide-react-native/icons/sailboat';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Users from 'lucide-react-native/icons/users';
import { completedYears, FINAL_AGE, workOf } from '@/engine';
import { ownerBirthDateOf } from '@/shared/utils/owners';

const USUAL_PENSION_AGE = 67;
const QUIETER_AGE = 80;

/** Pay for some years from stopping. Someone who has stopped already has those years from now. */
const payFor = (years, { age, hasStopped }) => ({
  kind: 'income',
  per: 'year',
  fromAge: 'stop',
  ...(hasStopped ? { untilAge: age + years } : { forYears: years }),
});

/**
 * `start` gives the first values for an owner of `age`, in a plan that `hasStopped` or not.
 * `amountHelp` goes under the amount, and any `fixedHelp` takes its place for one that does not rise
 * with inflation, as any `stoppedHelp` does once work has stopped.
 * A choice that `isPartners` is the partner's, and needs one. Where several share a kind, the event keeps
 * its `choice`.
 */
export const EVENT_CHOICES = {
  pension: {
    label: 'Pension or other income',
    examples: 'A state or work pension, an annuity, rent',
    title: 'Pension or income',
    icon: Landmark,
    amountHelp: "In today's money. If it is means-tested, enter what the test would leave you.",
    fixedHelp: 'The figure that will really be paid to you, after any means test.',
    risesHelp: 'Most state pensions do',
    start: ({ age }) => ({
      name: 'Pension',
      kind: 'income',
      choice: 'pension',
      per: 'year',
      fromAge: Math.max(USUAL_PENSION_AGE, age + 1),
    }),
  },
  partTime: {
    label: 'Part-time work after stopping',
    examples: 'Some pay for the first years',
    title: 'Part-time work',
    icon: Briefcase,
    amountHelp: "Take-home pay, in today's money",
    fixedHelp: 'The take-home pay that will really come in.',
    risesHelp: 'Pay usually does',
    start: (person) => ({ name: 'Part-time work', choice: 'partTime', ...payFor(5, person) }),
  },
  partnerWorks: {
    label: 'My partner works on',
    examples: 'Their pay, once you have stopped',
    title: 'Partner works on',
    icon: Users,
    isPartners: true,
    amountHelp: "Take-home pay, in today's money",
    fixedHelp: 'The take-home pay that will really come in.',
    risesHelp: 'Pay usually does',
    start: (person) => ({ name: 'Pay', choice: 'partnerWorks', ...payFor(3, person) }),
  },
  loan: {
    label: 'A mortgage or loan that ends',
    examples: 'A payment that you will stop making',
    title: 'Mortgage or loan',
    icon: House,
    amountHelp:
      "Today's spending should include this payment. Once it ends, the plan saves that money instead.",
    stoppedHelp: 'Your spending should include this payment. The plan drops it once it ends.',
    risesHelp: 'Most loans have a fixed payment',
    start: ({ age }) => ({
      name: 'Mortgage',
      kind: 'paymentEnds',
      risesWithInflation: false,
      per: 'month',
      fromAge: age + 15,
    }),
  },
  cost: {
    label: 'A cost for some years',
    examples: 'Children, university, health cover, care',
    title: 'A cost for a while',
    icon: ReceiptText,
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
  spendLess: {
    label: 'Spending less, from an age',
    examples: 'A quieter old age, a smaller home',
    title: 'Spending less',
    icon: Armchair,
    amountHelp: "How much less than your usual spending, in today's money",
    start: ({ age }) => ({
      name: 'Spending less',
      kind: 'spendLess',
      per: 'year',
      fromAge: Math.max(QUIETER_AGE, age + 1),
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
  saveLess: {
    label: 'Saving less',
    examples: 'A lean spell, or shorter hours',
    title: 'Saving less',
    icon: TrendingDown,
    amountHelp:
      "How much less you will save, in today's money. Locked accounts keep their contributions.",
    start: ({ age }) => ({
      name: 'Saving less',
      kind: 'saveLess',
      per: 'month',
      fromAge: age + 1,
      untilAge: age + 3,
    }),
  },
  careerBreak: {
    label: 'A career break',
    examples: 'Time off, with all saving paused',
    title: 'A career break',
    icon: TreePalm,
    amountHelp:
      "What you will take from your savings, in today's money. Enter 0 if other money covers it. All the saving in your plan pauses, in locked accounts too.",
    start: ({ age }) => ({
      name: 'Career break',
      kind: 'careerBreak',
      choice: 'careerBreak',
      per: 'month',
      fromAge: age + 1,
      untilAge: age + 2,
    }),
  },
  coasting: {
    label: 'Stop saving from an age',
    examples: 'Coasting: you work on, and your savings grow by themselves',
    title: 'Stop saving',
    icon: Sailboat,
    amountHelp:
      'Leave it at 0 if your pay covers your spending. All the saving in your plan stops, in locked accounts too.',
    start: ({ age }) => ({
      name: 'Coasting',
      kind: 'careerBreak',
      choice: 'coasting',
      amount: 0,
      per: 'month',
      fromAge: age + 10,
    }),
  },
  purchase: {
    label: 'A big purchase',
    examples: 'A deposit, a car, a new roof',
    title: 'A big purchase',
    icon: ShoppingBag,
    amountHelp: "In today's money. Cash, and accounts with their own rate, pay first.",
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

const GROUPS = [
  { title: 'Money coming in', names: ['pension', 'partTime', 'partnerWorks', 'windfall'] },
  { title: 'Spending', names: ['loan', 'cost', 'purchase', 'spendLess'] },
  { title: 'Saving', names: ['saveMore', 'saveLess', 'coasting', 'careerBreak'], needsWork: true },
];

/** The choices that suit a profile, as `{ title, choices }`. */
export const choiceGroupsFor = ({ partnerBirthDate, stoppedOn }) =>
  GROUPS.filter(({ needsWork }) => !(needsWork && stoppedOn)).map(({ title, names }) => ({
    title,
    choices: names
      .map((name) => EVENT_CHOICES[name])
      .filter(({ isPartners }) => !isPartners || partnerBirthDate),
  }));

const CHOICE_OF_KIND = { income: 'pension', paymentEnds: 'loan' };

/** The choice that made an event. */
export const choiceOf = (event) =>
  EVENT_CHOICES[event.choice ?? workOf(event) ?? CHOICE_OF_KIND[event.kind] ?? event.kind];

/** A new event, with a name and ages that suit its owner. Its amount is still to be typed. */
export function newEvent(id, choice, { profile, today, isPartners = choice.isPartners }) {
  const age = completedYears(ownerBirthDateOf({ isPartners }, profile), today);
  const event = {
    id,
    untilAge: null,
    risesWithInflation: true,
    isCounted: true,
    isPartners,
    ...choice.start({ age, hasStopped: Boolean(profile.stoppedOn) }),
  };
  const within = (one) => (typeof one === 'number' ? Math.min(FINAL_AGE, one) : one);
  const name = isPartners ? `Partner's ${event.name.toLowerCase()}` : event.name;
  return { ...event, name, fromAge: within(event.fromAge), untilAge: within(event.untilAge) };
}
