import {open} from '@op-engineering/op-sqlite';
import type {SqlConnection, SqlValue} from '../../database/sqlConnection';

export async function openIosSqlConnection(): Promise<SqlConnection> {
  const database = open({name: 'greenby.sqlite'});
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const {rows} = await database.execute(sql, parameters);
      return rows as Row[];
    },
    close: () => database.close(),
  };
}
