import { getDocumentAsync } from 'expo-document-picker';

import type { UploadFile } from './types';

/** Opens the system file picker. Resolves to null when the user cancels. */
export async function pickFile(contentTypes: string[] = ['*/*']): Promise<UploadFile | null> {
  const { assets } = await getDocumentAsync({ type: contentTypes, base64: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  return {
    name: asset.name,
    byteCount: asset.size ?? null,
    // Only browsers supply `file`.
    content: asset.file ?? { uri: asset.uri, type: asset.mimeType ?? 'application/octet-stream' },
  };
}
