// How a test knows a sum of money in a text.

const KINDS = [
  /[$€]\s?\d/,
  /\d[kMB]\b/,
  // Grouped digits, unless they count past markets: "1,408 of 1,829 starts".
  /\d,\d\d(?!\d( of [\d,]+)? start)/,
  // Four digits or more that are no fraction and no year. "May 4444" is unseen, and keeps room for a date.
  /(?<![\d.]|May )(?!(18|19|20|21)\d\d\b)\d{4,}/,
];

export const SUM = new RegExp(KINDS.map(({ source }) => source).join('|'));
