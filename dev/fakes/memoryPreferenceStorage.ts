import type {PreferenceStorage} from '../../src/services/preferences/preferenceStorage';
import type {Faults} from './faults';

export function createMemoryPreferenceStorage(
  faults: Faults = new Set(),
): PreferenceStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      if (faults.has('diskFull')) {
        throw new Error('database or disk is full');
      }
      items.set(key, value);
    },
  };
}
