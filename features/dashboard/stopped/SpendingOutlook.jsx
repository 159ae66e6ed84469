// The top of the Dashboard for someone who has stopped working: what they can spend, what they do spend,
// and how long that lasts. The first takes a search, so it follows the dial on release.
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { finish, leverOf, mostSafeSpending } from '@/engine';
import Card from '@/shared/components/cards/Card';
import FixedBlock from '@/shared/components/layout/FixedBlock';
import Stack from '@/shared/components/layout/Stack';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import Figure from '@/shared/components/text/Figure';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useWork } from '@/shared/hooks/useWork';
import LiveFigure from '@/shared/live/LiveFigure';
import { useDrag, useResting } from '@/shared/live/useLive';
import { endsWithPartner } from '@/shared/utils/endWords';
import { moneyWords, resultTitle } from '@/shared/utils/resultWords';
import { canSpend, lastingWords } from '@/shared/utils/stoppedWords';
import { useSavedPlan } from '@/store/selectors';
import BalancesNotice from '../outlook/BalancesNotice';
import { UNFITTED, useStoppedFit } from '../outlook/useFit';
import MoneyLeftChart from './MoneyLeftChart';
import { basisText, marginWords, outcomeText, safeText } from './spendingWords';

const LONGEST_SIDE_BY_SIDE = 12;

/** Three live lines: a `name`, a `figure` and its `note`. */
function Reading({ name, figure, note, align, width }) {
  return (
    <View accessible style={align === 'right' && styles.right}>
      <LiveFigure variant="caption" tone="muted" text={name} {...{ align, width }} />
      <LiveFigure variant="heading" {...{ align, width }} {...figure} />
      <LiveFigure variant="caption" tone="muted" {...{ align, width }} {...note} />
    </View>
  );
}

function* safeSpendingOf(projection) {
  return { safe: yield* mostSafeSpending(projection, 0) };
}

/** Neither mode of the dial changes what lasted in past markets. A picture cannot wait for it. */
function useSafeSpending(saved, isPicture) {
  const start = useCallback(() => safeSpendingOf(saved), [saved]);
  const isPaused = !useIsFocused() || isPicture;
  const { found, isStale } = useWork(start, { isPaused, mustWait: useDrag().isHeld });
  const atOnce = useMemo(() => isPicture && finish(start()), [isPicture, start]);
  return atOnce ? atOnce.safe : isStale ? undefined : found.safe;
}

function Readings({ safe }) {
  const resting = useResting();
  const { projection: saved, format } = useSavedPlan();
  const { cardWidth, isCramped, lineOf } = useLook();
  const spending = leverOf(saved.plan, 'spending');
  const isStacked = isCramped || format.money(spending).length > LONGEST_SIDE_BY_SIDE;
  const height = lineOf('heading') + 2 * lineOf('caption');
  const widthOf = (share) => (isStacked ? cardWidth : (cardWidth - SPACE.sm) * share);
  // A partner's age takes more words.
  const lastingShare = endsWithPartner(saved) ? 0.68 : 0.5;
  const marginOf = ({ plan }) =>
    leverOf(plan, 'returnPct') === leverOf(resting.plan, 'returnPct')
      ? marginWords(
          { spending: leverOf(plan, 'spending'), most: canSpend(resting.projection), safe },
          format,
        )
      : { text: '' };

  return (
    <FixedBlock
      height={isStacked ? 2 * height + SPACE.sm : height}
      style={[styles.readings, !isStacked && styles.row]}
    >
      <Reading
        name={({ plan }) => (leverOf(plan, 'spending') === spending ? 'You spend' : 'If you spend')}
        width={widthOf(1 - lastingShare)}
        figure={{ testID: 'spending', text: ({ plan }) => format.money(leverOf(plan, 'spending')) }}
        note={{
          testID: 'spending-margin',
          text: (preview) => marginOf(preview).text,
          tone: (preview) => marginOf(preview).tone,
        }}
      />
      <Reading
        name={() => 'Your money'}
        width={widthOf(lastingShare)}
        align={isStacked ? 'left' : 'right'}
        figure={{
          testID: 'lasting',
          text: ({ projection }) => resultTitle(projection),
          tone: ({ projection }) => lastingWords(projection).tone,
        }}
        note={{ testID: 'outcome', text: ({ projection }) => outcomeText(projection, format) }}
      />
    </FixedBlock>
  );
}

/** It shows the preview of the `LiveScope` around it. What `isPicture` has nothing to tap. */
export default function SpendingOutlook({ isPicture }) {
  const { projection: saved, format } = useSavedPlan();
  const { pageWidth } = useLook();
  const { projection } = useResting();
  const safe = useSafeSpending(saved, isPicture);
  const basis = basisText(saved, format);
  const fit = useStoppedFit(basis);
  const { chartRoom, isTight } = isPicture ? UNFITTED : fit;
  const basisProps = { variant: isTight ? 'caption' : 'body', tone: 'muted', center: true };
  const isMoved = canSpend(projection) !== canSpend(saved);

  return (
    <Stack>
      <View accessible role="status">
        <Figure testID="can-spend" variant="hero" width={pageWidth} center>
          {format.wholeMoney(canSpend(projection))}
        </Figure>
        {/* The saved plan's sentence holds the height, so that the dial does not move. */}
        <View>
          <AppText
            {...basisProps}
            aria-hidden={isMoved}
            style={isMoved && styles.unseen}
            testID="can-spend-basis"
          >
            {basis}
          </AppText>
          {isMoved && (
            <AppText {...basisProps} style={StyleSheet.absoluteFill}>
              a year, at that return
            </AppText>
          )}
        </View>
        <Figure testID="safe-spending" variant="caption" tone="accent" width={pageWidth} center>
          {safeText(safe, format)}
        </Figure>
      </View>
      {!isPicture && <BalancesNotice />}
      <Card style={styles.card}>
        <Readings safe={safe} />
        <MoneyLeftChart mostHeight={chartRoom} />
        {!isTight && (
          <Caption
            center
          >{`What is left at each ${endsWithPartner(saved) ? 'of your ages' : 'age'}, in ${moneyWords(saved)}`}</Caption>
        )}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.mid, gap: SPACE.sm },
  readings: { gap: SPACE.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  unseen: { opacity: 0 },
  right: { alignItems: 'flex-end' },
});
