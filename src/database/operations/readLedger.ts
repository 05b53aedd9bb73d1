import type {Ledger} from '../../domain/backup/ledger';
import type {Entry} from '../../domain/entries/entry';
import type {EntryRepository} from '../entryRepository';
import type {Repositories} from '../repositories';

/** The driver builds each result on the JavaScript thread, so results stay small. */
const PAGE_SIZE = 1000;

async function readAllEntries(repository: EntryRepository): Promise<Entry[]> {
  const entries: Entry[] = [];
  let page: Entry[];
  do {
    page = await repository.listPage({}, entries.at(-1) ?? null, PAGE_SIZE);
    entries.push(...page);
  } while (page.length === PAGE_SIZE);
  return entries;
}

export async function readLedger(repositories: Repositories): Promise<Ledger> {
  const {currencyCode, storedMinorDigits} =
    await repositories.settings.getSettings();
  return {
    currencyCode,
    storedMinorDigits,
    categories: await repositories.categories.listAll(),
    incomeSources: await repositories.incomeSources.listAll(),
    fixedCosts: await repositories.fixedCosts.listAll(),
    entries: await readAllEntries(repositories.entries),
  };
}
