import fc from 'fast-check';
import {
  buildIncomePeriod,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import {
  calculateCountedMs,
  listEarningWindows,
} from '../balance/earningWindows';
import {
  addDays,
  ALL_WEEKDAYS,
  getMonthRange,
  listDates,
} from '../dates/localDate';
import {MS_PER_HOUR} from '../dates/localTime';
import {sumBy} from '../sumBy';
import {sumCountedMs} from './countedHours';

const FEBRUARY = getMonthRange('2027-02');
const OFFICE_HOURS = {workStart: '09:00', workEnd: '17:00'};
const NIGHT_HOURS = {workStart: '22:00', workEnd: '06:00'};

const sourceArbitrary = fc
  .record({
    window: fc.constantFrom({}, OFFICE_HOURS, NIGHT_HOURS, {
      workStart: '05:30',
      workEnd: '10:15',
    }),
    workDays: fc.subarray([...ALL_WEEKDAYS], {minLength: 1}),
    startOffset: fc.integer({min: -10, max: 35}),
    dayCount: fc.option(fc.nat(40)),
  })
  .map(({window, workDays, startOffset, dayCount}) => {
    const startDate = addDays(FEBRUARY.firstDate, startOffset);
    const endDate = dayCount === null ? null : addDays(startDate, dayCount);
    return buildIncomeSource({...window, workDays, startDate, endDate});
  });

describe('sumCountedMs', () => {
  it.each([
    ['an all-day window', {}, 672],
    ['an overnight window', NIGHT_HOURS, 224],
    ['work days', {...OFFICE_HOURS, workDays: [1, 2, 3, 4, 5]}, 160],
    [
      'a change of window',
      {
        periods: [
          buildIncomePeriod({endDate: '2027-02-11'}),
          buildIncomePeriod({...OFFICE_HOURS, startDate: '2027-02-11'}),
        ],
      },
      384,
    ],
  ])('counts February with %s', (_name, terms, expectedHourCount) => {
    const countedMs = sumCountedMs([buildIncomeSource(terms)], FEBRUARY);

    expect(countedMs / MS_PER_HOUR).toBe(expectedHourCount);
  });

  it('equals the sum over single days', () => {
    fc.assert(
      fc.property(fc.array(sourceArbitrary, {maxLength: 4}), sources => {
        const expectedMs = sumBy(listDates(FEBRUARY), date =>
          calculateCountedMs(listEarningWindows(sources, date)),
        );

        expect(sumCountedMs(sources, FEBRUARY)).toBe(expectedMs);
      }),
      {seed: 2027},
    );
  });
});
