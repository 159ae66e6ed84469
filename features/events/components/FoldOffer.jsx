// Offers to move an event that time has reached into the plan's own figures.
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { foldedIn, isDueToFold } from '@/engine/fold';
import NoteCard from '@/shared/components/cards/NoteCard';
import { tellSuccess } from '@/shared/services/messages';
import { shieldTaps } from '@/shared/services/tapShield';
import { describeShift } from '@/shared/utils/resultWords';
import { foldEvent } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { previewOf } from '@/store/preview';
import { useFormat } from '@/store/selectors';
import { foldWords } from '../services/eventWords';

async function fold({ id }) {
  if (!(await save(foldEvent(id)))) return;
  shieldTaps();
  tellSuccess('Your plan is up to date');
}

export default function FoldOffer({ event }) {
  const navigation = useNavigation();
  const state = usePlanStore();
  const { plan } = state;
  const { title, text } = foldWords(event, useFormat());

  function offer() {
    // Folding it into older balances would count it for months before it began.
    if (!isDueToFold(event, plan.profile, plan.today)) {
      const action = { label: 'Update balances', onPress: () => navigation.navigate('Balances') };
      return { text: 'With fresh balances, it can become part of your own figures.', action };
    }
    if (!foldedIn(plan, event))
      return { text: 'It is more than your own figures can take, so it stays counted here.' };
    const { shift } = previewOf(state, foldEvent(event.id));
    const isSame = ['same', 'kept', 'never'].includes(shift.kind);
    return {
      text: `${text} ${isSame ? 'Your date stays the same.' : `Your date: ${describeShift(shift).text}.`}`,
      action: { label: 'Update my plan', onPress: () => fold(event) },
    };
  }

  return <NoteCard icon={CalendarCheck} tone="caution" title={title} {...offer()} />;
}
