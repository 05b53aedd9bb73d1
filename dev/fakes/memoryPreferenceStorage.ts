import type {PreferenceStorage} from '../../src/services/preferences/preferenceStorage';

export function createMemoryPreferenceStorage(): PreferenceStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
  };
}
