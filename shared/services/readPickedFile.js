// Opens the system's file picker, and reads the chosen file.
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// iOS can refuse to present a sheet while the picker is sliding away, and `Modal` tries only once.
const CLOSING_MS = 600;

function discard(copy) {
  try {
    copy.delete();
  } catch {
    // It is in the app's temporary folder, which iOS empties by itself.
  }
}

/**
 * Resolves to what `read` makes of the file, or to null if the user cancels. The library reports a
 * picker that fails as cancelled too.
 */
export async function readPickedFile(read) {
  // Any type, since a mail program may have changed it.
  const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
  if (canceled) return null;
  // Android hands over the user's own file, which `delete` would destroy. iOS hands over a copy.
  if (Platform.OS !== 'ios') return read(file);

  const contents = await read(file).finally(() => discard(file));
  await new Promise((resolve) => setTimeout(resolve, CLOSING_MS));
  return contents;
}
