import {getDayOfMonth, getMonthRange, listDates} from '../dates/localDate';
import {groupIntoWeeks} from './monthGrid';

function listDayNumbers(month: string, firstWeekday: number) {
  const days = listDates(getMonthRange(month)).map(date => ({date}));
  return groupIntoWeeks(days, firstWeekday).map(week =>
    week.map(day => day && getDayOfMonth(day.date)),
  );
}

describe('groupIntoWeeks', () => {
  it.each([
    ['Sunday', 0, [null, null, null, null, null, 1, 2]],
    ['Monday', 1, [null, null, null, null, 1, 2, 3]],
    ['Saturday', 6, [null, null, null, null, null, null, 1]],
  ])(
    'positions Friday 1 January in a week that starts on %s',
    (_name, firstWeekday, expectedWeek) => {
      expect(listDayNumbers('2027-01', firstWeekday)[0]).toEqual(expectedWeek);
    },
  );

  it('pads the last week', () => {
    expect(listDayNumbers('2027-01', 0)[5]).toEqual([
      31,
      null,
      null,
      null,
      null,
      null,
      null,
    ]);
  });

  it('adds no empty week to a month of four full weeks', () => {
    expect(listDayNumbers('2027-02', 1)).toHaveLength(4);
  });
});
