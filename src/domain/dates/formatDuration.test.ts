import {buildAmountFormat} from '../../../test/regions';
import {formatHours} from './formatDuration';
import {MS_PER_HOUR} from './localTime';

describe('formatHours', () => {
  it.each([
    [4.5, '4 h 30 min'],
    [10.4, '10 h'],
    [8760, '8,760 h'],
  ])('formats %d hours as %s', (hourCount, expectedText) => {
    expect(formatHours(hourCount * MS_PER_HOUR, buildAmountFormat())).toBe(
      expectedText,
    );
  });
});
