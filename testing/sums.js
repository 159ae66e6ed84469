// How a test knows a sum of money in a text.

/** "$5", "1,500", "1.5M", "400,00", or four digits and more that are neither a year nor a fraction. */
export const SUM = /[$€]\s?\d|\d,\d\d|\d[kMB]\b|(?<![\d.])(?!(18|19|20|21)\d\d\b)\d{4,}/;
