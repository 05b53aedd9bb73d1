import {DEFAULT_CATEGORIES} from '../../src/data/defaultCategories';
import {
  addDays,
  addMonths,
  countDays,
  getDayRange,
  getYearMonth,
} from '../../src/domain/dates/localDate';
import {
  convertToClockTime,
  type LocalDateTime,
} from '../../src/domain/dates/localTime';
import type {Entry} from '../../src/domain/entries/entry';
import type {IncomePeriod} from '../../src/domain/recurring/incomeSource';
import {
  buildEntry,
  buildFixedCost,
  buildIncomePeriod,
  buildIncomeSource,
} from './builders';
import {generateEntries} from './generateEntries';
import {buildLargeLedger} from './largeLedger';
import type {SampleLedger} from './sampleLedger';

const LONG_NAME = 'Weekend trips with the whole family 2027';

/** Spreads entries over the second half of the time since midnight. */
function buildTodayEntries(
  now: LocalDateTime,
  entries: Partial<Entry>[],
): Entry[] {
  return entries.map((entry, index) =>
    buildEntry({
      ...entry,
      localDate: now.localDate,
      time: convertToClockTime(
        now.msOfDay * (0.5 + (0.5 * index) / entries.length),
      ),
    }),
  );
}

function buildDeficitLedger(now: LocalDateTime): SampleLedger {
  return {
    incomeSources: [buildIncomeSource({startDate: now.localDate})],
    entries: buildTodayEntries(now, [
      {categoryId: 'food', amountMinor: 8000},
      {categoryId: 'shopping', amountMinor: 5000},
    ]),
  };
}

/** Pays on weekdays from 09:00 to 17:00, with a raise from next month. */
function buildWorkHoursLedger(now: LocalDateTime): SampleLedger {
  const raiseDate = `${addMonths(getYearMonth(now.localDate), 1)}-01`;
  const terms: Partial<IncomePeriod> = {
    cycle: 'monthly',
    workStart: '09:00',
    workEnd: '17:00',
    workDays: [1, 2, 3, 4, 5],
  };
  return {
    incomeSources: [
      buildIncomeSource({
        periods: [
          buildIncomePeriod({
            ...terms,
            amountMinor: 420_000,
            startDate: addDays(now.localDate, -30),
            endDate: raiseDate,
          }),
          buildIncomePeriod({
            ...terms,
            amountMinor: 460_000,
            startDate: raiseDate,
          }),
        ],
      }),
    ],
    entries: buildTodayEntries(now, [{categoryId: 'coffee', amountMinor: 450}]),
  };
}

function buildDemoLedger(now: LocalDateTime): SampleLedger {
  const month = getYearMonth(now.localDate);
  const startDate = `${addMonths(month, -13)}-01`;
  const raiseDate = `${addMonths(month, -5)}-01`;
  const pastRange = {
    firstDate: startDate,
    lastDate: addDays(now.localDate, -1),
  };
  return {
    incomeSources: [
      buildIncomeSource({
        periods: [
          buildIncomePeriod({
            amountMinor: 560_000,
            cycle: 'monthly',
            startDate,
            endDate: raiseDate,
          }),
          buildIncomePeriod({
            amountMinor: 620_000,
            cycle: 'monthly',
            startDate: raiseDate,
          }),
        ],
      }),
      buildIncomeSource({
        name: 'Evening class',
        createdAt: 1,
        amountMinor: 15_000,
        cycle: 'weekly',
        workStart: '18:00',
        workEnd: '20:00',
        workDays: [1, 3],
        startDate,
      }),
    ],
    fixedCosts: [
      buildFixedCost({amountMinor: 135_000, startDate}),
      buildFixedCost({
        name: 'Phone plan',
        categoryId: 'bills',
        createdAt: 1,
        amountMinor: 4500,
        startDate,
      }),
    ],
    entries: [
      ...generateEntries(pastRange, Math.round(countDays(pastRange) * 3.3), 7),
      ...buildTodayEntries(now, [
        {categoryId: 'coffee', amountMinor: 450},
        {categoryId: 'food', amountMinor: 1850, note: 'Lunch'},
        {categoryId: 'sideWork', amountMinor: 4000, note: 'Logo touch-up'},
      ]),
    ],
  };
}

/** Has 12-digit amounts, 40-character names and 40 entries today. */
function buildExtremeLedger(
  now: LocalDateTime,
  currencyCode: string,
): SampleLedger {
  const startDate = addDays(now.localDate, -60);
  const entries = [
    ...generateEntries(
      {firstDate: startDate, lastDate: addDays(now.localDate, -1)},
      240,
      1,
    ),
    ...buildTodayEntries(
      now,
      generateEntries(getDayRange(now.localDate), 39, 2).map(
        ({categoryId, amountMinor, note}) => ({categoryId, amountMinor, note}),
      ),
    ),
  ].map(entry => ({...entry, amountMinor: entry.amountMinor * 1_234_567}));
  return {
    currencyCode,
    categories: DEFAULT_CATEGORIES.slice(0, 1).map(category => ({
      ...category,
      name: LONG_NAME,
    })),
    incomeSources: [
      buildIncomeSource({
        name: LONG_NAME,
        amountMinor: 999_999_999_999,
        cycle: 'monthly',
        startDate,
      }),
    ],
    fixedCosts: [
      buildFixedCost({
        name: LONG_NAME,
        amountMinor: 123_456_789_012,
        startDate,
      }),
    ],
    entries: [
      ...entries,
      buildEntry({
        amountMinor: 999_999_999_999,
        note: LONG_NAME.repeat(12),
        localDate: now.localDate,
        time: convertToClockTime(now.msOfDay),
      }),
    ],
  };
}

/** The ledgers of the preview's `scenario` parameter. Null is a fresh install. */
export const SCENARIOS: Record<
  string,
  (now: LocalDateTime) => SampleLedger | null
> = {
  empty: () => null,
  noIncome: () => ({}),
  demo: buildDemoLedger,
  deficit: buildDeficitLedger,
  workHours: buildWorkHoursLedger,
  large: now =>
    buildLargeLedger(now.localDate, {
      entryCount: 100_000,
      dayCount: 3650,
      seed: 1,
    }),
  extremeVnd: now => buildExtremeLedger(now, 'VND'),
  extremeKwd: now => buildExtremeLedger(now, 'KWD'),
};
