import {AppError} from '../../domain/AppError';
import {type Category, findCategory} from '../../domain/entries/category';
import {
  applyCategoryOrder,
  type CategoryDraft,
  findNameError,
  getNextSortOrder,
  isLastCategory,
  type RemovalErrorCode,
} from '../../domain/entries/categoryRules';
import type {EntryChange} from '../../domain/entries/entry';
import {isItemListed} from '../../domain/recurring/recurringItem';
import type {Repositories} from '../repositories';

export interface CategoryDeletion {
  id: string;
  /** The change that Undo currently offers. Its entries need their category. */
  undoChange?: EntryChange;
}

function getCategory(categories: readonly Category[], id: string): Category {
  const category = findCategory(categories, id);
  if (!category) {
    throw new RangeError(`id must be the id of a stored category, got ${id}`);
  }
  return category;
}

/** Updates the category with draft.id, or adds it at the end of its type. */
export async function saveCategory(
  {categories}: Repositories,
  draft: CategoryDraft,
): Promise<void> {
  const storedCategories = await categories.listAll();
  const errorCode = findNameError(storedCategories, draft);
  if (errorCode) {
    throw new AppError(
      errorCode,
      `draft.name "${draft.name}" is invalid: ${errorCode}`,
    );
  }
  const {id, type, name, icon, color} = draft;
  const category = findCategory(storedCategories, id) ?? {
    id,
    type,
    sortOrder: getNextSortOrder(storedCategories, type),
    archived: false,
    builtIn: false,
  };
  await categories.saveMany([{...category, name: name.trim(), icon, color}]);
}

export async function reorderCategories(
  {categories}: Repositories,
  orderedIds: readonly string[],
): Promise<void> {
  await categories.saveMany(
    applyCategoryOrder(await categories.listAll(), orderedIds),
  );
}

export async function archiveCategory(
  {categories}: Repositories,
  id: string,
): Promise<void> {
  const storedCategories = await categories.listAll();
  const category = getCategory(storedCategories, id);
  if (isLastCategory(storedCategories, category)) {
    throw new AppError<RemovalErrorCode>(
      'lastCategory',
      `Category ${id} is the last unarchived one of type ${category.type}`,
    );
  }
  await categories.saveMany([{...category, archived: true}]);
}

/** Moves the category to the end, because a reorder can reuse its sortOrder. */
export async function restoreCategory(
  {categories}: Repositories,
  id: string,
): Promise<void> {
  const storedCategories = await categories.listAll();
  const category = getCategory(storedCategories, id);
  const sortOrder = getNextSortOrder(storedCategories, category.type);
  await categories.saveMany([{...category, archived: false, sortOrder}]);
}

/** Returns why deleteCategory would refuse, or null if it would not. */
export async function findDeletionError(
  {categories, fixedCosts}: Repositories,
  {id, undoChange}: CategoryDeletion,
): Promise<RemovalErrorCode | null> {
  const storedCategories = await categories.listAll();
  if (isLastCategory(storedCategories, getCategory(storedCategories, id))) {
    return 'lastCategory';
  }
  if (await categories.hasEntries(id)) {
    return 'usedByEntry';
  }
  const storedFixedCosts = await fixedCosts.listAll();
  const dependentFixedCosts = storedFixedCosts.filter(
    fixedCost => fixedCost.categoryId === id,
  );
  if (dependentFixedCosts.length > 0) {
    return dependentFixedCosts.some(isItemListed)
      ? 'usedByFixedCost'
      : 'usedByDeletedFixedCost';
  }
  return undoChange?.savedEntries.some(entry => entry.categoryId === id)
    ? 'usedByUndo'
    : null;
}

export async function deleteCategory(
  repositories: Repositories,
  deletion: CategoryDeletion,
): Promise<void> {
  const errorCode = await findDeletionError(repositories, deletion);
  if (errorCode) {
    throw new AppError(
      errorCode,
      `Category ${deletion.id} cannot be deleted: ${errorCode}`,
    );
  }
  await repositories.categories.deleteById(deletion.id);
}
