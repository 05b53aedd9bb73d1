import type {TemporaryFiles} from './temporaryFiles';

/**
 * vision-camera writes tmp/UUID.jpeg. image-picker writes tmp/UUID.png or .gif,
 * and tmp/UUID.jpg for every other format, HEIC included.
 */
const SCAN_IMAGE_PATH =
  /\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(jpeg|jpg|png|gif)$/i;

/**
 * Never rejects. The picker can return a path that it failed to write, and a
 * file whose deletion fails is a leftover for the next launch.
 */
export async function deleteScanImages(
  temporaryFiles: TemporaryFiles,
  imagePaths: readonly string[],
): Promise<void> {
  await Promise.allSettled(
    imagePaths.map(imagePath => temporaryFiles.deleteFile(imagePath)),
  );
}

/** Excludes the files that iOS or another feature keeps in tmp/. */
export async function listScanImages(
  temporaryFiles: TemporaryFiles,
): Promise<string[]> {
  const filePaths = await temporaryFiles.listFiles();
  return filePaths.filter(filePath => SCAN_IMAGE_PATH.test(filePath));
}
