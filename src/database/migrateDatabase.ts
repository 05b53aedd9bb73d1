import {AppError} from '../domain/AppError';
import {createLedger} from './migrations/001CreateLedger';
import {addFixedCostsAndWorkDays} from './migrations/002AddFixedCostsAndWorkDays';
import {addNormalizedNotes} from './migrations/003AddNormalizedNotes';
import {coverCategoryTotals} from './migrations/004CoverCategoryTotals';
import {runInTransaction} from './runInTransaction';
import type {SqlConnection} from './sqlConnection';
import {selectRow} from './sqlHelpers';

/** Append only: PRAGMA user_version counts the migrations already applied. */
const MIGRATIONS = [
  createLedger,
  addFixedCostsAndWorkDays,
  addNormalizedNotes,
  coverCategoryTotals,
];

/** Throws an AppError with code 'databaseTooNew' if a later release wrote the file. */
export async function readSchemaVersion(
  connection: SqlConnection,
): Promise<number> {
  const {user_version: schemaVersion} = await selectRow<{user_version: number}>(
    connection,
    'PRAGMA user_version',
  );
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version must be at most ${MIGRATIONS.length}, got ${schemaVersion}`,
    );
  }
  return schemaVersion;
}

/** Applies all migrations after schemaVersion, or none if one fails. */
export async function migrateDatabase(
  connection: SqlConnection,
  schemaVersion: number,
): Promise<void> {
  if (schemaVersion === MIGRATIONS.length) {
    return;
  }
  await runInTransaction(connection, async () => {
    for (const applyMigration of MIGRATIONS.slice(schemaVersion)) {
      await applyMigration(connection);
    }
    await connection.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
