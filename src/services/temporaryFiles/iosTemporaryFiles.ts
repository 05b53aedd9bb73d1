import {
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {TemporaryFiles} from './temporaryFiles';

export const iosTemporaryFiles: TemporaryFiles = {
  async listFiles() {
    const items = await readDir(TemporaryDirectoryPath);
    return items.filter(item => item.isFile()).map(item => item.path);
  },
  deleteFile: filePath => unlink(filePath),
};
