export interface BackupStorage {}
