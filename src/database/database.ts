import pLimit from 'p-limit';
import {migrateDatabase, readSchemaVersion} from './migrateDatabase';
import {createRepositories, type Repositories} from './repositories';
import {runInTransaction} from './runInTransaction';
import type {SqlConnection} from './sqlConnection';

export interface Database {
  /**
   * Runs work alone, and commits unless it throws. Reads use this too, because
   * a statement outside it would join whichever transaction is open. A nested
   * call never resolves.
   */
  runTransaction<Result>(
    work: (repositories: Repositories) => Promise<Result>,
  ): Promise<Result>;
}

/** Configures and migrates the database behind connection. */
export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  // Checked first, so that a database from a later release is not written to.
  const schemaVersion = await readSchemaVersion(connection);
  await connection.execute('PRAGMA journal_mode = WAL');
  await connection.execute('PRAGMA synchronous = FULL');
  await connection.execute('PRAGMA foreign_keys = ON');
  await migrateDatabase(connection, schemaVersion);

  const repositories = createRepositories(connection);
  const runExclusively = pLimit(1);
  return {
    runTransaction: work =>
      runExclusively(() =>
        runInTransaction(connection, () => work(repositories)),
      ),
  };
}
