import {applyEntryChange} from '../database/operations/applyEntryChange';
import type {Entry, EntryChange} from '../domain/entries/entry';
import type {EntryCursor, EntryFilter} from '../domain/entries/entryFilter';
import type {EntryTotals} from '../domain/reports/ledgerAggregate';
import {databaseApi} from './databaseApi';
import {createTransactionFn} from './queryFn';

const ENTRY_PAGE_SIZE = 50;

export const entriesApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    getEntryPages: build.infiniteQuery<
      Entry[],
      EntryFilter,
      EntryCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        // A page that is not full is the last one.
        getNextPageParam: lastPage => lastPage[ENTRY_PAGE_SIZE - 1],
      },
      queryFn: createTransactionFn(({entries}, {queryArg, pageParam}) =>
        entries.listPage(queryArg, pageParam, ENTRY_PAGE_SIZE),
      ),
      providesTags: ['Entries'],
    }),

    getEntryTotals: build.query<EntryTotals, EntryFilter>({
      queryFn: createTransactionFn(({entryTotals}, filter) =>
        entryTotals.sumMatching(filter),
      ),
      providesTags: ['Entries'],
    }),

    /** Resolves to the change that undoes it. */
    applyEntryChange: build.mutation<EntryChange, EntryChange>({
      queryFn: createTransactionFn(applyEntryChange),
      invalidatesTags: ['Entries'],
    }),

    /** Resolves to the change that undoes it. */
    deleteMatchingEntries: build.mutation<EntryChange, EntryFilter>({
      queryFn: createTransactionFn(async ({entries}, filter) => {
        const savedEntries = await entries.listMatching(filter);
        await entries.deleteByIds(savedEntries.map(entry => entry.id));
        return {savedEntries, deletedIds: []};
      }),
      invalidatesTags: ['Entries'],
    }),
  }),
});

export const {
  useGetEntryPagesInfiniteQuery,
  useGetEntryTotalsQuery,
  useApplyEntryChangeMutation,
  useDeleteMatchingEntriesMutation,
} = entriesApi;
