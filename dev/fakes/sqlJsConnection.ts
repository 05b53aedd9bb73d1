import type {Database as SqlJsDatabase} from 'sql.js';
import type {SqlConnection, SqlValue} from '../../src/database/sqlConnection';

/** Closing the connection keeps the data, as closing a database file does. */
export function createSqlJsConnection(database: SqlJsDatabase): SqlConnection {
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const [result] = database.exec(sql, parameters);
      if (!result) {
        return [];
      }
      return result.values.map(values => {
        const row: Record<string, unknown> = {};
        result.columns.forEach((column, index) => {
          row[column] = values[index];
        });
        return row as Row;
      });
    },
    close() {},
  };
}
