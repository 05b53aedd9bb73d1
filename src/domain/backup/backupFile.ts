import moment from 'moment';

/** An 'undo' file is the copy behind "Undo restore". It never leaves the phone. */
export type BackupKind = 'manual' | 'auto' | 'undo';

export type UploadState = 'uploaded' | 'pending' | 'quotaExceeded' | 'failed';

/** A file name and the facts that it encodes. */
export interface BackupIdentity {
  fileName: string;
  kind: BackupKind;
  installationId: string;
  createdAt: number;
}

export interface StoredFile {
  fileName: string;
  /** Null until iCloud reports the size of a file that is not downloaded. */
  sizeBytes: number | null;
  uploadState: UploadState;
  isDownloaded: boolean;
}

export type BackupFile = BackupIdentity & StoredFile;

/** A file that this phone wrote and read back. */
export interface BackupRecord extends BackupIdentity {
  sizeBytes: number;
  schemaVersion: number;
}

const TIMESTAMP_FORMAT = 'YYYYMMDD[T]HHmmssSSS[Z]';
const FILE_NAME_PATTERN =
  /^greenby-(manual|auto|undo)-([0-9a-z]{10})-(\d{8}T\d{9}Z)\.json\.gz$/;

export function createBackupIdentity(
  kind: BackupKind,
  installationId: string,
  createdAt: number,
): BackupIdentity {
  const timestamp = moment.utc(createdAt).format(TIMESTAMP_FORMAT);
  const fileName = `greenby-${kind}-${installationId}-${timestamp}.json.gz`;
  return {fileName, kind, installationId, createdAt};
}

/** Returns null unless fileName has the form that createBackupIdentity gives. */
export function parseBackupFileName(fileName: string): BackupIdentity | null {
  const [, kind, installationId, timestamp] =
    FILE_NAME_PATTERN.exec(fileName) ?? [];
  const time = moment.utc(timestamp, TIMESTAMP_FORMAT, true);
  if (!installationId || !time.isValid()) {
    return null;
  }
  return {
    fileName,
    kind: kind as BackupKind,
    installationId,
    createdAt: time.valueOf(),
  };
}

/** Adds each file's identity, drops files that are not backups, and sorts newest first. */
export function identifyBackups<File extends {fileName: string}>(
  files: readonly File[],
): (File & BackupIdentity)[] {
  return files
    .flatMap(file => {
      const identity = parseBackupFileName(file.fileName);
      return identity ? [{...file, ...identity}] : [];
    })
    .sort((first, second) => second.createdAt - first.createdAt);
}
