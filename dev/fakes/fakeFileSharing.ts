import type {FileSharing} from '../../src/services/fileSharing/fileSharing';
import type {Faults} from './faults';
import {waitForDelay} from './waitForDelay';

export const SLOW_WRITE_DELAY_MS = 3000;

export interface FakeFile {
  fileName: string;
  initialBytes: number[];
  text: string;
}

export interface FakeFileSharing extends FileSharing {
  /** The files that have not been deleted. */
  storedFiles: Set<FakeFile>;
  /** Every file that the share menu was opened for, oldest first. */
  sharedFiles: FakeFile[];
}

export function createFakeFileSharing(
  faults: Faults,
  onShare?: (file: FakeFile) => void,
): FakeFileSharing {
  const storedFiles = new Set<FakeFile>();
  const sharedFiles: FakeFile[] = [];
  return {
    storedFiles,
    sharedFiles,

    async createFile(fileName, initialBytes) {
      const file = {fileName, initialBytes, text: ''};
      storedFiles.add(file);
      return {
        async appendText(text) {
          // A native write always resolves in a later task.
          await waitForDelay(
            faults.has('exportSlow') ? SLOW_WRITE_DELAY_MS : 0,
          );
          if (faults.has('exportWrite') || faults.has('diskFull')) {
            throw new Error(`File '${fileName}' could not be written`);
          }
          file.text += text;
        },
        async openShareMenu() {
          sharedFiles.push(file);
          onShare?.(file);
        },
        async deleteFile() {
          storedFiles.delete(file);
        },
      };
    },

    deleteAllFiles: async () => storedFiles.clear(),
  };
}
