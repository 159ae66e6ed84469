// The axes, and the saved plan as a faint line. It is too slow to redraw on each dial step, so
// `LiveLine` is drawn over it.
import { memo } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { yearlyMonths, yearOf } from '@/engine';
import { fontStack } from '@/shared/components/text/typography';
import { FONTS } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useFormat } from '@/store/selectors';
import { AXIS_FONT_SIZE, balancePoints, labelledMonths } from './chartFrame';

function SavedPlanChart({ frame, projection }) {
  const { colors } = useLook();
  const format = useFormat();
  const points = balancePoints(frame, projection).map(({ month, amount, isAbove }) => ({
    month,
    balance: isAbove ? null : amount,
  }));
  // Empty points carry the year axis on past the end of the line.
  const rest = yearlyMonths(frame.lastMonth).filter((month) => month > points.at(-1).month);
  const labelled = labelledMonths(frame);

  return (
    <LineChart
      testID="saved-chart"
      width={frame.width}
      height={frame.height}
      data={[...points, ...rest.map((month) => ({ month, balance: null }))]}
      xKey="month"
      series={[{ yKey: 'balance', color: colors.faint, strokeWidth: 1.5 }]}
      yDomain={[0, frame.top]}
      yAxisLabelWidth={frame.labelWidth}
      formatYLabel={(amount) => (amount === 0 ? '0' : format.shortMoney(amount))}
      formatXLabel={(month) =>
        labelled.includes(month) ? `${yearOf(projection.startDay) + month / 12}` : ''
      }
      labelStrategy="show"
      edgeLabelPolicy="show"
      axisLabelAnimation={false}
      decimation={false}
      legend={false}
      showDots={false}
      showHorizontalGridLines
      theme={{
        background: 'transparent',
        plotBackground: 'transparent',
        grid: colors.track,
        text: colors.muted,
        mutedText: colors.muted,
        typography: { fontFamily: fontStack(FONTS.regular), axisLabelSize: AXIS_FONT_SIZE },
      }}
    />
  );
}

export default memo(SavedPlanChart);
