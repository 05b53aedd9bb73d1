import {addDays, type LocalDate} from '../../src/domain/dates/localDate';
import {DAYS_PER_YEAR} from '../../src/domain/recurring/cycle';
import type {PeriodDates} from '../../src/domain/recurring/periods';
import {buildFixedCost, buildIncomePeriod, buildIncomeSource} from './builders';
import {generateEntries} from './generateEntries';
import type {SampleLedger} from './sampleLedger';

interface LargeLedgerOptions {
  entryCount: number;
  dayCount: number;
  seed: number;
}

/** The last period is open-ended. */
function listYearlyPeriods(
  startDate: LocalDate,
  dayCount: number,
): PeriodDates[] {
  const startDates = Array.from(
    {length: Math.ceil(dayCount / DAYS_PER_YEAR)},
    (_, yearIndex) => addDays(startDate, yearIndex * DAYS_PER_YEAR),
  );
  return startDates.map((date, index) => ({
    startDate: date,
    endDate: startDates[index + 1] ?? null,
  }));
}

/** Each year also brings a raise, a higher rent and a replaced subscription. */
export function buildLargeLedger(
  today: LocalDate,
  {entryCount, dayCount, seed}: LargeLedgerOptions,
): Required<Pick<SampleLedger, 'incomeSources' | 'fixedCosts' | 'entries'>> {
  const startDate = addDays(today, 1 - dayCount);
  const years = listYearlyPeriods(startDate, dayCount);
  const salary = buildIncomeSource({
    periods: years.map((dates, yearIndex) =>
      buildIncomePeriod({
        ...dates,
        amountMinor: 3_400_000 + yearIndex * 10_000,
        cycle: 'monthly',
      }),
    ),
  });
  const rent = buildFixedCost({
    periods: years.map((dates, yearIndex) => ({
      ...dates,
      amountMinor: 182_500 + yearIndex * 5000,
      cycle: 'monthly',
      customDays: null,
    })),
  });
  const subscriptions = years.map(dates =>
    buildFixedCost({
      ...dates,
      name: 'Streaming',
      categoryId: 'fun',
      amountMinor: 1299,
      deletedAt: dates.endDate === null ? null : Date.parse(dates.endDate),
    }),
  );
  return {
    incomeSources: [salary],
    fixedCosts: [rent, ...subscriptions],
    entries: generateEntries(
      {firstDate: startDate, lastDate: today},
      entryCount,
      seed,
    ),
  };
}
