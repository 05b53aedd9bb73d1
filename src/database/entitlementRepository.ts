import type {Entitlement} from '../domain/membership/tiers';
import type {SqlConnection} from './sqlConnection';
import {selectRow} from './sqlHelpers';

export interface EntitlementRepository {
  getEntitlement(): Promise<Entitlement>;
  saveEntitlement(entitlement: Entitlement): Promise<void>;
}

interface EntitlementRow extends Omit<Entitlement, 'productIds'> {
  /** A JSON array. */
  productIds: string;
}

export function createEntitlementRepository(
  connection: SqlConnection,
): EntitlementRepository {
  return {
    async getEntitlement() {
      const row = await selectRow<EntitlementRow>(
        connection,
        'SELECT tier, productIds, verifiedAt FROM entitlement',
      );
      return {...row, productIds: JSON.parse(row.productIds)};
    },

    async saveEntitlement({tier, productIds, verifiedAt}) {
      await connection.execute(
        'UPDATE entitlement SET tier = ?, productIds = ?, verifiedAt = ?',
        [tier, JSON.stringify(productIds), verifiedAt],
      );
    },
  };
}
