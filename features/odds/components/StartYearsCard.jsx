// A bar for each start year. One that ran out is red, and taller the more of its months did. One that only
// waited for a lock is amber.
import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import Card from '@/shared/components/cards/Card';
import AxisLabel from '@/shared/components/charts/AxisLabel';
import LineKeys from '@/shared/components/charts/LineKeys';
import Picture from '@/shared/components/charts/Picture';
import AppText from '@/shared/components/text/AppText';
import HelpText from '@/shared/components/text/HelpText';
import { SPACE, TYPE } from '@/shared/constants/theme';
import { useLook } from '@/shared/hooks/useLook';
import { useFormat } from '@/store/selectors';
import { startYearsSentence } from '../services/oddsWords';
import { startYearsOf } from '../services/startYears';

const BARS = { lasted: 10, leastFailed: 16, mostFailed: 26 };
const HEIGHT = BARS.mostFailed + TYPE.tab.line + 2;
const YEARS_A_LABEL = 40;

const KEYS = [
  { name: 'Ran out', tone: 'bad', fillOpacity: 1 },
  { name: 'Waited for a lock', tone: 'cautionLine', fillOpacity: 1 },
];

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
          .map(
            ({ year, ranOut, lockedOut }) =>
              `M${xOf(year)},${BARS.mostFailed}v${-heightOf(ranOut || lockedOut)}`,
          )
          .join('')}
        stroke={stroke}
        strokeWidth={pitch * 0.75}
      />
    );
  const lasted = years.filter(({ ranOut, lockedOut }) => ranOut + lockedOut === 0);
  const waited = years.filter(({ ranOut, lockedOut }) => ranOut === 0 && lockedOut > 0);
  const failed = years.filter(({ ranOut }) => ranOut > 0);

  return (
    <Card gap={SPACE.sm}>
      <AppText variant="label" role="heading" aria-level={2}>
        {result.lockedOut > 0 ? 'Start years that fell short' : 'Start years that ran out'}
      </AppText>
      <Picture
        label={`Chart of start years from ${years[0].year} to ${years.at(-1).year}. ${failed.length} of the ${years.length} had a start that ran out.`}
      >
        <Svg aria-hidden width={width} height={HEIGHT}>
          {barsOf(lasted, colors.progress)}
          {barsOf(waited, colors.cautionLine)}
          {barsOf(failed, colors.bad)}
          {years
            .filter(({ year }) => year % YEARS_A_LABEL === 0)
            .map(({ year }) => (
              <AxisLabel key={year} x={xOf(year)} y={HEIGHT - 2}>
                {year}
              </AxisLabel>
            ))}
        </Svg>
      </Picture>
      {waited.length > 0 && <LineKeys lines={KEYS.slice(failed.length > 0 ? 0 : 1)} />}
      <HelpText testID="start-years">{sentence}</HelpText>
    </Card>
  );
}

export default memo(StartYearsCard);
