import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoStorage } from './PhotoStorage';

function getFile(fileId: string): File {
  return new File(new Directory(Paths.document, 'photos'), `${fileId}.jpg`);
}

export const photoStore: PhotoStorage = {
  async saveFile(fileId, temporaryUri) {
    const file = getFile(fileId);
    file.parentDirectory.create({ idempotent: true });
    await new File(temporaryUri).move(file);
  },
  readFile(fileId) {
    const { name, size, uri } = getFile(fileId);
    return Promise.resolve({ name, byteCount: size, content: { uri, type: 'image/jpeg' } });
  },
  getDisplayUri: (fileId) => Promise.resolve(getFile(fileId).uri),
  deleteFile(fileId) {
    const file = getFile(fileId);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
