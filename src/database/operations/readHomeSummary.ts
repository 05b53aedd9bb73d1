import {getDayRange, type LocalDate} from '../../domain/dates/localDate';
import {
  getHomeRange,
  type HomeSummary,
  LATEST_ENTRY_COUNT,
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
    latestEntries: await entries.listPage(
      {range: todayRange},
      null,
      LATEST_ENTRY_COUNT,
    ),
    totalsByDate: await entryTotals.sumByDate({range: getHomeRange(today)}),
    entryCountsByCategoryId:
      await entryTotals.countLatestByCategory(RANKED_ENTRY_COUNT),
  });
}
