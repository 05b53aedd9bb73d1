import {SafeAreaProvider} from 'react-native-safe-area-context';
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
    SafeAreaProvider,
    DatePicker: IosDatePicker,
    Gradient: IosGradient,
  };
}
