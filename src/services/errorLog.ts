/**
 * Records a failure that the caller has handled. `operation` is a constant that names what failed,
 * such as `saveDraft`. It never throws, and nothing leaves the device.
 */
export type ReportError = (error: unknown, operation: string) => void;

/** A reported error without its message, which can quote the user's text. */
export interface ErrorRecord {
  timestamp: number;
  operation: string;
  errorName: string;
  /** The error's `code`, and the SQLite result code in its message. */
  codes: string[];
  stackFrames: string[];
}

export interface ErrorLog {
  /** Lists the most recent records, newest first. */
  listRecords(): Promise<ErrorRecord[]>;
  clear(): Promise<void>;
}
