import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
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
  onLoadMore(): void;
}

interface PagedEntryListProps {
  pagedEntries: PagedEntries;
  /** Scrolls with the list, above the first day. */
  header?: ReactElement;
  emptyState: ReactNode;
}

function insertDayHeadings(entries: readonly Entry[]): (Entry | LocalDate)[] {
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
  emptyState,
}: PagedEntryListProps): ReactElement {
  const {entries, categories, today, onLoadMore, ...actions} = pagedEntries;
  const insets = useSafeAreaInsets();
  const items = useMemo(
    () => insertDayHeadings(entries.data ?? []),
    [entries.data],
  );

  function renderItem({item}: {item: Entry | LocalDate}): ReactElement {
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
        {category && <EntryRow entry={item} category={category} {...actions} />}
      </View>
    );
  }

  return (
    <FlashList
      data={entries.isError ? [] : items}
      renderItem={renderItem}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      onEndReached={onLoadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{disabled: true}}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.state}>
          <LoadableView loadable={entries}>{() => emptyState}</LoadableView>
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
