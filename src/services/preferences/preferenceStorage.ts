import {DEFAULT_PREFERENCES, type Preferences} from '../../domain/settings';

export interface PreferenceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

const PREFERENCES_KEY = 'preferences';

export async function loadPreferences(
  storage: PreferenceStorage,
): Promise<Preferences> {
  const json = await storage.getItem(PREFERENCES_KEY);
  return {...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}')};
}

export function savePreferences(
  storage: PreferenceStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
