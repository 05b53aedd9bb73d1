import type {StoredFile} from '../../domain/backup/backupFile';

/** A flat directory. An expected failure rejects with a code from BackupError. */
export interface BackupStorage {
  /**
   * Creates the whole file or none of it. fileName must be new. Success does not
   * mean that the file is uploaded: listFiles reports that later.
   */
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  /** The result has no order, and can lag behind writes and deletions. */
  listFiles(): Promise<StoredFile[]>;
  /** Downloads the file if necessary. */
  readFile(fileName: string): Promise<Uint8Array>;
  /** A missing file is not an error. */
  deleteFile(fileName: string): Promise<void>;
}
