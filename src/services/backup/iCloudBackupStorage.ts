import pTimeout from 'p-timeout';
import {BackupError} from '../../domain/backup/backupError';
import type {UploadState} from '../../domain/backup/backupFile';
import {decodeBase64, encodeBase64} from '../../domain/backup/bytes';
import type {ICloudFile, Spec} from '../specs/NativeICloudDocuments';
import type {BackupStorage} from './backupStorage';

const ACCESS_TIMEOUT_MS = 15_000;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const CONTAINER_LOOKUP_TIMEOUT_MS = 10_000;
/** About twice the file size of a ledger at the limit of the expanded size. */
const MAX_FILE_SIZE_BYTES = 64_000_000;

/** The module's own timeoutMs starts only after the container lookup, which can hang. */
function callWithTimeout<Result>(
  timeoutMs: number,
  callModule: (timeoutMs: number) => Promise<Result>,
): Promise<Result> {
  const milliseconds = CONTAINER_LOOKUP_TIMEOUT_MS + timeoutMs;
  return pTimeout(callModule(timeoutMs), {
    milliseconds,
    message: new BackupError(
      'timeout',
      `iCloud did not respond within ${milliseconds} ms`,
    ),
  });
}

function getUploadState({isUploaded, uploadError}: ICloudFile): UploadState {
  if (isUploaded) {
    return 'uploaded';
  }
  if (!uploadError) {
    return 'pending';
  }
  return uploadError.code === 'quotaExceeded' ? 'quotaExceeded' : 'failed';
}

/** The module's rejections pass through, since they already carry the app's codes. */
export function createICloudBackupStorage(nativeModule: Spec): BackupStorage {
  return {
    async writeFile(fileName, bytes) {
      const base64 = await encodeBase64(bytes);
      await callWithTimeout(ACCESS_TIMEOUT_MS, timeoutMs =>
        nativeModule.writeFile(fileName, base64, timeoutMs),
      );
    },

    async listFiles() {
      const files = await callWithTimeout(ACCESS_TIMEOUT_MS, timeoutMs =>
        nativeModule.listFiles(timeoutMs),
      );
      return files.map(file => ({
        fileName: file.name,
        sizeBytes: file.sizeBytes,
        uploadState: getUploadState(file),
        isDownloaded: file.isDownloaded,
      }));
    },

    async readFile(fileName) {
      return decodeBase64(
        await callWithTimeout(DOWNLOAD_TIMEOUT_MS, timeoutMs =>
          nativeModule.readFile(fileName, MAX_FILE_SIZE_BYTES, timeoutMs),
        ),
      );
    },

    deleteFile: fileName =>
      callWithTimeout(ACCESS_TIMEOUT_MS, timeoutMs =>
        nativeModule.deleteFile(fileName, timeoutMs),
      ),
  };
}
