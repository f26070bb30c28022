export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** A file that the user chose. Its size is known before its content is read. */
export interface PickedFile {
  byteCount: number;
  /** Can be called once. */
  readBytes: () => Promise<Uint8Array>;
}
