import {useEffect, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import type {CameraPermissionStatus} from '../../services/camera/cameraPermission';

interface CameraPermissionState {
  permissionStatus: CameraPermissionStatus;
  requestPermission(): Promise<void>;
}

export function useCameraPermission(): CameraPermissionState {
  const {cameraPermission} = useServices();
  const isInForeground = useIsInForeground();
  const [permissionStatus, setPermissionStatus] = useState(() =>
    cameraPermission.getStatus(),
  );

  // The user may be returning from the Settings app.
  useEffect(() => {
    if (isInForeground) {
      setPermissionStatus(cameraPermission.getStatus());
    }
  }, [cameraPermission, isInForeground]);

  return {
    permissionStatus,
    async requestPermission() {
      setPermissionStatus(await cameraPermission.requestPermission());
    },
  };
}
