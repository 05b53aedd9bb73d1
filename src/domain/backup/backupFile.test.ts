import {createBackupIdentity, parseBackupFileName} from './backupFile';

const FILE_NAME = 'greenby-auto-k3x9a0b7zq-20270121T100000123Z.json.gz';
const CREATED_AT = Date.parse('2027-01-21T10:00:00.123Z');

describe('createBackupIdentity', () => {
  it('puts the kind, installation id and UTC time in the file name', () => {
    const {fileName} = createBackupIdentity('auto', 'k3x9a0b7zq', CREATED_AT);

    expect(fileName).toBe(FILE_NAME);
  });
});

describe('parseBackupFileName', () => {
  it('reads the kind, installation id and time', () => {
    expect(parseBackupFileName(FILE_NAME)).toEqual({
      fileName: FILE_NAME,
      kind: 'auto',
      installationId: 'k3x9a0b7zq',
      createdAt: CREATED_AT,
    });
  });

  it.each([
    'notes.txt',
    `../${FILE_NAME}`,
    `${FILE_NAME}.partial`,
    'greenby-auto-k3x9a0b7zq-20271321T100000123Z.json.gz',
  ])('returns null for %s', fileName => {
    expect(parseBackupFileName(fileName)).toBeNull();
  });
});
