import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatDayHeading} from '../../domain/dates/formatDate';
import type {LocalDate} from '../../domain/dates/localDate';
import {type Category, findCategory} from '../../domain/entries/category';
import type {Entry} from '../../domain/entries/entry';
import {GUTTER, spacing} from '../../styles/layout';
import {type Loadable, LoadableView} from '../ui/LoadableView';
import {Text} from '../ui/Text';
import {type EntryActions, EntryRow} from './EntryRow';

/** What usePagedEntries returns. */
export interface PagedEntries extends EntryActions {
  /** The entries loaded so far, newest first. */
  entries: Loadable<Entry[]>;
  categories: readonly Category[];
  today: LocalDate;
  isFetching: boolean;
  onLoadMore(): void;
}

interface PagedEntryListProps {
  pagedEntries: PagedEntries;
  /** Scrolls with the list, above the first day. */
  header?: ReactElement;
  /** Scrolls with the list, below the last entry. */
  footer?: ReactElement;
  emptyState: ReactNode;
  hasDayHeadings?: boolean;
  /** For a list of one category, whose name every row would repeat. */
  prefersNoteTitles?: boolean;
  /** The list returns to its top when this changes. */
  scrollResetKey?: string;
}

/** A date is the heading of the entries that follow it. */
type ListItem = Entry | LocalDate;

function insertDayHeadings(entries: readonly Entry[]): ListItem[] {
  return entries.flatMap((entry, index) =>
    entry.localDate === entries[index - 1]?.localDate
      ? [entry]
      : [entry.localDate, entry],
  );
}

/** A virtualised list of entries grouped by day. It is a screen's whole body. */
export function PagedEntryList({
  pagedEntries,
  header,
  footer,
  emptyState,
  hasDayHeadings = true,
  prefersNoteTitles,
  scrollResetKey,
}: PagedEntryListProps): ReactElement {
  const {entries, categories, today, onLoadMore, onEditEntry, onDeleteEntry} =
    pagedEntries;
  const insets = useSafeAreaInsets();
  const items = useMemo(() => {
    const loadedEntries = entries.data ?? [];
    return hasDayHeadings ? insertDayHeadings(loadedEntries) : loadedEntries;
  }, [entries.data, hasDayHeadings]);

  const list = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [scrollResetKey]);

  const openRow = useRef<SwipeableMethods | null>(null);
  const closePreviousRow = useCallback((row: SwipeableMethods | null) => {
    if (openRow.current !== row) {
      openRow.current?.close();
      openRow.current = row;
    }
  }, []);

  function renderItem({item}: {item: ListItem}): ReactElement {
    if (typeof item === 'string') {
      return (
        <Text
          variant="labelStrong"
          color="secondaryText"
          role="heading"
          style={styles.heading}>
          {formatDayHeading(item, today)}
        </Text>
      );
    }
    const category = findCategory(categories, item.categoryId);
    return (
      <View style={styles.row}>
        {category && (
          <EntryRow
            entry={item}
            category={category}
            prefersNoteTitle={prefersNoteTitles}
            onEditEntry={onEditEntry}
            onDeleteEntry={onDeleteEntry}
            onSwipeStart={closePreviousRow}
          />
        )}
      </View>
    );
  }

  return (
    <FlashList<ListItem>
      ref={list}
      data={entries.isError ? [] : items}
      renderItem={renderItem}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      onEndReached={onLoadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <View style={styles.state}>
          <LoadableView loadable={entries} skeleton="rows">
            {() => emptyState}
          </LoadableView>
        </View>
      }
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: insets.bottom + spacing.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  row: {paddingBottom: spacing.sm},
  state: {paddingTop: spacing.lg},
});
