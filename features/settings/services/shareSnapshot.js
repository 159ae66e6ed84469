// Captures a view into the cache, and opens the share sheet. Cancelling resolves like sharing does.
import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { keepCopy } from '@/shared/services/exportedFiles';

export async function shareSnapshot(view, name) {
  const capture = await captureRef(view, { format: 'png', result: 'tmpfile' });
  const uri = await keepCopy(capture, name).finally(() => releaseCapture(capture));
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}
