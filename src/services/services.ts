import type {ComponentType, ReactNode} from 'react';
import type {SqlConnection} from '../database/sqlConnection';
import type {Clock} from '../domain/dates/localTime';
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
  SafeAreaProvider: ComponentType<{children: ReactNode}>;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
}
