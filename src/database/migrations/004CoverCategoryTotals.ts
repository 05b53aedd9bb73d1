import type {SqlConnection} from '../sqlConnection';

/** The last two columns let a category's totals be computed from the index alone. */
export async function coverCategoryTotals(
  connection: SqlConnection,
): Promise<void> {
  await connection.execute('DROP INDEX entriesByCategory');
  await connection.execute(
    `CREATE INDEX entriesByCategory
      ON entries (categoryId, localDate, occurredAt, id, type, amountMinor)`,
  );
}
