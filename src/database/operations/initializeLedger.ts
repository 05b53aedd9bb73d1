import {DEFAULT_CATEGORIES} from '../../data/defaultCategories';
import {createInstallationId} from '../../domain/createId';
import {findCurrency, getCurrency} from '../../domain/money/currencies';
import type {Repositories} from '../repositories';

/** Stores the first launch's settings and categories. Later calls do nothing. */
export async function initializeLedger(
  {categories, settings}: Repositories,
  regionCurrencyCode: string | null,
): Promise<void> {
  if (await settings.hasSettings()) {
    return;
  }
  const currency = findCurrency(regionCurrencyCode) ?? getCurrency('USD');
  await settings.saveSettings({
    currencyCode: currency.code,
    storedMinorDigits: currency.minorDigits,
    isOnboarded: false,
    autoBackup: true,
    lastBackupAt: null,
    installationId: createInstallationId(),
  });
  await categories.saveMany(DEFAULT_CATEGORIES);
}
