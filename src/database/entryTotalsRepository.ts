import type {DateRange, LocalDate} from '../domain/dates/localDate';
import type {EntryFilter} from '../domain/entries/entryFilter';
import type {EntryTotals} from '../domain/reports/ledgerAggregate';
import {buildWhereClause} from './entryFilterSql';
import type {SqlConnection} from './sqlConnection';
import {selectRow} from './sqlHelpers';

export interface EntryTotalsRepository {
  sumMatching(filter: EntryFilter): Promise<EntryTotals>;
  sumByDate(filter: EntryFilter): Promise<Record<LocalDate, EntryTotals>>;
  sumByCategory(range: DateRange): Promise<Record<string, number>>;
  /** Counts the latest entryCount entries by category. */
  countLatestByCategory(entryCount: number): Promise<Record<string, number>>;
  /** Returns null when there are no entries. */
  findFirstDate(): Promise<LocalDate | null>;
}

// TOTAL, unlike SUM, returns 0 for no rows and cannot overflow.
const TOTALS_SQL = `
  TOTAL(amountMinor) FILTER (WHERE type = 'expense') AS expenseMinor,
  TOTAL(amountMinor) FILTER (WHERE type = 'extraIncome') AS extraIncomeMinor,
  COUNT(*) AS entryCount`;

export function createEntryTotalsRepository(
  connection: SqlConnection,
): EntryTotalsRepository {
  return {
    sumMatching(filter) {
      const where = buildWhereClause(filter);
      return selectRow<EntryTotals>(
        connection,
        `SELECT ${TOTALS_SQL} FROM entries ${where.sql}`,
        where.parameters,
      );
    },

    async sumByDate(filter) {
      const where = buildWhereClause(filter);
      const rows = await connection.execute<
        EntryTotals & {localDate: LocalDate}
      >(
        `SELECT localDate, ${TOTALS_SQL} FROM entries ${where.sql} GROUP BY localDate`,
        where.parameters,
      );
      return Object.fromEntries(
        rows.map(({localDate, ...totals}) => [localDate, totals]),
      );
    },

    async sumByCategory({firstDate, lastDate}) {
      // One index range for each category avoids the sort that GROUP BY would need.
      const rows = await connection.execute<{
        categoryId: string;
        amountMinor: number;
      }>(
        `SELECT id AS categoryId, (
          SELECT TOTAL(amountMinor) FROM entries
            WHERE categoryId = categories.id AND localDate BETWEEN ? AND ?
        ) AS amountMinor FROM categories`,
        [firstDate, lastDate],
      );
      return Object.fromEntries(
        rows.map(row => [row.categoryId, row.amountMinor]),
      );
    },

    async countLatestByCategory(entryCount) {
      const rows = await connection.execute<{
        categoryId: string;
        count: number;
      }>(
        `SELECT categoryId, COUNT(*) AS count FROM (
           SELECT categoryId FROM entries ORDER BY localDate DESC, occurredAt DESC LIMIT ?
         ) GROUP BY categoryId`,
        [entryCount],
      );
      return Object.fromEntries(rows.map(row => [row.categoryId, row.count]));
    },

    async findFirstDate() {
      const {firstDate} = await selectRow<{firstDate: LocalDate | null}>(
        connection,
        'SELECT MIN(localDate) AS firstDate FROM entries',
      );
      return firstDate;
    },
  };
}
