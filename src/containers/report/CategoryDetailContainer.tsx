import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {getMonthRange, type YearMonth} from '../../domain/dates/localDate';
import {type Category, findCategory} from '../../domain/entries/category';
import type {RootScreenProps} from '../../navigation/routes';
import {CategoryDetailScreen} from '../../screens/report/CategoryDetailScreen';
import {useGetCategoryTrendQuery} from '../../store/categoryTrendApi';
import {useCategories, useToday} from '../../store/hooks';
import {usePagedEntries} from '../entries/usePagedEntries';
import {combineFailures} from '../common/combineFailures';
import {InsightsGate} from './InsightsGate';

function UnlockedCategoryDetail({
  category,
}: {
  category: Category;
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<YearMonth | null>(null);
  const trend = useGetCategoryTrendQuery({categoryId: category.id, today});
  const pagedEntries = usePagedEntries({
    categoryId: category.id,
    range: selectedMonth === null ? undefined : getMonthRange(selectedMonth),
  });
  return (
    <CategoryDetailScreen
      category={category}
      trend={combineFailures(trend, pagedEntries.entries)}
      pagedEntries={pagedEntries}
      selectedMonth={selectedMonth}
      onSelectMonth={setSelectedMonth}
      onOpenFixedCosts={() => navigation.navigate('FixedCosts')}
      onBack={navigation.goBack}
    />
  );
}

export function CategoryDetailContainer({
  route,
}: RootScreenProps<'CategoryDetail'>): ReactNode {
  const category = findCategory(useCategories(), route.params.categoryId);
  return (
    category && (
      <InsightsGate
        title={category.name}
        subtitle="Category trend"
        topic="categoryTrend">
        <UnlockedCategoryDetail category={category} />
      </InsightsGate>
    )
  );
}
