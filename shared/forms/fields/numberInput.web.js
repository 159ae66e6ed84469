// What a number's input needs from a browser beyond its props.
export const select = (input, start, end) => input.setSelectionRange(start, end);

/** A click or a tap gives focus on the way down, and has placed its caret or selection on the way up. */
export function watchTaps() {
  let pressed = null;
  return {
    props: {
      onMouseDown({ target }) {
        pressed = target;
        window.addEventListener('mouseup', () => (pressed = null), { once: true });
      },
    },
    afterTap(onCaret) {
      const input = pressed;
      const onUp = () => onCaret({ start: input.selectionStart, end: input.selectionEnd });
      if (input) window.addEventListener('mouseup', onUp, { once: true });
      return input !== null;
    },
  };
}

const LINE_BREAKS = /[\r\n]+/g;

/**
 * A browser turns a pasted line break into a space, which would join the cells 500 and 250 into
 * "500 250". It keeps a tab. Returns a function that stops listening.
 */
export function keepPastedLinesApart(input) {
  const listening = new AbortController();
  function insert(event) {
    const text = (event.clipboardData?.getData('text') ?? event.data ?? '').trim();
    if (!text.match(LINE_BREAKS)) return;
    event.preventDefault();
    document.execCommand('insertText', false, text.replace(LINE_BREAKS, '\t'));
  }
  for (const name of ['paste', 'beforeinput'])
    input.addEventListener(name, insert, { signal: listening.signal });
  return () => listening.abort();
}
