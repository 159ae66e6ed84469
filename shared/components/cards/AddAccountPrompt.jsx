// What a screen shows in place of its figures until there is an account.
import { useNavigation } from '@react-navigation/native';
import ActionButton from '@/shared/components/buttons/ActionButton';
import Prompt from './Prompt';

export default function AddAccountPrompt(prompt) {
  const navigation = useNavigation();
  return (
    <Prompt isCentred {...prompt}>
      <ActionButton
        label="Add account"
        onPress={() => navigation.navigate('AccountEdit', { id: null })}
      />
    </Prompt>
  );
}
