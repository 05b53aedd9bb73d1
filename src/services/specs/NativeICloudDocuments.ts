import {TurboModuleRegistry, type TurboModule} from 'react-native';

/** The `code` property of every rejection. */
export type ICloudErrorCode =
  /** The user is signed out of iCloud, or iCloud Drive is off for the app. */
  | 'signedOut'
  /** timeoutMs elapsed before the file was accessed. Nothing was changed. */
  | 'timeout'
  /** readFile found no file named fileName. */
  | 'notFound'
  /** readFile found a file larger than maxSizeBytes. */
  | 'tooLarge'
  /** The device has no free storage. A full iCloud account is an uploadError. */
  | 'diskFull'
  /** The file is not on the device, and iCloud could not download it. */
  | 'unavailable'
  /** fileName is empty, starts with "." or contains "/", or base64 is malformed. */
  | 'invalidArgument'
  /** Any other failure. `message` holds the system's description. */
  | 'unknown';

export type ICloudUploadError = {
  code: 'quotaExceeded' | 'unavailable' | 'unknown';
  /** The system's description, for logs. */
  message: string;
};

export type ICloudFile = {
  name: string;
  /** Null when the file is not downloaded and iCloud has not reported its size. */
  sizeBytes: number | null;
  /** True only after iCloud has confirmed the upload. */
  isUploaded: boolean;
  isDownloaded: boolean;
  /** The reason that the last upload failed. The system retries by itself. */
  uploadError: ICloudUploadError | null;
};

/**
 * Files in the Documents directory of the app's iCloud container.
 *
 * Calls run concurrently on background queues, so await one call before making
 * another that depends on it. timeoutMs limits the wait for iCloud (file
 * coordination, download or metadata query). It starts after the container
 * lookup, which cannot be cancelled, and does not interrupt local disk I/O.
 */
export interface Spec extends TurboModule {
  /**
   * Creates or atomically replaces fileName. Resolves when the file is on the
   * device, also offline and over quota: listFiles reports the upload later.
   */
  writeFile(fileName: string, base64: string, timeoutMs: number): Promise<void>;

  /**
   * Lists the files in no particular order, including other devices' files and
   * files that are not uploaded yet. iCloud's metadata can lag: a new
   * installation can miss files at first, a deleted file can still be listed,
   * and a replaced file can show its previous size and upload state.
   */
  listFiles(timeoutMs: number): Promise<ICloudFile[]>;

  /**
   * Downloads fileName if necessary and resolves with its content as base64.
   * The size is compared with maxSizeBytes after the download and before the
   * content is loaded. A download continues after a timeout.
   */
  readFile(
    fileName: string,
    maxSizeBytes: number,
    timeoutMs: number,
  ): Promise<string>;

  /** Deletes fileName from the device and iCloud. A missing file is not an error. */
  deleteFile(fileName: string, timeoutMs: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ICloudDocuments');
