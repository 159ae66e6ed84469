// Warns of a preview whose money runs out, where the saved plan's does not. It lies below the dial, so
// that it can come and go without moving it. A saved plan that runs out has a line above the dial.
import Hourglass from 'lucide-react-native/icons/hourglass';
import NoteCard from '@/shared/components/cards/NoteCard';
import StaleFade from '@/shared/live/StaleFade';
import { useResting } from '@/shared/live/useLive';
import { useSavedPlan } from '@/store/selectors';
import { lastingOf } from './lasting';

export default function RunOutCard() {
  const { projection: saved } = useSavedPlan();
  const { projection } = useResting();
  if (projection === saved) return null;
  const { runsOut, sentence } = lastingOf(projection);
  if (!runsOut || lastingOf(saved).runsOut) return null;

  return (
    <StaleFade>
      <NoteCard
        icon={Hourglass}
        tone="caution"
        title="This preview doesn't last"
        text={sentence}
        action={{ label: 'Will it last?', to: ['Odds', { view: 'assumed' }] }}
      />
    </StaleFade>
  );
}
