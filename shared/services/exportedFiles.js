// Snapshots and backups are shared from one cache folder. The app that receives one may read it long
// after the share sheet closes, so they are deleted at the next launch and on Erase, and not before.
import { Directory, File, Paths } from 'expo-file-system';

const FOLDER = 'exports';
/** Release 1.0 left its snapshots here. They show the user's figures, so Erase must reach them too. */
const OLD_FOLDER = 'snapshots';

function fileNamed(name) {
  const folder = new Directory(Paths.cache, FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** Copies a capture into the folder, and returns the copy's URI. */
export async function keepCopy(capturePath, name) {
  const copy = fileNamed(name);
  // view-shot gives a bare path on iOS and a URI on Android.
  const capture = new File(capturePath.replace(/^\//, 'file:///'));
  await capture.copy(copy, { overwrite: true });
  return copy.uri;
}

/** Writes a file into the folder, and returns its URI. */
export function keepText(text, name) {
  const file = fileNamed(name);
  file.write(text);
  return file.uri;
}

export async function deleteExports() {
  for (const name of [FOLDER, OLD_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
