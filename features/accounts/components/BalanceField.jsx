// A balance. An old one can be confirmed as it is. One below zero is a debt, so the field says how to
// enter that, and leads there.
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useWatch } from 'react-hook-form';
import NoteCard from '@/shared/components/cards/NoteCard';
import Stack from '@/shared/components/layout/Stack';
import EntryField from '@/shared/forms/fields/EntryField';
import SwitchRow from '@/shared/forms/fields/SwitchRow';
import { askToDiscard } from '@/shared/services/questions';
import { useFormat } from '@/store/selectors';

/** With `onConfirm`, the user can say that the stored balance is still right. */
export default function BalanceField({ form, name, isConfirmed, onConfirm, ...props }) {
  const navigation = useNavigation();
  const text = useWatch({ control: form.methods.control, name });
  const { value, readings } = useFormat().parse(text, 'money');
  const isDebt = (value ?? readings?.[0]) < 0;

  async function askToLeave() {
    const isLeaving = await askToDiscard({
      icon: HandCoins,
      tone: 'caution',
      title: 'Leave to add the loan?',
      text: 'What you typed here has not been saved. To keep it, enter 0 or more and save first.',
    });
    if (!isLeaving) return;
    // Back from the loan must not return to this form, emptied.
    navigation.goBack();
    navigation.navigate('EventEdit', { choice: 'loan' });
  }

  return (
    <Stack>
      <EntryField form={form} name={name} {...props} />
      {onConfirm && text === form.written[name] && (
        <SwitchRow
          title="It hasn't changed"
          label={`No change in ${form.rules[name].label}`}
          isOn={isConfirmed}
          onChange={onConfirm}
        />
      )}
      {isDebt && (
        <NoteCard
          icon={HandCoins}
          title="Is this a debt?"
          text="Count its payments in your annual spending, and say when they end."
          action={{ label: 'Add a mortgage or loan', onPress: askToLeave }}
        />
      )}
    </Stack>
  );
}
