import {createInstallationId} from '../../src/domain/createId';
import type {Services} from '../../src/services/services';
import {createFakeICloudStorage} from '../fakes/fakeICloudStorage';
import {createMemoryBackupStorage} from '../fakes/memoryBackupStorage';
import type {PreviewOptions} from './previewOptions';
import {createServerBackupStorage} from './serverBackupStorage';

const ACCOUNT_ID_KEY = 'iCloudAccountId';

/** Each browser profile is one iCloud account, shared by all of its scenarios. */
function getAccountId(): string {
  const accountId =
    localStorage.getItem(ACCOUNT_ID_KEY) ?? createInstallationId();
  localStorage.setItem(ACCOUNT_ID_KEY, accountId);
  return accountId;
}

export function createPreviewBackupServices({
  faults,
  scenario,
}: PreviewOptions): Pick<Services, 'backupStorage' | 'localBackupStorage'> {
  const accountId = getAccountId();
  return {
    backupStorage: createFakeICloudStorage(
      createServerBackupStorage(`icloud-${accountId}`),
      faults,
    ),
    // The undo copy lasts as long as the ledger that it belongs to.
    localBackupStorage: scenario
      ? createMemoryBackupStorage()
      : createServerBackupStorage(`local-${accountId}`),
  };
}
