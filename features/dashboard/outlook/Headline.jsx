// The date, the age and the countdown.
import { StyleSheet, View } from 'react-native';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Figure from '@/shared/components/text/Figure';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFigure from '@/shared/live/LiveFigure';
import { useResting } from '@/shared/live/useLive';
import { useToday } from '@/store/selectors';
import { spokenHeadline, useOutlookWords } from './outlookWords';

export default function Headline({ isDateInHeader }) {
  const { pageWidth, isCramped, lineOf } = useLook();
  const wordsOf = useOutlookWords();
  const resting = useResting();
  const today = useToday();
  // In a row, the age and the countdown each grow away from the dot between them.
  const live = (name, share, align) => ({
    text: (preview) => wordsOf(preview)[name],
    width: pageWidth * (isCramped ? 1 : share),
    align: isCramped ? 'center' : align,
  });

  return (
    <FixedBlock
      height={lineOf('hero') + lineOf('body') * (isCramped ? 2 : 1)}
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
    </FixedBlock>
  );
}

const styles = StyleSheet.create({
  below: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', gap: SPACE.xs + 1 },
});
