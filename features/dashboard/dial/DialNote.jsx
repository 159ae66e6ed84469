// The line under the dial: what its mode changes, or what else there is to know about its value.
import { StyleSheet } from 'react-native';
import { hasSteady, leverOf, shiftBetween, withSpendingFromToday } from '@/engine';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';
import { describeShift, moneyWords } from '@/shared/utils/resultWords';
import { hasStopped } from '@/shared/utils/stoppedWords';
import { unbroken } from '@/shared/utils/timeFormat';
import { usePlanStore } from '@/store/planStore';
import { selectSavedPreview, useFormat, useToday } from '@/store/selectors';
import { overSavingWords } from './dialWords';

// The width of the longest line, in the usual text size.
const LONGEST_WIDTH = 318;
// Text is fitted as if it were bold digits. Small letters are narrower, so this allows them more room.
const SLACK = 1.15;

const NOTES = {
  extraMonthly: ({ plan }, { format, today }) =>
    overSavingWords(plan, today, format) ?? 'On top of what goes into your accounts',
  returnPct: ({ plan }) =>
    `Before inflation, on ${hasSteady(plan) ? 'what is invested' : 'every account'}`,
  spending({ plan, shift, baseline }, { saved, resting }) {
    if (hasStopped(saved)) return `Everything you spend, in ${moneyWords(saved.projection)}`;
    // The other line takes a second search for the date, so it waits for the release.
    if (!shift || plan !== resting.plan) return 'Moves the target only, not what you save';
    const [before, after] = [saved.plan, plan].map((one) => leverOf(one, 'spending'));
    const { text } = describeShift(
      shiftBetween(baseline, withSpendingFromToday(saved.projection.plan, after)),
    );
    return `If you ${after < before ? 'saved' : 'spent'} the difference from today too: ${unbroken(text)}`;
  },
};

export default function DialNote({ mode }) {
  const { cardWidth, textScale, lineOf } = useLook();
  const saved = usePlanStore(selectSavedPreview);
  const resting = useResting();
  const format = useFormat();
  const today = useToday();
  const lines = Math.ceil((LONGEST_WIDTH * textScale) / cardWidth);

  return (
    <FixedBlock height={lines * lineOf('caption') + SPACE.sm} style={styles.note}>
      <LiveFigure
        testID="dial-note"
        wraps={lines > 1}
        variant="caption"
        align="center"
        width={cardWidth * SLACK}
        text={(preview) => NOTES[mode](preview, { saved, resting, format, today })}
        tone={({ plan }) =>
          mode === 'extraMonthly' && overSavingWords(plan, today, format) ? 'caution' : 'muted'
        }
      />
    </FixedBlock>
  );
}

const styles = StyleSheet.create({ note: { justifyContent: 'center' } });
