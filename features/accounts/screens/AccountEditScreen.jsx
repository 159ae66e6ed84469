// Adds an account, or changes or deletes one. The route's `id` is null for a new account.
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addsTooManyPools, hasPast, isFromBefore, MAX_POOLS } from '@/engine';
import Page from '@/shared/components/layout/Page';
import { SPACE } from '@/shared/constants/theme';
import { sentences } from '@/shared/constants/wording';
import EditHeader from '@/shared/forms/EditHeader';
import EntryField from '@/shared/forms/fields/EntryField';
import FormScroll from '@/shared/forms/FormScroll';
import SaveFooter from '@/shared/forms/SaveFooter';
import { useEntryForm } from '@/shared/forms/useEntryForm';
import { useLeave } from '@/shared/hooks/useLeave';
import { tellProblem } from '@/shared/services/messages';
import { contributionNote } from '@/shared/utils/countedNotes';
import { ruleOf55Note } from '@/shared/utils/ruleOf55';
import { putAccount } from '@/store/edits';
import { useDraft, useSavedPlan } from '@/store/selectors';
import BalanceField from '../components/BalanceField';
import QuestionField from '@/shared/forms/fields/QuestionField';
import TypeFields from '../components/TypeFields';
import {
  accountFrom,
  accountRules,
  changedIn,
  fieldsOf,
  hasMoreToShow,
  startOf,
} from '../services/accountForm';
import { TYPE_LOOKS, typeHelp } from '../services/accountTypes';
import { deleteAccount } from '../services/deleteAccount';

// Left to itself, "Retirement pre-tax" would break at its hyphen.
const TYPE_OPTIONS = Object.entries(TYPE_LOOKS).map(([value, { label }]) => ({
  value,
  label,
  text: label.replace(' ', '\n'),
}));

const SOURCE_OPTIONS = [
  {
    value: false,
    label: 'New to this plan',
    help: "It adds to your total, and doesn't count as getting ahead.",
  },
  {
    value: true,
    label: 'Moved from another account here',
    help: "You'll enter that account's new balance next.",
  },
];

export default function AccountEditScreen({ route }) {
  const { plan, today, format } = useSavedPlan();
  const { accounts, profile } = plan;
  const isWorking = !profile.stoppedOn;
  const isNew = route.params.id === null;
  // A new account has its id from the start, so that saving twice cannot make two.
  const [opened] = useState(() =>
    isNew ? { id: randomUUID() } : accounts.find(({ id }) => id === route.params.id),
  );
  // Another browser tab may change it, or delete it, while the form is open.
  const stored = (!isNew && accounts.find(({ id }) => id === opened.id)) || opened;
  const account = useMemo(() => fieldsOf(stored), [stored]);
  const [asksSource] = useState(isNew && hasPast(plan, today));
  const rules = useMemo(
    () => accountRules(format, profile, stored, asksSource),
    [asksSource, format, profile, stored],
  );
  const form = useEntryForm(rules, account);
  const [type, isMoved, balance] = useWatch({
    control: form.methods.control,
    name: ['type', 'isMoved', 'balance'],
  });
  const [confirmsBalance, setConfirmsBalance] = useState(false);
  const [showsMore, setShowsMore] = useState(hasMoreToShow(account));
  const [ownFields, setOwnFields] = useState([]);
  const leave = useLeave();
  const typed = () => form.readAll(form.methods.getValues()).values;

  /** A type starts the fields under "More" afresh, but for those that the user has made their own. */
  function startType(next) {
    const values = typed();
    const own = [...ownFields, ...changedIn(values)];
    const started = Object.entries(startOf(next)).filter(([name]) => !own.includes(name));
    for (const [name, value] of started) form.methods.setValue(name, rules[name].write(value));
    setOwnFields(own);
    if (hasMoreToShow({ ...values, ...Object.fromEntries(started), type: next }))
      setShowsMore(true);
  }

  const draft = useDraft(({ isMoved, ...values }) =>
    putAccount(accountFrom(stored, values), { confirmsBalance, isMoved }),
  );

  function save(values) {
    if (!addsTooManyPools(accounts, draft.preview(values).plan.accounts)) return draft.save(values);
    tellProblem(
      `${MAX_POOLS} different kinds of account is the limit`,
      'Give this one the same lock and settings as another, and leave “Keep up to” and “Paid in so far” empty.',
    );
    return false;
  }

  const footer = (
    <SaveFooter
      form={form}
      draft={{ ...draft, save }}
      noteOn={(preview) =>
        ruleOf55Note(
          preview.plan.accounts.find(({ id }) => id === stored.id),
          preview.projection,
          format,
        )
      }
      onSaved={leave}
      // An error must not stay out of sight.
      onRefused={() => hasMoreToShow(typed()) && setShowsMore(true)}
    />
  );

  return (
    <Page footer={footer}>
      <EditHeader
        title={isNew ? 'New account' : 'Edit account'}
        hasEdits={() => confirmsBalance || form.hasEdits()}
        onDelete={!isNew && (async () => (await deleteAccount(stored)) && leave())}
      />
      <FormScroll gap={SPACE.mid}>
        <EntryField form={form} name="name" next="balance" placeholder="Work plan, index funds…" />
        <QuestionField
          form={form}
          name="type"
          columns={3}
          options={TYPE_OPTIONS}
          help={typeHelp(type, format)}
          onChoose={startType}
        />
        <BalanceField
          form={form}
          name="balance"
          next={isWorking ? 'monthlyContribution' : undefined}
          help="What it holds today. A debt goes under Events."
          isConfirmed={confirmsBalance}
          onConfirm={!isNew && isFromBefore(today)(account) && setConfirmsBalance}
        />
        {rules.isMoved.isAsked({ balance }) && (
          <QuestionField
            form={form}
            name="isMoved"
            columns={2}
            options={SOURCE_OPTIONS}
            help={SOURCE_OPTIONS.find(({ value }) => value === isMoved)?.help}
          />
        )}
        {isWorking && (
          <EntryField
            form={form}
            name="monthlyContribution"
            placeholder={format.hidesAmounts ? 'None' : format.money(0)}
            help={sentences(
              'Include what an employer adds. It rises with inflation.',
              contributionNote(plan, today, format),
            )}
          />
        )}
        <TypeFields form={form} showsMore={showsMore} onShowMore={setShowsMore} />
      </FormScroll>
    </Page>
  );
}
