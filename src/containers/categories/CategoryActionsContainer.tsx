import type {SerializedError} from '@reduxjs/toolkit';
import {type ReactElement, useState} from 'react';
import {
  CategoryRemovalDialog,
  type RemovalDialogKind,
} from '../../components/categories/CategoryRemovalDialog';
import {IconButton} from '../../components/ui/IconButton';
import type {Category} from '../../domain/entries/category';
import {
  isLastCategory,
  isRemovalErrorCode,
} from '../../domain/entries/categoryRules';
import {
  useArchiveCategoryMutation,
  useCheckCategoryDeletionMutation,
  useDeleteCategoryMutation,
  useRestoreCategoryMutation,
} from '../../store/categoriesApi';
import {useAppDispatch, useAppSelector, useCategories} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';
import {useFailureToast} from '../common/useFailureToast';

const CHECK_FAILURE_MESSAGE =
  'Couldn’t check whether this category is in use. Try again.';

interface CategoryActionsContainerProps {
  category: Category;
  onArchived(): void;
  onDeleted(): void;
}

/** The archive, restore and delete buttons of the category form. */
export function CategoryActionsContainer({
  category,
  onArchived,
  onDeleted,
}: CategoryActionsContainerProps): ReactElement {
  const {id} = category;
  const dispatch = useAppDispatch();
  const isLast = isLastCategory(useCategories(), category);
  const undoChange = useAppSelector(state => state.toast?.undoChange);
  const [dialogKind, setDialogKind] = useState<RemovalDialogKind | null>(null);
  const [archiveCategory] = useArchiveCategoryMutation();
  const [restoreCategory] = useRestoreCategoryMutation();
  const [checkDeletion] = useCheckCategoryDeletionMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const reportFailure = useFailureToast();

  async function openDeleteDialog(): Promise<void> {
    const {data: errorCode, error} = await checkDeletion({id, undoChange});
    if (error) {
      dispatch(showToast({message: CHECK_FAILURE_MESSAGE}));
    } else {
      setDialogKind(errorCode ?? 'delete');
    }
  }

  async function completeRemoval(
    mutation: Promise<{error?: SerializedError}>,
    onRemoved: () => void,
  ): Promise<void> {
    setDialogKind(null);
    const {error} = await mutation;
    if (isRemovalErrorCode(error?.code)) {
      setDialogKind(error.code);
    } else if (await reportFailure(mutation)) {
      onRemoved();
    }
  }

  return (
    <>
      {category.archived ? (
        <IconButton
          icon="rotate-ccw"
          label="Restore category"
          tone="header"
          onPress={() => reportFailure(restoreCategory(id))}
        />
      ) : (
        <IconButton
          icon="archive"
          label="Archive category"
          tone="header"
          onPress={() => setDialogKind(isLast ? 'lastCategory' : 'archive')}
        />
      )}
      <IconButton
        icon="trash-2"
        label="Delete category"
        tone="header"
        onPress={openDeleteDialog}
      />
      {dialogKind && (
        <CategoryRemovalDialog
          kind={dialogKind}
          category={category}
          onArchive={() => completeRemoval(archiveCategory(id), onArchived)}
          onDelete={() =>
            completeRemoval(deleteCategory({id, undoChange}), onDeleted)
          }
          onDismiss={() => setDialogKind(null)}
        />
      )}
    </>
  );
}
