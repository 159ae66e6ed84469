// As you assume: how long the money lasts at the plan's own return, as a chart and year by year.
import { useDeferredValue, useMemo } from 'react';
import { useFormat } from '@/store/selectors';
import { lastsWords, yearsAfter } from '../services/years';
import BalanceCard from './BalanceCard';
import StopCard from './StopCard';
import YearsCard from './YearsCard';

/** `children` go under the answer. */
export default function AssumedView({ stop, hasYears, onStop, children }) {
  const years = useMemo(() => yearsAfter(stop), [stop]);
  // Up to 84 rows would hold up the answer, so React draws them afterwards, giving way to touches.
  const listed = useDeferredValue(years, null);
  const { headline, detail } = lastsWords(years, useFormat());
  const answer = {
    testID: 'lasts-until',
    variant: 'display',
    text: headline,
    spoken: headline,
    detail,
  };

  return (
    <>
      <StopCard {...{ stop, answer, onStop }} />
      {children}
      {hasYears && <BalanceCard years={years} />}
      {hasYears && listed && <YearsCard years={listed} />}
    </>
  );
}
