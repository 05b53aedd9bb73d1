import {SafeAreaProvider} from 'react-native-safe-area-context';
import {iosConnectivity} from './connectivity/iosConnectivity';
import {iosBilling} from './billing/iosBilling';
import {iosFileSharing} from './fileSharing/iosFileSharing';
import {iosScreenReader} from './screenReader/iosScreenReader';
import {iosTextRecognizer} from './textRecognizer/iosTextRecognizer';
import {iosPhotoPicker} from './photoPicker/iosPhotoPicker';
import {iosCameraPermission} from './camera/iosCameraPermission';
import {iosSystemSettings} from './systemSettings/iosSystemSettings';
import {iosTemporaryFiles} from './temporaryFiles/iosTemporaryFiles';
import {iosBiometrics} from './biometrics/iosBiometrics';
import {iosBackupStorage} from './backup/iosBackupStorage';
import {iosLocalBackupStorage} from './backup/iosLocalBackupStorage';
import {IosCamera} from './camera/IosCamera';
import {iosClock} from './clock/iosClock';
import {openIosSqlConnection} from './database/iosSqlConnection';
import {IosDatePicker} from './datePicker/IosDatePicker';
import {IosGradient} from './gradient/IosGradient';
import {iosHaptics} from './haptics/iosHaptics';
import {iosPreferenceStorage} from './preferences/iosPreferenceStorage';
import {iosRegion} from './region/iosRegion';
import type {Services} from './services';

export function createIosServices(): Services {
  return {
    openSqlConnection: openIosSqlConnection,
    preferenceStorage: iosPreferenceStorage,
    clock: iosClock,
    region: iosRegion,
    haptics: iosHaptics,
    screenReader: iosScreenReader,
    connectivity: iosConnectivity,
    billing: iosBilling,
    backupStorage: iosBackupStorage,
    localBackupStorage: iosLocalBackupStorage,
    fileSharing: iosFileSharing,
    textRecognizer: iosTextRecognizer,
    photoPicker: iosPhotoPicker,
    cameraPermission: iosCameraPermission,
    systemSettings: iosSystemSettings,
    temporaryFiles: iosTemporaryFiles,
    biometrics: iosBiometrics,
    SafeAreaProvider,
    Camera: IosCamera,
    DatePicker: IosDatePicker,
    Gradient: IosGradient,
  };
}
