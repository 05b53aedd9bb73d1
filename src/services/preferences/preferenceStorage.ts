import pLimit from 'p-limit';
import {DEFAULT_PREFERENCES, type Preferences} from '../../domain/settings';

export interface PreferenceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const PREFERENCES_KEY = 'preferences';
const runExclusively = pLimit(1);

export async function loadPreferences(
  storage: PreferenceStorage,
): Promise<Preferences> {
  const json = await storage.getItem(PREFERENCES_KEY);
  return {...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}')};
}

/** Returns the preferences after the change. Overlapping calls run in turn. */
export function updatePreferences(
  storage: PreferenceStorage,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  return runExclusively(async () => {
    const preferences = {...(await loadPreferences(storage)), ...changes};
    await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
    return preferences;
  });
}
