// The savings rate, and any surplus that goes into no account, with a way to try it on the dial.
import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { dialForSurplus, monthlySurplus, savingsRatePct } from '@/engine/finances';
import NoteCard from '@/shared/components/cards/NoteCard';
import { preview } from '@/store/planStore';
import { useFormat, usePlan, useSavedProjection } from '@/store/selectors';

export default function SavingsRateCard() {
  const navigation = useNavigation();
  const format = useFormat();
  const { profile } = usePlan();
  const surplus = monthlySurplus(profile, useSavedProjection());

  if (profile.annualSpending > profile.annualIncome) {
    const gap = format.money(profile.annualSpending - profile.annualIncome);
    return (
      <NoteCard
        icon={Lightbulb}
        title={`You spend ${gap} a year more than your take-home`}
        text="Your date assumes that the difference doesn't come out of these accounts."
      />
    );
  }

  function tryOnDial() {
    preview(dialForSurplus(profile, surplus));
    navigation.navigate('Dashboard', { showsDial: true });
  }

  return (
    <NoteCard
      icon={Lightbulb}
      tone="good"
      title={`You keep ${format.percent(savingsRatePct(profile), 0)} of your take-home`}
      text={
        surplus > 0
          ? `You have at least ${format.money(surplus)} a month left over that you could save.`
          : "That's your savings rate: the part of your income that you don't spend."
      }
      action={surplus > 0 ? { label: 'Try it on the dial', onPress: tryOnDial } : undefined}
    />
  );
}
