import type {TemporaryFiles} from '../../src/services/temporaryFiles/temporaryFiles';

/** A tmp/ directory to which the fake camera and photo picker can write. */
export interface FakeTemporaryFiles extends TemporaryFiles {
  /** Returns the path of the new file. */
  createFile(fileName: string): string;
}

export function createMemoryTemporaryFiles(): FakeTemporaryFiles {
  const filePaths = new Set<string>();
  return {
    createFile(fileName) {
      const filePath = `/tmp/${fileName}`;
      filePaths.add(filePath);
      return filePath;
    },
    listFiles: async () => [...filePaths],
    async deleteFile(filePath) {
      if (!filePaths.delete(filePath)) {
        throw new Error(`filePath ${filePath} does not exist`);
      }
    },
  };
}
