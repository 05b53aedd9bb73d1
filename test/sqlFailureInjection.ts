import {DISK_FULL_MESSAGE, WRITE_PATTERN} from '../dev/fakes/faultyConnection';
import type {SqlConnection} from '../src/database/sqlConnection';

/**
 * Runs the operation and returns every statement, from BEGIN to COMMIT, of its
 * transactions that write. index counts the read-only transactions too.
 */
export async function listWriteTransactionStatements(
  connection: SqlConnection,
  runOperation: () => Promise<unknown>,
) {
  const spy = jest.spyOn(connection, 'execute');
  await runOperation();
  const statements = spy.mock.calls.map(([sql]) => sql);
  spy.mockRestore();
  return statements
    .map((sql, index) => ({sql, index}))
    .filter(({index}) =>
      statements
        .slice(
          statements.lastIndexOf('BEGIN', index),
          statements.indexOf('COMMIT', index),
        )
        .some(sql => WRITE_PATTERN.test(sql)),
    );
}

/** Returns the settled result of the operation, whose statement at failedIndex throws. */
export async function runWithFailedStatement(
  connection: SqlConnection,
  failedIndex: number,
  runOperation: () => Promise<unknown>,
) {
  const {execute} = connection;
  let index = -1;
  const spy = jest
    .spyOn(connection, 'execute')
    .mockImplementation(async (sql, parameters) => {
      index += 1;
      if (index === failedIndex) {
        throw new Error(DISK_FULL_MESSAGE);
      }
      return execute(sql, parameters);
    });
  const [result] = await Promise.allSettled([runOperation()]);
  spy.mockRestore();
  return result;
}

/** Returns the rows of every table, by table name. */
export async function dumpTables(connection: SqlConnection) {
  const tables = await connection.execute<{name: string}>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const {name} of tables) {
    rowsByTable[name] = await connection.execute(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}
