import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {SearchResults} from '../../components/search/SearchResults';
import {useAmountFormat} from '../../contexts/FormatContext';
import {parseSearchQuery} from '../../domain/entries/parseSearchQuery';
import {useGetEntryTotalsQuery} from '../../store/entriesApi';
import {useCategories} from '../../store/hooks';
import {usePagedEntries} from '../entries/usePagedEntries';
import {combineFailures} from '../common/combineFailures';

const DEBOUNCE_MS = 120;

interface SearchResultsContainerProps {
  /** Never empty. */
  query: string;
  onClearQuery(): void;
}

export function SearchResultsContainer({
  query,
  onClearQuery,
}: SearchResultsContainerProps): ReactElement {
  const format = useAmountFormat();
  const categories = useCategories();
  const [submittedQuery, setSubmittedQuery] = useState(query);
  const filter = useMemo(
    () => ({searchTerms: parseSearchQuery(submittedQuery, categories, format)}),
    [submittedQuery, categories, format],
  );
  const pagedEntries = usePagedEntries(filter);
  const totals = useGetEntryTotalsQuery(filter);
  const entries = combineFailures(pagedEntries.entries, totals);
  const isSearching = pagedEntries.isFetching || totals.isFetching;

  // A search scans every entry and cannot be cancelled, so the next one starts
  // only after it ends. The queries typed in between are never run.
  useEffect(() => {
    if (isSearching) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setSubmittedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [isSearching, query]);

  return (
    <SearchResults
      query={submittedQuery}
      pagedEntries={{...pagedEntries, entries}}
      totals={entries.isError ? undefined : totals.data}
      onClearQuery={onClearQuery}
    />
  );
}
