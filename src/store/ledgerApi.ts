import {
  readLedgerSlice,
  readRangeTotals,
} from '../database/operations/readLedgerSlice';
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
import type {LedgerSlice} from '../domain/reports/ledgerSlice';
import {databaseApi, LEDGER_TAGS} from './databaseApi';
import {createTransactionFn} from './queryFn';

export const ledgerApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    getLedgerSlice: build.query<
      LedgerSlice,
      {range: DateRange; today: LocalDate}
    >({
      queryFn: createTransactionFn((repositories, {range, today}) =>
        readLedgerSlice(repositories, range, today),
      ),
      providesTags: LEDGER_TAGS,
    }),

    getHomeSummary: build.query<HomeSummary, LocalDate>({
      queryFn: createTransactionFn(async (repositories, today) => {
        const todayRange = getDayRange(today);
        const recentLedger = await readLedgerSlice(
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

export const {useGetLedgerSliceQuery, useGetHomeSummaryQuery} = ledgerApi;
