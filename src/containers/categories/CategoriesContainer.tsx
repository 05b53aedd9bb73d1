import {type ReactElement, useState} from 'react';
import type {RootScreenProps} from '../../navigation/routes';
import {CategoriesScreen} from '../../screens/categories/CategoriesScreen';
import {
  useReorderCategoriesMutation,
  useRestoreCategoryMutation,
} from '../../store/categoriesApi';
import {useCategories} from '../../store/hooks';
import {useFailureToast} from '../common/useFailureToast';

export function CategoriesContainer({
  navigation,
  route,
}: RootScreenProps<'Categories'>): ReactElement {
  const [type, setType] = useState(route.params?.type ?? 'expense');
  const categories = useCategories();
  const [reorderCategories] = useReorderCategoriesMutation();
  const [restoreCategory] = useRestoreCategoryMutation();
  const reportFailure = useFailureToast();
  return (
    <CategoriesScreen
      type={type}
      categories={categories.filter(category => category.type === type)}
      onChangeType={setType}
      onAdd={() => navigation.navigate('CategoryForm', {type})}
      onEdit={category => navigation.navigate('CategoryForm', {type, category})}
      onReorder={orderedIds => reportFailure(reorderCategories(orderedIds))}
      onRestore={category => reportFailure(restoreCategory(category.id))}
      onBack={navigation.goBack}
    />
  );
}
