import {
  archiveCategory,
  type CategoryDeletion,
  deleteCategory,
  findDeletionError,
  reorderCategories,
  restoreCategory,
  saveCategory,
} from '../database/operations/editCategories';
import type {Repositories} from '../database/repositories';
import {
  applyCategoryOrder,
  type CategoryDraft,
  type RemovalErrorCode,
} from '../domain/entries/categoryRules';
import {databaseApi} from './databaseApi';
import {createQueryFn, createTransactionFn, type QueryFn} from './queryFn';
import {setCategories} from './sessionSlice';
import type {RootState} from './store';

/** Wraps applyEdit as a queryFn that updates the session after the commit. */
function createEditFn<Arg>(
  applyEdit: (repositories: Repositories, arg: Arg) => Promise<void>,
): QueryFn<Arg, void> {
  return createQueryFn(async ({database, dispatch}, arg) => {
    const categories = await database.runTransaction(async repositories => {
      await applyEdit(repositories, arg);
      return repositories.categories.listAll();
    });
    dispatch(setCategories(categories));
  });
}

export const categoriesApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    saveCategory: build.mutation<void, CategoryDraft>({
      queryFn: createEditFn(saveCategory),
      invalidatesTags: ['Categories'],
    }),

    /** Takes the ids of one type's unarchived categories. */
    reorderCategories: build.mutation<void, readonly string[]>({
      queryFn: createEditFn(reorderCategories),
      // The dragged list resets only when its data changes. With this update,
      // the rollback after a failed write is such a change.
      onQueryStarted(orderedIds, {dispatch, getState, queryFulfilled}): void {
        const {categories} = (getState() as RootState).session;
        dispatch(setCategories(applyCategoryOrder(categories, orderedIds)));
        queryFulfilled.catch(() => dispatch(setCategories(categories)));
      },
      invalidatesTags: ['Categories'],
    }),

    archiveCategory: build.mutation<void, string>({
      queryFn: createEditFn(archiveCategory),
      invalidatesTags: ['Categories'],
    }),

    restoreCategory: build.mutation<void, string>({
      queryFn: createEditFn(restoreCategory),
      invalidatesTags: ['Categories'],
    }),

    /** A mutation, because its result is used once and must not be cached. */
    checkCategoryDeletion: build.mutation<
      RemovalErrorCode | null,
      CategoryDeletion
    >({
      queryFn: createTransactionFn(findDeletionError),
    }),

    deleteCategory: build.mutation<void, CategoryDeletion>({
      queryFn: createEditFn(deleteCategory),
      invalidatesTags: ['Categories'],
    }),
  }),
});

export const {
  useSaveCategoryMutation,
  useReorderCategoriesMutation,
  useArchiveCategoryMutation,
  useRestoreCategoryMutation,
  useCheckCategoryDeletionMutation,
  useDeleteCategoryMutation,
} = categoriesApi;
