import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  type PagedEntries,
  PagedEntryList,
} from '../../components/entries/PagedEntryList';
import {CategoryTrendCard} from '../../components/insights/CategoryTrendCard';
import {LinkButton} from '../../components/ui/LinkButton';
import {
  type Loadable,
  LoadableFallback,
} from '../../components/ui/LoadableView';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {StateMessage} from '../../components/ui/StateMessage';
import {formatDate} from '../../domain/dates/formatDate';
import type {YearMonth} from '../../domain/dates/localDate';
import type {Category} from '../../domain/entries/category';
import type {CategoryTrend} from '../../domain/reports/categoryTrend';
import {spacing} from '../../styles/layout';

interface CategoryDetailScreenProps {
  category: Category;
  trend: Loadable<CategoryTrend>;
  /** The entries of selectedMonth, or of all months while it is null. */
  pagedEntries: PagedEntries;
  selectedMonth: YearMonth | null;
  onSelectMonth(month: YearMonth | null): void;
  onOpenFixedCosts(): void;
  onBack(): void;
}

export function CategoryDetailScreen({
  trend,
  pagedEntries,
  onBack,
  ...cardProps
}: CategoryDetailScreenProps): ReactElement {
  const {category, selectedMonth, onSelectMonth} = cardProps;
  const monthName = selectedMonth && formatDate(selectedMonth, 'monthYear');
  return (
    <Screen
      title={category.name}
      subtitle={category.type === 'expense' ? 'Spending' : 'Extra income'}
      onBack={onBack}>
      {trend.data && !trend.isError ? (
        <PagedEntryList
          pagedEntries={pagedEntries}
          prefersNoteTitles
          header={
            <View style={styles.header}>
              <CategoryTrendCard trend={trend.data} {...cardProps} />
              <SectionHeader
                title={monthName ? `Entries in ${monthName}` : 'All entries'}
                accessory={
                  selectedMonth !== null && (
                    <LinkButton
                      text="Show all"
                      onPress={() => onSelectMonth(null)}
                    />
                  )
                }
              />
            </View>
          }
          emptyState={
            <StateMessage
              icon="inbox"
              title="No entries"
              message={
                monthName
                  ? 'Touch another month in the chart to see its entries.'
                  : 'Entries that you add to this category appear here.'
              }
            />
          }
        />
      ) : (
        <ScrollBody>
          <LoadableFallback loadable={trend} />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingTop: spacing.lg},
});
