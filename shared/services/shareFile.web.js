// A browser downloads the file.
import { download } from '@/shared/services/exportedFiles.web';

// Safari reads the file only once the user has agreed to the download.
const KEPT_MS = 60000;

export async function shareFile(text, name, { mimeType }) {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  download(url, name);
  setTimeout(() => URL.revokeObjectURL(url), KEPT_MS);
}
