import type {Entry} from '../domain/entries/entry';
import type {EntryCursor, EntryFilter} from '../domain/entries/entryFilter';
import {normalizeSearchText} from '../domain/text';
import {buildWhereClause} from './entryFilterSql';
import type {SqlConnection} from './sqlConnection';
import {upsertRows} from './sqlHelpers';

export interface EntryRepository {
  /** Returns every entry that matches filter, newest first. */
  listMatching(filter: EntryFilter): Promise<Entry[]>;
  /** Returns up to pageSize entries older than cursor, newest first. */
  listPage(
    filter: EntryFilter,
    cursor: EntryCursor | null,
    pageSize: number,
  ): Promise<Entry[]>;
  listByIds(ids: readonly string[]): Promise<Entry[]>;
  saveMany(entries: readonly Entry[]): Promise<void>;
  deleteByIds(ids: readonly string[]): Promise<void>;
  deleteAll(): Promise<void>;
}

const COLUMNS = [
  'id',
  'type',
  'categoryId',
  'amountMinor',
  'note',
  'occurredAt',
  'localDate',
  'utcOffsetMinutes',
  'source',
  'createdAt',
  'updatedAt',
] as const;

const TABLE = {
  name: 'entries',
  columns: [...COLUMNS, 'normalizedNote'],
  primaryKey: 'id',
} as const;

const NO_LIMIT = -1;

export function createEntryRepository(
  connection: SqlConnection,
): EntryRepository {
  const listPage: EntryRepository['listPage'] = (filter, cursor, pageSize) => {
    const where = buildWhereClause(filter, cursor);
    return connection.execute<Entry>(
      `SELECT ${COLUMNS.join()} FROM entries ${where.sql}
       ORDER BY localDate DESC, occurredAt DESC, id DESC LIMIT ?`,
      [...where.parameters, pageSize],
    );
  };

  return {
    listPage,

    listMatching: filter => listPage(filter, null, NO_LIMIT),

    listByIds(ids) {
      return connection.execute<Entry>(
        `SELECT ${COLUMNS.join()} FROM entries
         WHERE id IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(ids)],
      );
    },

    saveMany(entries) {
      const rows = entries.map(entry => ({
        ...entry,
        normalizedNote: normalizeSearchText(entry.note),
      }));
      return upsertRows(connection, TABLE, rows);
    },

    async deleteByIds(ids) {
      await connection.execute(
        'DELETE FROM entries WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids)],
      );
    },

    async deleteAll() {
      await connection.execute('DELETE FROM entries');
    },
  };
}
