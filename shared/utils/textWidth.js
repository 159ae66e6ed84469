// Estimates how wide text is, so that it can be fitted without measuring it.
const NARROW = /[\s.,'’iljtfr]/g;
const WIDE = /[%mMW\u2e80-\uffff]/g;

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

/** An upper estimate of a text's width in bold Inter, in ems. */
export const emsOf = (text) =>
  text.length * 0.66 - count(text, NARROW) * 0.3 + count(text, WIDE) * 0.35;

/** The largest font size at which each piece of a text, split at `breaks`, fits a width. */
export const sizeToFit = (text, breaks, width) =>
  Math.floor(width / Math.max(...text.split(breaks).map(emsOf)));
