// What each line of a `LineChart` is: a sample of its stroke or its shading, and its name.
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import AppText from '@/shared/components/text/AppText';
import { SPACE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';

export default function LineKeys({ lines }) {
  const { colors } = useLook();
  return (
    <View style={styles.keys}>
      {lines.map(({ name, tone, strokeWidth, strokeDasharray, fillOpacity }) => (
        <View key={name} style={styles.key}>
          <Svg aria-hidden width={14} height={10}>
            {fillOpacity ? (
              <Rect width={14} height={10} rx={2} fill={colors[tone]} fillOpacity={fillOpacity} />
            ) : (
              <Line
                x1={0}
                x2={14}
                y1={5}
                y2={5}
                stroke={colors[tone]}
                {...{ strokeWidth, strokeDasharray }}
              />
            )}
          </Svg>
          <AppText variant="tag" style={styles.name}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.mid },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  name: { flexShrink: 1, minWidth: 0 },
});
