import {type BackupRecord, identifyBackups} from '../domain/backup/backupFile';
import type {SqlConnection} from './sqlConnection';
import {upsertRows} from './sqlHelpers';

export interface BackupRecordRepository {
  /** Returns the records of files in iCloud, newest first. */
  listBackups(): Promise<BackupRecord[]>;
  findUndoCopy(): Promise<BackupRecord | null>;
  saveRecord(record: BackupRecord): Promise<void>;
  deleteByFileName(fileName: string): Promise<void>;
}

type BackupRecordRow = Pick<
  BackupRecord,
  'fileName' | 'sizeBytes' | 'schemaVersion'
>;

const TABLE = {
  name: 'backupRecords',
  columns: ['fileName', 'createdAt', 'kind', 'sizeBytes', 'schemaVersion'],
  primaryKey: 'fileName',
} as const;

export function createBackupRecordRepository(
  connection: SqlConnection,
): BackupRecordRepository {
  async function listRecords(): Promise<BackupRecord[]> {
    return identifyBackups(
      await connection.execute<BackupRecordRow>(
        'SELECT fileName, sizeBytes, schemaVersion FROM backupRecords',
      ),
    );
  }

  return {
    async listBackups() {
      const records = await listRecords();
      return records.filter(record => record.kind !== 'undo');
    },

    async findUndoCopy() {
      const records = await listRecords();
      return records.find(record => record.kind === 'undo') ?? null;
    },

    saveRecord: record => upsertRows(connection, TABLE, [record]),

    async deleteByFileName(fileName) {
      await connection.execute('DELETE FROM backupRecords WHERE fileName = ?', [
        fileName,
      ]);
    },
  };
}
