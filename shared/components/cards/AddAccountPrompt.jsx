// What a screen shows in place of its figures until there is an account.
import ActionButton from '@/shared/components/buttons/ActionButton';
import Prompt from './Prompt';

export default function AddAccountPrompt(prompt) {
  return (
    <Prompt isCentred {...prompt}>
      <ActionButton label="Add account" to={['AccountEdit', { id: null }]} />
    </Prompt>
  );
}
