// What a number's input needs from a phone beyond the props that every platform shares.

/**
 * `selectTextOnFocus` will not do on phones: Android selects at the next layout, which can come
 * mid-word, and iOS selects only when the focus comes from code.
 */
export const selectAll = (input, text) => input.setSelection(0, text.length);

export const TAP_EVENT = 'onPress';

/** A phone places a tap's caret as it gives the focus, before the app selects. */
export const TAP_PROPS = {};

/** A phone's input gives the app no say in a paste. */
export const keepPastedLinesApart = () => undefined;
