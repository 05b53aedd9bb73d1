import {readLedgerAggregate} from '../database/operations/readLedgerAggregate';
import {getDayRange, type LocalDate} from '../domain/dates/localDate';
import {
  type CategoryTrend,
  createCategoryTrend,
  getCategoryTrendRange,
} from '../domain/reports/categoryTrend';
import {databaseApi, LEDGER_TAGS} from './databaseApi';
import {createTransactionFn} from './queryFn';

export const categoryTrendApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    getCategoryTrend: build.query<
      CategoryTrend,
      {categoryId: string; today: LocalDate}
    >({
      queryFn: createTransactionFn(
        async (repositories, {categoryId, today}) => {
          const range = getCategoryTrendRange(today);
          // A one-day range avoids aggregating a year of the other categories.
          const ledger = await readLedgerAggregate(
            repositories,
            getDayRange(today),
            today,
          );
          const totalsByDate = await repositories.entryTotals.sumByDate({
            range,
            categoryId,
          });
          return createCategoryTrend(
            {...ledger, range, totalsByDate},
            categoryId,
          );
        },
      ),
      providesTags: LEDGER_TAGS,
    }),
  }),
});

export const {useGetCategoryTrendQuery} = categoryTrendApi;
