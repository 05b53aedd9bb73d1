import {VisionCamera} from 'react-native-vision-camera';
import type {CameraPermission} from './cameraPermission';

export const iosCameraPermission: CameraPermission = {
  getStatus() {
    const status = VisionCamera.cameraPermissionStatus;
    return status === 'not-determined' ? 'notDetermined' : status;
  },

  async requestPermission() {
    const isGranted = await VisionCamera.requestCameraPermission();
    return isGranted ? 'authorized' : 'denied';
  },
};
