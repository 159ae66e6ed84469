// The number formatter for the store's state. It is made only here, so that no sum escapes "Hide amounts".
import memoizeOne from 'memoize-one';
import { createNumberFormat } from '@/shared/utils/numberFormat';

const formatWith = memoizeOne((region, symbol, hidesAmounts) =>
  createNumberFormat({ ...region, symbol, hidesAmounts }),
);

/** The number formatter and parser for the region, the user's symbol and "Hide amounts". */
export const selectFormat = ({ region, plan, hidesAmounts }) =>
  formatWith(region, plan.profile.currency, hidesAmounts);
