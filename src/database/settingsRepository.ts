import type {Settings} from '../domain/settings';
import type {SqlConnection} from './sqlConnection';
import {selectRow, upsertRows} from './sqlHelpers';

export interface SettingsRepository {
  /** False only before the first launch has stored its settings. */
  hasSettings(): Promise<boolean>;
  getSettings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
  /** Returns the settings after the change. */
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
  /** Multiplies every stored amount, for an increase of storedMinorDigits. */
  scaleAmounts(factor: number): Promise<void>;
  hasAmounts(): Promise<boolean>;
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

const TABLES_WITH_AMOUNTS = ['entries', 'incomePeriods', 'fixedCostPeriods'];

export function createSettingsRepository(
  connection: SqlConnection,
): SettingsRepository {
  async function hasRows(table: string): Promise<boolean> {
    const rows = await connection.execute(`SELECT 1 FROM ${table} LIMIT 1`);
    return rows.length > 0;
  }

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
    hasSettings: () => hasRows('settings'),
    getSettings,
    saveSettings,

    async updateSettings(changes) {
      const settings = {...(await getSettings()), ...changes};
      await saveSettings(settings);
      return settings;
    },

    async scaleAmounts(factor) {
      for (const table of TABLES_WITH_AMOUNTS) {
        await connection.execute(
          `UPDATE ${table} SET amountMinor = amountMinor * CAST(? AS INTEGER)`,
          [factor],
        );
      }
    },

    async hasAmounts() {
      const results = await Promise.all(TABLES_WITH_AMOUNTS.map(hasRows));
      return results.includes(true);
    },
  };
}
