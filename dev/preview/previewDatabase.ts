import {get, set} from 'idb-keyval';
import initSqlJs, {type SqlJsStatic} from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {openDatabase} from '../../src/database/database';
import type {SqlConnection, SqlValue} from '../../src/database/sqlConnection';
import {type Clock, getLocalNow} from '../../src/domain/dates/localTime';
import {createSqlJsConnection} from '../fakes/sqlJsConnection';
import {buildEntitlement} from '../samples/builders';
import {saveSampleLedger} from '../samples/sampleLedger';
import {SCENARIOS} from '../samples/scenarios';
import type {PreviewOptions} from './previewOptions';

const STORAGE_KEY = 'greenby.sqlite';

/** Copies the database to IndexedDB after each transaction that changed rows. */
async function createPersistentConnection(
  sqlJs: SqlJsStatic,
): Promise<SqlConnection> {
  const database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const connection = createSqlJsConnection(database);

  async function persistChanges(): Promise<void> {
    const changes = await connection.execute(
      'SELECT 1 WHERE total_changes() > 0',
    );
    if (changes.length > 0) {
      await set(STORAGE_KEY, database.export());
      // export() reopens the database, which resets its pragmas.
      await connection.execute('PRAGMA foreign_keys = ON');
    }
  }

  return {
    ...connection,
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const rows = await connection.execute<Row>(sql, parameters);
      if (sql === 'COMMIT') {
        await persistChanges();
      }
      return rows;
    },
  };
}

export async function createPreviewConnection(
  {scenario, tier}: PreviewOptions,
  clock: Clock,
): Promise<SqlConnection> {
  const sqlJs = await initSqlJs({locateFile: () => wasmUrl});
  const connection = scenario
    ? createSqlJsConnection(new sqlJs.Database())
    : await createPersistentConnection(sqlJs);
  const ledger = scenario && SCENARIOS[scenario]?.(getLocalNow(clock));

  const database = await openDatabase(connection);
  await database.runTransaction(async repositories => {
    if (ledger) {
      await saveSampleLedger(repositories, ledger);
    }
    if (tier) {
      await repositories.entitlement.saveEntitlement(buildEntitlement(tier));
    }
  });
  return connection;
}
