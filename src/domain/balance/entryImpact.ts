import type {Entry} from '../entries/entry';
import {
  type DailyAggregate,
  getEntryTotalsOn,
} from '../reports/ledgerAggregate';

export type EntryAmount = Pick<Entry, 'type' | 'amountMinor'>;

/** Changes the unrounded totals, so a preview rounds as the saved entry will. */
export function addAmountToToday(
  aggregate: DailyAggregate,
  {type, amountMinor}: EntryAmount,
): DailyAggregate {
  const {today, totalsByDate} = aggregate;
  const totals = getEntryTotalsOn(aggregate, today);
  const field = type === 'expense' ? 'expenseMinor' : 'extraIncomeMinor';
  return {
    ...aggregate,
    totalsByDate: {
      ...totalsByDate,
      [today]: {...totals, [field]: totals[field] + amountMinor},
    },
  };
}

export function removeAmountFromToday(
  aggregate: DailyAggregate,
  {type, amountMinor}: EntryAmount,
): DailyAggregate {
  return addAmountToToday(aggregate, {type, amountMinor: -amountMinor});
}
