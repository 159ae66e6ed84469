// A figure on the axis of a chart.
import { Text } from 'react-native-svg';
import { fontStack } from '@/shared/components/text/typography';
import { FONTS, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

export default function AxisLabel(props) {
  return (
    <Text
      fill={useLook().colors.muted}
      fontFamily={fontStack(FONTS.regular)}
      fontSize={TYPE.tab.size}
      textAnchor="middle"
      {...props}
    />
  );
}
