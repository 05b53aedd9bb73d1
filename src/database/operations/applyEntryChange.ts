import type {EntryChange} from '../../domain/entries/entry';
import type {Repositories} from '../repositories';

/** Applies change and returns the change that restores the previous rows. */
export async function applyEntryChange(
  {entries}: Repositories,
  {savedEntries, deletedIds}: EntryChange,
): Promise<EntryChange> {
  const savedIds = savedEntries.map(entry => entry.id);
  const previousEntries = await entries.listByIds([...savedIds, ...deletedIds]);
  await entries.deleteByIds(deletedIds);
  await entries.saveMany(savedEntries);

  const previousIds = new Set(previousEntries.map(entry => entry.id));
  return {
    savedEntries: previousEntries,
    deletedIds: savedIds.filter(id => !previousIds.has(id)),
  };
}
