import {screen} from '@testing-library/react-native';
import {
  buildEntry,
  buildFixedCost,
  buildIncomeSource,
} from '../../../dev/samples/builders';
import {
  getBalanceText,
  getEarnedText,
  getFillLength,
} from '../../../test/liveValues';
import {US_REGION} from '../../../test/regions';
import {advanceTime, renderApp} from '../../../test/renderApp';
import {pressButton, restartApp} from '../../../test/userActions';

const incomeSources = [buildIncomeSource({amountMinor: 24_000})];
const deficitLedger = {
  incomeSources,
  entries: [buildEntry({amountMinor: 13_000})],
};

describe('the status line at 10:00 on a Thursday', () => {
  it.each([
    ['Earning $10.00/h', {}],
    ['Earning starts at 11:00', {workStart: '11:00', workEnd: '19:00'}],
    ['Done for today', {workStart: '02:00', workEnd: '10:00'}],
    ['Day off', {workDays: [1]}],
    ['Earning starts 1 Feb', {startDate: '2027-02-01'}],
  ])('says "%s"', async (expectedText, period) => {
    await renderApp({ledger: {incomeSources: [buildIncomeSource(period)]}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [
      'Not green today',
      {incomeSources, entries: [buildEntry({amountMinor: 24_000})]},
    ],
    ['No income set', {entries: [buildEntry({amountMinor: 500})]}],
    [
      'Back to green at 12:00',
      {
        incomeSources,
        entries: [
          ...deficitLedger.entries,
          buildEntry({categoryId: 'gifts', amountMinor: 1000}),
        ],
      },
    ],
  ])('says "%s" in a deficit', async (expectedText, ledger) => {
    await renderApp({ledger});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the 12-hour clock of the device', async () => {
    await renderApp({
      ledger: deficitLedger,
      region: {...US_REGION, uses24HourClock: false},
    });

    expect(screen.getByText('Back to green at 1:00 PM')).toBeOnTheScreen();
  });
});

describe('the bar scale', () => {
  it('covers the full day of earnings', async () => {
    await renderApp({ledger: {incomeSources}});

    expect(screen.getByText('$500')).toBeOnTheScreen();
  });

  it('grows to cover a large deficit', async () => {
    await renderApp({
      ledger: {incomeSources, entries: [buildEntry({amountMinor: 130_000})]},
    });

    expect(screen.getByText('−$2,000')).toBeOnTheScreen();
  });

  it('has no label with no earnings and a zero balance', async () => {
    await renderApp();

    expect(screen.getByTestId('bar-scale')).not.toHaveTextContent(/\d/);
  });
});

describe('a fixed cost on Home', () => {
  const ledger = {
    incomeSources,
    fixedCosts: [buildFixedCost({amountMinor: 182_500})],
  };

  it('is an expense from 00:00', async () => {
    await renderApp({ledger, now: '2027-01-21T03:00'});

    expect(screen.getByText('Back to green at 06:00')).toBeOnTheScreen();
  });

  it('has a chip that opens the list', async () => {
    await renderApp({ledger});

    await pressButton('Fixed costs, −$60.00');

    expect(screen.getByText('$1,825.00 monthly')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('offers a recently used category beside the first ones', async () => {
    await renderApp({
      ledger: {
        entries: [buildEntry({categoryId: 'travel', localDate: '2027-01-05'})],
      },
    });

    expect(screen.getByRole('button', {name: 'Travel'})).toBeOnTheScreen();
  });

  it('counts today in the trend with its full-day earnings', async () => {
    await renderApp({ledger: deficitLedger});

    expect(
      screen.getByLabelText('Today, by midnight, +$110.00'),
    ).toBeOnTheScreen();
  });

  it('links to the entries beyond the six newest', async () => {
    await renderApp({
      ledger: {entries: Array.from({length: 8}, () => buildEntry())},
    });

    expect(screen.getByRole('button', {name: '2 more'})).toBeOnTheScreen();
  });

  it('counts earnings so far in the mix', async () => {
    await renderApp({ledger: deficitLedger});

    expect(screen.getByLabelText('Salary, $100.00')).toBeOnTheScreen();
  });

  it('states the average that the forecast assumes', async () => {
    await renderApp({
      ledger: {incomeSources, entries: [buildEntry({amountMinor: 21_000})]},
    });

    expect(
      screen.getByText('If you keep spending $10.00 a day'),
    ).toBeOnTheScreen();
  });

  it('needs no read after the launch', async () => {
    await renderApp({ledger: deficitLedger, faults: ['databaseSlow']});

    expect(getBalanceText()).toBe('−$30.00');
  });

  it('loads on Retry after a failed read', async () => {
    const {faults} = await renderApp({
      ledger: deficitLedger,
      faults: ['databaseRead'],
    });

    faults.clear();
    await pressButton('Retry');

    expect(getBalanceText()).toBe('−$30.00');
  });
});

describe('hiding amounts', () => {
  async function hideAmounts() {
    const device = await renderApp({
      ledger: {...deficitLedger, fixedCosts: [buildFixedCost()]},
    });
    await pressButton('Hide amounts');
    return device;
  }

  // In the React tree, a live figure keeps the text that it was mounted with.
  it('leaves no amount in any text or accessibility label after a restart', async () => {
    const device = await hideAmounts();

    await restartApp(device);

    expect(screen.queryAllByText(/\$/)).toEqual([]);
    expect(screen.queryAllByLabelText(/\$/)).toEqual([]);
  });

  it('masks the live figures', async () => {
    await hideAmounts();

    expect([getBalanceText(), getEarnedText()]).toEqual(['−••••', '••••']);
  });

  it('keeps the bar moving', async () => {
    await hideAmounts();
    const initialLength = getFillLength('red');

    await advanceTime(100);

    expect(getFillLength('red')).toBeLessThan(initialLength);
  });
});
