import type {CategoryIconName} from '../../data/categoryIcons';
import type {EntryType} from './entry';

export interface Category {
  id: string;
  type: EntryType;
  name: string;
  icon: CategoryIconName;
  /** #RRGGBB */
  color: string;
  sortOrder: number;
  archived: boolean;
  builtIn: boolean;
}

export function findCategory(
  categories: readonly Category[],
  categoryId: string | null,
): Category | undefined {
  return categories.find(category => category.id === categoryId);
}

/** Returns the categories that pickers offer for type. */
export function listSelectableCategories(
  categories: readonly Category[],
  type: EntryType,
): Category[] {
  return categories.filter(
    category => category.type === type && !category.archived,
  );
}
