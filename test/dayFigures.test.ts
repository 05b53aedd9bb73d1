import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {readLedgerAggregate} from '../src/database/operations/readLedgerAggregate';
import {formatDate} from '../src/domain/dates/formatDate';
import {
  type DateRange,
  getDayRange,
  getMonthRange,
  getYearRange,
  listDates,
} from '../src/domain/dates/localDate';
import {createAnnualSummary} from '../src/domain/reports/annualSummary';
import {summarizeDay} from '../src/domain/reports/daySummary';
import {createMonthlyReport} from '../src/domain/reports/monthlyReport';
import {createInMemoryRepositories} from './inMemoryDatabase';
import {createLedgerArbitrary} from './ledgerArbitrary';
import {renderApp} from './renderApp';
import {openTab, pressButton} from './userActions';

const SEED = 2027;
const RENDERED_TEST_TIMEOUT_MS = 180_000;
const AMOUNT_PATTERN = /[+−]?(\$|¥|KWD\s?)[\d,.]*\d/;

/** Returns the amount in the accessibility label of the matching element. */
function readAmount(labelPattern: RegExp) {
  const {props} = screen.getByLabelText(labelPattern);
  const label: string = props.accessibilityLabel ?? props['aria-label'];
  const amountText = label.match(AMOUNT_PATTERN)?.[0];
  if (amountText === undefined) {
    throw new Error(`label must contain an amount, got "${label}"`);
  }
  return amountText;
}

async function readDayDetailBalances(cellNames: RegExp[]) {
  const balances: string[] = [];
  for (const cellName of cellNames) {
    await pressButton(cellName);
    balances.push(readAmount(/Final balance|By midnight/));
    await pressButton('Back');
  }
  return balances;
}

describe('the figures of each day of a generated ledger', () => {
  it(
    'read the same on Calendar, Day Detail and the Monthly Report',
    async () => {
      const today = '2027-01-07';
      const dayNames = listDates({
        firstDate: '2027-01-01',
        lastDate: today,
      }).map(date => new RegExp(`^${formatDate(date, 'weekdayDayMonth')}`));
      const ledgerArbitrary = createLedgerArbitrary({
        firstDate: '2026-12-30',
        lastDate: today,
      });

      await fc.assert(
        fc.asyncProperty(ledgerArbitrary, async ledger => {
          await renderApp({ledger, now: `${today}T10:00`});

          await openTab('Calendar');
          const calendarBalances = dayNames.map(readAmount);
          const dayDetailBalances = await readDayDetailBalances(dayNames);
          await openTab('Report');
          const barNames = [...dayNames.slice(0, -1), /^Today, by midnight/];
          const reportBalances = barNames.map(readAmount);
          screen.unmount();

          expect(dayDetailBalances).toEqual(calendarBalances);
          expect(reportBalances).toEqual(calendarBalances);
        }),
        {seed: SEED, numRuns: 3, endOnFailure: true},
      );
    },
    RENDERED_TEST_TIMEOUT_MS,
  );

  it('are equal in the aggregates of a day, a month and a year', async () => {
    const today = '2027-01-21';
    const january = getMonthRange('2027-01');
    const ledgerArbitrary = createLedgerArbitrary({
      firstDate: '2027-01-04',
      lastDate: '2027-01-22',
    });

    await fc.assert(
      fc.asyncProperty(ledgerArbitrary, async ledger => {
        const repositories = await createInMemoryRepositories(ledger);
        const readAggregate = (range: DateRange) =>
          readLedgerAggregate(repositories, range, today);

        const singleDays = await Promise.all(
          listDates(january).map(async date =>
            summarizeDay(await readAggregate(getDayRange(date)), date),
          ),
        );
        const monthlyReport = createMonthlyReport(await readAggregate(january));
        const annualSummary = createAnnualSummary(
          await readAggregate(getYearRange(2027)),
        );

        expect(monthlyReport.days).toEqual(singleDays);
        expect(annualSummary.months[0]?.days).toEqual(singleDays);
      }),
      {seed: SEED, numRuns: 50},
    );
  });
});
