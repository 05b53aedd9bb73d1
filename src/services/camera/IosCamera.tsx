import {
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraDevice,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraProps} from './camera';

export function IosCamera({
  ref,
  isActive,
  isTorchOn,
  onStateChange,
}: CameraProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const photoOutput = usePhotoOutput({containerFormat: 'jpeg'});

  // useCameraDevice returns undefined both while it loads and without a camera.
  useEffect(() => {
    const reportUnavailable = (): void =>
      onStateChange({status: 'unavailable'});
    getDefaultCameraDevice('back').then(
      backCamera => (backCamera ? setDevice(backCamera) : reportUnavailable()),
      reportUnavailable,
    );
  }, [onStateChange]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {enableShutterSound: false},
        {},
      );
      return filePath;
    },
  }));

  if (!device) {
    return null;
  }
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={isTorchOn ? 'on' : 'off'}
      // The device orientation is arbitrary while the phone points at a table.
      orientationSource="interface"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() =>
        onStateChange({status: 'running', hasTorch: device.hasTorch})
      }
      onStopped={() => onStateChange({status: 'stopped'})}
      onError={() => onStateChange({status: 'unavailable'})}
      style={StyleSheet.absoluteFill}
    />
  );
}
