// The date, the age and the countdown, and who works on after it.
import { StyleSheet, View } from 'react-native';
import { countedEvents, workOf } from '@/engine';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';
import { usePlan, useToday } from '@/store/selectors';
import { spokenHeadline, useOutlookWords } from './outlookWords';

/** A line for each of the couple who works on. It goes by the saved events, so the dial never changes it. */
export function useWorkHeight() {
  const workers = new Set(countedEvents(usePlan()).map(workOf).filter(Boolean));
  return workers.size * useLook().lineOf('caption');
}

export default function Headline({ isDateInHeader }) {
  const { pageWidth, isCramped, lineOf } = useLook();
  const wordsOf = useOutlookWords();
  const resting = useResting();
  const workHeight = useWorkHeight();
  const today = useToday();
  // In a row, the age and the countdown each grow away from the dot between them.
  const live = (name, share, align) => ({
    text: (preview) => wordsOf(preview)[name],
    width: pageWidth * (isCramped ? 1 : share),
    align: isCramped ? 'center' : align,
  });

  return (
    <FixedBlock
      height={lineOf('hero') + lineOf('body') * (isCramped ? 2 : 1) + workHeight}
      accessible
      role="status"
      aria-label={spokenHeadline(wordsOf(resting), resting.projection, today)}
    >
      <LiveFigure
        testID={isDateInHeader ? undefined : 'fi-date'}
        variant="hero"
        {...live('title', 1, 'center')}
      />
      <View style={[styles.below, !isCramped && styles.row]}>
        <LiveFigure
          testID={isDateInHeader ? undefined : 'fi-age'}
          tone="accent"
          {...live('age', 0.42, 'right')}
        />
        {!isCramped && (
          <Figure variant="body" tone="muted">
            ·
          </Figure>
        )}
        <LiveFigure
          testID="countdown"
          variant="body"
          tone="muted"
          {...live('countdown', 0.58, 'left')}
        />
      </View>
      {workHeight > 0 && (
        <LiveFigure
          testID="work-goes-on"
          variant="caption"
          tone="muted"
          align="center"
          width={pageWidth}
          text={(preview) => wordsOf(preview).work.replace('. ', '.\n')}
        />
      )}
    </FixedBlock>
  );
}

const styles = StyleSheet.create({
  below: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACE.xs + 1 },
});
