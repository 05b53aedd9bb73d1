import type {Database} from '../../database/database';
import type {Services} from '../services';

/** The part of the store's context that the backup workflows use. */
export interface BackupContext {
  database: Database;
  services: Pick<
    Services,
    'backupStorage' | 'localBackupStorage' | 'clock' | 'connectivity'
  >;
}
