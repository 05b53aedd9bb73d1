import type {DateRange, LocalDate} from '../../domain/dates/localDate';
import {getCurrency} from '../../domain/money/currencies';
import {
  findTrackingStartDate,
  type LedgerSlice,
} from '../../domain/reports/ledgerSlice';
import type {Repositories} from '../repositories';

type RangeTotals = Pick<
  LedgerSlice,
  'range' | 'totalsByDate' | 'totalsByCategoryId'
>;

/** Reads the part of a LedgerSlice that depends on its range. */
export async function readRangeTotals(
  {entryTotals}: Repositories,
  range: DateRange,
): Promise<RangeTotals> {
  return {
    range,
    totalsByDate: await entryTotals.sumByDate({range}),
    totalsByCategoryId: await entryTotals.sumByCategory({range}),
  };
}

export async function readLedgerSlice(
  repositories: Repositories,
  range: DateRange,
  today: LocalDate,
): Promise<LedgerSlice> {
  const {currencyCode, storedMinorDigits} =
    await repositories.settings.getSettings();
  const incomeSources = await repositories.incomeSources.listAll();
  const fixedCosts = await repositories.fixedCosts.listAll();
  return {
    ...(await readRangeTotals(repositories, range)),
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
  };
}
