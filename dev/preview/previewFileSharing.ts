import type {FileSharing} from '../../src/services/fileSharing/fileSharing';
import {createFakeFileSharing, type FakeFile} from '../fakes/fakeFileSharing';
import type {PreviewOptions} from './previewOptions';

function downloadFile({fileName, initialBytes, text}: FakeFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([new Uint8Array(initialBytes), text]),
  );
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share menu. */
export function createPreviewFileSharing({
  faults,
}: PreviewOptions): FileSharing {
  return createFakeFileSharing(faults, downloadFile);
}
