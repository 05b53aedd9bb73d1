import type {ReactElement} from 'react';
import type {EntryTotals} from '../../domain/reports/ledgerAggregate';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {type PagedEntries, PagedEntryList} from '../entries/PagedEntryList';
import {StateMessage} from '../ui/StateMessage';
import {SearchSummary} from './SearchSummary';

const NO_MATCHES_TITLE = 'No matches';

interface SearchResultsProps {
  query: string;
  pagedEntries: PagedEntries;
  /** Undefined while the first results load, and after a failed read. */
  totals?: EntryTotals;
  onClearQuery(): void;
}

export function SearchResults({
  query,
  pagedEntries,
  totals,
  onClearQuery,
}: SearchResultsProps): ReactElement {
  useAnnouncement(totals?.entryCount === 0 ? NO_MATCHES_TITLE : undefined);
  return (
    <PagedEntryList
      pagedEntries={pagedEntries}
      scrollResetKey={query}
      header={
        totals?.entryCount ? <SearchSummary totals={totals} /> : undefined
      }
      emptyState={
        <StateMessage
          icon="search"
          tone="neutral"
          title={NO_MATCHES_TITLE}
          message="Try fewer words. Search covers entries, not income sources or fixed costs."
          secondaryAction={{label: 'Try another search', onPress: onClearQuery}}
        />
      }
    />
  );
}
