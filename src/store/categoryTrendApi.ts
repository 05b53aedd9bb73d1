import {readDailyAggregate} from '../database/operations/readLedgerAggregate';
import type {LocalDate} from '../domain/dates/localDate';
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
          const aggregate = await readDailyAggregate(
            repositories,
            {range, categoryId},
            today,
          );
          return createCategoryTrend(aggregate, categoryId);
        },
      ),
      providesTags: LEDGER_TAGS,
    }),
  }),
});

export const {useGetCategoryTrendQuery} = categoryTrendApi;
