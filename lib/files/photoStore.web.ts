import { createStore, del, get, set } from 'idb-keyval';

import { StorageError } from '@/lib/errors';

import type { PhotoStorage } from './PhotoStorage';

const blobStore = createStore('loadbay-photos', 'photos');
const objectUrlsByFileId = new Map<string, string>();

async function readBlob(fileId: string): Promise<Blob> {
  const bytes = await get<ArrayBuffer>(fileId, blobStore);
  if (!bytes) throw new StorageError(`photo ${fileId} is not in IndexedDB`);
  return new Blob([bytes], { type: 'image/jpeg' });
}

export const photoStore: PhotoStorage = {
  // Safari's private mode cannot store a Blob in IndexedDB, but can store its bytes.
  saveFile: async (fileId, temporaryUri) =>
    set(fileId, await (await fetch(temporaryUri)).arrayBuffer(), blobStore),
  async readFile(fileId) {
    const content = await readBlob(fileId);
    return { name: `${fileId}.jpg`, byteCount: content.size, content };
  },
  async getDisplayUri(fileId) {
    const objectUrl = objectUrlsByFileId.get(fileId) ?? URL.createObjectURL(await readBlob(fileId));
    objectUrlsByFileId.set(fileId, objectUrl);
    return objectUrl;
  },
  deleteFile(fileId) {
    URL.revokeObjectURL(objectUrlsByFileId.get(fileId) ?? '');
    objectUrlsByFileId.delete(fileId);
    return del(fileId, blobStore);
  },
};
