// Opens the browser's file chooser, and reads the chosen file.

/** Resolves to what `read` makes of the file, or to null if the user cancels. */
export async function readPickedFile(read) {
  // No `accept`, since a mail program may have changed the type.
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari can drop the events of an input that is not in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const [file] = input.files;
  return file ? read(file) : null;
}
