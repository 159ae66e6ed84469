// What may stand beside an amount and be dropped. Any other word could be a multiplier that the
// parser does not know, as "mil" is, so it is refused.
const ISO_CODES = `aed afn all amd ang aoa ars aud awg azn bam bbd bdt bgn bhd bif bmd bnd bob brl bsd
  btn bwp byn bzd cad cdf chf clp cny cop crc cup cve czk djf dkk dop dzd egp ern etb eur fjd fkp gbp
  gel ghs gip gmd gnf gtq gyd hkd hnl htg huf idr ils inr iqd irr isk jmd jod jpy kes kgs khr kmf kpw
  krw kwd kyd kzt lak lbp lkr lrd lsl lyd mad mdl mga mkd mmk mnt mop mru mur mvr mwk mxn myr mzn nad
  ngn nio nok npr nzd omr pab pen pgk php pkr pln pyg qar ron rsd rub rwf sar sbd scr sdg sek sgd shp
  sle sos srd ssp stn syp szl thb tjs tmt tnd top try ttd twd tzs uah ugx usd uyu uzs ves vnd vuv wst
  xaf xcd xcg xof xpf yer zar zmw zwg`;

const LOCAL_NAMES = `dollars? euros? pounds? rupees? pesos? francs? yen yuan won rmb br bs cfa fcfa dh
  din fr ft gs km kr kč ksh lei r rm rp rs s/ sfr tk tl tsh ush zł đ руб грн лв дин ден 円 元 원 บาท`;

const DOLLAR_OWNERS = 'us|ca|au|nz|hk|sg|nt|mx|rd';
const DOLLAR = `(?:${DOLLAR_OWNERS}|[acs])?\\$(?: ?(?:${DOLLAR_OWNERS})\\b)?`;
const SIGNS = '[£¤¥֏؋৳฿៛\\u20a0-\\u20c0﷼￡￥￦]';
const WORDS = `${ISO_CODES} ${LOCAL_NAMES}`.split(/\s+/).join('|');

/** What follows a whole word: anything but another Latin or Cyrillic letter. */
export const WORD_END = '(?![a-z\\u00c0-\\u024f\\u0400-\\u04ff])';

/** One currency at the start of a text. */
export const CURRENCY = new RegExp(`^(?:${DOLLAR}|${SIGNS}|(?:${WORDS})${WORD_END}\\.?)`, 'i');
