import type {PreferenceStorage} from '../../src/services/preferences/preferenceStorage';
import type {Faults} from './faults';
import {DISK_FULL_MESSAGE} from './faultyConnection';

export function createMemoryPreferenceStorage(
  faults: Faults = new Set(),
): PreferenceStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      if (faults.has('diskFull')) {
        throw new Error(DISK_FULL_MESSAGE);
      }
      items.set(key, value);
    },
  };
}
