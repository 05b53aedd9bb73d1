import {AppError} from '../../src/domain/AppError';
import type {
  CameraPermission,
  CameraPermissionStatus,
} from '../../src/services/camera/cameraPermission';
import type {Services} from '../../src/services/services';
import type {TemporaryFiles} from '../../src/services/temporaryFiles/temporaryFiles';
import type {TextRecognizer} from '../../src/services/textRecognizer/textRecognizer';
import {
  buildReceiptLines,
  SAMPLE_MERCHANT,
  SAMPLE_RECEIPT_SECTIONS,
} from '../samples/sampleReceipt';
import {createFakeCamera} from './fakeCamera';
import type {Faults} from './faults';
import {
  createMemoryTemporaryFiles,
  type FakeTemporaryFiles,
} from './memoryTemporaryFiles';
import {waitForDelay} from './waitForDelay';

const RECOGNITION_DELAY_MS = 300;
const SLOW_RECOGNITION_DELAY_MS = 25_000;

type FakeScanServices = Pick<
  Services,
  | 'textRecognizer'
  | 'photoPicker'
  | 'cameraPermission'
  | 'systemSettings'
  | 'Camera'
> & {temporaryFiles: FakeTemporaryFiles};

/** With cameraNotDetermined, cameraDenied is the user's answer to the prompt. */
function createFakeCameraPermission(faults: Faults): CameraPermission {
  let isRequested = false;

  function getStatus(): CameraPermissionStatus {
    if (faults.has('cameraRestricted')) {
      return 'restricted';
    }
    if (faults.has('cameraNotDetermined') && !isRequested) {
      return 'notDetermined';
    }
    return faults.has('cameraDenied') ? 'denied' : 'authorized';
  }

  return {
    getStatus,
    async requestPermission() {
      isRequested = true;
      return getStatus();
    },
  };
}

/** Reads the sample receipt from any image that exists. */
function createFakeTextRecognizer(
  faults: Faults,
  temporaryFiles: TemporaryFiles,
): TextRecognizer {
  return {
    async recognizeText(imagePath) {
      await waitForDelay(
        faults.has('recognitionSlow')
          ? SLOW_RECOGNITION_DELAY_MS
          : RECOGNITION_DELAY_MS,
      );
      const filePaths = await temporaryFiles.listFiles();
      if (faults.has('unreadableImage') || !filePaths.includes(imagePath)) {
        throw new AppError(
          'unreadableImage',
          `imagePath ${imagePath} cannot be decoded`,
        );
      }
      return buildReceiptLines(
        faults.has('noAmount')
          ? [[SAMPLE_MERCHANT, 'THANK YOU']]
          : SAMPLE_RECEIPT_SECTIONS.flat(),
      );
    },
  };
}

export function createFakeScanServices(
  faults: Faults,
  temporaryFiles = createMemoryTemporaryFiles(),
): FakeScanServices {
  let imageCount = 0;

  /** Names the file with a UUID, as both native libraries do. */
  function createImageFile(extension: string): string {
    imageCount += 1;
    const serial = String(imageCount).padStart(12, '0');
    return temporaryFiles.createFile(
      `5CA11ED0-0000-4000-8000-${serial}.${extension}`,
    );
  }

  return {
    textRecognizer: createFakeTextRecognizer(faults, temporaryFiles),
    photoPicker: {
      pickPhoto: async () =>
        faults.has('photoCancelled') ? null : createImageFile('jpg'),
    },
    cameraPermission: createFakeCameraPermission(faults),
    systemSettings: {async openAppSettings() {}, async openAppUpdates() {}},
    temporaryFiles,
    Camera: createFakeCamera(faults, () => createImageFile('jpeg')),
  };
}
