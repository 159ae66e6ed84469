// The header takes over the date and age once the headline has scrolled away, so that on a short
// phone they are still in view while the dial is dragged.
import { StyleSheet, View } from 'react-native';
import PageHeader, { useTitleProps } from '@/shared/components/layout/PageHeader';
import AppText from '@/shared/components/text/AppText';
import LiveFade from '@/shared/live/LiveFade';
import LiveFigure from '@/shared/live/LiveFigure';
import { useOdds } from '../odds/OddsScope';
import { riskWords } from '../odds/oddsWords';
import { useOutlookWords } from './outlookWords';

const NOTE = { variant: 'tab', tone: 'accent' };

function RiskNote({ backtest, isStale }) {
  const words = riskWords(backtest);
  return (
    words && (
      <LiveFade opacity={(_, isHeld) => (isHeld || isStale ? 0 : 1)}>
        <AppText testID="risk" variant="tab" tone="caution" center>
          {words}
        </AppText>
      </LiveFade>
    )
  );
}

export default function DashboardHeader({ showsDate }) {
  const wordsOf = useOutlookWords();
  const titleProps = useTitleProps();
  const odds = useOdds();
  if (!showsDate) return <PageHeader title="Dashboard" note={odds && <RiskNote {...odds} />} />;

  const title = (
    <LiveFigure
      testID="fi-date"
      {...titleProps}
      align="center"
      text={(preview) => wordsOf(preview).title}
    />
  );
  // The cards below it describe the saved plan, so a preview says what it is.
  const note = (
    <View style={styles.note}>
      <LiveFigure
        testID="fi-age"
        {...NOTE}
        align="right"
        text={(preview) => wordsOf(preview).age}
      />
      <LiveFigure {...NOTE} pushes text={({ shift }) => (shift ? ' · preview only' : '')} />
    </View>
  );
  return <PageHeader title={title} note={note} />;
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', justifyContent: 'center' } });
