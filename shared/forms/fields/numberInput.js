// What a number's input needs beyond its props.

/**
 * So that typing replaces the number. `selectTextOnFocus` will not do on phones: Android selects at
 * the next layout, which can come mid-word, and iOS may not select on a tap.
 */
export const selectAll = (input, text) => input.setSelection(0, text.length);

/** A phone's input gives the app no say in a paste. */
export const keepPastedLinesApart = () => undefined;
