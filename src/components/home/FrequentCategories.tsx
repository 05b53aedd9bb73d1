import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/entries/category';
import {spacing} from '../../styles/layout';
import {CategoryGrid} from '../categories/CategoryGrid';
import {LinkButton} from '../ui/LinkButton';
import {SectionHeader} from '../ui/SectionHeader';

interface FrequentCategoriesProps {
  categories: readonly Category[];
  onAddEntry(categoryId?: string): void;
}

export function FrequentCategories({
  categories,
  onAddEntry,
}: FrequentCategoriesProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Add an expense"
        accessory={
          <LinkButton
            text="All"
            label="All categories"
            onPress={() => onAddEntry()}
          />
        }
      />
      <CategoryGrid
        categories={categories}
        isSingleRow
        onSelect={category => onAddEntry(category.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 10, paddingVertical: spacing.xs},
});
