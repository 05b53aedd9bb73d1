import type {DateRange, LocalDate} from '../../domain/dates/localDate';
import {getCurrency} from '../../domain/money/currencies';
import {
  findTrackingStartDate,
  type LedgerAggregate,
} from '../../domain/reports/ledgerAggregate';
import type {Repositories} from '../repositories';

export async function readLedgerAggregate(
  repositories: Repositories,
  range: DateRange,
  today: LocalDate,
): Promise<LedgerAggregate> {
  const {currencyCode, storedMinorDigits} =
    await repositories.settings.getSettings();
  const incomeSources = await repositories.incomeSources.listAll();
  const fixedCosts = await repositories.fixedCosts.listAll();
  return {
    range,
    today,
    trackingStartDate: findTrackingStartDate(
      [...incomeSources, ...fixedCosts],
      await repositories.entryTotals.findFirstDate(),
    ),
    precision: {
      minorDigits: getCurrency(currencyCode).minorDigits,
      storedMinorDigits,
    },
    categories: await repositories.categories.listAll(),
    incomeSources,
    fixedCosts,
    totalsByDate: await repositories.entryTotals.sumByDate({range}),
    amountMinorByCategoryId: await repositories.entryTotals.sumByCategory({
      range,
    }),
  };
}
