// What each account should hold today, with the arrived one-offs that the user has not put off.
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { expectedBalances, presentDayOf, settleOneOffs } from '@/engine';
import { usePlan, useToday } from '@/store/selectors';
import { oneOffField } from './useReview';

/** @returns {{ balances: Record<string, number>, happened: object[] }} */
export function useExpected(form, oneOffs) {
  const plan = usePlan();
  const today = presentDayOf(plan, useToday());
  const putOff = useWatch({
    control: form.methods.control,
    compute: (values) => Object.keys(values).filter((name) => values[name] === false),
  });
  return useMemo(() => {
    const isPutOff = (event) => putOff.includes(oneOffField(event));
    const notYet = oneOffs.filter(isPutOff).map(({ id }) => id);
    return {
      happened: oneOffs.filter((event) => !isPutOff(event)),
      balances: expectedBalances(settleOneOffs(plan, notYet, today), today),
    };
  }, [oneOffs, putOff, plan, today]);
}
