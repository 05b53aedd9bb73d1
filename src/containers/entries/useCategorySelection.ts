import {useNavigation} from '@react-navigation/native';
import {
  type Dispatch,
  type SetStateAction,
  useCallback,
  useEffect,
  useState,
} from 'react';
import {createId} from '../../domain/createId';
import {findCategory} from '../../domain/entries/category';
import type {EntryDraft} from '../../domain/entries/entryDraft';
import type {CategorySelection} from '../../screens/entries/EntryEditorScreen';
import {useCategories} from '../../store/hooks';

/** Sets the draft's category. One that is created from the sheet is selected once saved. */
export function useCategorySelection(
  setDraft: Dispatch<SetStateAction<EntryDraft>>,
): CategorySelection {
  const navigation = useNavigation();
  const [isChangingCategory, setIsChangingCategory] = useState(false);
  const [newCategoryId, setNewCategoryId] = useState<string | null>(null);
  const newCategory = findCategory(useCategories(), newCategoryId);

  const selectCategory = useCallback(
    (categoryId: string) => {
      setDraft(draft => ({...draft, categoryId}));
      setIsChangingCategory(false);
      setNewCategoryId(null);
    },
    [setDraft],
  );

  useEffect(() => {
    if (newCategory) {
      selectCategory(newCategory.id);
    }
  }, [newCategory, selectCategory]);

  return {
    isChangingCategory,
    onChangeCategory: () => setIsChangingCategory(true),
    onSelectCategory: selectCategory,
    onAddCategory(type) {
      const id = createId();
      setNewCategoryId(id);
      navigation.navigate('CategoryForm', {type, newCategoryId: id});
    },
    onEditCategories: type => navigation.navigate('Categories', {type}),
  };
}
