import {BackupError} from '../../src/domain/backup/backupError';
import type {BackupStorage} from '../../src/services/backup/backupStorage';

export function createMemoryBackupStorage(): BackupStorage {
  const files = new Map<string, Uint8Array>();
  return {
    async writeFile(fileName, bytes) {
      files.set(fileName, new Uint8Array(bytes));
    },

    listFiles: async () =>
      [...files].map(([fileName, bytes]) => ({
        fileName,
        sizeBytes: bytes.length,
        uploadState: 'uploaded',
        isDownloaded: true,
      })),

    async readFile(fileName) {
      const bytes = files.get(fileName);
      if (!bytes) {
        throw new BackupError('notFound', `No file is named ${fileName}`);
      }
      return new Uint8Array(bytes);
    },

    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}
