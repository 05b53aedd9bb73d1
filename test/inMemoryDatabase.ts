import initSqlJs from 'sql.js';
import {createSqlJsConnection} from '../dev/fakes/sqlJsConnection';
import {type SampleLedger, saveSampleLedger} from '../dev/samples/sampleLedger';
import {openDatabase} from '../src/database/database';
import {readLedgerAggregate} from '../src/database/operations/readLedgerAggregate';
import {createRepositories} from '../src/database/repositories';
import type {DateRange} from '../src/domain/dates/localDate';

export async function createInMemoryConnection() {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();
  return {
    ...createSqlJsConnection(database),
    deleteDatabase: () => database.close(),
  };
}

/** Returns the app's SQL repositories over an in-memory database that holds ledger. */
export async function createInMemoryRepositories(ledger: SampleLedger = {}) {
  const connection = await createInMemoryConnection();
  const database = await openDatabase(connection);
  await database.runTransaction(repositories =>
    saveSampleLedger(repositories, ledger),
  );
  return createRepositories(connection);
}

/** Stores ledger and reads range back, as a report would. */
export async function createLedgerAggregate(
  ledger: SampleLedger,
  range: DateRange,
  today: string,
) {
  return readLedgerAggregate(
    await createInMemoryRepositories(ledger),
    range,
    today,
  );
}
