import {screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../../dev/samples/builders';
import {getBalanceText} from '../../../test/liveValues';
import {
  advanceTime,
  renderApp,
  setAppState,
  waitUntilSettled,
} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';

const incomeSources = [buildIncomeSource({amountMinor: 24_000})];
const deficitLedger = {
  incomeSources,
  entries: [buildEntry({amountMinor: 13_001})],
};

describe('animation frames', () => {
  it('cause no React commit', async () => {
    const {onCommit} = await renderApp({ledger: {incomeSources}});
    onCommit.mockClear();

    await advanceTime(10_000);

    expect(getBalanceText()).toBe('+$100.03');
    expect(onCommit).not.toHaveBeenCalled();
  });

  it('cause no query', async () => {
    const {connection} = await renderApp({ledger: {incomeSources}});
    const execute = jest.spyOn(connection, 'execute');

    await advanceTime(10_000);

    expect(execute).not.toHaveBeenCalled();
  });

  it.each([
    ['in the background', () => setAppState('background')],
    ['on another tab', () => openTab('Settings')],
    ['under another screen', () => pressButton('Income sources')],
  ])('stop %s', async (_title, hideHome) => {
    await renderApp({ledger: {incomeSources}});
    await hideHome();

    await advanceTime(10_000);

    expect(getBalanceText()).toBe('+$100.00');
  });
});

describe('turning green between two minutes', () => {
  it('removes the recovery line at once', async () => {
    await renderApp({ledger: deficitLedger, now: '2027-01-21T13:00'});

    await advanceTime(3000);

    expect(screen.getByText('Earning $10.00/h')).toBeOnTheScreen();
  });

  it('plays one haptic', async () => {
    const {services} = await renderApp({
      ledger: deficitLedger,
      now: '2027-01-21T13:00',
    });

    await advanceTime(3000);

    expect(services.haptics.playHaptic.mock.calls).toEqual([['turnedGreen']]);
  });
});

describe('the live balance', () => {
  it('starts from zero at midnight', async () => {
    await renderApp({ledger: deficitLedger, now: '2027-01-21T23:59:59'});

    await advanceTime(500);
    await waitUntilSettled();

    expect(getBalanceText()).toBe('$0.00');
  });

  it.each([
    ['later that day', '2027-01-21T15:00', '+$19.99'],
    ['on the next day', '2027-01-22T06:00', '+$60.00'],
    ['with the clock set back an hour', '2027-01-21T09:00', '−$40.01'],
    ['with the clock set back a day', '2027-01-20T12:00', '+$120.00'],
  ])('is recomputed on resume %s', async (_title, localTime, expectedText) => {
    const {setLocalTime} = await renderApp({ledger: deficitLedger});
    await setAppState('background');

    setLocalTime(localTime);
    await setAppState('active');

    expect(getBalanceText()).toBe(expectedText);
  });

  it('follows a time zone change at the next minute', async () => {
    const {setTimeZone} = await renderApp({
      ledger: {incomeSources},
      now: '2027-01-21T09:59:59',
    });

    setTimeZone('Asia/Tokyo');
    await advanceTime(500);
    await waitUntilSettled();

    expect(getBalanceText()).toBe('+$190.00');
  });
});

describe.each([
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-04-03'],
  ['America/Santiago', '2027-09-05'],
  ['Asia/Kathmandu', '2028-02-29'],
])('240.00 a day in %s on %s', (timeZone, date) => {
  it.each([
    ['10:00', '+$100.00'],
    ['23:59:59', '+$240.00'],
  ])('at %s shows %s', async (time, expectedText) => {
    await renderApp({
      ledger: {incomeSources},
      timeZone,
      now: `${date}T${time}`,
    });

    expect(getBalanceText()).toBe(expectedText);
  });
});
