/** The body of a file reply. */
export interface DownloadedFile {
  name: string;
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface UploadFile {
  name: string;
  /** Null when the platform does not report it. */
  byteCount: number | null;
  /** A Blob in browsers and Node; on a phone, a local file that the network layer streams. */
  content: Blob | { uri: string; type: string };
}
