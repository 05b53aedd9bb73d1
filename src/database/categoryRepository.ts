import type {Category} from '../domain/entries/category';
import {normalizeName} from '../domain/text';
import type {SqlConnection} from './sqlConnection';
import {upsertRows} from './sqlHelpers';

export interface CategoryRepository {
  /** Returns all categories, archived ones too, by type and sortOrder. */
  listAll(): Promise<Category[]>;
  hasEntries(id: string): Promise<boolean>;
  saveMany(categories: readonly Category[]): Promise<void>;
  deleteById(id: string): Promise<void>;
  deleteAll(): Promise<void>;
}

interface CategoryRow extends Omit<Category, 'archived' | 'builtIn'> {
  archived: number;
  builtIn: number;
}

const COLUMNS = [
  'id',
  'type',
  'name',
  'icon',
  'color',
  'sortOrder',
  'archived',
  'builtIn',
] as const;

const TABLE = {
  name: 'categories',
  columns: [...COLUMNS, 'normalizedName'],
  primaryKey: 'id',
} as const;

export function createCategoryRepository(
  connection: SqlConnection,
): CategoryRepository {
  return {
    async listAll() {
      const rows = await connection.execute<CategoryRow>(
        `SELECT ${COLUMNS.join()} FROM categories ORDER BY type, sortOrder, id`,
      );
      return rows.map(row => ({
        ...row,
        archived: row.archived === 1,
        builtIn: row.builtIn === 1,
      }));
    },

    async hasEntries(id) {
      const rows = await connection.execute(
        'SELECT 1 FROM entries WHERE categoryId = ? LIMIT 1',
        [id],
      );
      return rows.length > 0;
    },

    saveMany(categories) {
      const rows = categories.map(category => ({
        ...category,
        normalizedName: normalizeName(category.name),
        archived: Number(category.archived),
        builtIn: Number(category.builtIn),
      }));
      return upsertRows(connection, TABLE, rows);
    },

    async deleteById(id) {
      await connection.execute('DELETE FROM categories WHERE id = ?', [id]);
    },

    async deleteAll() {
      await connection.execute('DELETE FROM categories');
    },
  };
}
