// The user's age under each year of the chart.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { fontStack } from '@/shared/components/text/typography';
import { FONTS } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { AGES_HEIGHT, AXIS_FONT_SIZE, labelledMonths } from './chartFrame';

const BELOW_FLOOR = 34;

function AgeAxis({ frame, ageMonths }) {
  const { colors } = useLook();
  return (
    <Svg
      testID="chart-ages"
      width={frame.width}
      height={frame.height + AGES_HEIGHT}
      style={StyleSheet.absoluteFill}
    >
      {labelledMonths(frame).map((month) => (
        <Text
          key={month}
          x={frame.xOf(month)}
          y={frame.floor + BELOW_FLOOR}
          textAnchor="middle"
          fill={colors.muted}
          fontFamily={fontStack(FONTS.regular)}
          fontSize={AXIS_FONT_SIZE}
        >
          {`${month === 0 ? 'age ' : ''}${Math.floor((ageMonths + month) / 12)}`}
        </Text>
      ))}
    </Svg>
  );
}

export default memo(AgeAxis);
