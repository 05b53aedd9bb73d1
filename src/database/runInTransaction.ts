import type {SqlConnection} from './sqlConnection';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execute('BEGIN');
    const result = await work();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, a full disk among them.
    // ROLLBACK then fails, and that must not hide the original error.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
