import type {
  IncomePeriod,
  IncomeSource,
} from '../domain/recurring/incomeSource';
import {
  createRecurringItemRepository,
  ITEM_COLUMNS,
  PERIOD_COLUMNS,
  type RecurringItemRepository,
} from './recurringItemRepository';
import type {SqlConnection} from './sqlConnection';

interface IncomePeriodRow extends Omit<IncomePeriod, 'workDays'> {
  /** A JSON array. */
  workDays: string;
}

export function createIncomeSourceRepository(
  connection: SqlConnection,
): RecurringItemRepository<IncomeSource> {
  return createRecurringItemRepository<IncomeSource, IncomePeriodRow>(
    connection,
    {
      itemTable: 'incomeSources',
      itemColumns: ITEM_COLUMNS,
      periodTable: 'incomePeriods',
      periodColumns: [
        ...PERIOD_COLUMNS,
        'window',
        'workStart',
        'workEnd',
        'workDays',
      ],
      convertToRows: ({periods, ...itemRow}) => ({
        itemRow,
        periodRows: periods.map(period => ({
          ...period,
          workDays: JSON.stringify(period.workDays),
        })),
      }),
      convertFromRows: (itemRow, periodRows) => ({
        ...itemRow,
        periods: periodRows.map(row => ({
          ...row,
          workDays: JSON.parse(row.workDays),
        })),
      }),
    },
  );
}
