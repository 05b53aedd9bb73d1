import {CATEGORY_COLORS} from '../../data/categoryColors';
import {createId} from '../createId';
import {MAX_NAME_LENGTH, normalizeName} from '../text';
import {type Category, listSelectableCategories} from './category';
import type {EntryType} from './entry';

/** The part of a category that its form saves. */
export type CategoryDraft = Pick<
  Category,
  'id' | 'type' | 'name' | 'icon' | 'color'
>;

const NAME_ERROR_CODES = [
  'nameEmpty',
  'nameTooLong',
  'nameDuplicate',
  'nameDuplicateArchived',
] as const;
const REMOVAL_ERROR_CODES = [
  'lastCategory',
  'usedByEntry',
  'usedByFixedCost',
  'usedByDeletedFixedCost',
  'usedByUndo',
] as const;

export type NameErrorCode = (typeof NAME_ERROR_CODES)[number];
/** Why a category cannot be deleted. lastCategory also prevents archiving. */
export type RemovalErrorCode = (typeof REMOVAL_ERROR_CODES)[number];

export function isNameErrorCode(code: unknown): code is NameErrorCode {
  return NAME_ERROR_CODES.some(knownCode => knownCode === code);
}

export function isRemovalErrorCode(code: unknown): code is RemovalErrorCode {
  return REMOVAL_ERROR_CODES.some(knownCode => knownCode === code);
}

/** Starts with a colour that type does not use yet, so that chart slices differ. */
export function createCategoryDraft(
  categories: readonly Category[],
  type: EntryType,
): CategoryDraft {
  const usedColors = listSelectableCategories(categories, type).map(
    category => category.color,
  );
  const unusedColor = Object.values(CATEGORY_COLORS).find(
    color => !usedColors.includes(color),
  );
  return {
    id: createId(),
    type,
    name: '',
    icon: 'pricetag-outline',
    color: unusedColor ?? CATEGORY_COLORS.violet,
  };
}

export function findNameError(
  categories: readonly Category[],
  draft: CategoryDraft,
): NameErrorCode | null {
  const name = draft.name.trim();
  if (name === '') {
    return 'nameEmpty';
  }
  if (name.length > MAX_NAME_LENGTH) {
    return 'nameTooLong';
  }
  const duplicate = categories.find(
    category =>
      category.id !== draft.id &&
      category.type === draft.type &&
      normalizeName(category.name) === normalizeName(name),
  );
  if (!duplicate) {
    return null;
  }
  return duplicate.archived ? 'nameDuplicateArchived' : 'nameDuplicate';
}

/** True when category is the only unarchived one of its type. */
export function isLastCategory(
  categories: readonly Category[],
  category: Category,
): boolean {
  return (
    !category.archived &&
    listSelectableCategories(categories, category.type).length === 1
  );
}

/** Returns the sortOrder that follows every category of type. */
export function getNextSortOrder(
  categories: readonly Category[],
  type: EntryType,
): number {
  const sortOrders = categories
    .filter(category => category.type === type)
    .map(category => category.sortOrder);
  return Math.max(-1, ...sortOrders) + 1;
}

/** Gives each category in orderedIds its index as sortOrder, and sorts the result. */
export function applyCategoryOrder(
  categories: readonly Category[],
  orderedIds: readonly string[],
): Category[] {
  return categories
    .map(category =>
      orderedIds.includes(category.id)
        ? {...category, sortOrder: orderedIds.indexOf(category.id)}
        : category,
    )
    .sort(
      (first, second) =>
        first.type.localeCompare(second.type) ||
        first.sortOrder - second.sortOrder,
    );
}
