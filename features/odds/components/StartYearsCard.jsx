// A bar for each start year. One that ran out is red, and taller the more of its months did.
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Card from '@/shared/components/cards/Card';
import AxisLabel from '@/shared/components/charts/AxisLabel';
import AppText from '@/shared/components/text/AppText';
import Caption from '@/shared/components/text/Caption';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useFormat } from '@/store/selectors';
import { startYearsSentence } from '../services/oddsWords';
import { startYearsOf } from '../services/startYears';

const BARS = { lasted: 10, leastFailed: 16, mostFailed: 26 };
const HEIGHT = BARS.mostFailed + TYPE.tab.line + 2;
const YEARS_A_LABEL = 40;

const heightOf = (share) =>
  share === 0 ? BARS.lasted : BARS.leastFailed + share * (BARS.mostFailed - BARS.leastFailed);

function StartYearsCard({ result }) {
  const { colors, cardWidth: width } = useLook();
  const years = startYearsOf(result);
  const sentence = startYearsSentence(result, years, useFormat());
  const pitch = width / years.length;
  const xOf = (year) => (year - years[0].year + 0.5) * pitch;

  const barsOf = (some, stroke) =>
    some.length > 0 && (
      <Path
        d={some
          .map(({ year, share }) => `M${xOf(year)},${BARS.mostFailed}v${-heightOf(share)}`)
          .join('')}
        stroke={stroke}
        strokeWidth={pitch * 0.75}
      />
    );
  const lasted = years.filter(({ share }) => share === 0);
  const failed = years.filter(({ share }) => share > 0);

  return (
    <Card gap={SPACE.sm}>
      <AppText variant="label" role="heading" aria-level={2}>
        Start years that ran out
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`Chart of start years from ${years[0].year} to ${years.at(-1).year}. ${failed.length} of the ${years.length} had a start that ran out.`}
      >
        <Svg aria-hidden width={width} height={HEIGHT}>
          {barsOf(lasted, colors.progress)}
          {barsOf(failed, colors.bad)}
          {years
            .filter(({ year }) => year % YEARS_A_LABEL === 0)
            .map(({ year }) => (
              <AxisLabel key={year} x={xOf(year)} y={HEIGHT - 2}>
                {year}
              </AxisLabel>
            ))}
        </Svg>
      </View>
      <Caption testID="start-years">{sentence}</Caption>
    </Card>
  );
}

export default memo(StartYearsCard);
