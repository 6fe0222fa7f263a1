export type SqlValue = string | number | Uint8Array | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(statements: string): Promise<void>;
  /** Runs one statement with `?` parameters and returns its rows. */
  query<Row = never>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** Creates a missing file. With a wrong `keyHex` (256 bits), the first read rejects. */
  open(keyHex: string): Promise<SqlConnection>;
  /** Deletes the main file first, then the WAL. Resolves when no file exists. */
  delete(): Promise<void>;
}
