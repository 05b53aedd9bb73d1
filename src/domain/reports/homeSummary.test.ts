import {getHomeRange} from './homeSummary';

describe('getHomeRange', () => {
  it('covers the last 7 days and the whole month', () => {
    expect(getHomeRange('2027-01-03')).toEqual({
      firstDate: '2026-12-28',
      lastDate: '2027-01-31',
    });
  });
});
