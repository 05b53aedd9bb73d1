import NativeICloudDocuments from '../specs/NativeICloudDocuments';
import type {BackupStorage} from './backupStorage';
import {createICloudBackupStorage} from './iCloudBackupStorage';

export const iosBackupStorage: BackupStorage = createICloudBackupStorage(
  NativeICloudDocuments,
);
