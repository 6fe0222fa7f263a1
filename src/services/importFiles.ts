export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface ImportFiles {
  /** Resolves to null when the user cancels the system picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that the system picker made. */
  deleteAll(): Promise<void>;
}
