import {buildIncomePeriod} from '../../../dev/samples/builders';
import {createEarningWindow} from './earningWindows';
import {calculateRecoveryMinute} from './recoveryTime';

const allDay = createEarningWindow(buildIncomePeriod({amountMinor: 24_000}));

describe('calculateRecoveryMinute', () => {
  it.each([
    [13_000, 780],
    [13_001, 781],
    [24_000, null],
  ])(
    'recovers %d at minute %s on 240.00 a day',
    (netExpenseMinor, expectedMinute) => {
      expect(calculateRecoveryMinute([allDay], netExpenseMinor)).toBe(
        expectedMinute,
      );
    },
  );

  it('includes a work window that starts at 09:00', () => {
    const period = buildIncomePeriod({
      amountMinor: 16_000,
      workStart: '09:00',
      workEnd: '17:00',
    });

    expect(
      calculateRecoveryMinute([allDay, createEarningWindow(period)], 14_000),
    ).toBe(640);
  });

  it('waits for the evening part of an overnight window', () => {
    const period = buildIncomePeriod({workStart: '22:00', workEnd: '06:00'});

    expect(calculateRecoveryMinute([createEarningWindow(period)], 20_000)).toBe(
      1360,
    );
  });

  it('is exact whenever earnings equal the expense on a whole minute', () => {
    const oneDollarAMinute = createEarningWindow(
      buildIncomePeriod({amountMinor: 144_000}),
    );
    const minutes = Array.from({length: 1440}, (_, minute) => minute);

    const recoveryMinutes = minutes.map(minute =>
      calculateRecoveryMinute([oneDollarAMinute], minute * 100),
    );

    expect(recoveryMinutes).toEqual(minutes);
  });
});
