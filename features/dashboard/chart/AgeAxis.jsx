// The user's age under each year of the chart.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { ageIn } from '@/engine';
import AxisLabel from '@/shared/components/charts/AxisLabel';
import { AGES_HEIGHT, labelledMonths } from './chartFrame';

const BELOW_FLOOR = 34;

function AgeAxis({ frame, projection }) {
  return (
    <Svg
      testID="chart-ages"
      width={frame.width}
      height={frame.height + AGES_HEIGHT}
      style={StyleSheet.absoluteFill}
    >
      {labelledMonths(frame).map((month) => (
        <AxisLabel key={month} x={frame.xOf(month)} y={frame.floor + BELOW_FLOOR}>
          {`${month === 0 ? 'age ' : ''}${ageIn(projection, month)}`}
        </AxisLabel>
      ))}
    </Svg>
  );
}

export default memo(AgeAxis);
