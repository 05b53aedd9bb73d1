import type {BackupStorage} from './backupStorage';

export const iosLocalBackupStorage: BackupStorage = {};
