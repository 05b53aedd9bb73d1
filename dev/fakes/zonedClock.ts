import {
  type Clock,
  convertToMsOfDay,
  convertToZonedInstant,
} from '../../src/domain/dates/localTime';

/** Returns a function that gives timeZone's offset in minutes east of UTC. */
export function createOffsetReader(
  timeZone: string,
): Clock['getUtcOffsetMinutes'] {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return epochMs => {
    const [, sign = '+', hours = 0, minutes = 0] =
      formatter.format(epochMs).match(/GMT([+-])(\d\d):(\d\d)/) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
}

/** Converts a local time such as 2027-01-21T10:00 to an instant in clock's zone. */
export function parseLocalTime(text: string, clock: Clock): number {
  const [, localDate, time] =
    text.match(/^(\d{4}-\d\d-\d\d)T(\d\d:\d\d(:\d\d)?)$/) ?? [];
  if (!localDate || !time || Number.isNaN(Date.parse(text))) {
    throw new RangeError(
      `Local time must look like 2027-01-21T10:00, got ${text}`,
    );
  }
  return convertToZonedInstant(
    {localDate, msOfDay: convertToMsOfDay(time)},
    clock,
  ).epochMs;
}
