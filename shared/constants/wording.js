// Words that more than one feature shows.
export const APP_NAME = 'Fire Calculator';

export const DISCLAIMER =
  'Fire Calculator is an educational planning tool, not financial, tax or investment advice. Its dates are estimates from your own figures.';

export const SHORT_DISCLAIMER = "In today's money. For education, not financial advice.";

export const PRIVACY_NOTE =
  'Your plan stays on this device, with no sign-in, tracking or ads. To move it to a new phone, save a backup in Settings and restore it there.';

export const NOT_REACHED = 'not reached by 100';

export const BALANCES_REQUEST = 'update your balances';

export const SAVED_PLAN_NOTE = 'Your saved plan, not the preview';

export const MILESTONE_NAMES = { coast: 'Coast', halfway: 'Halfway', full: 'Full' };

/** "a, b and c" */
export const listed = (items) =>
  [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
