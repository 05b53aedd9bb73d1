import {BackupError} from '../../domain/backup/backupError';
import type {
  BackupIdentity,
  BackupRecord,
} from '../../domain/backup/backupFile';
import {CURRENT_SCHEMA_VERSION} from '../../domain/backup/backupSchema';
import {areBytesEqual} from '../../domain/backup/bytes';
import {encodeBackup} from '../../domain/backup/encodeBackup';
import type {Ledger} from '../../domain/backup/ledger';
import {
  type ProgressListener,
  scaleProgress,
} from '../../domain/backup/progress';
import type {BackupStorage} from './backupStorage';

/** Resolves only if the stored file reads back byte for byte. */
export async function writeBackupFile(
  storage: BackupStorage,
  identity: BackupIdentity,
  ledger: Ledger,
  onProgress: ProgressListener,
): Promise<BackupRecord> {
  const {fileName} = identity;
  const bytes = await encodeBackup(ledger, scaleProgress(onProgress, 0, 0.9));
  await storage.writeFile(fileName, bytes);
  onProgress(0.95);
  if (!(await areBytesEqual(bytes, await storage.readFile(fileName)))) {
    throw new BackupError(
      'readBackMismatch',
      `${fileName} differs from the ${bytes.length} bytes written`,
    );
  }
  onProgress(1);
  return {
    ...identity,
    sizeBytes: bytes.length,
    schemaVersion: CURRENT_SCHEMA_VERSION,
  };
}
