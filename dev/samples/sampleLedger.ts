import {changeCurrency} from '../../src/database/operations/changeCurrency';
import {initializeLedger} from '../../src/database/operations/initializeLedger';
import type {Repositories} from '../../src/database/repositories';
import type {Category} from '../../src/domain/entries/category';
import type {Entry} from '../../src/domain/entries/entry';
import type {FixedCost} from '../../src/domain/recurring/fixedCost';
import type {IncomeSource} from '../../src/domain/recurring/incomeSource';

export interface SampleLedger {
  /** Defaults to USD. */
  currencyCode?: string;
  /** Added to the default categories, replacing those with the same id. */
  categories?: Category[];
  incomeSources?: IncomeSource[];
  fixedCosts?: FixedCost[];
  entries?: Entry[];
}

/** Writes ledger to an empty database and marks onboarding as done. */
export async function saveSampleLedger(
  repositories: Repositories,
  ledger: SampleLedger,
): Promise<void> {
  await initializeLedger(repositories, null);
  await changeCurrency(repositories, ledger.currencyCode ?? 'USD');
  await repositories.settings.updateSettings({isOnboarded: true});
  await repositories.categories.saveMany(ledger.categories ?? []);
  await repositories.entries.saveMany(ledger.entries ?? []);
  for (const source of ledger.incomeSources ?? []) {
    await repositories.incomeSources.saveItem(source);
  }
  for (const fixedCost of ledger.fixedCosts ?? []) {
    await repositories.fixedCosts.saveItem(fixedCost);
  }
}
