import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DownloadedFile } from './types';

function writeTemporaryFile({ name, bytes }: DownloadedFile): string {
  const file = new File(Paths.cache, name.replace(/[^\w.-]/g, '_'));
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

/** Opens the system share sheet, which offers both viewers and locations to save to. */
export async function saveFile(file: DownloadedFile): Promise<void> {
  await shareAsync(writeTemporaryFile(file), { mimeType: file.contentType, dialogTitle: file.name });
}

/** @alias */
export const openFile = saveFile;

export async function printFile(file: DownloadedFile): Promise<void> {
  try {
    await printAsync({ uri: writeTemporaryFile(file) });
  } catch (error) {
    // iOS rejects with this code when the user closes the print dialog.
    const isDismissed = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!isDismissed) throw error;
  }
}
