// Words that more than one feature shows.
export const APP_NAME = 'Fire Calculator';

export const DISCLAIMER =
  'Fire Calculator is an educational planning tool, not financial, tax or investment advice. Its dates are estimates from your own figures.';

export const PRIVACY_NOTE =
  'Your plan stays on this device, with no sign-in, tracking or ads. To move it to a new phone, save a backup in Settings and restore it there.';

export const HISTORY_NOTE = 'US history, and no promise.';

export const NOT_REACHED = 'not reached by 100';

export const BALANCES_REQUEST = 'update your balances';

export const BALANCES_REASONS = {
  coast: 'Your Coast date has arrived',
  halfway: 'Your Halfway date has arrived',
  full: 'Your date has arrived',
  stale: 'Some balances are out of date',
};

export const OTHER_SAVINGS_NAME = 'Other savings';

export const SAVED_PLAN_NOTE = 'Your saved plan, not the preview';

export const MILESTONE_NAMES = { coast: 'Coast', halfway: 'Halfway', full: 'Full' };

/** "a, b and c" */
export const listed = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');

/** Those that apply, one after another. */
export const sentences = (...parts) => parts.filter(Boolean).join(' ');

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * A user's name for something, ready to stand inside a sentence. One in Hebrew or Arabic would pull the
 * figures and words beside it into its own direction, so it is wrapped in Unicode isolates. The left-to-right mark in
 * front keeps a sentence that starts with such a name from being laid out right to left.
 */
export const inSentence = (name) => (RIGHT_TO_LEFT.test(name) ? `\u200e\u2068${name}\u2069` : name);

/** The same, in quotation marks. */
export const quotedName = (name) => `“${inSentence(name)}”`;

const LONGEST_QUOTE = 16;

/** The start of a user's text, in quotation marks. */
export function quoted(text) {
  const characters = [...text.replace(/\t/g, ' ')];
  const cut = characters.length > LONGEST_QUOTE ? '…' : '';
  return `“${characters.slice(0, LONGEST_QUOTE).join('')}${cut}”`;
}
