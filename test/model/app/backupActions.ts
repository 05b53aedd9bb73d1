import assert from 'node:assert';
import type {BackupIdentity} from '../../../src/domain/backup/backupFile';
import {
  backupDatabaseApi,
  backupServiceApi,
} from '../../../src/store/backupApi';
import {runBackup} from '../../../src/store/backupThunks';
import {loadBackup, restoreBackup} from '../../../src/store/restoreThunks';
import type {HeadlessApp} from './headlessApp';

const {getBackupFiles} = backupServiceApi.endpoints;
const {getUndoCopy} = backupDatabaseApi.endpoints;

/** Running all timers instead would expire the cache and hide stale results. */
async function runChunks<Result>(operation: Promise<Result>) {
  let isSettled = false;
  Promise.allSettled([operation]).then(() => {
    isSettled = true;
  });
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(1);
  }
  return operation;
}

async function restoreFile({store}: HeadlessApp, file: BackupIdentity) {
  const preparedRestore = await runChunks(store.dispatch(loadBackup(file)));
  await runChunks(store.dispatch(restoreBackup(preparedRestore)));
}

export async function createBackup({store}: HeadlessApp) {
  await runChunks(store.dispatch(runBackup('manual')));
}

export async function restoreListedBackup(app: HeadlessApp, createdAt: number) {
  const files = await app.store
    .dispatch(getBackupFiles.initiate(undefined, {subscribe: false}))
    .unwrap();
  const file = files.find(candidate => candidate.createdAt === createdAt);
  assert(file, `No listed backup has createdAt ${createdAt}`);
  await restoreFile(app, file);
}

export async function undoRestore(app: HeadlessApp) {
  const undoCopy = await app.store
    .dispatch(getUndoCopy.initiate(undefined, {subscribe: false}))
    .unwrap();
  assert(undoCopy, 'getUndoCopy returned null');
  await restoreFile(app, undoCopy);
}
