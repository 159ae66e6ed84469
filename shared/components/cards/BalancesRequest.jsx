// A card that asks for fresh balances. `reason` says why they are wanted.
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import NoteCard from './NoteCard';

export default function BalancesRequest({ reason }) {
  const navigation = useNavigation();
  return (
    <NoteCard
      icon={Clock}
      tone="caution"
      title={reason}
      text="Fresh figures will show how far you have come."
      action={{ label: 'Update balances', onPress: () => navigation.navigate('Balances') }}
    />
  );
}
