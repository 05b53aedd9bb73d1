import {buildBackupFile} from '../../../test/backupHelpers';
import type {BackupFile} from './backupFile';
import {selectExpiredFiles} from './rotation';

/** Returns files with createdAt from newestTime down to oldestTime. */
function buildFiles(
  newestTime: number,
  oldestTime: number,
  overrides?: Partial<BackupFile>,
) {
  return Array.from({length: newestTime - oldestTime + 1}, (_, index) =>
    buildBackupFile(newestTime - index, overrides),
  );
}

function selectExpiredTimes(files: BackupFile[], verifiedTime: number) {
  return selectExpiredFiles(files, buildBackupFile(verifiedTime)).map(
    file => file.createdAt,
  );
}

describe('selectExpiredFiles', () => {
  it('selects the files beyond the newest 30', () => {
    expect(selectExpiredTimes(buildFiles(32, 1), 32)).toEqual([2, 1]);
  });

  it.each<[string, Partial<BackupFile>]>([
    ['a manual file', {kind: 'manual'}],
    ['a file of another installation', {installationId: 'otherphone'}],
  ])('keeps %s', (_title, overrides) => {
    const files = [...buildFiles(31, 2), buildBackupFile(1, overrides)];

    expect(selectExpiredTimes(files, 31)).toEqual([]);
  });

  it.each(['pending', 'quotaExceeded', 'failed'] as const)(
    'keeps the newest uploaded file behind 30 in the state %s',
    uploadState => {
      const files = [...buildFiles(32, 3, {uploadState}), ...buildFiles(2, 1)];

      expect(selectExpiredTimes(files, 32)).toEqual([1]);
    },
  );

  it('keeps the verified file when a clock change makes it the oldest', () => {
    expect(selectExpiredTimes(buildFiles(31, 1), 1)).toEqual([2]);
  });

  it('counts the verified file when the list omits it', () => {
    expect(selectExpiredTimes(buildFiles(30, 1), 31)).toEqual([1]);
  });
});
