// A browser tells only its language and region, and has no way from a region to its currency.

// Most ISO 4217 codes start with their region's own.
const OWN = `AED AFN ALL AMD AOA ARS AUD AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB FJD GBP GEL GHS GIP GMD GNF GTQ GYD
  HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KRW KWD KYD KZT LAK LBP LKR LRD
  LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN
  PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SLE SOS SRD SSP SYP SZL THB TJS TMT
  TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST YER ZAR ZMW`;

const SHARED = {
  EUR: 'AD AT AX BE BG CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MQ MT NL PT RE SI SK SM VA XK YT',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XAF: 'CF CG CM GA GQ TD',
  GBP: 'GG IM JE',
  DKK: 'FO GL',
  CHF: 'LI',
};

export function symbolOf({ languageTag }) {
  // "de" alone becomes Germany.
  const { region = '??' } = new Intl.Locale(languageTag).maximize();
  const currency =
    Object.keys(SHARED).find((code) => SHARED[code].includes(region)) ??
    OWN.split(/\s+/).find((code) => code.startsWith(region));
  if (!currency) return null;
  const parts = new Intl.NumberFormat(languageTag, { style: 'currency', currency }).formatToParts(
    1,
  );
  return parts.find(({ type }) => type === 'currency').value;
}
