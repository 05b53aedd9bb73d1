import {runToCompletion} from '../../../test/backupHelpers';
import {createICloudBackupStorage} from './iCloudBackupStorage';

function createStorage() {
  const nativeModule = {
    writeFile: jest.fn().mockResolvedValue(null),
    listFiles: jest.fn(),
    readFile: jest.fn(),
    deleteFile: jest.fn(),
  };
  return {nativeModule, storage: createICloudBackupStorage(nativeModule)};
}

describe('createICloudBackupStorage', () => {
  it('writes bytes as padded base64', async () => {
    const {nativeModule, storage} = createStorage();

    await runToCompletion(storage.writeFile('backup', Uint8Array.of(0, 255)));

    expect(nativeModule.writeFile).toHaveBeenCalledWith(
      'backup',
      'AP8=',
      15_000,
    );
  });

  it('reads base64 as bytes', async () => {
    const {nativeModule, storage} = createStorage();
    nativeModule.readFile.mockResolvedValue('AP8=');

    const bytes = await runToCompletion(storage.readFile('backup'));

    expect([...bytes]).toEqual([0, 255]);
  });

  it.each([
    [true, null, 'uploaded'],
    [false, null, 'pending'],
    [false, {code: 'quotaExceeded'}, 'quotaExceeded'],
    [false, {code: 'unavailable'}, 'failed'],
  ])(
    'lists isUploaded %s with uploadError %j as %s',
    async (isUploaded, uploadError, uploadState) => {
      const {nativeModule, storage} = createStorage();
      nativeModule.listFiles.mockResolvedValue([
        {
          name: 'backup',
          sizeBytes: 2,
          isDownloaded: true,
          isUploaded,
          uploadError,
        },
      ]);

      const files = await storage.listFiles();

      expect(files).toEqual([
        {fileName: 'backup', sizeBytes: 2, isDownloaded: true, uploadState},
      ]);
    },
  );

  it.each(['writeFile', 'listFiles', 'readFile', 'deleteFile'] as const)(
    'times out when the container lookup of %s hangs',
    async methodName => {
      const {nativeModule, storage} = createStorage();
      nativeModule[methodName].mockReturnValue(new Promise(() => {}));

      const result = runToCompletion<unknown>(
        storage[methodName]('backup', Uint8Array.of(0)),
      );

      await expect(result).rejects.toMatchObject({code: 'timeout'});
    },
  );
});
