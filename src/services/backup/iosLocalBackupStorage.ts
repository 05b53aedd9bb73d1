import {LibraryDirectoryPath} from '@dr.pogodin/react-native-fs';
import type {BackupStorage} from './backupStorage';
import {createDirectoryBackupStorage} from './iosDirectoryBackupStorage';

/** In Library, beside the database: iOS may empty tmp and Caches at any time. */
export const iosLocalBackupStorage: BackupStorage =
  createDirectoryBackupStorage(`${LibraryDirectoryPath}/UndoRestore`);
