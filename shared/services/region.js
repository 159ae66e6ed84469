// How the device's region writes numbers and money.
import { getLocales } from 'expo-localization';
import { DEFAULT_SYMBOL, symbolProblem } from '@/engine';
import { symbolOf } from './regionSymbol';

const LAKH_REGIONS = ['IN', 'BD', 'NP', 'BT'];

/** Hermes on iOS has no `formatToParts`, so this looks at where a sign falls in a written amount. */
function isSymbolAfter(languageTag) {
  const written = new Intl.NumberFormat(languageTag, { style: 'currency', currency: 'EUR' }).format(
    1,
  );
  return written.search(/€|EUR/) > written.search(/\p{Nd}/u);
}

/** The app writes Latin digits, so separators that belong to other digits become "," and ".". */
export function readRegion() {
  const [locale] = getLocales();
  const { decimalSeparator, digitGroupingSeparator, regionCode, languageTag } = locale;
  const decimal = decimalSeparator === ',' ? ',' : '.';
  const otherMark = decimal === ',' ? '.' : ',';
  return {
    decimal,
    group: /^[\s'’]$/.test(digitGroupingSeparator) ? digitGroupingSeparator : otherMark,
    usesLakhs: LAKH_REGIONS.includes(regionCode),
    isUS: regionCode === 'US',
    isSymbolAfter: isSymbolAfter(languageTag),
  };
}

/** The symbol that a new profile starts with. */
export function readRegionSymbol() {
  const symbol = symbolOf(getLocales()[0])?.trim() ?? '';
  return symbolProblem(symbol) ? DEFAULT_SYMBOL : symbol;
}
