/** Settings that are stored in the database, beside the ledger. */
export interface Settings {
  currencyCode: string;
  /** Decimal scale of every stored amount. At least the currency's minorDigits. */
  storedMinorDigits: number;
  isOnboarded: boolean;
  autoBackup: boolean;
  lastBackupAt: number | null;
  installationId: string;
}

export type ThemePreference = 'system' | 'light' | 'dark';

/** Choices that belong to this phone and are never part of a backup. */
export interface Preferences {
  theme: ThemePreference;
  areAmountsHidden: boolean;
  isAppLockEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  areAmountsHidden: false,
  isAppLockEnabled: false,
};

/** The formats chosen in the phone's own settings. */
export interface RegionSettings {
  languageTag: string;
  currencyCode: string | null;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
