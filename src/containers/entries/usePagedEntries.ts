import {useMemo} from 'react';
import type {PagedEntries} from '../../components/entries/PagedEntryList';
import type {EntryFilter} from '../../domain/entries/entryFilter';
import {useGetEntryPagesInfiniteQuery} from '../../store/entriesApi';
import {useCategories, useToday} from '../../store/hooks';
import {useEntryActions} from './useEntryActions';

/**
 * Pages through the entries that match filter. While isSkipped is true an edit
 * drops the loaded pages, so it stays false under the Entry Detail sheet.
 */
export function usePagedEntries(
  filter: EntryFilter,
  isSkipped: boolean = false,
): PagedEntries {
  const {data, isError, isFetching, hasNextPage, fetchNextPage, refetch} =
    useGetEntryPagesInfiniteQuery(filter, {skip: isSkipped});
  const entries = useMemo(() => data?.pages.flat(), [data]);
  return {
    ...useEntryActions(),
    entries: {data: entries, isError, refetch},
    categories: useCategories(),
    today: useToday(),
    isFetching,
    onLoadMore() {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
  };
}
