// What a number's input needs from a browser beyond the props that every platform shares.
export const selectAll = (input) => input.select();

export const TAP_EVENT = 'onClick';

export const TAP_PROPS = {
  onMouseDown(event) {
    const input = event.target;
    if (input !== document.activeElement) {
      // A browser places a tap's caret after it gives the focus, which would undo the selection.
      event.preventDefault();
      input.focus();
    } else if (event.button === 0) {
      // A finger on selected text would only bring up Chrome's handles, and place no caret.
      input.selectionEnd = input.selectionStart;
    }
  },
};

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
