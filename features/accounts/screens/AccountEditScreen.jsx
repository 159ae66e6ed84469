// Adds an account, or changes or deletes one. The route's `id` is null for a new account.
import { randomUUID } from 'expo-crypto';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { Controller } from 'react-hook-form';
import { ACCOUNT_TYPES } from '@/engine/limits';
import Page from '@/shared/components/layout/Page';
import EditHeader from '@/shared/forms/EditHeader';
import Choices from '@/shared/forms/fields/Choices';
import EntryField from '@/shared/forms/fields/EntryField';
import FieldFrame from '@/shared/forms/fields/FieldFrame';
import FormScroll from '@/shared/forms/FormScroll';
import { amountRule, nameRule, textRule } from '@/shared/forms/rules/entryRules';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { putAccount } from '@/store/edits';
import { useFormat, usePlan } from '@/store/selectors';
import { useDraftResult } from '@/store/useDraftResult';
import { TYPE_LOOKS } from '../services/accountTypes';
import { deleteAccount } from '../services/deleteAccount';

const TYPE_OPTIONS = ACCOUNT_TYPES.map((value) => ({ value, label: TYPE_LOOKS[value].label }));

export default function AccountEditScreen({ route }) {
  const { accounts } = usePlan();
  const format = useFormat();
  const isNew = route.params.id === null;
  // A new account has its id from the start, so that saving twice cannot make two.
  const [account] = useState(() =>
    isNew
      ? { id: randomUUID(), type: ACCOUNT_TYPES[0] }
      : accounts.find(({ id }) => id === route.params.id),
  );

  const rules = useMemo(
    () => ({
      name: nameRule('Name'),
      type: textRule('Type'),
      balance: amountRule(format, 'Balance'),
      monthlyContribution: amountRule(format, 'Monthly contribution', 0),
    }),
    [format],
  );
  const form = useEntryForm(rules, account);
  const leave = useLeave();

  return (
    <Page
      footer={
        <SaveFooter
          form={form}
          {...useDraftResult((values) => putAccount({ ...values, id: account.id }))}
          onSaved={leave}
        />
      }
    >
      <EditHeader
        title={isNew ? 'New account' : 'Edit account'}
        hasEdits={form.hasEdits}
        action={
          !isNew && {
            label: 'Delete',
            icon: Trash,
            tone: 'bad',
            onPress: async () => (await deleteAccount(account)) && leave(),
          }
        }
      />
      <FormScroll>
        <EntryField form={form} name="name" next="balance" placeholder="Work plan, index funds…" />
        <Controller
          control={form.methods.control}
          name="type"
          render={({ field }) => (
            <FieldFrame
              label="Type"
              help="Every type earns the same return here, cash too. Tax is not modelled."
            >
              <Choices
                label="Type"
                columns={2}
                options={TYPE_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            </FieldFrame>
          )}
        />
        <EntryField
          form={form}
          name="balance"
          next="monthlyContribution"
          help="What it holds today"
        />
        <EntryField
          form={form}
          name="monthlyContribution"
          placeholder={format.money(0)}
          help="Include any employer match. It is in today's money, so it rises with inflation."
        />
      </FormScroll>
    </Page>
  );
}
