import {
  archiveCategory,
  type CategoryDeletion,
  deleteCategory,
  findDeletionError,
  reorderCategories,
  restoreCategory,
  saveCategory,
} from '../database/operations/editCategories';
import type {Category} from '../domain/entries/category';
import {
  applyCategoryOrder,
  type CategoryDraft,
  type RemovalErrorCode,
} from '../domain/entries/categoryRules';
import {databaseApi} from './databaseApi';
import {createTransactionFn} from './queryFn';

export const categoriesApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    getCategories: build.query<Category[], void>({
      queryFn: createTransactionFn(({categories}) => categories.listAll()),
      providesTags: ['Categories'],
    }),

    saveCategory: build.mutation<void, CategoryDraft>({
      queryFn: createTransactionFn(saveCategory),
      invalidatesTags: ['Categories'],
    }),

    /** Takes the ids of one type's unarchived categories. */
    reorderCategories: build.mutation<void, readonly string[]>({
      queryFn: createTransactionFn(reorderCategories),
      // The dragged list resets only when its data changes. With this update,
      // the refetch after a failed write is such a change.
      onQueryStarted(orderedIds, {dispatch}): void {
        dispatch(
          categoriesApi.util.updateQueryData(
            'getCategories',
            undefined,
            categories => applyCategoryOrder(categories, orderedIds),
          ),
        );
      },
      invalidatesTags: ['Categories'],
    }),

    archiveCategory: build.mutation<void, string>({
      queryFn: createTransactionFn(archiveCategory),
      invalidatesTags: ['Categories'],
    }),

    restoreCategory: build.mutation<void, string>({
      queryFn: createTransactionFn(restoreCategory),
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
      queryFn: createTransactionFn(deleteCategory),
      invalidatesTags: ['Categories'],
    }),
  }),
});

export const {
  useGetCategoriesQuery,
  useSaveCategoryMutation,
  useReorderCategoriesMutation,
  useArchiveCategoryMutation,
  useRestoreCategoryMutation,
  useCheckCategoryDeletionMutation,
  useDeleteCategoryMutation,
} = categoriesApi;
