import type {RecurringItem} from '../domain/recurring/recurringItem';
import type {SqlConnection, SqlValue} from './sqlConnection';
import {upsertRows} from './sqlHelpers';

export interface RecurringItemRepository<Item extends RecurringItem> {
  /** Returns all items with their periods, deleted ones too, oldest first. */
  listAll(): Promise<Item[]>;
  /** Inserts or updates item and replaces its periods. */
  saveItem(item: Item): Promise<void>;
  deleteById(id: string): Promise<void>;
  deleteAll(): Promise<void>;
}

type Row = Record<string, SqlValue>;

interface RecurringItemMapping<Item extends RecurringItem, PeriodRow> {
  itemTable: string;
  itemColumns: string[];
  periodTable: string;
  periodColumns: string[];
  convertToRows(item: Item): {itemRow: Row; periodRows: Row[]};
  convertFromRows(
    itemRow: Omit<Item, 'periods'>,
    periodRows: PeriodRow[],
  ): Item;
}

export const ITEM_COLUMNS = ['id', 'name', 'createdAt', 'deletedAt'];
export const PERIOD_COLUMNS = [
  'amountMinor',
  'cycle',
  'customDays',
  'startDate',
  'endDate',
];

export function createRecurringItemRepository<
  Item extends RecurringItem,
  PeriodRow,
>(
  connection: SqlConnection,
  mapping: RecurringItemMapping<Item, PeriodRow>,
): RecurringItemRepository<Item> {
  const {itemTable, itemColumns, periodTable, periodColumns} = mapping;

  async function readPeriodRowsByItemId(): Promise<Map<string, PeriodRow[]>> {
    const rows = await connection.execute<{itemId: string}>(
      `SELECT itemId, ${periodColumns.join()} FROM ${periodTable}
        ORDER BY itemId, periodIndex`,
    );
    const rowsByItemId = new Map<string, PeriodRow[]>();
    for (const {itemId, ...periodRow} of rows) {
      const periodRows = rowsByItemId.get(itemId) ?? [];
      periodRows.push(periodRow as PeriodRow);
      rowsByItemId.set(itemId, periodRows);
    }
    return rowsByItemId;
  }

  return {
    async listAll() {
      const itemRows = await connection.execute<Omit<Item, 'periods'>>(
        `SELECT ${itemColumns.join()} FROM ${itemTable} ORDER BY createdAt, id`,
      );
      const periodRowsByItemId = await readPeriodRowsByItemId();
      return itemRows.map(itemRow =>
        mapping.convertFromRows(
          itemRow,
          periodRowsByItemId.get(itemRow.id) ?? [],
        ),
      );
    },

    async saveItem(item) {
      const {itemRow, periodRows} = mapping.convertToRows(item);
      await upsertRows(
        connection,
        {name: itemTable, columns: itemColumns, primaryKey: 'id'},
        [itemRow],
      );
      await connection.execute(`DELETE FROM ${periodTable} WHERE itemId = ?`, [
        item.id,
      ]);
      await upsertRows(
        connection,
        {
          name: periodTable,
          columns: ['itemId', 'periodIndex', ...periodColumns],
          primaryKey: 'itemId, periodIndex',
        },
        periodRows.map((row, periodIndex) => ({
          ...row,
          itemId: item.id,
          periodIndex,
        })),
      );
    },

    async deleteById(id) {
      await connection.execute(`DELETE FROM ${itemTable} WHERE id = ?`, [id]);
    },

    async deleteAll() {
      await connection.execute(`DELETE FROM ${itemTable}`);
    },
  };
}
