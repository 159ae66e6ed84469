// Exported images live in one cache folder. The app that receives one may read it long after the
// share sheet closes, so they are deleted at the next launch and on Erase, and not before.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'snapshots');

/** Copies a capture into the folder, and returns the copy's URI. */
export async function keepSnapshot(capturePath, name) {
  folder().create({ idempotent: true });
  const copy = new File(folder(), name);
  // view-shot gives a bare path on iOS and a URI on Android.
  const capture = new File(capturePath.replace(/^\//, 'file:///'));
  await capture.copy(copy, { overwrite: true });
  return copy.uri;
}

export async function deleteSnapshots() {
  if (folder().exists) folder().delete();
}
