import type { UploadFile } from './types';

/** Keeps JPEG files on the device until the outbox has sent them. */
export interface PhotoStorage {
  saveFile: (fileId: string, temporaryUri: string) => Promise<void>;
  readFile: (fileId: string) => Promise<UploadFile>;
  getDisplayUri: (fileId: string) => Promise<string>;
  deleteFile: (fileId: string) => Promise<void>;
}
