import {
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {BackupError} from '../../domain/backup/backupError';
import {decodeBase64, encodeBase64} from '../../domain/backup/bytes';
import type {BackupStorage} from './backupStorage';

/** Files count as uploaded, since the directory is their final location. */
export function createDirectoryBackupStorage(
  directoryPath: string,
): BackupStorage {
  const getPath = (fileName: string): string => `${directoryPath}/${fileName}`;
  return {
    async writeFile(fileName, bytes) {
      // An interrupted write leaves only the temporary name. The rename is atomic.
      const temporaryPath = getPath(`${fileName}.partial`);
      await mkdir(directoryPath);
      await writeFile(temporaryPath, await encodeBase64(bytes), 'base64');
      await moveFile(temporaryPath, getPath(fileName));
    },

    async listFiles() {
      await mkdir(directoryPath);
      const items = await readDir(directoryPath);
      return items.map(item => ({
        fileName: item.name,
        sizeBytes: item.size,
        uploadState: 'uploaded',
        isDownloaded: true,
      }));
    },

    async readFile(fileName) {
      const path = getPath(fileName);
      if (!(await exists(path))) {
        throw new BackupError('notFound', `No file at ${path}`);
      }
      return decodeBase64(await readFile(path, 'base64'));
    },

    async deleteFile(fileName) {
      const path = getPath(fileName);
      if (await exists(path)) {
        await unlink(path);
      }
    },
  };
}
