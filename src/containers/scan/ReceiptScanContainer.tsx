import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useReducer, useRef, useState} from 'react';
import {isCameraNeeded} from '../../components/scan/scanState';
import {useIsAppCovered} from '../../contexts/AppLockContext';
import {useServices} from '../../contexts/ServicesContext';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import type {RootScreenProps} from '../../navigation/routes';
import {ReceiptScanScreen} from '../../screens/scan/ReceiptScanScreen';
import type {CameraHandle, CameraState} from '../../services/camera/camera';
import {useCameraPermission} from './useCameraPermission';
import {useReceiptScan} from './useReceiptScan';

/** A failed session also reports that it stopped, which must not hide the failure. */
function reduceCameraState(
  currentState: CameraState,
  reportedState: CameraState,
): CameraState {
  return currentState.status === 'unavailable' ? currentState : reportedState;
}

export function ReceiptScanContainer({
  navigation,
}: RootScreenProps<'ReceiptScan'>): ReactElement {
  const {Camera, photoPicker, systemSettings} = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isAppCovered = useIsAppCovered();
  const isVisible = isFocused && isInForeground && !isAppCovered;
  const {permissionStatus, requestPermission} = useCameraPermission();
  const {scan, startScan, resetScan} = useReceiptScan(() => returnAmount(null));
  const camera = useRef<CameraHandle>(null);
  const [cameraState, reportCameraState] = useReducer(reduceCameraState, {
    status: 'stopped',
  });
  const [isTorchRequested, setIsTorchRequested] = useState(false);
  // iOS turns the torch off with the session, so it is set after each start.
  const isTorchOn = isTorchRequested && cameraState.status === 'running';

  function returnAmount(amountMinor: number | null): void {
    navigation.popTo('QuickEntry', {scanResult: {amountMinor}}, {merge: true});
  }

  async function capturePhoto(): Promise<string | null> {
    return camera.current?.capturePhoto() ?? null;
  }

  return (
    <ReceiptScanScreen
      scan={scan}
      cameraAccess={
        cameraState.status === 'unavailable' ? 'unavailable' : permissionStatus
      }
      cameraState={cameraState}
      cameraPreview={
        <Camera
          ref={camera}
          isActive={isVisible && isCameraNeeded(scan)}
          isTorchOn={isTorchOn}
          onStateChange={reportCameraState}
        />
      }
      isTorchOn={isTorchOn}
      onToggleTorch={() => setIsTorchRequested(!isTorchRequested)}
      onCapturePhoto={() => startScan('camera', capturePhoto)}
      onPickPhoto={() => startScan('library', () => photoPicker.pickPhoto())}
      onRequestPermission={requestPermission}
      onOpenSettings={() => systemSettings.openAppSettings()}
      onSelectAmount={returnAmount}
      onScanAgain={resetScan}
      onClose={navigation.goBack}
    />
  );
}
