import {buildIncomeSource} from '../../../dev/samples/builders';
import {findTrackingStartDate} from './ledgerAggregate';

describe('findTrackingStartDate', () => {
  it('ignores a source that was paused on its first day', () => {
    const source = buildIncomeSource({
      startDate: '2027-01-01',
      endDate: '2027-01-01',
    });

    expect(findTrackingStartDate([source], '2027-01-10')).toBe('2027-01-10');
  });
});
