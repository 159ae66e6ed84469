// The savings rate, and any surplus that goes into no account, with a way to try it on the dial.
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { budgetOf, dialForSurplus, kindOf, monthlySurplus, savingsRatePct } from '@/engine';
import NoteCard from '@/shared/components/cards/NoteCard';
import { eventNames } from '@/shared/utils/resultWords';
import { preview } from '@/store/planStore';
import { useSavedPlan } from '@/store/selectors';

/** The projection pays for events out of savings, and knows nothing of any other overspending. */
function overspendingText({ annualIncome, annualSpending }, { events }, format) {
  const outside = "doesn't come out of these accounts.";
  if (events.length === 0) return `Your date assumes that the difference ${outside}`;
  const counted = `That counts ${eventNames(events)}, which your date allows for.`;
  if (annualSpending <= annualIncome) return counted;
  return `${counted} Without events the gap is ${format.money(annualSpending - annualIncome)}, and your date assumes that this ${outside}`;
}

export default function SavingsRateCard() {
  const navigation = useNavigation();
  const { plan, today, format } = useSavedPlan();
  const budget = budgetOf(plan, today);
  const surplus = monthlySurplus(plan, today);
  const ratePct = savingsRatePct(budget);

  // On a career break, the take-home pay in Profile is not what comes in.
  if (budget.events.some((event) => kindOf(event).pausesSaving)) return null;
  if (budget.spending > budget.income) {
    return (
      <NoteCard
        icon={Lightbulb}
        title={`You spend ${format.money(budget.spending - budget.income)} a year more than your take-home`}
        text={overspendingText(plan.profile, budget, format)}
      />
    );
  }
  if (ratePct === null) return null;

  function tryOnDial() {
    preview(dialForSurplus(plan.profile, surplus));
    navigation.navigate('Dashboard', { showsDial: true });
  }

  const meaning =
    surplus > 0
      ? `You have ${format.money(surplus)} a month left over that you could save.`
      : "That's your savings rate: the part of your income that you don't spend.";
  const pay =
    budget.beforePay > 0
      ? ` Pay is your take-home, plus the ${format.money(budget.beforePay / 12)} a month that is saved before it.`
      : '';
  const counted = budget.events.length > 0 ? ` This counts ${eventNames(budget.events)}.` : '';
  return (
    <NoteCard
      icon={Lightbulb}
      tone="good"
      title={`You keep ${format.percent(ratePct, 0)} of your ${pay ? 'pay' : 'take-home'}`}
      text={meaning + pay + counted}
      action={surplus > 0 ? { label: 'Try it on the dial', onPress: tryOnDial } : undefined}
    />
  );
}
