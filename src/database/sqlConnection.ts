export type SqlValue = string | number | null;

/** The part of a SQLite driver that the repositories use. */
export interface SqlConnection {
  /** Runs one statement. Row is the caller's claim about the selected columns. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): void;
}
