// Writes a file into the cache, and opens the share sheet. Cancelling resolves like sharing does.
import { shareAsync } from 'expo-sharing';
import { keepText } from '@/shared/services/exportedFiles';

/** @param {{ mimeType: string, UTI: string, noun: string }} kind `noun` is what messages call it. */
export async function shareFile(text, name, kind) {
  await shareAsync(keepText(text, name), { mimeType: kind.mimeType, UTI: kind.UTI });
}
