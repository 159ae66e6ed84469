// The rules for the two things that users write freely: account names and a currency symbol.
import { MAX_NAME_LENGTH, MAX_SYMBOL_LENGTH } from './limits';

// Hermes has no Intl.Segmenter, so these stand in for it: a flag is one character, and accents,
// variation selectors, skin tones, tags and joined emoji belong to the character before them.
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
const ATTACHED = /\u200D.|[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/gu;
const VISIBLE = /[^\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

/** Characters as a person counts them. */
const countCharacters = (text) => [...text.replace(FLAG, 'f').replace(ATTACHED, '')].length;

export const isBlank = (text) => !VISIBLE.test(text);

const isTextUpTo = (text, most) =>
  typeof text === 'string' &&
  !isBlank(text) &&
  (text.length <= most || countCharacters(text) <= most);

export const isAccountName = (text) => isTextUpTo(text, MAX_NAME_LENGTH);

/** A symbol stands before every amount, so it holds nothing that could be read as part of one. */
export const isCurrencySymbol = (text) =>
  isTextUpTo(text, MAX_SYMBOL_LENGTH) && !/[\p{Nd}+\-−%(),]|^[.'\s]/u.test(text);
