// Adds an account, or changes or deletes one. The route's `id` is null for a new account.
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ACCOUNT_TYPES, hasPast, isFromBefore } from '@/engine';
import Page from '@/shared/components/layout/Page';
import EditHeader from '@/shared/forms/EditHeader';
import ChoiceField from '@/shared/forms/fields/ChoiceField';
import EntryField from '@/shared/forms/fields/EntryField';
import FieldFrame from '@/shared/forms/fields/FieldFrame';
import FormScroll from '@/shared/forms/FormScroll';
import { accountAmountRule, choiceRule, nameRule } from '@/shared/forms/rules/entryRules';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { useLook } from '@/shared/hooks/useLook';
import { contributionNote } from '@/shared/utils/countedNotes';
import { putAccount } from '@/store/edits';
import { usePlanStore } from '@/store/planStore';
import { useDraft, useSavedPlan } from '@/store/selectors';
import BalanceField from '../components/BalanceField';
import LockFields, { lockRules } from '../components/LockFields';
import { TYPE_LOOKS } from '../services/accountTypes';
import { deleteAccount } from '../services/deleteAccount';
import { ruleOf55Note } from '../services/lockWords';

const TYPE_OPTIONS = ACCOUNT_TYPES.map((value) => ({ value, label: TYPE_LOOKS[value].label }));
const GROWTH_OPTIONS = [
  { value: false, label: 'Invested' },
  { value: true, label: 'Keeps pace with inflation' },
];

const SOURCE_OPTIONS = [
  { value: false, label: 'New to this plan' },
  { value: true, label: 'Moved from another account here' },
];

const NO_LOCK = { opensYearsAfterStop: null, isPartners: false };

export default function AccountEditScreen({ route }) {
  const { plan, today, format } = useSavedPlan();
  const { accounts, profile } = plan;
  const isWorking = !profile.stoppedOn;
  const hasPartner = Boolean(profile.partnerBirthDate);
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
  const account = useMemo(
    () => ({ isCash: false, isMoved: false, isPartners: false, ...stored }),
    [stored],
  );

  const rules = useMemo(
    () => ({
      name: nameRule('Name'),
      type: choiceRule('Type'),
      balance: accountAmountRule(format, 'Balance'),
      ...(isWorking && {
        monthlyContribution: accountAmountRule(format, 'Monthly contribution', 0),
      }),
      isMoved: choiceRule('This money is'),
      isCash: choiceRule('Growth'),
      ...lockRules(format, hasPartner),
    }),
    [format, hasPartner, isWorking],
  );
  const form = useEntryForm(rules, account);
  const [type, isCash, isMoved] = useWatch({
    control: form.methods.control,
    name: ['type', 'isCash', 'isMoved'],
  });
  const [confirmsBalance, setConfirmsBalance] = useState(false);
  const [hasChosenType, setHasChosenType] = useState(false);
  const history = usePlanStore((state) => state.history);
  const [asksSource] = useState(isNew && accounts.length > 0 && hasPast(plan, history, today));
  const leave = useLeave();

  /** Choosing the type Cash selects "Keeps pace with inflation", and leaving it selects "Invested". */
  function chooseType(next) {
    setHasChosenType(true);
    form.methods.setValue('type', next);
    if ((next === 'cash') !== (type === 'cash')) form.methods.setValue('isCash', next === 'cash');
  }

  const draft = useDraft(({ isMoved: _, ...fields }) =>
    putAccount(
      {
        id: account.id,
        // Someone who has stopped is not asked for it, and keeps what is stored.
        monthlyContribution: account.monthlyContribution ?? 0,
        ...fields,
        ...(!fields.lockedUntilAge && NO_LOCK),
      },
      { confirmsBalance, isMoved },
    ),
  );
  const noteOn = (preview) => ruleOf55Note(account.id, preview);

  // Most retirement accounts are locked, so choosing such a type asks about it there and then. The type
  // that the form opens with is no choice, and leaves the lock at its foot.
  const { isForRetirement } = TYPE_LOOKS[type];
  const asksLockFirst = hasChosenType && isForRetirement && !opened.lockedUntilAge;
  const lock = <LockFields form={form} isForRetirement={isForRetirement} isAsked={asksLockFirst} />;

  return (
    <Page footer={<SaveFooter form={form} draft={draft} noteOn={noteOn} onSaved={leave} />}>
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
        {asksLockFirst && lock}
        <BalanceField
          form={form}
          name="balance"
          next={isWorking ? 'monthlyContribution' : undefined}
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
        {isWorking && (
          <EntryField
            form={form}
            name="monthlyContribution"
            placeholder={format.hidesAmounts ? 'None' : format.money(0)}
            help={[
              "Include any employer match. It is in today's money, so it rises with inflation.",
              contributionNote(plan, today, format),
            ]
              .filter(Boolean)
              .join(' ')}
          />
        )}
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
        {!asksLockFirst && lock}
      </FormScroll>
    </Page>
  );
}
