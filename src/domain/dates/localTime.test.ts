import {createOffsetReader} from '../../../dev/fakes/zonedClock';
import {
  convertToLocalDateTime,
  convertToMsOfDay,
  convertToZonedInstant,
  getLocalNow,
} from './localTime';

function createClock(timeZone: string, instant = '2027-07-01T00:00Z') {
  return {
    getNowMs: () => Date.parse(instant),
    getUtcOffsetMinutes: createOffsetReader(timeZone),
  };
}

describe('getLocalNow', () => {
  it.each([
    ['America/New_York', '2027-03-14T14:00Z', '2027-03-14', '10:00'],
    ['America/New_York', '2027-11-08T04:59Z', '2027-11-07', '23:59'],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z', '2027-10-03', '02:30'],
    ['America/Santiago', '2027-09-05T03:59Z', '2027-09-04', '23:59'],
    ['America/Santiago', '2027-09-05T04:00Z', '2027-09-05', '01:00'],
    ['America/Santiago', '2027-04-04T03:00Z', '2027-04-03', '23:00'],
    ['Asia/Kathmandu', '2027-01-20T18:15Z', '2027-01-21', '00:00'],
    ['Asia/Tokyo', '2028-02-28T15:00Z', '2028-02-29', '00:00'],
  ])('reads %s at %s as %s %s', (timeZone, instant, localDate, time) => {
    expect(getLocalNow(createClock(timeZone, instant))).toEqual({
      localDate,
      msOfDay: convertToMsOfDay(time),
    });
  });
});

describe('convertToZonedInstant', () => {
  it.each([
    ['America/New_York', '2027-01-15', '12:00', -300],
    ['America/New_York', '2027-03-14', '01:59', -300],
    ['America/New_York', '2027-03-14', '03:00', -240],
    ['Australia/Lord_Howe', '2027-10-03', '01:00', 630],
    ['Asia/Kathmandu', '2027-01-15', '12:00', 345],
  ])(
    'uses the offset of %s on %s at %s',
    (timeZone, localDate, time, expectedMinutes) => {
      const dateTime = {localDate, msOfDay: convertToMsOfDay(time)};

      expect(
        convertToZonedInstant(dateTime, createClock(timeZone)).utcOffsetMinutes,
      ).toBe(expectedMinutes);
    },
  );

  it.each([
    ['America/New_York', '2027-03-14', '02:30'],
    ['America/New_York', '2027-11-07', '01:30'],
    ['America/Santiago', '2027-09-05', '00:30'],
  ])(
    'keeps the skipped or repeated time in %s on %s at %s',
    (timeZone, localDate, time) => {
      const dateTime = {localDate, msOfDay: convertToMsOfDay(time)};

      const instant = convertToZonedInstant(dateTime, createClock(timeZone));

      expect(convertToLocalDateTime(instant)).toEqual(dateTime);
    },
  );
});
