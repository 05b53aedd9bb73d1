import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {findCategory} from '../../domain/entries/category';
import {
  type CategoryDraft,
  createCategoryDraft,
  isNameErrorCode,
  type NameErrorCode,
} from '../../domain/entries/categoryRules';
import {MAX_NAME_LENGTH} from '../../domain/text';
import {useSubmit} from '../../hooks/useSubmit';
import type {RootScreenProps} from '../../navigation/routes';
import {CategoryFormScreen} from '../../screens/categories/CategoryFormScreen';
import {useSaveCategoryMutation} from '../../store/categoriesApi';
import {useCategories} from '../../store/hooks';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {CategoryActionsContainer} from './CategoryActionsContainer';

const NAME_ERROR_MESSAGES: Record<NameErrorCode, string> = {
  nameEmpty: 'Enter a name.',
  nameTooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  nameDuplicate: 'You already have a category with this name.',
  nameDuplicateArchived:
    'An archived category has this name. Restore it, or choose another name.',
};

export function CategoryFormContainer({
  navigation,
  route: {params},
}: RootScreenProps<'CategoryForm'>): ReactElement {
  const categories = useCategories();
  // A deleted category stays on screen during the closing transition.
  const category =
    findCategory(categories, params.category?.id ?? null) ?? params.category;
  const form = useForm<CategoryDraft>({
    defaultValues: params.category ?? {
      ...createCategoryDraft(categories, params.type),
      ...(params.newCategoryId && {id: params.newCategoryId}),
    },
  });
  const [saveCategory, saveResult] = useSaveCategoryMutation();
  const {submitOnce} = useSubmit();
  const {discardDialog, requestClose, closeScreen} = useDiscardGuard(
    form.formState.isDirty,
  );

  async function saveDraft(draft: CategoryDraft): Promise<void> {
    const {error} = await saveCategory(draft);
    if (isNameErrorCode(error?.code)) {
      form.setError(
        'name',
        {message: NAME_ERROR_MESSAGES[error.code]},
        {shouldFocus: true},
      );
    }
    if (error) {
      throw error;
    }
    closeScreen();
  }

  return (
    <FormProvider {...form}>
      <CategoryFormScreen
        type={params.type}
        category={category}
        actions={
          category && (
            <CategoryActionsContainer
              category={category}
              onArchived={requestClose}
              onDeleted={closeScreen}
            />
          )
        }
        submission={{
          hasFailed:
            saveResult.isError && !isNameErrorCode(saveResult.error.code),
          onSave: form.handleSubmit(draft =>
            submitOnce(() => saveDraft(draft)),
          ),
        }}
        onBack={navigation.goBack}
      />
      {discardDialog}
    </FormProvider>
  );
}
