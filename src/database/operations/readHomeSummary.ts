import {getDayRange, type LocalDate} from '../../domain/dates/localDate';
import {
  getHomeRange,
  type HomeSummary,
  LATEST_ENTRY_COUNT,
  RANKED_ENTRY_COUNT,
  summarizeHome,
} from '../../domain/reports/homeSummary';
import type {Repositories} from '../repositories';
import {addCategoryTotals, readDailyAggregate} from './readLedgerAggregate';

export async function readHomeSummary(
  repositories: Repositories,
  today: LocalDate,
): Promise<HomeSummary> {
  const {entries, entryTotals} = repositories;
  const todayRange = getDayRange(today);
  const recentAggregate = await readDailyAggregate(
    repositories,
    {range: getHomeRange(today)},
    today,
  );
  return summarizeHome({
    recentAggregate,
    todayAggregate: await addCategoryTotals(repositories, {
      ...recentAggregate,
      range: todayRange,
    }),
    latestEntries: await entries.listPage(
      {range: todayRange},
      null,
      LATEST_ENTRY_COUNT,
    ),
    entryCountsByCategoryId:
      await entryTotals.countLatestByCategory(RANKED_ENTRY_COUNT),
  });
}
