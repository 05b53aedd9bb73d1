import type {Services} from '../../src/services/services';
import type {Faults} from './faults';

export function createFakeScanServices(
  _faults: Faults,
): Pick<
  Services,
  | 'textRecognizer'
  | 'photoPicker'
  | 'cameraPermission'
  | 'systemSettings'
  | 'temporaryFiles'
  | 'Camera'
> {
  return {
    textRecognizer: {},
    photoPicker: {},
    cameraPermission: {},
    systemSettings: {},
    temporaryFiles: {},
    Camera: () => null,
  };
}
