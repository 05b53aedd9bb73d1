import type {Settings} from '../domain/settings';
import type {SqlConnection} from './sqlConnection';
import {hasRows, selectRow, upsertRows} from './sqlHelpers';

export interface SettingsRepository {
  /** False only before the first launch has stored its settings. */
  hasSettings(): Promise<boolean>;
  getSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
  /** Returns the settings after the change. */
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
}

interface SettingsRow extends Omit<Settings, 'isOnboarded' | 'autoBackup'> {
  isOnboarded: number;
  autoBackup: number;
}

const COLUMNS = [
  'currencyCode',
  'storedMinorDigits',
  'isOnboarded',
  'autoBackup',
  'lastBackupAt',
  'installationId',
] as const;

const TABLE = {
  name: 'settings',
  columns: ['id', ...COLUMNS],
  primaryKey: 'id',
} as const;

export function createSettingsRepository(
  connection: SqlConnection,
): SettingsRepository {
  async function getSettings(): Promise<Settings> {
    const row = await selectRow<SettingsRow>(
      connection,
      `SELECT ${COLUMNS.join()} FROM settings`,
    );
    return {
      ...row,
      isOnboarded: row.isOnboarded === 1,
      autoBackup: row.autoBackup === 1,
    };
  }

  function saveSettings(settings: Settings): Promise<void> {
    return upsertRows(connection, TABLE, [
      {
        ...settings,
        id: 1,
        isOnboarded: Number(settings.isOnboarded),
        autoBackup: Number(settings.autoBackup),
      },
    ]);
  }

  return {
    hasSettings: () => hasRows(connection, 'settings'),
    getSettings,
    saveSettings,

    async updateSettings(changes) {
      const settings = {...(await getSettings()), ...changes};
      await saveSettings(settings);
      return settings;
    },
  };
}
