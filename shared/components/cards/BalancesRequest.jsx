// A card that asks for fresh balances. `reason` is the store's `selectBalancesReason`.
import Clock from 'lucide-react-native/icons/clock';
import { BALANCES_REASONS } from '@/shared/constants/wording';
import NoteCard from './NoteCard';

export default function BalancesRequest({ reason }) {
  return (
    <NoteCard
      icon={Clock}
      tone="caution"
      title={BALANCES_REASONS[reason]}
      text="Fresh figures will show how far you have come."
      action={{ label: 'Update balances', to: 'Balances' }}
    />
  );
}
