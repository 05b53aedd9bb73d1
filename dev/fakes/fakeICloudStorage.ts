import {BackupError} from '../../src/domain/backup/backupError';
import type {StoredFile, UploadState} from '../../src/domain/backup/backupFile';
import type {BackupStorage} from '../../src/services/backup/backupStorage';
import type {Faults} from './faults';
import {waitForDelay} from './waitForDelay';

const SLOW_DELAY_MS = 5000;
const TIMEOUT_MS = 15_000;

/**
 * Gives storage the behaviour and faults of iCloud. As on a phone, a write
 * succeeds offline and over quota, and only the list shows that it is not uploaded.
 */
export function createFakeICloudStorage(
  storage: BackupStorage,
  faults: Faults,
): BackupStorage {
  const localFileNames = new Set<string>();
  const queuedFileNames = new Set<string>();

  function getQueueState(): UploadState {
    if (faults.has('iCloudFull')) {
      return 'quotaExceeded';
    }
    return faults.has('iCloudNotUploaded') || faults.has('offline')
      ? 'pending'
      : 'uploaded';
  }

  function isDownloaded(fileName: string): boolean {
    return !faults.has('iCloudNotDownloaded') || localFileNames.has(fileName);
  }

  function describeFile({fileName, sizeBytes}: StoredFile): StoredFile {
    return {
      fileName,
      sizeBytes: isDownloaded(fileName) ? sizeBytes : null,
      uploadState: queuedFileNames.has(fileName) ? getQueueState() : 'uploaded',
      isDownloaded: isDownloaded(fileName),
    };
  }

  async function openContainer(): Promise<void> {
    if (faults.has('iCloudSignedOut')) {
      throw new BackupError('signedOut', 'Fault iCloudSignedOut is active');
    }
    if (faults.has('iCloudTimeout')) {
      await waitForDelay(TIMEOUT_MS);
      throw new BackupError('timeout', 'Fault iCloudTimeout is active');
    }
    if (faults.has('iCloudSlow')) {
      await waitForDelay(SLOW_DELAY_MS);
    }
    if (getQueueState() === 'uploaded') {
      queuedFileNames.clear();
    }
  }

  return {
    async writeFile(fileName, bytes) {
      await openContainer();
      await storage.writeFile(fileName, bytes);
      localFileNames.add(fileName);
      if (getQueueState() !== 'uploaded') {
        queuedFileNames.add(fileName);
      }
    },

    async listFiles() {
      await openContainer();
      return (await storage.listFiles()).map(describeFile);
    },

    async readFile(fileName) {
      await openContainer();
      if (!isDownloaded(fileName)) {
        await waitForDelay(SLOW_DELAY_MS);
        localFileNames.add(fileName);
      }
      const bytes = await storage.readFile(fileName);
      const middleIndex = Math.floor(bytes.length / 2);
      return faults.has('iCloudCorruptRead')
        ? bytes.map((byte, index) =>
            index === middleIndex ? 255 - byte : byte,
          )
        : bytes;
    },

    async deleteFile(fileName) {
      await openContainer();
      await storage.deleteFile(fileName);
    },
  };
}
