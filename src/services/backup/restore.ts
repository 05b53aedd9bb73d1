import {readLedger} from '../../database/operations/readLedger';
import {replaceLedger} from '../../database/operations/replaceLedger';
import type {Repositories} from '../../database/repositories';
import {
  type BackupIdentity,
  createBackupIdentity,
} from '../../domain/backup/backupFile';
import {decodeBackup} from '../../domain/backup/decodeBackup';
import type {Ledger} from '../../domain/backup/ledger';
import {
  ignoreProgress,
  type ProgressListener,
  scaleProgress,
} from '../../domain/backup/slices';
import type {Settings} from '../../domain/settings';
import {assertOnline} from '../connectivity/connectivity';
import type {BackupContext} from './backupContext';
import {writeBackupFile} from './writeBackupFile';

/** A validated file that awaits the user's confirmation. */
export interface PreparedRestore {
  source: BackupIdentity;
  ledger: Ledger;
  currentEntryCount: number;
}

async function readSourceFile(
  {services}: BackupContext,
  {kind, fileName}: BackupIdentity,
): Promise<Uint8Array> {
  if (kind === 'undo') {
    return services.localBackupStorage.readFile(fileName);
  }
  await assertOnline(services.connectivity);
  return services.backupStorage.readFile(fileName);
}

/** Reads and validates a backup or the undo copy. It changes nothing. */
export async function prepareRestore(
  context: BackupContext,
  source: BackupIdentity,
  onProgress: ProgressListener = ignoreProgress,
): Promise<PreparedRestore> {
  const ledger = await decodeBackup(
    await readSourceFile(context, source),
    onProgress,
  );
  const {entryCount} = await context.database.runTransaction(({entryTotals}) =>
    entryTotals.sumMatching({}),
  );
  return {source, ledger, currentEntryCount: entryCount};
}

async function saveUndoCopy(
  {clock, localBackupStorage}: BackupContext['services'],
  repositories: Repositories,
  onProgress: ProgressListener,
): Promise<void> {
  const {installationId} = await repositories.settings.getSettings();
  const [previousCopy] = await repositories.backupRecords.listUndoCopies();
  // Copies are ordered by createdAt, which must rise even if the clock is set back.
  const createdAt = Math.max(
    clock.getNowMs(),
    (previousCopy?.createdAt ?? 0) + 1,
  );
  const record = await writeBackupFile(
    localBackupStorage,
    createBackupIdentity('undo', installationId, createdAt),
    await readLedger(repositories),
    onProgress,
  );
  await repositories.backupRecords.saveRecord(record);
}

/**
 * Replaces the ledger and returns the new settings. The undo copy is made inside
 * the transaction, so no write can fall between the copy and the replacement.
 * Earlier copies stay, so each of several restores can be undone in turn.
 */
export function applyRestore(
  {database, services}: BackupContext,
  {source, ledger}: PreparedRestore,
  onProgress: ProgressListener = ignoreProgress,
): Promise<Settings> {
  return database.runTransaction(async repositories => {
    const {backupRecords, settings} = repositories;
    // During onboarding there is no earlier ledger to return to.
    const {isOnboarded} = await settings.getSettings();
    if (source.kind === 'undo') {
      await backupRecords.deleteByFileName(source.fileName);
    } else if (isOnboarded) {
      await saveUndoCopy(
        services,
        repositories,
        scaleProgress(onProgress, 0, 0.6),
      );
    }
    await replaceLedger(
      repositories,
      ledger,
      scaleProgress(onProgress, 0.6, 1),
    );
    return settings.updateSettings({
      isOnboarded: true,
      installationId: source.installationId,
    });
  });
}

/** Deletes every local file that has no record. */
export function deleteStaleUndoCopies({
  database,
  services: {localBackupStorage},
}: BackupContext): Promise<void> {
  // The transaction excludes a restore, whose new copy has no record yet.
  return database.runTransaction(async ({backupRecords}) => {
    const undoCopies = await backupRecords.listUndoCopies();
    for (const {fileName} of await localBackupStorage.listFiles()) {
      if (!undoCopies.some(copy => copy.fileName === fileName)) {
        await localBackupStorage.deleteFile(fileName);
      }
    }
  });
}
