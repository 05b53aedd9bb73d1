import {getDayRange, type LocalDate} from '../../domain/dates/localDate';
import {
  getHomeRange,
  type HomeSummary,
  RANKED_ENTRY_COUNT,
  summarizeHome,
} from '../../domain/reports/homeSummary';
import type {Repositories} from '../repositories';
import {readLedgerAggregate} from './readLedgerAggregate';

export async function readHomeSummary(
  repositories: Repositories,
  today: LocalDate,
): Promise<HomeSummary> {
  const {entries, entryTotals} = repositories;
  const todayRange = getDayRange(today);
  return summarizeHome({
    todayLedger: await readLedgerAggregate(repositories, todayRange, today),
    entries: await entries.listMatching({range: todayRange}),
    totalsByDate: await entryTotals.sumByDate({range: getHomeRange(today)}),
    entryCountsByCategoryId:
      await entryTotals.countLatestByCategory(RANKED_ENTRY_COUNT),
  });
}
