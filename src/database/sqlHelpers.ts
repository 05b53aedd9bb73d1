import type {SqlConnection, SqlValue} from './sqlConnection';

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

export interface Table<Column extends string> {
  name: string;
  columns: readonly Column[];
  /** The columns of the primary key, separated by commas. */
  primaryKey: string;
}

/** Inserts rows, replacing the values of those whose primary key exists. */
export async function upsertRows<Column extends string>(
  connection: SqlConnection,
  {name, columns, primaryKey}: Table<Column>,
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  for (
    let startIndex = 0;
    startIndex < rows.length;
    startIndex += ROWS_PER_STATEMENT
  ) {
    const chunk = rows.slice(startIndex, startIndex + ROWS_PER_STATEMENT);
    await connection.execute(
      `INSERT INTO ${name} (${columns.join()})
       VALUES ${chunk.map(() => placeholders).join()}
       ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join()}`,
      chunk.flatMap(row => columns.map(column => row[column])),
    );
  }
}

/** Runs a query that always returns a row, such as an aggregate. */
export async function selectRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters?: SqlValue[],
): Promise<Row> {
  const [row] = await connection.execute<Row>(sql, parameters);
  if (row === undefined) {
    throw new Error(`Expected one row, got none from: ${sql}`);
  }
  return row;
}

export async function hasRows(
  connection: SqlConnection,
  table: string,
): Promise<boolean> {
  const rows = await connection.execute(`SELECT 1 FROM ${table} LIMIT 1`);
  return rows.length > 0;
}
