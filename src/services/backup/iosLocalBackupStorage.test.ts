import {writeFile} from '@dr.pogodin/react-native-fs';
import {runToCompletion} from '../../../test/backupHelpers';
import {iosLocalBackupStorage as storage} from './iosLocalBackupStorage';

const mockFiles = new Map<string, string | undefined>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: async () => {},
  exists: async (path: string) => mockFiles.has(path),
  readFile: async (path: string) => mockFiles.get(path),
  writeFile: jest.fn(async (path, base64) => mockFiles.set(path, base64)),
  async moveFile(sourcePath: string, destinationPath: string) {
    mockFiles.set(destinationPath, mockFiles.get(sourcePath));
    mockFiles.delete(sourcePath);
  },
  async unlink(path: string) {
    if (!mockFiles.delete(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  },
}));

beforeEach(() => mockFiles.clear());

describe('iosLocalBackupStorage', () => {
  it('stores a file under Library', async () => {
    await runToCompletion(storage.writeFile('copy', Uint8Array.of(0, 255)));

    expect([...mockFiles]).toEqual([['/Library/UndoRestore/copy', 'AP8=']]);
  });

  it('has no file under the name of an interrupted write', async () => {
    jest.mocked(writeFile).mockImplementationOnce(async path => {
      mockFiles.set(path, 'AA==');
      throw new Error('ENOSPC');
    });

    await Promise.allSettled([
      runToCompletion(storage.writeFile('copy', Uint8Array.of(0, 255))),
    ]);

    await expect(storage.readFile('copy')).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it('ignores the deletion of a missing file', async () => {
    await expect(storage.deleteFile('copy')).resolves.toBeUndefined();
  });
});
