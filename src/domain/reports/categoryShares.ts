import {type Category, findCategory} from '../entries/category';
import {sumBy} from '../sumBy';
import type {MixSlice} from './mix';

export interface CategoryShare {
  category: Category;
  amountMinor: number;
  /** amountMinor divided by the total of the mix. */
  ratio: number;
}

/** Returns the slices of mix that belong to categories, in the order of mix. */
export function listCategoryShares(
  mix: readonly MixSlice[],
  categories: readonly Category[],
): CategoryShare[] {
  const totalMinor = sumBy(mix, slice => slice.amountMinor);
  return mix.flatMap(({id, amountMinor}) => {
    const category = findCategory(categories, id);
    return category
      ? [{category, amountMinor, ratio: amountMinor / totalMinor}]
      : [];
  });
}
