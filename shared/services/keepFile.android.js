// Writes a file into a folder that the user picks. Android's share sheet only sends a file to
// another app, and often offers no way to keep it on the phone.
import { Directory } from 'expo-file-system';
import { tellNews } from '@/shared/services/messages';

// The library rejects for a cancel too, with a code made from its PickerCancelledException.
const CANCELLED = 'ERR_PICKER_CANCELLED';

/** From Android 11, the picker refuses these two without saying what would work. */
export const FOLDER_ADVICE =
  'To keep the file on this phone, choose a folder such as Documents, or make a new one. Android may refuse Download and the top folder.';

export async function keepFile(text, name, { mimeType, noun }) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code !== CANCELLED) throw error;
  });
  if (!folder) return;

  // This is always a new file: Android numbers it if the name is taken.
  const file = folder.createFile(name, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // Part of a file would pass for a whole one until the day it is needed.
    file.delete();
    throw error;
  }
  tellNews(`Your ${noun} is saved`, 'It is in the folder that you chose.');
}
