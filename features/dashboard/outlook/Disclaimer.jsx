// The last line of the Dashboard: whose money its sums are in, and that it gives no advice.
import Caption from '@/shared/components/text/Caption';
import { moneyWords } from '@/shared/utils/resultWords';
import { usePlanStore } from '@/store/planStore';
import { selectSaved } from '@/store/selectors';

export default function Disclaimer() {
  const money = usePlanStore((state) => moneyWords(selectSaved(state)));
  return <Caption center>{`In ${money}. For education, not financial advice.`}</Caption>;
}
