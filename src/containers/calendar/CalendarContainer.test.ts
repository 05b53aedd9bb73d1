import {screen} from '@testing-library/react-native';
import {buildEntry, buildIncomeSource} from '../../../dev/samples/builders';
import {GERMAN_REGION, US_REGION} from '../../../test/regions';
import {renderApp, setAppState} from '../../../test/renderApp';
import type {TestDeviceOptions} from '../../../test/testDevice';
import {
  addExpense,
  openTab,
  pressButton,
  selectOption,
} from '../../../test/userActions';
import {lightColors} from '../../styles/colors';

const incomeSources = [buildIncomeSource()];
const ledger = {
  incomeSources,
  entries: [
    buildEntry({localDate: '2027-01-14', amountMinor: 24_000}),
    buildEntry({localDate: '2027-01-16', amountMinor: 149_000}),
  ],
};

async function openCalendar(options: TestDeviceOptions = {ledger}) {
  const app = await renderApp(options);
  await openTab('Calendar');
  return app;
}

const getButton = (name: string | RegExp) => screen.getByRole('button', {name});

describe('Calendar grid', () => {
  it('abbreviates a long balance', async () => {
    await openCalendar();

    expect(getButton(/, 16 January/)).toHaveTextContent('16−1.3k');
  });

  it('shades a zero balance grey', async () => {
    await openCalendar();

    expect(getButton(/, 14 January/)).toHaveStyle({
      backgroundColor: lightColors.border,
    });
  });

  it('marks today as in progress, with its full-day earnings', async () => {
    await openCalendar();

    expect(
      getButton('Thursday, 21 January, today, in progress, +$240.00'),
    ).toBeOnTheScreen();
  });

  it('disables a future day without entries', async () => {
    await openCalendar();

    expect(getButton('Friday, 22 January')).toBeDisabled();
  });

  it.each([
    ['SMTWTFS', US_REGION],
    ['MTWTFSS', GERMAN_REGION],
  ])(
    'orders the weekdays %s as the device does',
    async (expectedText, region) => {
      await openCalendar({ledger, region});

      const initials = screen.getAllByText(/^[MTWFS]$/, {
        includeHiddenElements: true,
      });
      expect(initials.map(initial => initial.props.children).join('')).toBe(
        expectedText,
      );
    },
  );
});

describe('Calendar totals', () => {
  it('counts the finished green and red days', async () => {
    await openCalendar();

    expect(screen.getByText('18 green days, 1 red')).toBeOnTheScreen();
  });

  it('totals the month through today', async () => {
    await openCalendar();

    expect(screen.getByLabelText('Income $5,040.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent $1,730.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance +$3,310.00')).toBeOnTheScreen();
  });

  it('refreshes after a new entry', async () => {
    await openCalendar();

    await addExpense('Food', '10');

    expect(screen.getByLabelText('Balance +$3,300.00')).toBeOnTheScreen();
  });

  it('names the start of tracking in an earlier month', async () => {
    await openCalendar();

    await pressButton('Previous month');

    expect(
      screen.getByText('Your records start on 1 January 2027.'),
    ).toBeOnTheScreen();
  });

  it('leads to the income form in an empty ledger', async () => {
    await openCalendar({});

    await pressButton('Add income');

    expect(screen.getByLabelText('Take-home amount')).toBeOnTheScreen();
  });

  it('loads on Retry after a failed read', async () => {
    const {faults} = await openCalendar({ledger, faults: ['databaseRead']});
    faults.clear();

    await pressButton('Retry');

    expect(screen.getByLabelText('Balance +$3,310.00')).toBeOnTheScreen();
    expect(getButton('Select')).toBeOnTheScreen();
  });
});

describe('Calendar months', () => {
  it('jumps to a month of another year', async () => {
    await openCalendar();

    await pressButton(/choose a month/);
    await pressButton('Previous year');
    await selectOption('March 2026');

    expect(getButton('Sunday, 1 March, not tracked')).toBeOnTheScreen();
  });

  it('ends at the current month', async () => {
    await openCalendar();

    expect(getButton('Next month')).toBeDisabled();
  });

  it('opens a future day with entries in next month', async () => {
    const entries = [
      buildEntry({localDate: '2027-02-01', utcOffsetMinutes: 540}),
    ];
    await openCalendar({
      ledger: {incomeSources, entries},
      now: '2027-01-31T22:00',
      timeZone: 'Pacific/Honolulu',
    });

    await pressButton('Next month');
    await pressButton('Monday, 1 February, 1 entry');

    expect(getButton('Food, −$10.00, 09:00')).toBeOnTheScreen();
  });

  it('follows today into a new month', async () => {
    const {setLocalTime} = await openCalendar();
    await setAppState('background');

    setLocalTime('2027-02-01T08:00');
    await setAppState('active');

    expect(getButton(/^Monday, 1 February, today/)).toBeOnTheScreen();
  });
});
