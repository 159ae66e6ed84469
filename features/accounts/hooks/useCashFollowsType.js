// Choosing the type Cash selects "Keeps pace with inflation". Another type undoes that, unless the
// user has picked the growth since.
import { useRef } from 'react';

export function useCashFollowsType({ methods: { getValues, setValue } }) {
  const isFormsChoice = useRef(false);

  function chooseType(type) {
    if (type === getValues('type')) return;
    setValue('type', type);
    const isCash = type === 'cash';
    if (isCash ? getValues('isCash') : !isFormsChoice.current) return;
    setValue('isCash', isCash);
    isFormsChoice.current = isCash;
  }

  function chooseGrowth(isCash) {
    setValue('isCash', isCash);
    isFormsChoice.current = false;
  }

  return { chooseType, chooseGrowth };
}
