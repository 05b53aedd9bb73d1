import {
  readLedgerAggregate,
  readRangeTotals,
} from '../database/operations/readLedgerAggregate';
import {
  type DateRange,
  getDayRange,
  type LocalDate,
} from '../domain/dates/localDate';
import {
  getHomeRange,
  type HomeSummary,
  summarizeHome,
} from '../domain/reports/homeSummary';
import type {LedgerAggregate} from '../domain/reports/ledgerAggregate';
import {databaseApi, LEDGER_TAGS} from './databaseApi';
import {createTransactionFn} from './queryFn';

export const ledgerApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    getLedgerAggregate: build.query<
      LedgerAggregate,
      {range: DateRange; today: LocalDate}
    >({
      queryFn: createTransactionFn((repositories, {range, today}) =>
        readLedgerAggregate(repositories, range, today),
      ),
      providesTags: LEDGER_TAGS,
    }),

    getHomeSummary: build.query<HomeSummary, LocalDate>({
      queryFn: createTransactionFn(async (repositories, today) => {
        const todayRange = getDayRange(today);
        const recentLedger = await readLedgerAggregate(
          repositories,
          getHomeRange(today),
          today,
        );
        const todayTotals = await readRangeTotals(repositories, todayRange);
        const entries = await repositories.entries.listMatching({
          range: todayRange,
        });
        return summarizeHome(
          recentLedger,
          {...recentLedger, ...todayTotals},
          entries,
        );
      }),
      providesTags: LEDGER_TAGS,
    }),
  }),
});

export const {useGetLedgerAggregateQuery, useGetHomeSummaryQuery} = ledgerApi;
