import fs from 'node:fs';
import path from 'node:path';
import type {FakeTemporaryFiles} from '../dev/fakes/memoryTemporaryFiles';

/** Uses synchronous calls, because fake timers do not wait for real I/O. */
export function createDiskTemporaryFiles(
  directoryPath: string,
): FakeTemporaryFiles {
  return {
    createFile(fileName) {
      const filePath = path.join(directoryPath, fileName);
      fs.writeFileSync(filePath, 'image data');
      return filePath;
    },
    listFiles: async () =>
      fs
        .readdirSync(directoryPath)
        .map(fileName => path.join(directoryPath, fileName)),
    deleteFile: async filePath => fs.unlinkSync(filePath),
  };
}
