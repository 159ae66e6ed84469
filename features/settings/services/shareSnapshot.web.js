// A browser has no cache file to share, so it downloads the capture.
import { captureRef } from 'react-native-view-shot';

export async function shareSnapshot(view, name) {
  // The capture spaces words for tabular digits but draws ordinary ones, which leaves gaps.
  for (const node of view.querySelectorAll('div')) node.style.fontVariant = 'normal';

  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = name;
  link.click();
}
