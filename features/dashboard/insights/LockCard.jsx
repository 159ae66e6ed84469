// What a lock that sets the date costs, and what would win that time back.
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { leverOf, lockDelayOf } from '@/engine';
import Card from '@/shared/components/cards/Card';
import ValueRow from '@/shared/components/cards/ValueRow';
import Caption from '@/shared/components/text/Caption';
import { SPACE, STALE_OPACITY } from '@/shared/constants/theme';
import { listed, quotedName, sentences } from '@/shared/constants/wording';
import { stepOf } from '@/shared/utils/dateMeaning';
import { describeShift, lockSentence, paidInSentence } from '@/shared/utils/resultWords';
import { ruleOf55Note } from '@/shared/utils/ruleOf55';
import { spanText, unbroken } from '@/shared/utils/timeFormat';
import { useSavedPlan } from '@/store/selectors';
import { EARLY_ACCESS_YEARS, lockRemedies } from './lockRemedies';
import { OFFER_HINT, offerChange } from './offerChange';
import SavedPlanNote from './SavedPlanNote';
import { useSavedWork } from './useSavedWork';

const waitIn = ({ projection }) =>
  `${EARLY_ACCESS_YEARS} years after you ${stepOf(projection).verb}`;

const WORDS = {
  move({ amount, from, into, preview }, { money }) {
    const changes = [...from, into].map(
      ({ account, was, value }) =>
        `${account ? quotedName(account.name) : 'Extra saving'}: from ${money(was)} to ${money(value)}`,
    );
    return {
      row: `Put ${money(amount)} a month outside them instead`,
      title: `Move ${money(amount)} a month?`,
      change: changes.join('\n'),
      caveat: sentences(
        "You save as much each month as now, but may give up tax relief or an employer's match, which your plan can't see.",
        leverOf(preview.plan, 'retirementTaxPct') > 0 &&
          'That date allows for any change in your tax in retirement.',
        from.some(({ account }) => account.isBeforePay) &&
          'Your take-home would change too, so update it in Profile.',
      ),
    };
  },
  earlyAccess: ({ accounts, preview }) => ({
    row: `If you can draw on them ${waitIn(preview)}`,
    title: 'Do the rules allow it?',
    change: `${listed(accounts.map(({ name }) => quotedName(name)))} would open ${waitIn(preview)}, if that is sooner than ${accounts.length > 1 ? 'they do' : 'it does'} now.`,
    caveat:
      "Only do this if you have a way in, such as a Roth conversion ladder. Many pensions have none, and your plan doesn't count penalties.",
  }),
};

const NOTES = {
  move: "Saving outside them may give up tax relief or an employer's match.",
  earlyAccess: "Drawing early only works if your account's rules allow it.",
};

function RemedyRow({ remedy, format, isStale }) {
  const { kind, edit, preview } = remedy;
  const { row, ...words } = WORDS[kind](remedy, format);
  const { text: value, spoken, tone } = describeShift(preview.shift);
  const take = () => offerChange(edit, preview.projection, { icon: LockOpen, ...words });

  return (
    <ValueRow
      text={row}
      value={value}
      tone={tone}
      label={`${row}: ${spoken}`}
      hint={OFFER_HINT}
      onPress={!isStale && take}
    />
  );
}

function Remedies({ format }) {
  const { found, isStale } = useSavedWork(lockRemedies);
  // Early access leans on a US rule.
  const remedies = (found?.remedies ?? []).filter(({ kind }) => format.isUS || kind === 'move');
  return (
    <View style={isStale && styles.stale}>
      {remedies.map((remedy, place) => (
        <RemedyRow key={place} {...{ remedy, format, isStale }} />
      ))}
      {remedies.length > 0 && (
        <Caption style={styles.note}>
          {sentences(...new Set(remedies.map(({ kind }) => NOTES[kind])))}
        </Caption>
      )}
    </View>
  );
}

/** The warning for the first account that opens on stopping, too soon for the rule of 55. */
function tooSoonText({ accounts }, projection, format) {
  for (const account of accounts) {
    const note = ruleOf55Note(account, projection, format);
    if (note)
      return `Your plan opens ${quotedName(account.name)} when you ${stepOf(projection).verb}. ${note.text}`;
  }
  return null;
}

export default function LockCard() {
  const { plan, projection, format } = useSavedPlan();
  const delay = useMemo(() => lockDelayOf(projection), [projection]);
  const tooSoon = tooSoonText(plan, projection, format);
  if (!delay)
    return (
      tooSoon && (
        <Card testID="lock-cost" endsInRow title="A lock may not open in time" text={tooSoon}>
          <SavedPlanNote />
        </Card>
      )
    );

  const text = sentences(
    lockSentence(delay, format),
    paidInSentence(projection, delay.monthIndex, format),
    tooSoon,
  );
  const { fiMonthIndex } = projection;
  const title =
    fiMonthIndex === null
      ? 'Locked accounts leave you with no date'
      : `Locked accounts cost you ${unbroken(spanText(fiMonthIndex - delay.monthIndex))}`;
  return (
    <Card testID="lock-cost" title={title} text={text} endsInRow>
      <SavedPlanNote />
      <Remedies format={format} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: STALE_OPACITY },
  note: { marginBottom: SPACE.mid },
});
