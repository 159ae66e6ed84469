// The header leads into the date. Once that has scrolled away it takes over the date and age, so that
// on a short phone they are still in view while the dial is dragged.
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import PageHeader, { useTitleProps } from '@/shared/components/layout/PageHeader';
import Figure from '@/shared/components/text/Figure';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import LiveFade from '@/shared/live/LiveFade';
import LiveFigure from '@/shared/live/LiveFigure';
import { hideAmounts, usePlanStore } from '@/store/planStore';
import { useHasStopped } from '@/store/selectors';
import { useOdds } from '../odds/OddsScope';
import { riskWords } from '../odds/oddsWords';
import { useOutlookWords } from './outlookWords';

const NOTE = { variant: 'tab', tone: 'accent' };

/** The words that lead into the date below, under a warning if the plan often failed in past markets. */
function Lead({ width }) {
  const wordsOf = useOutlookWords();
  const { backtest, isStale } = useOdds() ?? {};
  const risk = riskWords(backtest, useHasStopped());
  const { colors } = useLook();
  return (
    <FixedBlock height={TOUCH_SIZE} style={styles.lead}>
      {risk && (
        <LiveFade
          opacity={(_, isHeld) => (isHeld || isStale ? 0 : 1)}
          style={[styles.risk, { backgroundColor: colors.cautionTint }]}
        >
          <Figure testID="risk" variant="tab" tone="caution" width={width - 2 * SPACE.sm} center>
            {risk}
          </Figure>
        </LiveFade>
      )}
      <LiveFigure
        testID="lead"
        role="heading"
        variant="lead"
        tone={({ shift }) => (shift ? 'accent' : 'muted')}
        align="center"
        width={width}
        text={(preview) => wordsOf(preview).lead}
      />
    </FixedBlock>
  );
}

/** The "Hide amounts" switch, as the header's action. */
function useHideAmounts() {
  const isOn = usePlanStore((state) => state.hidesAmounts);
  return {
    label: 'Hide amounts',
    role: 'switch',
    'aria-checked': isOn,
    repeats: true,
    icon: isOn ? EyeOff : Eye,
    filled: isOn,
    onPress: () => hideAmounts(!isOn),
  };
}

export default function DashboardHeader({ hasDate, isScrolled }) {
  const wordsOf = useOutlookWords();
  const titleProps = useTitleProps();
  const hasStopped = useHasStopped();
  const action = useHideAmounts();
  if (!hasDate) return <PageHeader title="Dashboard" action={action} />;
  if (!isScrolled) return <PageHeader title={<Lead width={titleProps.width} />} action={action} />;

  const title = (
    <LiveFigure
      testID={hasStopped ? undefined : 'fi-date'}
      {...titleProps}
      align="center"
      // Painted, it would be a frame behind the age below it.
      staysText
      text={(preview) => wordsOf(preview).title}
    />
  );
  // The cards below it describe the saved plan, so a preview says what it is.
  const note = (
    <View style={styles.note}>
      <LiveFigure
        testID={hasStopped ? undefined : 'fi-age'}
        {...NOTE}
        align="right"
        // The words after it come and go, and so move it.
        staysText
        text={(preview) => wordsOf(preview).age}
      />
      <LiveFigure {...NOTE} pushes text={({ shift }) => (shift ? ' · preview only' : '')} />
    </View>
  );
  return <PageHeader title={title} note={note} action={action} />;
}

const styles = StyleSheet.create({
  lead: { justifyContent: 'flex-end' },
  risk: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
  note: { flexDirection: 'row', justifyContent: 'center' },
});
