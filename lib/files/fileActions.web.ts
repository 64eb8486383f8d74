import type { DownloadedFile } from './types';

/** Long enough for a print dialog or a viewer tab to finish reading the file. */
const OBJECT_URL_LIFETIME_MS = 10 * 60_000;

function createObjectUrl({ bytes, contentType }: DownloadedFile): string {
  const url = URL.createObjectURL(new Blob([bytes], { type: contentType }));
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return url;
}

export function saveFile(file: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = createObjectUrl(file);
  link.download = file.name;
  link.click();
  return Promise.resolve();
}

/** Shows a PDF in a new tab. Downloads the file when the browser cannot show it or blocks the tab. */
export async function openFile(file: DownloadedFile): Promise<void> {
  const canDisplay = file.contentType === 'application/pdf' && navigator.pdfViewerEnabled;
  if (!canDisplay || !window.open(createObjectUrl(file))) await saveFile(file);
}

/** Opens the print dialog for a PDF. Downloads the file when the browser has no PDF viewer. */
export async function printFile(file: DownloadedFile): Promise<void> {
  if (!navigator.pdfViewerEnabled) return saveFile(file);
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.src = createObjectUrl(file);
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
  setTimeout(() => frame.remove(), OBJECT_URL_LIFETIME_MS);
}
