import type {BackupStorage} from './backupStorage';

export const iosBackupStorage: BackupStorage = {};
