// The chart and the figures of some plans. The odds come after the first frame, one plan at a time.
import { useCallback } from 'react';
import Caption from '@/shared/components/text/Caption';
import HelpText from '@/shared/components/text/HelpText';
import { useLook } from '@/shared/hooks/useLook';
import { useWork } from '@/shared/hooks/useWork';
import { endText } from '@/shared/utils/endWords';
import { backtestIn, testedOnDate } from '@/store/odds';
import { useFormat } from '@/store/selectors';
import { differenceRows, resultRows } from '../services/planRows';
import PlanCards from './PlanCards';
import PlansChart from './PlansChart';
import PlansTable, { tableFit } from './PlansTable';

const lastedNote = ({ preview }) =>
  `“Lasted” is to ${endText(preview.projection)}, in past US markets.`;

function* backtestsOf(columns) {
  for (const [at, { preview }] of columns.entries())
    yield { [at]: yield* backtestIn(testedOnDate(preview)) };
}

export default function Comparison({ columns, switchedIds, actions }) {
  const format = useFormat();
  const look = useLook();
  const { found, isStale } = useWork(useCallback(() => backtestsOf(columns), [columns]));
  const results = resultRows(columns, (!isStale && found) || {}, format);
  const differences = differenceRows(columns, switchedIds, format);
  const fit = tableFit([...results, ...differences], look);
  const Figures = fit ? PlansTable : PlanCards;
  const isAlike = columns.length > 1 && differences.length === 0;
  const notes = {
    results: <Caption>{lastedNote(columns[0])}</Caption>,
    differences: isAlike && <HelpText>Nothing differs between these plans.</HelpText>,
  };

  return (
    <>
      <PlansChart columns={columns} />
      <Figures {...{ columns, results, differences, fit, notes, actions }} />
    </>
  );
}
