// What was read from a history file, before any of it is saved. The route has the file's `table`.
import { useCallback, useMemo, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { compareTotals, isCheckIn, MAX_ACCOUNTS, MAX_ENTRIES } from '@/engine';
import ActionButton from '@/shared/components/buttons/ActionButton';
import LinkButton from '@/shared/components/buttons/LinkButton';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import Page from '@/shared/components/layout/Page';
import PageHeader from '@/shared/components/layout/PageHeader';
import Stack from '@/shared/components/layout/Stack';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { quotedName, sentences } from '@/shared/constants/wording';
import Choices from '@/shared/forms/fields/Choices';
import SwitchRow from '@/shared/forms/fields/SwitchRow';
import FormScroll from '@/shared/forms/FormScroll';
import { useLeave } from '@/shared/hooks/useLeave';
import { useOneAtATime } from '@/shared/hooks/useOneAtATime';
import { useWork } from '@/shared/hooks/useWork';
import { tellProblem, tellSuccess } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { QUESTION_LOOK } from '@/shared/utils/saveWords';
import { longMonth } from '@/shared/utils/timeFormat';
import { putTotals } from '@/store/edits';
import { save, usePlanStore } from '@/store/planStore';
import { useFormat, usePlan, useToday } from '@/store/selectors';
import { addUp } from './addUp';
import {
  accountName,
  badRowText,
  headingText,
  limitText,
  monthsText,
  questionWords,
  sumQuestion,
} from './importWords';
import { readAccounts } from './readAccounts';

const FIRST_SHOWN = 6;
const MORE_SHOWN = 60;
const REPLACE_OPTIONS = [
  { value: false, label: 'Keep mine' },
  { value: true, label: "Use the file's" },
];

/** The start of a list that may have a thousand items, and a button for more. */
function Some({ items, what, children: draw }) {
  const [count, setCount] = useState(FIRST_SHOWN);
  return (
    <>
      {items.slice(0, count).map(draw)}
      {items.length > count && (
        <LinkButton
          title="Show more"
          label={`Show more ${what}`}
          onPress={() => setCount(count + MORE_SHOWN)}
        />
      )}
    </>
  );
}

function MonthRows({ totals, what }) {
  const format = useFormat();
  return (
    <Some items={totals} what={what}>
      {({ day, total, was }) => (
        <ValueRow
          key={day}
          text={longMonth(day)}
          value={format.money(total)}
          was={was && format.money(was.total)}
        />
      )}
    </Some>
  );
}

function summaryOf(
  { totals, accounts, ownName, hasMerged, hasUnfilled },
  { same, overtaken },
  format,
) {
  if (totals.length === 0) return 'No month could be read.';
  const [first, last] = [totals[0], totals.at(-1)].map(({ day }) => longMonth(day));
  return sentences(
    `The file has ${monthsText(totals.length, format)}${first === last ? `: ${first}` : `, from ${first} to ${last}`}.`,
    ownName && `Its totals are those under ${quotedName(headingText(ownName, format))}.`,
    ownName &&
      accounts.length === 0 &&
      'Nothing else adds up to them. To choose accounts, delete those totals from the file.',
    hasUnfilled && 'The totals of 0 at its end count as not filled in yet.',
    hasMerged && 'Where a month has several rows, the latest counts.',
    same.length > 0 &&
      `Your history already has the same total for ${monthsText(same.length, format)}.`,
    overtaken.length > 0 &&
      `${longMonth(overtaken[0].day)} stays as it is, since it follows your balances.`,
  );
}

export default function ImportScreen({ route }) {
  const { table } = route.params;
  const format = useFormat();
  const today = useToday();
  const leave = useLeave();
  const { currency: symbol, birthDate } = usePlan().profile;
  const region = usePlanStore((state) => state.region);
  // As it was on opening, so that the preview holds still while the import is saved.
  const [history] = useState(() => usePlanStore.getState().history);
  const [answers, setAnswers] = useState({});
  const [choices, setChoices] = useState({ leftOut: [] });
  const [replaces, setReplaces] = useState(false);

  const { found, isStale: isReading } = useWork(
    useCallback(
      () => readAccounts(table, answers, { today, birthDate, symbol, region }),
      [table, answers, today, birthDate, symbol, region],
    ),
    { startsAtOnce: true },
  );
  const read = useMemo(
    () => (!isReading && found.accounts ? addUp(found, choices) : {}),
    [choices, found, isReading],
  );
  const { totals, accounts = [], badRows = [] } = read;
  const questions = [found, read].flatMap((one) => one?.questions ?? []);
  const [line, lines] = ['', 's'].map((ending) => table.line.toLowerCase() + ending);

  function answer({ name, account }, value) {
    if (account) setChoices({ ...choices, [name]: value });
    else setAnswers({ ...answers, [name]: value });
  }

  function switchAccount({ key }, isOn) {
    const others = choices.leftOut.filter((one) => one !== key);
    setChoices({ ...choices, leftOut: isOn ? others : [...others, key] });
  }

  const groups = compareTotals(history, totals ?? [], today);
  const { added, different } = groups;
  const wanted = replaces ? [...added, ...different] : added;

  const onImport = useOneAtATime(async () => {
    if (!totals)
      return tellProblem('Not imported yet', 'Answer the question about your file first.');
    if (history.length + added.length > MAX_ENTRIES)
      return tellProblem(
        'Not imported',
        `${limitText(format)} This would make ${format.number(history.length + added.length)}.`,
      );
    // Nothing in a heading proves that its column is an account.
    const isUnproven =
      wanted.length > 0 && found.isByColumn && !read.ownName && accounts.length > 1;
    if (isUnproven && !(await ask({ ...QUESTION_LOOK, ...sumQuestion(accounts, format) }))) return;
    if (wanted.length > 0 && !(await save(putTotals(wanted, { replaces })))) return;
    tellSuccess(
      wanted.length > 0
        ? `${monthsText(wanted.length, format)} imported`
        : 'Your history is unchanged',
    );
    leave();
  });

  const footer = (
    <>
      <Caption testID="import-outcome" center>
        {totals
          ? `Adds ${monthsText(added.length, format)}, and replaces ${wanted.length > added.length ? format.number(different.length) : 'none'}.`
          : isReading
            ? 'Reading your file…'
            : 'Answer above to see what was read.'}
      </Caption>
      <ActionButton label="Import" disabled={isReading} onPress={onImport} />
    </>
  );

  return (
    <Page footer={footer}>
      <PageHeader title="Your file" onBack={leave} />
      <FormScroll>
        {questions.map((question) => {
          const { label, options } = questionWords(question, format);
          const onChange = (value) => answer(question, value);
          return (
            <Card key={question.name} title={label}>
              <Choices {...{ label, options, onChange }} columns={1} value={question.answer} />
            </Card>
          );
        })}
        {totals && (
          <Card title="What was read">
            <AppText testID="import-summary" variant="small">
              {summaryOf(read, groups, format)}
            </AppText>
          </Card>
        )}
        {isReading && <ActivityIndicator size="large" aria-label="Reading your file" />}
        {accounts.length > 0 && (
          <Card
            title="Accounts"
            text="Switch off any that your plan leaves out, such as a house or a loan."
            gap={SPACE.xs}
          >
            {accounts.slice(0, MAX_ACCOUNTS).map((account) => (
              <SwitchRow
                key={account.key}
                title={accountName(account, format)}
                help={
                  account.carried &&
                  `No amount for ${longMonth(account.carried)}, so its last one is carried forward`
                }
                isBold
                isOn={account.isOn}
                onChange={(isOn) => switchAccount(account, isOn)}
              />
            ))}
          </Card>
        )}
        {badRows.length > 0 && (
          <Card
            title={`${format.number(badRows.length)} ${badRows.length === 1 ? `${line} is` : `${lines} are`} left out`}
            gap={SPACE.xs}
          >
            <Some items={badRows} what={`${lines} that are left out`}>
              {(bad, at) => (
                <AppText key={at} variant="small" tone="bad">
                  {badRowText(bad, format, table.line)}
                </AppText>
              )}
            </Some>
          </Card>
        )}
        {different.length > 0 && (
          <Card title={`You have another total for ${monthsText(different.length, format)}`}>
            <MonthRows totals={different} what="months that differ" />
            <Stack gap={SPACE.sm}>
              <Choices
                label="Months that differ"
                columns={2}
                options={REPLACE_OPTIONS}
                value={replaces}
                onChange={setReplaces}
              />
              {different.some(({ was }) => isCheckIn(was)) && (
                <Caption>
                  A replaced check-in is left with a total only, and is no longer compared with your
                  plan.
                </Caption>
              )}
            </Stack>
          </Card>
        )}
        {added.length > 0 && (
          <Card title="New months" endsInRow>
            <MonthRows totals={added} what="new months" />
          </Card>
        )}
      </FormScroll>
    </Page>
  );
}
