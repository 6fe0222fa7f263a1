/** A local copy of the picked file. It is read by ranges, because it may not fit in memory. */
export interface PickedFile {
  name: string;
  byteCount: number;
  /** Resolves to fewer than `byteCount` bytes when the range passes the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Decodes a range within the file. Resolves to null when the range is not valid UTF-8. */
  readText(offset: number, byteCount: number): Promise<string | null>;
}

export interface ImportFiles {
  /**
   * Resolves to null when the user cancels the system picker. `onCopyStart` is called once a file
   * is picked. The copy that follows reports no progress and cannot be cancelled.
   */
  pickFile(onCopyStart?: () => void): Promise<PickedFile | null>;
  /** Deletes the copies that the system picker made. */
  deleteAll(): Promise<void>;
}
