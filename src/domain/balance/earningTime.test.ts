import {buildIncomeSource} from '../../../dev/samples/builders';
import {describeEarningTime} from './earningTime';

const THURSDAY = '2027-01-21';

describe('describeEarningTime', () => {
  it.each([
    [5, 'Under 1 min'],
    [450, '27 min'],
    [14_500, '14 h 30 min'],
    [60_000, '2.5 days'],
  ])('describes %d as %s on 240.00 a day', (amountMinor, expectedText) => {
    expect(
      describeEarningTime(amountMinor, [buildIncomeSource()], THURSDAY),
    ).toBe(expectedText);
  });

  it('uses the rate of a work day on a day off', () => {
    const mondays = buildIncomeSource({
      workStart: '09:00',
      workEnd: '17:00',
      workDays: [1],
    });

    expect(describeEarningTime(6000, [mondays], THURSDAY)).toBe('2 h');
  });

  it('returns null without income', () => {
    expect(describeEarningTime(500, [], THURSDAY)).toBeNull();
  });
});
