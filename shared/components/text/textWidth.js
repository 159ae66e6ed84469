// Estimates how wide text is, so that it can be fitted without measuring it.
const NARROW = " .,'’iljtfr\u00a0\u202f";
const WIDE = '%mMW';
const FIRST_IDEOGRAPH = '\u2e80';

const EMS = { narrow: 0.36, usual: 0.66, wide: 1.01 };

// By character, since a step of the dial measures a dozen figures.
const KNOWN_EMS = Object.fromEntries([
  ...[...NARROW].map((character) => [character, EMS.narrow]),
  ...[...WIDE].map((character) => [character, EMS.wide]),
]);

/** An upper estimate of a text's width in bold Inter, in ems. */
export function emsOf(text) {
  let ems = 0;
  for (let index = 0; index < text.length; index++) {
    const character = text[index];
    ems += KNOWN_EMS[character] ?? (character >= FIRST_IDEOGRAPH ? EMS.wide : EMS.usual);
  }
  return ems;
}

/** The largest font size at which each piece of a text, split at `breaks`, fits a width. */
export const sizeToFit = (text, breaks, width) =>
  Math.floor(width / Math.max(...text.split(breaks).map(emsOf)));
