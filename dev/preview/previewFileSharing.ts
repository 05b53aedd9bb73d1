import type {FileSharing} from '../../src/services/fileSharing/fileSharing';
import type {PreviewOptions} from './previewOptions';

export function createPreviewFileSharing(
  _options: PreviewOptions,
): FileSharing {
  return {};
}
