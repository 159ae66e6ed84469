// The lines that tell of a shortfall before the date, and of money that runs out after it. The saved
// plan decides which there are, so that none ever appears or vanishes under a finger.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import memoizeOne from 'memoize-one';
import { StyleSheet, View } from 'react-native';
import { dayOfMonthIndex, hasLocks, shortfallOf, worstShortfall } from '@/engine';
import Touchable from '@/shared/components/buttons/Touchable';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import AppText from '@/shared/components/text/AppText';
import { RADIUS, SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import StaleFade from '@/shared/live/StaleFade';
import { useResting } from '@/shared/live/useLive';
import { shortfallSentence } from '@/shared/utils/resultWords';
import { shortMonth } from '@/shared/utils/timeFormat';
import { useSavedPlan } from '@/store/selectors';
import { lastingOf, longestSentences } from '../insights/lasting';
import NoticeTile from './NoticeTile';

const NO_SHORTFALL = 'Your savings cover every cost on the way.';

const WILL_IT_LAST = { action: 'Will it last?', to: ['Odds', { view: 'assumed' }] };

// A line keeps room for its longest sentence, and of all months "May" is the widest when drawn.
const WIDEST_DAY = '2000-05-20';

/** Its height is set by an invisible copy of its `longest` sentences, with each digit a wide 4. */
function SteadyLine({ longest, style, children }) {
  return (
    <View style={style}>
      <View aria-hidden style={styles.unseen}>
        {longest.map((sentence) => (
          <AppText key={sentence} variant="caption" style={styles.overlaid}>
            {sentence.replace(/\d/g, '4')}
          </AppText>
        ))}
      </View>
      <View style={StyleSheet.absoluteFill}>{children}</View>
    </View>
  );
}

function shortfallWords(projection, format) {
  const shortfall = shortfallOf(projection);
  return shortfall ? shortfallSentence(shortfall, format) : NO_SHORTFALL;
}

/** `worst` is the most that any setting of the dial could leave missing and unpaid. */
function ShortfallLine({ worst: { missing, unpaid } }) {
  const { projection: saved, format } = useSavedPlan();
  // The sentence can name any unpaid event, and only the layout knows which name takes most room.
  const naming = (event) =>
    shortfallSentence(
      {
        date: WIDEST_DAY,
        deepens: true,
        isLocked: hasLocks(saved),
        missing,
        unpaid: [event, ...unpaid.slice(1)],
      },
      format,
    );

  return (
    <SteadyLine longest={[NO_SHORTFALL, ...new Set(unpaid.map(naming))]}>
      <FixedBlock height="100%">
        <LiveFigure
          testID="shortfall-line"
          wraps
          variant="caption"
          align="center"
          text={({ projection }) => shortfallWords(projection, format)}
          tone={({ projection }) => (projection.shortMonthIndex === null ? 'muted' : 'caution')}
        />
      </FixedBlock>
    </SteadyLine>
  );
}

export function ShortfallTile({ width }) {
  const { format } = useSavedPlan();
  const read = ({ projection: { shortMonthIndex: month, startDay } }) => ({
    text:
      month === null ? 'Costs covered' : `Short ${shortMonth(dayOfMonthIndex(startDay, month))}`,
    isWarning: month !== null,
  });
  const label = shortfallWords(useResting().projection, format);
  return (
    <NoticeTile
      testID="shortfall-line"
      action="See events"
      to="Events"
      {...{ label, read, width }}
    />
  );
}

export function RunOutTile({ width }) {
  const { runsOut, sentence, brief } = lastingOf(useResting().projection);
  const read = () => ({ text: brief, isWarning: runsOut });
  return (
    <StaleFade>
      <NoticeTile testID="runs-out" label={sentence} {...WILL_IT_LAST} {...{ read, width }} />
    </StaleFade>
  );
}

function RunOutLine() {
  const { colors } = useLook();
  const { projection } = useResting();
  const { runsOut, sentence } = lastingOf(projection);
  const tone = runsOut ? 'caution' : 'muted';
  return (
    <StaleFade>
      <Touchable
        label={`${sentence} ${WILL_IT_LAST.action}`}
        to={WILL_IT_LAST.to}
        style={[styles.link, { backgroundColor: runsOut ? colors.cautionTint : colors.inset }]}
      >
        <SteadyLine longest={longestSentences(projection)} style={styles.words}>
          <View style={styles.middle}>
            <AppText testID="runs-out" variant="caption" tone={tone}>
              {sentence}
            </AppText>
          </View>
        </SteadyLine>
        <ChevronRight size={16} color={colors[tone]} />
      </Touchable>
    </StaleFade>
  );
}

/** Nothing in a picture can be tapped, so there it is a sentence like any other. */
function RunOutSentence() {
  return (
    <AppText variant="caption" tone="caution" center>
      {lastingOf(useResting().projection).sentence}
    </AppText>
  );
}

// A shortfall outlasts the purchase that made it, which leaves the events once it has happened.
const canRunShort = ({ events, otherSavings }) => events.length > 0 || otherSavings < 0;

const obstaclesOf = memoizeOne((saved) => ({
  worst: canRunShort(saved.plan) ? worstShortfall(saved.plan) : null,
  runsOut: lastingOf(saved).runsOut,
}));

/** What the saved plan has: the `worst` shortfall that the dial could give, and whether it `runsOut`. */
export const useObstacles = () => obstaclesOf(useSavedPlan().projection);

export default function Obstacles({ isPicture }) {
  const { worst, runsOut } = useObstacles();
  return (
    <>
      {worst && <ShortfallLine worst={worst} />}
      {runsOut && (isPicture ? <RunOutSentence /> : <RunOutLine />)}
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { flexDirection: 'row', opacity: 0, visibility: 'hidden' },
  // The negative margin gives the width back, so all the sentences lie on top of each other.
  overlaid: { width: '100%', marginEnd: '-100%', flexShrink: 0 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  words: { flex: 1 },
  middle: { flex: 1, justifyContent: 'center' },
});
