import type {Services} from '../../src/services/services';
import type {PreviewOptions} from './previewOptions';

export function createPreviewBackupServices(
  _options: PreviewOptions,
): Pick<Services, 'backupStorage' | 'localBackupStorage'> {
  return {backupStorage: {}, localBackupStorage: {}};
}
