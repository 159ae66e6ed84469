// The target, which is known before there is any account.
import { leverOf } from '../../../engine/levers';
import HeroCard from '../../../shared/components/HeroCard';
import { useFormat, usePlan, useSavedProjection } from '../../../store/selectors';

export default function TargetCard() {
  const format = useFormat();
  const plan = usePlan();
  const rate = format.percent(plan.assumptions.withdrawalRatePct);

  return (
    <HeroCard
      testID="target"
      name="Your target"
      figure={format.neededMoney(useSavedProjection().fiNumber)}
      text={`Drawing ${rate} of it each year pays for your spending of ${format.money(leverOf(plan, 'spending'))}.`}
    />
  );
}
