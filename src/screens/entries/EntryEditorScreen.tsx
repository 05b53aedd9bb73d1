import type {ReactElement} from 'react';
import {
  AmountStep,
  type AmountStepProps,
} from '../../components/entries/AmountStep';
import {CategoryStep} from '../../components/entries/CategoryStep';
import {IconButton} from '../../components/ui/IconButton';
import {type Category, findCategory} from '../../domain/entries/category';
import type {EntryType} from '../../domain/entries/entry';

/** What useCategorySelection returns. */
export interface CategorySelection {
  /** Shows the category step although the draft has a category. */
  isChangingCategory: boolean;
  onChangeCategory(): void;
  onSelectCategory(categoryId: string): void;
  onAddCategory(type: EntryType): void;
  onEditCategories(type: EntryType): void;
}

interface EntryEditorScreenProps
  extends
    CategorySelection,
    Omit<AmountStepProps, 'category' | 'headerAction'> {
  categories: readonly Category[];
  onDelete(): void;
  onScan?(): void;
}

/** The sheet of Quick Entry and Entry Detail: a category, then an amount. */
export function EntryEditorScreen({
  categories,
  isChangingCategory,
  onSelectCategory,
  onDelete,
  onScan,
  onAddCategory,
  onEditCategories,
  ...stepProps
}: EntryEditorScreenProps): ReactElement {
  const {draft, notice, onClose} = stepProps;
  const category = findCategory(categories, draft.categoryId);
  const headerAction = draft.original ? (
    <IconButton
      icon="trash-2"
      label="Delete entry"
      tone="negative"
      onPress={onDelete}
    />
  ) : (
    onScan && (
      <IconButton
        icon="camera"
        label="Scan a receipt"
        tone="accent"
        onPress={onScan}
      />
    )
  );

  if (!category || isChangingCategory) {
    return (
      <CategoryStep
        draft={draft}
        categories={categories}
        initialType={category?.type ?? 'expense'}
        notice={notice}
        headerAction={!draft.original && headerAction}
        onSelect={({id}) => onSelectCategory(id)}
        onAddCategory={onAddCategory}
        onEditCategories={onEditCategories}
        onBack={
          draft.original && category
            ? () => onSelectCategory(category.id)
            : undefined
        }
        onClose={onClose}
      />
    );
  }
  return (
    <AmountStep
      {...stepProps}
      category={category}
      headerAction={headerAction}
    />
  );
}
