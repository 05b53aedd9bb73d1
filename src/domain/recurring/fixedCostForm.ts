import {
  type Category,
  findCategory,
  listSelectableCategories,
} from '../entries/category';
import type {RecurringFormValues} from './recurringForm';

export interface FixedCostFormValues extends RecurringFormValues {
  categoryId: string;
}

/** Prefers the built-in Bills category, unless it was archived or deleted. */
export function getDefaultCategoryId(
  categories: readonly Category[],
): string | undefined {
  const selectableCategories = listSelectableCategories(categories, 'expense');
  return (
    findCategory(selectableCategories, 'bills') ?? selectableCategories[0]
  )?.id;
}
