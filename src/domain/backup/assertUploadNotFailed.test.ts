import {buildBackupFile} from '../../../test/backupHelpers';
import {assertUploadNotFailed} from './assertUploadNotFailed';
import type {UploadState} from './backupFile';

function buildFile(date: string, uploadState: UploadState) {
  return buildBackupFile(Date.parse(date), {uploadState});
}

describe('assertUploadNotFailed', () => {
  it.each<[UploadState, UploadState]>([
    ['pending', 'uploaded'],
    ['uploaded', 'pending'],
  ])(
    'accepts %s when the file from two days before is %s',
    (state, earlierState) => {
      const file = buildFile('2027-01-21', state);
      const files = [file, buildFile('2027-01-19', earlierState)];

      expect(() => assertUploadNotFailed(files, file)).not.toThrow();
    },
  );

  it.each<[UploadState, UploadState, string]>([
    ['quotaExceeded', 'uploaded', 'exceeds the iCloud quota'],
    ['failed', 'uploaded', 'is failed'],
    ['pending', 'pending', 'is pending'],
  ])(
    'throws for %s when the file from two days before is %s',
    (state, earlierState, expectedMessage) => {
      const file = buildFile('2027-01-21', state);
      const files = [file, buildFile('2027-01-19', earlierState)];

      expect(() => assertUploadNotFailed(files, file)).toThrow(expectedMessage);
    },
  );
});
