// How the device's region writes numbers, and its currency symbol.
import { getLocales } from 'expo-localization';
import { DEFAULT_SYMBOL } from '@/engine/limits';
import { symbolProblem } from '@/engine/text';

const LAKH_REGIONS = ['IN', 'BD', 'NP', 'BT'];

/** The app writes Latin digits, so separators that belong to other digits become "," and ".". */
export function readRegion() {
  const [{ decimalSeparator, digitGroupingSeparator, regionCode, currencySymbol }] = getLocales();
  const decimal = decimalSeparator === ',' ? ',' : '.';
  const otherMark = decimal === ',' ? '.' : ',';
  return {
    decimal,
    group: /^[\s'’]$/.test(digitGroupingSeparator) ? digitGroupingSeparator : otherMark,
    usesLakhs: LAKH_REGIONS.includes(regionCode),
    symbol: symbolProblem(currencySymbol ?? '') ? DEFAULT_SYMBOL : currencySymbol.trim(),
  };
}
