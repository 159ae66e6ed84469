// Selects a number on focus, so that typing replaces it. `selectTextOnFocus` will not do on phones:
// Android selects at the next layout, which can come mid-word, and iOS may not select on a tap.
export const selectOnFocus = (input, text) => input.setSelection(0, text.length);
