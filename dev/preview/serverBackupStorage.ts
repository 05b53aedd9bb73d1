import {BackupError} from '../../src/domain/backup/backupError';
import type {BackupStorage} from '../../src/services/backup/backupStorage';

/** A directory on disk, reached through the dev server's /backups route. */
export function createServerBackupStorage(
  directoryName: string,
): BackupStorage {
  async function sendRequest(
    fileName: string,
    options?: RequestInit,
  ): Promise<Response> {
    const response = await fetch(
      `/backups/${directoryName}/${fileName}`,
      options,
    );
    if (!response.ok) {
      throw new BackupError(
        response.status === 404 ? 'notFound' : 'unavailable',
        `${response.url} responded with status ${response.status}`,
      );
    }
    return response;
  }

  return {
    async writeFile(fileName, bytes) {
      await sendRequest(fileName, {method: 'PUT', body: new Uint8Array(bytes)});
    },

    listFiles: async () => (await sendRequest('')).json(),

    async readFile(fileName) {
      const response = await sendRequest(fileName);
      return new Uint8Array(await response.arrayBuffer());
    },

    async deleteFile(fileName) {
      await sendRequest(fileName, {method: 'DELETE'});
    },
  };
}
