import {
  buildIncomePeriod,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import {convertToMsOfDay, MS_PER_HOUR} from '../dates/localTime';
import {
  calculateCountedMs,
  calculateEarnedAmount,
  createEarningWindow,
  listEarningWindows,
} from './earningWindows';

function buildWindow(workStart: string, workEnd: string) {
  return createEarningWindow(
    buildIncomePeriod({amountMinor: 24_000, workStart, workEnd}),
  );
}

describe('calculateEarnedAmount', () => {
  it.each([
    ['08:59', 0],
    ['13:00', 12_000],
    ['20:00', 24_000],
  ])('at %s has earned %d over 09:00–17:00', (time, expectedMinor) => {
    expect(
      calculateEarnedAmount(
        [buildWindow('09:00', '17:00')],
        convertToMsOfDay(time),
      ),
    ).toBe(expectedMinor);
  });

  it.each([
    ['06:00', 18_000],
    ['12:00', 18_000],
    ['23:00', 21_000],
  ])('at %s has earned %d over 22:00–06:00', (time, expectedMinor) => {
    expect(
      calculateEarnedAmount(
        [buildWindow('22:00', '06:00')],
        convertToMsOfDay(time),
      ),
    ).toBe(expectedMinor);
  });

  it('treats a workEnd of 00:00 as the end of the day', () => {
    expect(
      calculateEarnedAmount(
        [buildWindow('16:00', '00:00')],
        convertToMsOfDay('20:00'),
      ),
    ).toBe(12_000);
  });
});

describe('listEarningWindows', () => {
  it('does not carry an overnight window into a day off', () => {
    const fridayNights = buildIncomeSource({
      workStart: '22:00',
      workEnd: '06:00',
      workDays: [5],
    });

    expect(listEarningWindows([fridayNights], '2027-01-23')).toEqual([]);
  });
});

describe('calculateCountedMs', () => {
  it('counts overlapping windows once', () => {
    const windows = [
      buildWindow('22:00', '06:00'),
      buildWindow('05:00', '09:00'),
    ];

    expect(calculateCountedMs(windows)).toBe(11 * MS_PER_HOUR);
  });
});
