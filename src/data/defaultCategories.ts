import type {Category} from '../domain/entries/category';
import type {EntryType} from '../domain/entries/entry';
import {CATEGORY_COLORS} from './categoryColors';

type CategoryRow = [
  id: string,
  name: string,
  icon: Category['icon'],
  colorName: keyof typeof CATEGORY_COLORS,
];

function buildCategories(type: EntryType, rows: CategoryRow[]): Category[] {
  return rows.map(([id, name, icon, colorName], sortOrder) => ({
    id,
    type,
    name,
    icon,
    color: CATEGORY_COLORS[colorName],
    sortOrder,
    archived: false,
    builtIn: true,
  }));
}

export const DEFAULT_CATEGORIES: readonly Category[] = [
  ...buildCategories('expense', [
    ['food', 'Food', 'restaurant-outline', 'orange'],
    ['coffee', 'Coffee', 'cafe-outline', 'pink'],
    ['groceries', 'Groceries', 'cart-outline', 'gold'],
    ['transport', 'Transport', 'bus-outline', 'blue'],
    ['shopping', 'Shopping', 'bag-handle-outline', 'violet'],
    ['home', 'Home', 'home-outline', 'cyan'],
    ['bills', 'Bills', 'receipt-outline', 'slate'],
    ['health', 'Health', 'fitness-outline', 'teal'],
    ['fun', 'Fun', 'film-outline', 'magenta'],
    ['travel', 'Travel', 'airplane-outline', 'sky'],
    ['otherExpense', 'Other', 'ellipsis-horizontal-outline', 'stone'],
  ]),
  ...buildCategories('extraIncome', [
    ['sideWork', 'Side work', 'laptop-outline', 'teal'],
    ['investmentGains', 'Investment gains', 'trending-up-outline', 'sky'],
    ['fees', 'Fees', 'document-text-outline', 'orange'],
    ['bonuses', 'Bonuses', 'trophy-outline', 'gold'],
    ['gifts', 'Gifts', 'gift-outline', 'pink'],
    ['reimbursements', 'Reimbursements', 'arrow-undo-outline', 'magenta'],
    ['otherIncome', 'Other', 'ellipsis-horizontal-outline', 'stone'],
  ]),
];
