import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  uses24HourClock,
} from 'react-native-localize';
import NativeSystemCalendar from '../specs/NativeSystemCalendar';
import type {Region} from './region';

export const iosRegion: Region = {
  getRegionSettings: () => ({
    ...getNumberFormatSettings(),
    // Formats follow the Region setting, which can differ from the language's country.
    languageTag: `${getLocales()[0]?.languageCode ?? 'en'}-${getCountry()}`,
    currencyCode: getCurrencies()[0] ?? null,
    uses24HourClock: uses24HourClock(),
    firstWeekday: NativeSystemCalendar.getFirstWeekday(),
  }),
};
