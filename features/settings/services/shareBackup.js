// Writes a backup into the cache, and opens the share sheet. Cancelling resolves like sharing does.
import { shareAsync } from 'expo-sharing';
import { keepText } from '@/shared/services/exportedFiles';

export async function shareBackup(text, name) {
  await shareAsync(keepText(text, name), { mimeType: 'application/json', UTI: 'public.json' });
}
