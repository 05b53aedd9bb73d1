import type {SqlConnection} from './sqlConnection';
import {hasRows} from './sqlHelpers';

/** Covers the amounts of entries, income sources and fixed costs together. */
export interface AmountRepository {
  hasAmounts(): Promise<boolean>;
  /** Multiplies every stored amount, for an increase of storedMinorDigits. */
  scaleAmounts(factor: number): Promise<void>;
}

const TABLES = ['entries', 'incomePeriods', 'fixedCostPeriods'];

export function createAmountRepository(
  connection: SqlConnection,
): AmountRepository {
  return {
    async hasAmounts() {
      const results = await Promise.all(
        TABLES.map(table => hasRows(connection, table)),
      );
      return results.includes(true);
    },

    async scaleAmounts(factor) {
      for (const table of TABLES) {
        await connection.execute(
          `UPDATE ${table} SET amountMinor = amountMinor * CAST(? AS INTEGER)`,
          [factor],
        );
      }
    },
  };
}
