import {buildAmountFormat} from '../../../test/regions';
import {parseCustomDays} from './recurringForm';

describe('parseCustomDays', () => {
  it.each([
    ['1', 1],
    [' 45 ', 45],
    ['3,650', 3650],
    ['3651', null],
    ['0', null],
    ['1.5', null],
    ['', null],
  ])('reads "%s" as %s', (text, expectedDayCount) => {
    expect(parseCustomDays(text, buildAmountFormat())).toBe(expectedDayCount);
  });
});
