import fc from 'fast-check';
import {buildEntry} from '../dev/samples/builders';
import {CATEGORY_COLORS} from '../src/data/categoryColors';
import {CATEGORY_ICONS} from '../src/data/categoryIcons';
import {DEFAULT_CATEGORIES} from '../src/data/defaultCategories';
import {addDays, ALL_WEEKDAYS} from '../src/domain/dates/localDate';
import {CURRENCIES} from '../src/domain/money/currencies';
import {
  applyTerms,
  moveStartDate,
  pausePeriods,
  type Period,
  resumePeriods,
} from '../src/domain/recurring/periods';
import {createCycleTermsArbitrary} from './cycleTermsArbitrary';

const dateArbitrary = fc
  .nat(20)
  .map(dayCount => addDays('2026-12-20', dayCount));
const amountArbitrary = fc.integer({min: 1, max: Number.MAX_SAFE_INTEGER});
const timestampArbitrary = fc.integer({min: 0, max: Date.UTC(2100, 0)});

/** SQLite ends a text at NUL, which no keyboard produces. */
function createTextArbitrary(minLength: number, maxLength: number) {
  return fc
    .string({unit: 'binary', minLength, maxLength, size: 'max'})
    .filter(text => !text.includes('\0'));
}

const cycleTermsArbitrary = createCycleTermsArbitrary(amountArbitrary);

const incomeTermsArbitrary = fc
  .tuple(
    cycleTermsArbitrary,
    fc.constantFrom(
      {window: 'allDay24h', workStart: null, workEnd: null},
      {window: 'workHours', workStart: '00:00', workEnd: '23:59'},
      {window: 'workHours', workStart: '22:00', workEnd: '06:00'},
    ),
    fc.subarray([...ALL_WEEKDAYS], {minLength: 1}),
  )
  .map(([terms, window, workDays]) => ({...terms, ...window, workDays}));

/** Builds periods with the app's own edits, on dates in any order. */
function createPeriodsArbitrary<Terms>(termsArbitrary: fc.Arbitrary<Terms>) {
  type Periods = Period<Terms>[];
  const editArbitrary = fc.oneof(
    fc.constantFrom(
      pausePeriods<Terms>,
      resumePeriods<Terms>,
      moveStartDate<Terms>,
    ),
    termsArbitrary.map(
      terms => (periods: Periods, date: string) =>
        applyTerms(periods, terms, date),
    ),
  );
  return fc
    .tuple(
      termsArbitrary,
      dateArbitrary,
      fc.array(fc.tuple(editArbitrary, dateArbitrary)),
    )
    .map(([terms, startDate, edits]) =>
      edits.reduce<Periods>(
        (periods, [applyEdit, date]) => applyEdit(periods, date),
        [{...terms, startDate, endDate: null}],
      ),
    );
}

const itemFields = {
  id: fc.noBias(fc.uuid()),
  name: createTextArbitrary(1, 40),
  createdAt: timestampArbitrary,
  deletedAt: fc.option(timestampArbitrary),
};

const entryArbitrary = fc
  .record({
    id: fc.noBias(fc.uuid()),
    categoryId: fc.constantFrom(
      'custom',
      ...DEFAULT_CATEGORIES.map(({id}) => id),
    ),
    amountMinor: amountArbitrary,
    note: createTextArbitrary(0, 500),
    localDate: dateArbitrary,
    utcOffsetMinutes: fc.integer({min: -720, max: 840}),
    source: fc.constantFrom('manual', 'scan'),
    updatedAt: timestampArbitrary,
  })
  .map(buildEntry);

const categoryArbitrary = fc.record({
  id: fc.constant('custom'),
  type: fc.constant('expense'),
  name: createTextArbitrary(1, 40),
  icon: fc.constantFrom(...CATEGORY_ICONS),
  color: fc.constantFrom(...Object.values(CATEGORY_COLORS)),
  sortOrder: fc.nat(),
  archived: fc.boolean(),
  builtIn: fc.constant(false),
});

export const sampleLedgerArbitrary = fc.record({
  currencyCode: fc.constantFrom(...CURRENCIES.map(({code}) => code)),
  categories: fc.tuple(categoryArbitrary),
  incomeSources: fc.array(
    fc.record({
      ...itemFields,
      periods: createPeriodsArbitrary(incomeTermsArbitrary),
    }),
  ),
  fixedCosts: fc.array(
    fc.record({
      ...itemFields,
      categoryId: fc.constantFrom('custom', 'bills'),
      periods: createPeriodsArbitrary(cycleTermsArbitrary),
    }),
  ),
  entries: fc.array(entryArbitrary),
});
