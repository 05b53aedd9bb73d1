import {type ReactElement, useState} from 'react';
import {
  AmountStep,
  type AmountStepProps,
} from '../../components/entries/AmountStep';
import {CategoryStep} from '../../components/entries/CategoryStep';
import {IconButton} from '../../components/ui/IconButton';
import {type Category, findCategory} from '../../domain/entries/category';
import type {EntryType} from '../../domain/entries/entry';

interface EntryEditorScreenProps extends Omit<
  AmountStepProps,
  'category' | 'headerAction' | 'onChangeCategory'
> {
  categories: readonly Category[];
  onDelete(): void;
  onScan?(): void;
  onEditCategories(type: EntryType): void;
}

/** The sheet of Quick Entry and Entry Detail: a category, then an amount. */
export function EntryEditorScreen({
  categories,
  onDelete,
  onScan,
  onEditCategories,
  ...stepProps
}: EntryEditorScreenProps): ReactElement {
  const {draft, notice, onChange, onClose} = stepProps;
  const [isChangingCategory, setIsChangingCategory] = useState(false);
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
        onSelect={({id}) => {
          onChange({categoryId: id});
          setIsChangingCategory(false);
        }}
        onEditCategories={onEditCategories}
        onBack={draft.original ? () => setIsChangingCategory(false) : undefined}
        onClose={onClose}
      />
    );
  }
  return (
    <AmountStep
      {...stepProps}
      category={category}
      headerAction={headerAction}
      onChangeCategory={() => setIsChangingCategory(true)}
    />
  );
}
