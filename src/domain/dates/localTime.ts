import moment from 'moment';
import type {LocalDate} from './localDate';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MINUTES_PER_DAY = 1440;

/** A time of day as HH:MM on the 24-hour clock. */
export type ClockTime = string;

/** A wall-clock reading, without a time zone. */
export interface LocalDateTime {
  localDate: LocalDate;
  msOfDay: number;
}

export interface ZonedInstant {
  epochMs: number;
  /** Minutes east of UTC. */
  utcOffsetMinutes: number;
}

export interface Clock {
  getNowMs(): number;
  /** Returns the offset of the phone's current time zone at epochMs. */
  getUtcOffsetMinutes(epochMs: number): number;
}

export function convertToLocalDateTime(instant: ZonedInstant): LocalDateTime {
  const wallClockMs =
    instant.epochMs + instant.utcOffsetMinutes * MS_PER_MINUTE;
  const localDate = new Date(wallClockMs).toISOString().slice(0, 10);
  return {localDate, msOfDay: wallClockMs - Date.parse(localDate)};
}

/** Returns the instant at which a clock in UTC reads dateTime. */
export function convertToWallClockMs(dateTime: LocalDateTime): number {
  return Date.parse(dateTime.localDate) + dateTime.msOfDay;
}

export function getZonedInstant(epochMs: number, clock: Clock): ZonedInstant {
  return {epochMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(epochMs)};
}

export function getLocalDateTime(epochMs: number, clock: Clock): LocalDateTime {
  return convertToLocalDateTime(getZonedInstant(epochMs, clock));
}

export function getLocalNow(clock: Clock): LocalDateTime {
  return getLocalDateTime(clock.getNowMs(), clock);
}

/**
 * Attaches the offset in force at dateTime. The result always converts back to
 * dateTime, even for a time that daylight saving skips or repeats.
 */
export function convertToZonedInstant(
  dateTime: LocalDateTime,
  clock: Clock,
): ZonedInstant {
  const wallClockMs = convertToWallClockMs(dateTime);
  const estimatedEpochMs =
    wallClockMs - clock.getUtcOffsetMinutes(wallClockMs) * MS_PER_MINUTE;
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(estimatedEpochMs);
  return {
    epochMs: wallClockMs - utcOffsetMinutes * MS_PER_MINUTE,
    utcOffsetMinutes,
  };
}

export function clampDateTime(
  dateTime: LocalDateTime,
  minimum: LocalDateTime,
  maximum: LocalDateTime,
): LocalDateTime {
  if (convertToWallClockMs(dateTime) < convertToWallClockMs(minimum)) {
    return minimum;
  }
  return convertToWallClockMs(dateTime) > convertToWallClockMs(maximum)
    ? maximum
    : dateTime;
}

export function convertToMsOfDay(time: ClockTime): number {
  return moment.duration(time).asMilliseconds();
}

export function convertToClockTime(msOfDay: number): ClockTime {
  return moment.utc(msOfDay).format('HH:mm');
}
