import type {ComponentRef, ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {useAnimatedRef} from 'react-native-reanimated';
import type {Category} from '../../domain/entries/category';
import {ScrollBody} from '../ui/ScrollBody';
import {ArchivedCategoryList} from './ArchivedCategoryList';
import {SortableCategoryList} from './SortableCategoryList';

export interface CategoryListsProps {
  /** The categories of one type, archived ones too. */
  categories: readonly Category[];
  onEdit(category: Category): void;
  onReorder(orderedIds: string[]): void;
  onRestore(category: Category): void;
}

export function CategoryLists({
  categories,
  onEdit,
  onReorder,
  onRestore,
}: CategoryListsProps): ReactElement {
  const scrollViewRef = useAnimatedRef<ComponentRef<typeof ScrollView>>();
  const archivedCategories = categories.filter(category => category.archived);
  return (
    <ScrollBody ref={scrollViewRef}>
      <SortableCategoryList
        categories={categories.filter(category => !category.archived)}
        scrollViewRef={scrollViewRef}
        onEdit={onEdit}
        onReorder={onReorder}
      />
      {archivedCategories.length > 0 && (
        <ArchivedCategoryList
          categories={archivedCategories}
          onEdit={onEdit}
          onRestore={onRestore}
        />
      )}
    </ScrollBody>
  );
}
