// How sure is it? How far luck could move the date, and how often the money lasted.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { ageIn } from '@/engine';
import Card from '@/shared/components/cards/Card';
import WrapRow from '@/shared/components/layout/WrapRow';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE } from '@/shared/constants/theme';
import { HISTORY_NOTE, sentences } from '@/shared/constants/wording';
import { useLook } from '@/shared/hooks/useLook';
import StaleFade from '@/shared/live/StaleFade';
import { stepOf } from '@/shared/utils/dateMeaning';
import { endText } from '@/shared/utils/endWords';
import { lastedPctOf, lockedOutPctOf } from '@/store/odds';
import { useFormat } from '@/store/selectors';
import { useOdds } from './OddsScope';
import { BAND_WORDS, riskWords, yearsBetween } from './oddsWords';

const TITLE = 'How sure is it?';

function lastedRows(projection, backtest, { percent }) {
  return [
    {
      testID: 'odds',
      text: `Lasted to ${endText(projection)} in past markets`,
      value: backtest ? percent(lastedPctOf(backtest)) : 'no date yet',
      tone: riskWords(backtest) ? 'caution' : 'text',
    },
    backtest?.lockedOut > 0 && {
      testID: 'odds-locked',
      text: 'Only short until a lock opened',
      value: lockedOutPctOf(backtest) ? percent(lockedOutPctOf(backtest)) : `under ${percent(1)}`,
    },
  ].filter(Boolean);
}

function rowsOf({ preview: { projection }, range, backtest, sooner }, format) {
  if (!range) return lastedRows(projection, backtest, format);
  return [
    {
      testID: 'date-range',
      text: 'With good or bad luck',
      value: yearsBetween(projection, range.early, range.late),
    },
    ...lastedRows(projection, backtest, format),
    sooner && {
      testID: 'odds-sooner',
      text: `Even ${stepOf(projection, sooner.monthIndex).doing} at ${ageIn(projection, sooner.monthIndex)} lasted in`,
      value: format.percent(lastedPctOf(sooner)),
      tone: 'good',
    },
  ].filter(Boolean);
}

export default function OddsCard() {
  const { colors } = useLook();
  const format = useFormat();
  const odds = useOdds();
  if (!odds) return null;

  const { band, isStale } = odds;
  const rows = rowsOf(odds, format);
  const note = sentences(band && BAND_WORDS, HISTORY_NOTE);
  return (
    <Card
      label={[TITLE, ...rows.map(({ text, value }) => `${text}: ${value}.`), note].join(' ')}
      to={['Odds', { view: 'markets' }]}
      style={styles.card}
    >
      <View style={styles.top}>
        <AppText variant="heading" style={styles.title}>
          {TITLE}
        </AppText>
        <ChevronRight size={18} color={colors.text} />
      </View>
      <StaleFade isStale={isStale} style={styles.rows}>
        {rows.map(({ testID, text, value, tone }) => (
          <WrapRow key={testID}>
            <AppText variant="small">{text}</AppText>
            <AppText testID={testID} variant="label" tone={tone} style={styles.value}>
              {value}
            </AppText>
          </WrapRow>
        ))}
      </StaleFade>
      <Caption>{note}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingTop: SPACE.mid },
  top: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  value: { marginLeft: 'auto' },
  rows: { gap: SPACE.sm },
});
