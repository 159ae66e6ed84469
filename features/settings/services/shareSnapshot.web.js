// A browser has no cache file to share, so it downloads the capture.
import { captureRef } from 'react-native-view-shot';
import { download } from '@/shared/services/exportedFiles.web';

export async function shareSnapshot(view, name) {
  // The capture draws shadows as blocks, and spaces words for tabular digits but draws ordinary ones.
  for (const { style } of view.querySelectorAll('div'))
    Object.assign(style, { boxShadow: 'none', fontVariant: 'normal' });

  download(await captureRef(view, { format: 'png', result: 'data-uri' }), name);
}
