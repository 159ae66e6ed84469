// What a lock that sets the date costs, and what would win that time back.
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { lockDelayOf } from '@/engine';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import Caption from '@/shared/components/text/Caption';
import { SPACE, STALE_OPACITY } from '@/shared/constants/theme';
import { listed, quotedName } from '@/shared/constants/wording';
import { tellSuccess } from '@/shared/services/messages';
import { ask } from '@/shared/services/questions';
import { describeShift, lockSentence } from '@/shared/utils/resultWords';
import { longMonth, spanText, unbroken } from '@/shared/utils/timeFormat';
import { save } from '@/store/planStore';
import { useSavedPlan } from '@/store/selectors';
import { EARLY_ACCESS_YEARS, lockRemedies } from './lockRemedies';
import SavedPlanNote from './SavedPlanNote';
import { useSavedWork } from './useSavedWork';

const WAIT = `${EARLY_ACCESS_YEARS} years after you stop`;

const WORDS = {
  move({ amount, from, into }, { money }) {
    const changes = [...from, into].map(
      ({ account, was, value }) =>
        `${account ? quotedName(account.name) : 'Extra saving'}: from ${money(was)} to ${money(value)}`,
    );
    return {
      row: `Put ${money(amount)} a month outside them instead`,
      title: `Move ${money(amount)} a month?`,
      change: changes.join('\n'),
      caveat:
        "You save as much each month as now. Check first that you wouldn't lose an employer's match or a tax break: your plan can't see those.",
    };
  },
  earlyAccess: ({ accounts }) => ({
    row: `If you can draw on them ${WAIT}`,
    title: 'Do the rules allow it?',
    change: `${listed(accounts.map(({ name }) => quotedName(name)))} would open ${WAIT}, if that is sooner than ${accounts.length > 1 ? 'they do' : 'it does'} now.`,
    caveat:
      "Only do this if you have a way in, such as a Roth conversion ladder in the US. Many pensions have none, and your plan doesn't count penalties.",
  }),
};

function RemedyRow({ remedy, format, isStale }) {
  const { kind, edit, preview } = remedy;
  const { row, title, change, caveat } = WORDS[kind](remedy, format);
  const { text: value, spoken, tone } = describeShift(preview.shift);
  const { fiMonthIndex, fiDate } = preview.projection;
  const result =
    fiMonthIndex === 0 ? 'You could stop now.' : `Your date would be ${longMonth(fiDate)}.`;

  async function take() {
    const isConfirmed = await ask({
      icon: LockOpen,
      tone: 'accent',
      title,
      text: `${change}\n\n${result} ${caveat}`,
      confirmLabel: 'Change it',
    });
    if (isConfirmed && (await save(edit))) tellSuccess('Your plan is changed');
  }

  return (
    <ValueRow
      text={row}
      value={value}
      tone={tone}
      label={`${row}: ${spoken}`}
      hint="Shows what would change, and asks first"
      onPress={!isStale && take}
    />
  );
}

function Remedies({ format }) {
  const { found, isStale } = useSavedWork(lockRemedies);
  const remedies = found?.remedies ?? [];
  return (
    <View style={isStale && styles.stale}>
      {remedies.map((remedy, place) => (
        <RemedyRow key={place} {...{ remedy, format, isStale }} />
      ))}
      {remedies.some(({ kind }) => kind === 'earlyAccess') && (
        <Caption style={styles.note}>
          Drawing early only works if your account&apos;s rules allow it.
        </Caption>
      )}
    </View>
  );
}

export default function LockCard() {
  const { projection, today, format } = useSavedPlan();
  const delay = useMemo(() => lockDelayOf(projection), [projection]);
  if (!delay) return null;

  const { fiMonthIndex } = projection;
  const title =
    fiMonthIndex === null
      ? 'Locked accounts leave you with no date'
      : `Locked accounts cost you ${unbroken(spanText(fiMonthIndex - delay.monthIndex))}`;
  return (
    <Card testID="lock-cost" title={title} text={lockSentence(delay, today, format)} endsInRow>
      <SavedPlanNote />
      <Remedies format={format} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: STALE_OPACITY },
  note: { marginBottom: SPACE.mid },
});
