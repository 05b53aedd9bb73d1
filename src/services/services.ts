import type {ComponentType, ReactNode} from 'react';
import type {SqlConnection} from '../database/sqlConnection';
import type {Clock} from '../domain/dates/localTime';
import type {Connectivity} from './connectivity/connectivity';
import type {BillingService} from './billing/billingService';
import type {FileSharing} from './fileSharing/fileSharing';
import type {ScreenReader} from './screenReader/screenReader';
import type {TextRecognizer} from './textRecognizer/textRecognizer';
import type {PhotoPicker} from './photoPicker/photoPicker';
import type {CameraPermission} from './camera/cameraPermission';
import type {SystemSettings} from './systemSettings/systemSettings';
import type {TemporaryFiles} from './temporaryFiles/temporaryFiles';
import type {Biometrics} from './biometrics/biometrics';
import type {BackupStorage} from './backup/backupStorage';
import type {CameraProps} from './camera/camera';
import type {DatePickerProps} from './datePicker/datePicker';
import type {GradientProps} from './gradient/gradient';
import type {Haptics} from './haptics/haptics';
import type {PreferenceStorage} from './preferences/preferenceStorage';
import type {Region} from './region/region';

/** Everything that needs the device. Each entry point creates its own. */
export interface Services {
  openSqlConnection(): Promise<SqlConnection>;
  preferenceStorage: PreferenceStorage;
  clock: Clock;
  region: Region;
  haptics: Haptics;
  screenReader: ScreenReader;
  connectivity: Connectivity;
  billing: BillingService;
  /** The user's iCloud. */
  backupStorage: BackupStorage;
  /** A directory on the phone, which holds the copy for "Undo restore". */
  localBackupStorage: BackupStorage;
  fileSharing: FileSharing;
  textRecognizer: TextRecognizer;
  photoPicker: PhotoPicker;
  cameraPermission: CameraPermission;
  systemSettings: SystemSettings;
  temporaryFiles: TemporaryFiles;
  biometrics: Biometrics;
  SafeAreaProvider: ComponentType<{children: ReactNode}>;
  Camera: ComponentType<CameraProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
}
