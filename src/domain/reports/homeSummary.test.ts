import {getHomeRange} from './homeSummary';

describe('getHomeRange', () => {
  it('covers the last 31 days and the rest of the month', () => {
    expect(getHomeRange('2027-01-21')).toEqual({
      firstDate: '2026-12-22',
      lastDate: '2027-01-31',
    });
  });
});
