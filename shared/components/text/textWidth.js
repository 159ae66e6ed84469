// Estimates how wide text is, so that it can be fitted without measuring it.
const NARROW = " .,'’iljtfr\u00a0\u202f";
const WIDE = '%mMW';
const FIRST_IDEOGRAPH = '\u2e80';

/** An upper estimate of a text's width in bold Inter, in ems. */
export function emsOf(text) {
  let ems = 0;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    if (NARROW.includes(character)) ems += 0.36;
    else ems += character >= FIRST_IDEOGRAPH || WIDE.includes(character) ? 1.01 : 0.66;
  }
  return ems;
}

/** The largest font size at which each piece of a text, split at `breaks`, fits a width. */
export const sizeToFit = (text, breaks, width) =>
  Math.floor(width / Math.max(...text.split(breaks).map(emsOf)));
