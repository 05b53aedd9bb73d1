import {getCurrencies, getNumberFormatSettings} from 'react-native-localize';
import type {Clock} from '../../src/domain/dates/localTime';
import type {PreferenceStorage} from '../../src/services/preferences/preferenceStorage';
import type {Region} from '../../src/services/region/region';
import {parseLocalTime} from '../fakes/zonedClock';

const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getUtcOffsetMinutes: epochMs => 0 - new Date(epochMs).getTimezoneOffset(),
};

/** With a startTime the clock runs on from that local time. */
export function createBrowserClock(startTime: string | null): Clock {
  const offsetMs =
    startTime === null
      ? 0
      : parseLocalTime(startTime, systemClock) - Date.now();
  return {...systemClock, getNowMs: () => Date.now() + offsetMs};
}

export const browserRegion: Region = {
  getRegionSettings() {
    const locale = new Intl.Locale(
      new Intl.NumberFormat().resolvedOptions().locale,
    );
    return {
      ...getNumberFormatSettings(),
      languageTag: locale.baseName,
      currencyCode: getCurrencies()[0] ?? null,
      uses24HourClock: true,
      firstWeekday: locale.getWeekInfo().firstDay % 7,
    };
  },
};

export const browserPreferenceStorage: PreferenceStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
};
