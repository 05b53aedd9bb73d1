import type {SqlConnection, SqlValue} from '../../src/database/sqlConnection';
import type {Faults} from './faults';
import {waitForDelay} from './waitForDelay';

const SLOW_READ_DELAY_MS = 5000;
const FUTURE_SCHEMA_VERSION = 1000;
export const DISK_FULL_MESSAGE = 'database or disk is full';
export const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|CREATE|ALTER)/;
/** The reads that screens make. */
const LEDGER_READ_PATTERN =
  /^\s*SELECT[^]*FROM (entries|incomeSources|fixedCosts)/;
const ENTRY_PAGE_PATTERN = /^\s*SELECT id,\S* FROM entries[^]*LIMIT \?$/;

/** False for totals and for the latest entry, so the tabs that lead to a list still load. */
function isEntryListRead(sql: string, parameters?: SqlValue[]): boolean {
  const pageSize = parameters?.at(-1);
  return ENTRY_PAGE_PATTERN.test(sql) && pageSize !== 1;
}

/** Opens connection with the database faults applied. */
export async function openFaultyConnection(
  connection: SqlConnection,
  faults: Faults,
): Promise<SqlConnection> {
  if (faults.has('databaseOpen')) {
    throw new Error('unable to open database file');
  }
  if (faults.has('databaseTooNew')) {
    await connection.execute(`PRAGMA user_version = ${FUTURE_SCHEMA_VERSION}`);
  }
  // The launch is never slowed, so that the screens' loading states can be reached.
  let hasLaunched = false;
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      hasLaunched ||= sql === 'COMMIT';
      if (faults.has('diskFull') && WRITE_PATTERN.test(sql)) {
        throw new Error(DISK_FULL_MESSAGE);
      }
      if (faults.has('databaseRead') && LEDGER_READ_PATTERN.test(sql)) {
        throw new Error('disk I/O error');
      }
      if (faults.has('entryListRead') && isEntryListRead(sql, parameters)) {
        throw new Error('disk I/O error');
      }
      if (
        faults.has('databaseSlow') &&
        hasLaunched &&
        LEDGER_READ_PATTERN.test(sql)
      ) {
        await waitForDelay(SLOW_READ_DELAY_MS);
      }
      return connection.execute<Row>(sql, parameters);
    },
    close: () => connection.close(),
  };
}
