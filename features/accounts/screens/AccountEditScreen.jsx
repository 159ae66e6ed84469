// Adds an account, or changes or deletes one. The route's `id` is null for a new account.
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ACCOUNT_TYPES, hasPast, isFromBefore, isStillLocked, LIMITS } from '@/engine';
import Page from '@/shared/components/layout/Page';
import EditHeader from '@/shared/forms/EditHeader';
import ChoiceField from '@/shared/forms/fields/ChoiceField';
import EntryField from '@/shared/forms/fields/EntryField';
import FieldFrame from '@/shared/forms/fields/FieldFrame';
import FormScroll from '@/shared/forms/FormScroll';
import {
  accountAmountRule,
  choiceRule,
  exactAgeRule,
  nameRule,
} from '@/shared/forms/rules/entryRules';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { useLook } from '@/shared/hooks/useLook';
import { contributionNote } from '@/shared/utils/countedNotes';
import { monthAtAgeText } from '@/shared/utils/timeFormat';
import { putAccount } from '@/store/edits';
import { usePlanStore } from '@/store/planStore';
import { useDraft, usePlan, useSavedPlan, useToday } from '@/store/selectors';
import BalanceField from '../components/BalanceField';
import { TYPE_LOOKS } from '../services/accountTypes';
import { deleteAccount } from '../services/deleteAccount';

const TYPE_OPTIONS = ACCOUNT_TYPES.map((value) => ({ value, label: TYPE_LOOKS[value].label }));
const GROWTH_OPTIONS = [
  { value: false, label: 'Invested' },
  { value: true, label: 'Keeps pace with inflation' },
];

const SOURCE_OPTIONS = [
  { value: false, label: 'New to this plan' },
  { value: true, label: 'Moved from another account here' },
];

/** The age until which an account is locked, with the month that it falls in. */
function LockField({ form, type }) {
  const { birthDate } = usePlan().profile;
  const today = useToday();

  function helpFor(age) {
    if (!age) {
      return TYPE_LOOKS[type].isForRetirement
        ? 'Often 59½ in the US, and 57 in the UK from 2028. Leave it empty if you can draw on it at any age.'
        : 'Leave it empty if you can draw on it at any age.';
    }
    return isStillLocked({ lockedUntilAge: age }, { birthDate }, today)
      ? `Opens in ${monthAtAgeText(birthDate, age)}. Until then, you would live on your other accounts.`
      : 'You have reached that age, so this account is open.';
  }

  return <EntryField form={form} name="lockedUntilAge" placeholder="Not locked" help={helpFor} />;
}

export default function AccountEditScreen({ route }) {
  const { plan, today, format } = useSavedPlan();
  const { accounts } = plan;
  const { textScale } = useLook();
  const isNew = route.params.id === null;
  // A new account has its id from the start, so that saving twice cannot make two.
  const [opened] = useState(() =>
    isNew
      ? { id: randomUUID(), type: ACCOUNT_TYPES[0] }
      : accounts.find(({ id }) => id === route.params.id),
  );
  // Another browser tab may change it, or delete it, while the form is open.
  const stored = (!isNew && accounts.find(({ id }) => id === opened.id)) || opened;
  const account = useMemo(() => ({ isCash: false, isMoved: false, ...stored }), [stored]);

  const rules = useMemo(
    () => ({
      name: nameRule('Name'),
      type: choiceRule('Type'),
      balance: accountAmountRule(format, 'Balance'),
      monthlyContribution: accountAmountRule(format, 'Monthly contribution', 0),
      isMoved: choiceRule('This money is'),
      isCash: choiceRule('Growth'),
      lockedUntilAge: exactAgeRule(format, 'Locked until age', LIMITS.lockedUntilAge, null),
    }),
    [format],
  );
  const form = useEntryForm(rules, account);
  const [type, isCash, isMoved] = useWatch({
    control: form.methods.control,
    name: ['type', 'isCash', 'isMoved'],
  });
  const [confirmsBalance, setConfirmsBalance] = useState(false);
  const history = usePlanStore((state) => state.history);
  const [asksSource] = useState(isNew && accounts.length > 0 && hasPast(plan, history, today));
  const leave = useLeave();

  /** Choosing the type Cash selects "Keeps pace with inflation", and leaving it selects "Invested". */
  function chooseType(next) {
    form.methods.setValue('type', next);
    if ((next === 'cash') !== (type === 'cash')) form.methods.setValue('isCash', next === 'cash');
  }

  const draft = useDraft(({ isMoved: _, ...fields }) =>
    putAccount({ ...fields, id: account.id }, { confirmsBalance, isMoved }),
  );

  return (
    <Page footer={<SaveFooter form={form} draft={draft} onSaved={leave} />}>
      <EditHeader
        title={isNew ? 'New account' : 'Edit account'}
        hasEdits={() => confirmsBalance || form.hasEdits()}
        onDelete={!isNew && (async () => (await deleteAccount(account)) && leave())}
      />
      <FormScroll>
        <EntryField form={form} name="name" next="balance" placeholder="Work plan, index funds…" />
        <FieldFrame label="Type" help={`Such as ${TYPE_LOOKS[type].examples}`}>
          <ChoiceField
            form={form}
            name="type"
            columns={2}
            options={TYPE_OPTIONS}
            onChange={chooseType}
          />
        </FieldFrame>
        <BalanceField
          form={form}
          name="balance"
          next="monthlyContribution"
          help="What it holds today. A debt goes under Events."
          isConfirmed={confirmsBalance}
          onConfirm={!isNew && isFromBefore(today)(account) && setConfirmsBalance}
        />
        {asksSource && (
          <FieldFrame
            label="This money is"
            help={
              isMoved
                ? 'Update the account that it came from too, or it counts twice.'
                : "It adds to your total, and doesn't count as getting ahead."
            }
          >
            <ChoiceField form={form} name="isMoved" columns={2} options={SOURCE_OPTIONS} />
          </FieldFrame>
        )}
        <EntryField
          form={form}
          name="monthlyContribution"
          placeholder={format.money(0)}
          help={[
            "Include any employer match. It is in today's money, so it rises with inflation.",
            contributionNote(plan, today, format),
          ]
            .filter(Boolean)
            .join(' ')}
        />
        <FieldFrame
          label="Growth"
          help={
            isCash
              ? 'It holds its value, and earns nothing more.'
              : 'It earns the annual return in Assumptions.'
          }
        >
          <ChoiceField
            form={form}
            name="isCash"
            segmented={textScale <= 1}
            columns={2}
            options={GROWTH_OPTIONS}
          />
        </FieldFrame>
        <LockField form={form} type={type} />
      </FormScroll>
    </Page>
  );
}
