import type {FileSharing} from '../../src/services/fileSharing/fileSharing';
import type {Faults} from './faults';

export function createFakeFileSharing(_faults: Faults): FileSharing {
  return {};
}
