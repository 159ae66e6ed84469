// Selects a number on focus, so that typing replaces it.
export const selectOnFocus = (input) => input.select();
