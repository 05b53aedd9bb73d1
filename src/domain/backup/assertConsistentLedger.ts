import {type Category, listSelectableCategories} from '../entries/category';
import {ENTRY_TYPES, type EntryType} from '../entries/entry';
import {findCurrency} from '../money/currencies';
import type {PeriodDates} from '../recurring/periods';
import type {RecurringItem} from '../recurring/recurringItem';
import {normalizeName} from '../text';
import {BackupError} from './backupError';
import type {Ledger} from './ledger';

const LIST_NAMES = [
  'categories',
  'incomeSources',
  'fixedCosts',
  'entries',
] as const;

function findDuplicate(values: readonly string[]): string | undefined {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) {
      return value;
    }
    seenValues.add(value);
  }
  return undefined;
}

function assertValidCurrency({currencyCode, storedMinorDigits}: Ledger): void {
  const currency = findCurrency(currencyCode);
  if (!currency) {
    throw new BackupError(
      'unknownCurrency',
      `currencyCode must be a bundled currency code, got ${currencyCode}`,
    );
  }
  if (storedMinorDigits < currency.minorDigits) {
    throw new BackupError(
      'invalidPrecision',
      `storedMinorDigits must be at least ${currency.minorDigits} for ${currencyCode}, got ${storedMinorDigits}`,
    );
  }
}

function assertUniqueIds(ledger: Ledger): void {
  for (const listName of LIST_NAMES) {
    const id = findDuplicate(ledger[listName].map(row => row.id));
    if (id !== undefined) {
      throw new BackupError('duplicateId', `${listName} has id ${id} twice`);
    }
  }
}

function assertValidCategories(categories: Category[], type: EntryType): void {
  const name = findDuplicate(
    categories
      .filter(category => category.type === type)
      .map(category => normalizeName(category.name)),
  );
  if (name !== undefined) {
    throw new BackupError(
      'duplicateName',
      `Two ${type} categories are named ${name}`,
    );
  }
  if (listSelectableCategories(categories, type).length === 0) {
    throw new BackupError(
      'noSelectableCategory',
      `categories must include an unarchived ${type} category`,
    );
  }
}

function assertKnownCategories({
  categories,
  entries,
  fixedCosts,
}: Ledger): void {
  const typesById = new Map(categories.map(({id, type}) => [id, type]));
  const invalidRow =
    entries.find(entry => typesById.get(entry.categoryId) !== entry.type) ??
    fixedCosts.find(cost => typesById.get(cost.categoryId) !== 'expense');
  if (invalidRow) {
    throw new BackupError(
      'unknownCategory',
      `categoryId of row ${invalidRow.id} must name a category of its type, got ${invalidRow.categoryId}`,
    );
  }
}

function isPeriodInOrder(
  {startDate, endDate}: PeriodDates,
  nextPeriod: PeriodDates | undefined,
): boolean {
  if (endDate === null) {
    return nextPeriod === undefined;
  }
  return (
    startDate <= endDate && (!nextPeriod || endDate <= nextPeriod.startDate)
  );
}

function assertValidPeriods({id, periods}: RecurringItem): void {
  const areInOrder = periods.every((period, index) =>
    isPeriodInOrder(period, periods[index + 1]),
  );
  if (periods.length === 0 || !areInOrder) {
    throw new BackupError(
      'invalidPeriods',
      `periods of item ${id} must be non-empty, in date order and without overlap`,
    );
  }
}

/** Checks the rules that span rows, which the schema of one row cannot express. */
export function assertConsistentLedger(ledger: Ledger): void {
  assertValidCurrency(ledger);
  assertUniqueIds(ledger);
  ENTRY_TYPES.forEach(type => assertValidCategories(ledger.categories, type));
  assertKnownCategories(ledger);
  [...ledger.incomeSources, ...ledger.fixedCosts].forEach(assertValidPeriods);
}
