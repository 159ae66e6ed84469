// The rules for the two things that users write freely: names and a currency symbol.
import { MAX_NAME_LENGTH, MAX_SYMBOL_LENGTH } from './limits';

// Hermes has no Intl.Segmenter, so these stand in for it: a flag is one character, and accents,
// variation selectors, skin tones, tags and joined emoji belong to the character before them.
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
const ATTACHED =
  /\u200D[\u2190-\u2BFF\u{1F000}-\u{1FAFF}]?|[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/gu;
// Marks and joins can be piled up without end, and the longest real emoji has 15 code units.
const MOST_UNITS_EACH = 16;
// The last five are fillers and a Braille blank, which draw nothing.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{M}\u115F\u1160\u3164\uFFA0\u2800]/u;
const PART_OF_A_NUMBER = /[\p{Nd}+\-−%(),]|^[.']/u;

/** Characters as a person counts them. */
const countCharacters = (text) => [...text.replace(FLAG, 'f').replace(ATTACHED, '')].length;

function problemWith(text, most) {
  if (!VISIBLE.test(text)) return { kind: 'blank' };
  const isLong = text.length > most * MOST_UNITS_EACH || countCharacters(text) > most;
  return isLong ? { kind: 'long' } : null;
}

/** @returns {{ kind: 'blank' | 'long' } | null} */
export const nameProblem = (text) => problemWith(text, MAX_NAME_LENGTH);

/**
 * A symbol stands beside every amount, so it holds nothing that could be read as part of one.
 * @returns {{ kind: 'blank' | 'long' } | { kind: 'numeric', part: string } | null}
 */
export function symbolProblem(text) {
  const [part] = PART_OF_A_NUMBER.exec(text) ?? [];
  return part ? { kind: 'numeric', part } : problemWith(text, MAX_SYMBOL_LENGTH);
}
