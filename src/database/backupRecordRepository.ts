import {type BackupRecord, identifyBackups} from '../domain/backup/backupFile';
import type {SqlConnection} from './sqlConnection';
import {upsertRows} from './sqlHelpers';

export interface BackupRecordRepository {
  /** Returns the records of files in iCloud, newest first. */
  listBackups(): Promise<BackupRecord[]>;
  /** Returns the records of local undo copies, newest first. */
  listUndoCopies(): Promise<BackupRecord[]>;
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

    async listUndoCopies() {
      const records = await listRecords();
      return records.filter(record => record.kind === 'undo');
    },

    saveRecord: record => upsertRows(connection, TABLE, [record]),

    async deleteByFileName(fileName) {
      await connection.execute('DELETE FROM backupRecords WHERE fileName = ?', [
        fileName,
      ]);
    },
  };
}
