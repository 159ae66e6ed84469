// A browser has no cache file to share, so it downloads the capture.
import { captureRef } from 'react-native-view-shot';

export async function shareSnapshot(view, name) {
  // The capture draws shadows as blocks, and spaces words for tabular digits but draws ordinary ones.
  for (const { style } of view.querySelectorAll('div'))
    Object.assign(style, { boxShadow: 'none', fontVariant: 'normal' });

  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = name;
  link.click();
}
