import type {CameraPermission} from './cameraPermission';

export const iosCameraPermission: CameraPermission = {};
