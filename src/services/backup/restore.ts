import {replaceLedger} from '../../database/operations/replaceLedger';
import type {BackupIdentity} from '../../domain/backup/backupFile';
import {decodeBackup} from '../../domain/backup/decodeBackup';
import type {Ledger} from '../../domain/backup/ledger';
import {
  ignoreProgress,
  type ProgressListener,
  scaleProgress,
} from '../../domain/backup/progress';
import type {Category} from '../../domain/entries/category';
import type {Settings} from '../../domain/settings';
import {assertOnline} from '../connectivity/connectivity';
import type {BackupContext} from './backupContext';
import {saveUndoCopy} from './undoCopies';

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

/**
 * Replaces the ledger. The undo copy is made inside the transaction, so no write
 * can fall between the copy and the replacement. Earlier copies stay, so each of
 * several restores can be undone in turn.
 */
export function applyRestore(
  {database, services}: BackupContext,
  {source, ledger}: PreparedRestore,
  onProgress: ProgressListener = ignoreProgress,
): Promise<{settings: Settings; categories: Category[]}> {
  return database.runTransaction(async repositories => {
    const {backupRecords, categories, settings} = repositories;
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
    return {
      settings: await settings.updateSettings({
        isOnboarded: true,
        installationId: source.installationId,
      }),
      categories: await categories.listAll(),
    };
  });
}
