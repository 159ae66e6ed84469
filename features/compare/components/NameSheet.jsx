// Names a plan that is being kept, or renames one. With three kept, it also asks which to replace.
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { MAX_KEPT_PLANS } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import ButtonPair from '@/shared/components/buttons/ButtonPair';
import Prompt from '@/shared/components/cards/Prompt';
import Sheet from '@/shared/components/layout/Sheet';
import EntryField from '@/shared/forms/fields/EntryField';
import QuestionField from '@/shared/forms/fields/QuestionField';
import { choiceRule, nameRule } from '@/shared/forms/rules/entryRules';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { PRESENT_NAME } from '../services/columns';

const WHAT_IS_KEPT = 'It keeps your assumptions, your extra saving and which events count.';
const AT_THE_LIMIT = `You can keep ${MAX_KEPT_PLANS} plans, so this one takes the place of another.`;
const NEW_PLAN = { name: null, replacedId: null };

function rulesFor(plans, kept, isFull) {
  function check({ name, replacedId = kept?.id }) {
    const others = plans.filter(({ id }) => id !== replacedId).map((one) => one.name);
    const isTaken = [PRESENT_NAME, ...others].some(
      (other) => other.toLowerCase() === name.toLowerCase(),
    );
    return isTaken ? 'Another plan has that name' : null;
  }
  const replacedId = {
    ...choiceRule('Plan to replace'),
    read: (value) => (value ? { value } : { error: 'Choose one' }),
  };
  return { name: { ...nameRule('Plan name'), check }, ...(isFull && { replacedId }) };
}

/**
 * @param {object} [props.kept] The plan to rename.
 * @param {string} [props.nextId] A plan that is about to be used, and so cannot be replaced.
 * @param {(values: { name: string, replacedId?: string }) => Promise<boolean>} props.onSave
 */
export default function NameSheet({ plans, kept, nextId, onSave, onSaved, onDelete, onClose }) {
  const isFull = !kept && plans.length >= MAX_KEPT_PLANS;
  const rules = useMemo(() => rulesFor(plans, kept, isFull), [plans, kept, isFull]);
  const form = useEntryForm(rules, kept ?? NEW_PLAN);
  const options = plans
    .filter(({ id }) => id !== nextId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const title = kept ? 'Rename this plan' : 'Name this plan';

  return (
    <Sheet
      label={title}
      onClose={onClose}
      // A tap outside is also how people put the keyboard away, so it must not lose a typed name.
      onTapOutside={() => (form.hasEdits() ? Keyboard.dismiss() : onClose())}
      footer={
        <ButtonPair
          first={{ label: 'Cancel', onPress: onClose }}
          second={{ label: 'Save', onPress: () => form.submit(onSave, onSaved) }}
        />
      }
    >
      <Prompt title={title} text={!kept && (isFull ? AT_THE_LIMIT : WHAT_IS_KEPT)} />
      <EntryField form={form} name="name" help="Short is best, such as “Careful” or “Part-time”" />
      {isFull && <QuestionField form={form} name="replacedId" columns={1} options={options} />}
      {kept && <ActionButton label="Delete this plan" kind="warning" onPress={onDelete} />}
    </Sheet>
  );
}
