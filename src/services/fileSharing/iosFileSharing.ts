import ReactNativeBlobUtil from 'react-native-blob-util';
import {createId} from '../../domain/createId';
import type {FileSharing} from './fileSharing';

const {fs, ios} = ReactNativeBlobUtil;

/** Device backups leave out the Caches directory. */
const EXPORT_DIRECTORY = `${fs.dirs.CacheDir}/exports`;

export const iosFileSharing: FileSharing = {
  async createFile(fileName, initialBytes) {
    const path = `${EXPORT_DIRECTORY}/${createId()}/${fileName}`;
    // "ascii" is the library's name for a byte array. Missing directories are created.
    await fs.writeFile(path, initialBytes, 'ascii');
    return {
      async appendText(text) {
        await fs.appendFile(path, text, 'utf8');
      },
      openShareMenu: async () => ios.presentOptionsMenu(path),
      deleteFile: () => fs.unlink(path),
    };
  },

  // unlink is recursive, and succeeds when the path does not exist.
  deleteAllFiles: () => fs.unlink(EXPORT_DIRECTORY),
};
