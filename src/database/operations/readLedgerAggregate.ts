import type {DateRange, LocalDate} from '../../domain/dates/localDate';
import {getCurrency} from '../../domain/money/currencies';
import {
  type DailyAggregate,
  findTrackingStartDate,
  type LedgerAggregate,
} from '../../domain/reports/ledgerAggregate';
import type {Repositories} from '../repositories';

/** With categoryId, totalsByDate holds only the entries of that category. */
export async function readDailyAggregate(
  repositories: Repositories,
  filter: {range: DateRange; categoryId?: string},
  today: LocalDate,
): Promise<DailyAggregate> {
  const {currencyCode, storedMinorDigits} =
    await repositories.settings.getSettings();
  const incomeSources = await repositories.incomeSources.listAll();
  const fixedCosts = await repositories.fixedCosts.listAll();
  return {
    range: filter.range,
    today,
    trackingStartDate: findTrackingStartDate(
      [...incomeSources, ...fixedCosts],
      await repositories.entryTotals.findFirstDate(),
    ),
    precision: {
      minorDigits: getCurrency(currencyCode).minorDigits,
      storedMinorDigits,
    },
    incomeSources,
    fixedCosts,
    totalsByDate: await repositories.entryTotals.sumByDate(filter),
  };
}

/** Adds the categories, and their totals over aggregate.range. */
export async function addCategoryTotals(
  {categories, entryTotals}: Repositories,
  aggregate: DailyAggregate,
): Promise<LedgerAggregate> {
  return {
    ...aggregate,
    categories: await categories.listAll(),
    amountMinorByCategoryId: await entryTotals.sumByCategory(aggregate.range),
  };
}

export async function readLedgerAggregate(
  repositories: Repositories,
  range: DateRange,
  today: LocalDate,
): Promise<LedgerAggregate> {
  return addCategoryTotals(
    repositories,
    await readDailyAggregate(repositories, {range}, today),
  );
}
