import {TurboModuleRegistry, type TurboModule} from 'react-native';

/**
 * The device's time zone and calendar settings, read again on every call.
 * Hermes caches the time zone, so `Date` keeps the old offset after travel.
 * Both methods are synchronous and never throw.
 */
export interface Spec extends TurboModule {
  /**
   * Returns the offset of the current system time zone at the instant epochMs,
   * in whole minutes east of UTC: 540 in Tokyo, -300 in New York in January.
   * The sign is the opposite of `Date.prototype.getTimezoneOffset`.
   */
  getUtcOffsetMinutes(epochMs: number): number;

  /** Returns the first day of the user's week, from 0 (Sunday) to 6 (Saturday). */
  getFirstWeekday(): number;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemCalendar');
