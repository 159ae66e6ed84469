// The plan's extra saving, which belongs to no account.
import Gauge from 'lucide-react-native/icons/gauge';
import X from 'lucide-react-native/icons/x';
import IconButton from '@/shared/components/buttons/IconButton';
import NoteCard from '@/shared/components/cards/NoteCard';
import { ask } from '@/shared/services/questions';
import { setProfile } from '@/store/edits';
import { save } from '@/store/planStore';
import { useFormat, usePlan } from '@/store/selectors';

export default function ExtraSavingRow() {
  const { extraMonthlySaving } = usePlan().profile;
  const amount = useFormat().money(extraMonthlySaving);
  if (extraMonthlySaving === 0) return null;

  async function askToRemove() {
    const isConfirmed = await ask({
      icon: Gauge,
      title: 'Remove the extra saving?',
      text: `Your plan stops counting this ${amount} a month. Your accounts stay as they are.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) save(setProfile({ extraMonthlySaving: 0 }));
  }

  return (
    <NoteCard
      icon={Gauge}
      title="Extra saving"
      text={`+${amount} a month, on top of your contributions`}
    >
      <IconButton label="Remove extra saving" icon={X} onPress={askToRemove} />
    </NoteCard>
  );
}
