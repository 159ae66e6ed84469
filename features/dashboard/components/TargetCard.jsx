// The target, which is known before there is any account.
import { leversOf } from '../../../engine/model';
import AppText from '../../../shared/components/AppText';
import Card from '../../../shared/components/Card';
import Figure from '../../../shared/components/Figure';
import { useFormat, usePlan, useSavedProjection } from '../../../store/selectors';

export default function TargetCard() {
  const format = useFormat();
  const plan = usePlan();
  const rate = format.percent(plan.assumptions.withdrawalRatePct);

  return (
    <Card tinted>
      <AppText variant="caption" tone="muted" center>
        Your target
      </AppText>
      <Figure testID="target" variant="hero" center>
        {format.wholeMoney(useSavedProjection().fiNumber)}
      </Figure>
      <AppText variant="small" tone="muted" center>
        {`Drawing ${rate} of it each year pays for your spending of ${format.money(leversOf(plan).spending)}.`}
      </AppText>
    </Card>
  );
}
