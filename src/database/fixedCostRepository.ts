import type {FixedCost, FixedCostPeriod} from '../domain/recurring/fixedCost';
import {
  createRecurringItemRepository,
  ITEM_COLUMNS,
  PERIOD_COLUMNS,
  type RecurringItemRepository,
} from './recurringItemRepository';
import type {SqlConnection} from './sqlConnection';

export function createFixedCostRepository(
  connection: SqlConnection,
): RecurringItemRepository<FixedCost> {
  return createRecurringItemRepository<FixedCost, FixedCostPeriod>(connection, {
    itemTable: 'fixedCosts',
    itemColumns: [...ITEM_COLUMNS, 'categoryId'],
    periodTable: 'fixedCostPeriods',
    periodColumns: PERIOD_COLUMNS,
    convertToRows: ({periods, ...itemRow}) => ({
      itemRow,
      periodRows: periods.map(period => ({...period})),
    }),
    convertFromRows: (itemRow, periods) => ({...itemRow, periods}),
  });
}
