import type {Ledger} from '../../domain/backup/ledger';
import {mapChunks} from '../../domain/backup/mapChunks';
import {type ProgressListener} from '../../domain/backup/progress';
import type {Repositories} from '../repositories';

const ENTRIES_PER_CHUNK = 500;

export async function replaceLedger(
  {categories, entries, fixedCosts, incomeSources, settings}: Repositories,
  ledger: Ledger,
  onProgress: ProgressListener,
): Promise<void> {
  // Rows that refer to categories are deleted before them, and inserted after.
  await entries.deleteAll();
  await fixedCosts.deleteAll();
  await incomeSources.deleteAll();
  await categories.deleteAll();

  await settings.updateSettings({
    currencyCode: ledger.currencyCode,
    storedMinorDigits: ledger.storedMinorDigits,
  });
  await categories.saveMany(ledger.categories);
  for (const source of ledger.incomeSources) {
    await incomeSources.saveItem(source);
  }
  for (const fixedCost of ledger.fixedCosts) {
    await fixedCosts.saveItem(fixedCost);
  }
  const entryCount = ledger.entries.length;
  await mapChunks(
    entryCount,
    ENTRIES_PER_CHUNK,
    async (startIndex, endIndex) => {
      await entries.saveMany(ledger.entries.slice(startIndex, endIndex));
      onProgress(endIndex / entryCount);
    },
  );
}
