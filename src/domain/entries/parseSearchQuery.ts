import type {AmountFormat} from '../money/amountFormat';
import {parseAmount} from '../money/parseAmount';
import {getDisplayUnitMinor} from '../money/precision';
import {normalizeSearchText} from '../text';
import type {Category} from './category';
import type {EntryType} from './entry';
import type {AmountCondition, SearchTerm} from './entryFilter';

const TYPES_BY_SIGN: Record<string, EntryType> = {
  '+': 'extraIncome',
  '-': 'expense',
  '−': 'expense',
};

/**
 * Returns the stored amounts that are displayed as text. A whole number leaves
 * the decimals open, so "18" finds 18.50 and "18.00" does not.
 */
function parseAmountCondition(
  text: string,
  format: AmountFormat,
): AmountCondition | null {
  const type = TYPES_BY_SIGN[text.charAt(0)] ?? null;
  const {amountMinor} = parseAmount(type ? text.slice(1) : text, format);
  if (amountMinor === null) {
    return null;
  }
  const unitMinor = getDisplayUnitMinor(format);
  const hasDecimals = /\d/.test(text.split(format.decimalSeparator)[1] ?? '');
  const spanMinor = hasDecimals ? unitMinor : 10 ** format.storedMinorDigits;
  // After a change to a currency with fewer decimals, the display is rounded.
  const minimumMinor = amountMinor - Math.floor(unitMinor / 2);
  return {minimumMinor, maximumMinor: minimumMinor + spanMinor - 1, type};
}

export function isSearchQueryEmpty(query: string): boolean {
  return normalizeSearchText(query) === '';
}

/** Returns one term for each word of query. An entry must match all of them. */
export function parseSearchQuery(
  query: string,
  categories: readonly Category[],
  format: AmountFormat,
): SearchTerm[] {
  const text = query.trim();
  // An amount can contain spaces, as in "1 234,50 €".
  const words = parseAmountCondition(text, format) ? [text] : text.split(/\s+/);
  return words
    .filter(word => !isSearchQueryEmpty(word))
    .map(word => {
      const noteText = normalizeSearchText(word);
      return {
        noteText,
        categoryIds: categories
          .filter(({name}) => normalizeSearchText(name).includes(noteText))
          .map(({id}) => id),
        amount: parseAmountCondition(word, format),
      };
    });
}
