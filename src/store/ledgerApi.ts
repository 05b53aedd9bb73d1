import {readHomeSummary} from '../database/operations/readHomeSummary';
import {readLedgerAggregate} from '../database/operations/readLedgerAggregate';
import type {DateRange, LocalDate} from '../domain/dates/localDate';
import type {HomeSummary} from '../domain/reports/homeSummary';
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
      queryFn: createTransactionFn(readHomeSummary),
      providesTags: LEDGER_TAGS,
    }),
  }),
});

export const {useGetLedgerAggregateQuery, useGetHomeSummaryQuery} = ledgerApi;
