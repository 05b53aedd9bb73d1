import type {EntryCursor, EntryFilter} from '../domain/entries/entryFilter';
import type {SqlValue} from './sqlConnection';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** Builds the WHERE clause over the entries table; empty without conditions. */
export function buildWhereClause(
  {range, dates, categoryId}: EntryFilter,
  cursor: EntryCursor | null = null,
): SqlFragment {
  const conditions: SqlFragment[] = [];
  if (range) {
    conditions.push({
      sql: 'localDate BETWEEN ? AND ?',
      // SQLite seeks by one upper bound only. Without the cursor's date here,
      // each page would scan from the end of the range again.
      parameters: [range.firstDate, cursor?.localDate ?? range.lastDate],
    });
  }
  if (dates) {
    conditions.push({
      sql: 'localDate IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(dates)],
    });
  }
  if (categoryId !== undefined) {
    conditions.push({sql: 'categoryId = ?', parameters: [categoryId]});
  }
  if (cursor) {
    conditions.push({
      sql: '(localDate, occurredAt, id) < (?, ?, ?)',
      parameters: [cursor.localDate, cursor.occurredAt, cursor.id],
    });
  }
  const sql = conditions.map(condition => condition.sql).join(' AND ');
  return {
    sql: sql === '' ? '' : `WHERE ${sql}`,
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}
